import { cancelAnimation, Easing, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';

import { durationMs } from '../../theme';
import { clampCamera, getOffsetRange, getRecoveryCamera, type Camera, type CameraFrame } from './camera';
import type { Point } from './geometry';

const TIMING = { duration: durationMs.stateChange, easing: Easing.out(Easing.quad) };
const INERTIA_DECELERATION = 0.996;

export interface CameraValues {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  /** The scale at which the tiles are drawn. It equals `scale` whenever the camera is at rest. */
  rasterScale: SharedValue<number>;
  /** The number of axes that inertia is still moving. */
  coastingAxisCount: SharedValue<number>;
}

/** Every method is a worklet, and may be called on either thread. */
export interface CameraController {
  getCamera: () => Camera;
  setCamera: (camera: Camera) => void;
  animateTo: (camera: Camera) => void;
  startInertia: (velocity: Point) => void;
  stopMotion: () => void;
  /** Redraws the tiles at the current scale, and moves to the nearest card if none is visible. */
  settle: () => void;
  moveAndSettle: (delta: Point) => void;
}

export function createCameraController(values: CameraValues, frame: CameraFrame): CameraController {
  const { x, y, scale, rasterScale, coastingAxisCount } = values;

  const getCamera = (): Camera => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const setCamera = (camera: Camera): void => {
    'worklet';
    const clamped = clampCamera(camera, frame);
    x.set(clamped.x);
    y.set(clamped.y);
    scale.set(clamped.scale);
  };

  const animateTo = (camera: Camera): void => {
    'worklet';
    const target = getRecoveryCamera(camera, frame) ?? camera;
    x.set(withTiming(target.x, TIMING));
    y.set(withTiming(target.y, TIMING));
    scale.set(
      withTiming(target.scale, TIMING, (isFinished) => {
        'worklet';
        if (isFinished) rasterScale.set(target.scale);
      }),
    );
  };

  const settle = (): void => {
    'worklet';
    rasterScale.set(scale.get());
    const recovery = getRecoveryCamera(getCamera(), frame);
    if (recovery) animateTo(recovery);
  };

  const moveAndSettle = (delta: Point): void => {
    'worklet';
    x.set(x.get() + delta.x);
    y.set(y.get() + delta.y);
    settle();
  };

  const startInertia = (velocity: Point): void => {
    'worklet';
    const handleAxisEnd = (isFinished?: boolean): void => {
      'worklet';
      if (!isFinished) return;
      coastingAxisCount.set(coastingAxisCount.get() - 1);
      if (coastingAxisCount.get() === 0) settle();
    };
    const rangeX = getOffsetRange(frame.diagramSize.width * scale.get(), frame.viewport.width);
    const rangeY = getOffsetRange(frame.diagramSize.height * scale.get(), frame.viewport.height);
    coastingAxisCount.set(2);
    x.set(withDecay({ velocity: velocity.x, deceleration: INERTIA_DECELERATION, clamp: rangeX }, handleAxisEnd));
    y.set(withDecay({ velocity: velocity.y, deceleration: INERTIA_DECELERATION, clamp: rangeY }, handleAxisEnd));
  };

  const stopMotion = (): void => {
    'worklet';
    cancelAnimation(x);
    cancelAnimation(y);
    cancelAnimation(scale);
  };

  return { getCamera, setCamera, animateTo, startInertia, stopMotion, settle, moveAndSettle };
}
