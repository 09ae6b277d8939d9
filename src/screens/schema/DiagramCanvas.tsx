import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { IconButton } from '../../components/IconButton';
import { size, space } from '../../theme';
import { clampCamera, convertToDiagramPoint, getFitCamera, zoomCamera, type Camera, type CameraFrame } from './camera';
import { createCameraController } from './cameraController';
import { getReadingCamera, getZoomFocalPoint, PANEL_CLEARANCE } from './cameraTargets';
import { ControlBar, ControlSpacer, useControlBarHeight } from './ControlBar';
import { findCard, hitTestCards, type Diagram } from './diagram';
import { createDiagramGesture } from './diagramGestures';
import type { Point, Size } from './geometry';
import type { Selection } from './schemaGraph';
import { TileLayer } from './TileLayer';
import { getDetailLevel } from './tiles';
import { useCameraValues } from './useCamera';

const ZOOM_BUTTON_FACTOR = 1.6;
/** A tap this close to a card, in viewport points, is on it. */
const TAP_TOLERANCE = space.sm;

interface DiagramCanvasProps {
  diagram: Diagram;
  canvasSize: Size;
  selection: Selection | null;
  /** The camera moves to each new object given here. */
  revealRequest: Selection | null;
  onSelect: (tableId: string | null) => void;
  onToggleExpanded: (tableId: string) => void;
  /** At the start of the row of zoom buttons. */
  leadingControl: ReactNode;
  /** Just before the zoom buttons. */
  trailingControl: ReactNode;
  panel: ReactNode;
}

function createCameraFrame(diagram: Diagram, { width, height }: Size, controlBarHeight: number): CameraFrame {
  return {
    viewport: { width, height: height - controlBarHeight },
    diagramSize: diagram.size,
    // Worklets copy what they capture, so the cards go without their tables.
    cardRects: diagram.cards.map((card) => ({ x: card.x, y: card.y, width: card.width, height: card.height })),
  };
}

export function DiagramCanvas({
  diagram,
  canvasSize,
  selection,
  revealRequest,
  onSelect,
  onToggleExpanded,
  leadingControl,
  trailingControl,
  panel,
}: DiagramCanvasProps): ReactElement {
  const frame = createCameraFrame(diagram, canvasSize, useControlBarHeight());
  const [initialCamera] = useState(() => getReadingCamera(diagram, frame, selection));
  const [initialRevealRequest] = useState(revealRequest);
  const cameraValues = useCameraValues(initialCamera);
  const pinchFocalPoint = useSharedValue<Point | null>(null);
  const controller = createCameraController(cameraValues, frame);

  function moveCamera(camera: Camera): void {
    scheduleOnUI(controller.animateTo, camera);
  }

  // A rotation keeps the middle in the middle. It, a folded card or a dropped table can leave the camera over nothing.
  const previousSizeRef = useRef(canvasSize);
  const adjustCamera = useEffectEvent(() => {
    const { width, height } = previousSizeRef.current;
    previousSizeRef.current = canvasSize;
    scheduleOnUI(controller.moveAndSettle, { x: (canvasSize.width - width) / 2, y: (canvasSize.height - height) / 2 });
  });
  useEffect(() => adjustCamera(), [diagram, canvasSize]);

  const reveal = useEffectEvent((target: Selection) => moveCamera(getReadingCamera(diagram, frame, target)));
  useEffect(() => {
    if (revealRequest && revealRequest !== initialRevealRequest) reveal(revealRequest);
  }, [revealRequest, initialRevealRequest]);

  function handleTap(point: Point, camera: Camera): void {
    const hit = hitTestCards(diagram, convertToDiagramPoint(camera, point), TAP_TOLERANCE / camera.scale);
    if (hit?.isOnFooter && getDetailLevel(camera.scale) === 'columns') return onToggleExpanded(hit.card.table.id);
    onSelect(hit?.card.table.id ?? null);
    const coveredHeight = point.y + size.touchTarget - (frame.viewport.height - PANEL_CLEARANCE);
    if (hit && coveredHeight > 0) moveCamera(clampCamera({ ...camera, y: camera.y - coveredHeight }, frame));
  }

  function zoomBy(factor: number): void {
    const camera = controller.getCamera();
    const focalPoint = getZoomFocalPoint(camera, frame, findCard(diagram, selection?.tableId));
    moveCamera(zoomCamera(camera, factor, focalPoint, frame));
  }

  return (
    <>
      <GestureDetector
        gesture={createDiagramGesture({ controller, frame, focalPoint: pinchFocalPoint, onTap: handleTap })}
      >
        <View
          accessible
          role="img"
          aria-label="Schema diagram"
          accessibilityHint="Search and List relations present the same tables and links as text."
          collapsable={false}
          style={styles.canvas}
        >
          <TileLayer
            diagram={diagram}
            selection={selection}
            cameraValues={cameraValues}
            initialCamera={initialCamera}
            canvasSize={canvasSize}
          />
        </View>
      </GestureDetector>
      <ControlBar panel={panel}>
        {leadingControl}
        <ControlSpacer />
        {trailingControl}
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_BUTTON_FACTOR)} />
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_BUTTON_FACTOR)} />
        <IconButton icon="scan-outline" label="Fit to screen" onPress={() => moveCamera(getFitCamera(frame))} />
      </ControlBar>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
