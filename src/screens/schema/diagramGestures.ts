import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_SCALE, READABLE_SCALE, zoomCamera, type Camera, type CameraFrame } from './camera';
import type { CameraController } from './cameraController';
import type { Point } from './geometry';

const MAX_TAP_DISTANCE = 10;
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 220;

export interface GestureOptions {
  controller: CameraController;
  frame: CameraFrame;
  /** The point between the fingers, or null until a second finger has moved. */
  focalPoint: SharedValue<Point | null>;
  /** Called on the JavaScript thread, with a viewport point. */
  onTap: (point: Point, camera: Camera) => void;
}

/** A double tap zooms in by steps, to a readable size at least, and from the largest size back to that one. */
function getDoubleTapScale(scale: number): number {
  'worklet';
  return scale >= MAX_SCALE * 0.99 ? READABLE_SCALE : Math.max(READABLE_SCALE, scale * 2);
}

export function createDiagramGesture({ controller, frame, focalPoint, onTap }: GestureOptions): ComposedGesture {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => {
      'worklet';
      focalPoint.set(null);
      controller.stopMotion();
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = controller.getCamera();
      controller.setCamera({ x: x + changeX, y: y + changeY, scale });
    })
    .onFinalize(({ velocityX, velocityY }, hasPanned) => {
      'worklet';
      // The fingers of a pinch lift one after the other, which reads as a flick.
      if (hasPanned && focalPoint.get() === null) controller.startInertia({ x: velocityX, y: velocityY });
      else controller.settle();
    });

  const pinch = Gesture.Pinch()
    // The event's own focal point is relative to the window in a browser, and jumps on iOS when a finger lifts.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      'worklet';
      if (first && second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      const point = focalPoint.get();
      if (point) controller.setCamera(zoomCamera(controller.getCamera(), scaleChange, point, frame));
    })
    .onEnd(() => {
      'worklet';
      controller.settle();
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(3 * MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccess) => {
      'worklet';
      if (!isSuccess) return;
      const camera = controller.getCamera();
      controller.animateTo(zoomCamera(camera, getDoubleTapScale(camera.scale) / camera.scale, { x, y }, frame));
    });

  const tap = Gesture.Tap()
    .withTestId('diagram-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccess) => {
      'worklet';
      if (isSuccess) scheduleOnRN(onTap, { x, y }, controller.getCamera());
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
