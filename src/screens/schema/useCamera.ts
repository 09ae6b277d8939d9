import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from './camera';
import type { CameraValues } from './cameraController';
import type { Size } from './geometry';
import { getTileWindow, isRasterStale, isSameTileWindow, type TileWindow } from './tiles';

/** Holds the camera on the UI thread. `initialCamera` is read once. */
export function useCameraValues(initialCamera: Camera): CameraValues {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const rasterScale = useSharedValue(initialCamera.scale);
  const coastingAxisCount = useSharedValue(0);
  return { x, y, scale, rasterScale, coastingAxisCount };
}

/** Follows the camera on the UI thread, and renders again only when a row or column of tiles enters or leaves. */
export function useTileWindow(values: CameraValues, initialCamera: Camera, canvasSize: Size): TileWindow {
  const { x, y, scale, rasterScale } = values;
  const [tileWindow, setTileWindow] = useState(() => getTileWindow(initialCamera, canvasSize, initialCamera.scale));

  useAnimatedReaction(
    () => {
      'worklet';
      const camera = { x: x.get(), y: y.get(), scale: scale.get() };
      const isStale = isRasterStale(camera.scale, rasterScale.get());
      return getTileWindow(camera, canvasSize, isStale ? camera.scale : rasterScale.get());
    },
    (current, previous) => {
      'worklet';
      if (previous && isSameTileWindow(current, previous)) return;
      rasterScale.set(current.rasterScale);
      scheduleOnRN(setTileWindow, current);
    },
  );
  return tileWindow;
}
