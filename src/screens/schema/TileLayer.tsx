import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Camera } from './camera';
import type { CameraValues } from './cameraController';
import type { Diagram } from './diagram';
import { DiagramTile } from './DiagramTile';
import type { Size } from './geometry';
import { placeOverviewLabels, type OverviewLabel } from './overviewLabels';
import type { Selection } from './schemaGraph';
import { getDetailLevel, listTiles } from './tiles';
import { useTileWindow } from './useCamera';

const NO_LABELS: OverviewLabel[] = [];

interface TileLayerProps {
  diagram: Diagram;
  selection: Selection | null;
  cameraValues: CameraValues;
  initialCamera: Camera;
  canvasSize: Size;
}

/** The tiles near the viewport, under one view transform. Moving the camera redraws none of them. */
export function TileLayer({
  diagram,
  selection,
  cameraValues,
  initialCamera,
  canvasSize,
}: TileLayerProps): ReactElement {
  const { x, y, scale } = cameraValues;
  const tileWindow = useTileWindow(cameraValues, initialCamera, canvasSize);
  const { rasterScale } = tileWindow;
  const labels =
    getDetailLevel(rasterScale) === 'blocks'
      ? placeOverviewLabels(diagram, rasterScale, selection?.tableId)
      : NO_LABELS;
  const pixelRatio = PixelRatio.get();
  const cameraStyle = useAnimatedStyle(() => {
    'worklet';
    // Between two pixels, a tile would be resampled: its text would blur and its edges would show.
    const translateX = Math.round(x.get() * pixelRatio) / pixelRatio;
    const translateY = Math.round(y.get() * pixelRatio) / pixelRatio;
    return { transform: [{ translateX }, { translateY }, { scale: scale.get() }] };
  });

  return (
    <Animated.View testID="diagram-tiles" style={[StyleSheet.absoluteFill, styles.layer, cameraStyle]}>
      {listTiles(tileWindow).map(({ columnIndex, rowIndex }) => (
        <DiagramTile
          key={`${columnIndex}/${rowIndex}`}
          diagram={diagram}
          labels={labels}
          selection={selection}
          columnIndex={columnIndex}
          rowIndex={rowIndex}
          rasterScale={rasterScale}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { transformOrigin: 'left top', pointerEvents: 'none' },
});
