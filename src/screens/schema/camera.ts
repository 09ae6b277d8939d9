import {
  clamp,
  expandRect,
  findNearestRect,
  getCenter,
  intersects,
  type Point,
  type Rect,
  type Size,
} from './geometry';

// Gestures call these functions on the UI thread. A worklet captures what it calls when it is defined, so callees come first.

export const MAX_SCALE = 2.5;
/** Column rows are about 10 points high at this scale. */
export const READABLE_SCALE = 0.85;
const FIT_MARGIN = 12;
/** The share of the viewport, on each axis, that panning keeps over the diagram. */
const MIN_OVERLAP_SHARE = 0.5;
/** A card that reaches less far than this into the viewport does not count as visible. */
const MIN_VISIBLE_LENGTH = 24;

/** Maps a diagram point to the viewport point `diagramPoint * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

export interface CameraFrame {
  /** The part of the canvas above the zoom controls. */
  viewport: Size;
  diagramSize: Size;
  cardRects: Rect[];
}

export function convertToDiagramPoint(camera: Camera, point: Point): Point {
  'worklet';
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** The part of the diagram that a viewport of `size` shows. */
export function getVisibleRect(camera: Camera, size: Size): Rect {
  'worklet';
  const origin = convertToDiagramPoint(camera, { x: 0, y: 0 });
  return { x: origin.x, y: origin.y, width: size.width / camera.scale, height: size.height / camera.scale };
}

/** The camera that shows diagram point `point` in the middle of `viewport`. */
export function centerCamera(point: Point, scale: number, viewport: Size): Camera {
  'worklet';
  return { x: viewport.width / 2 - point.x * scale, y: viewport.height / 2 - point.y * scale, scale };
}

function getFitScale({ viewport, diagramSize }: CameraFrame): number {
  'worklet';
  const scaleX = (viewport.width - 2 * FIT_MARGIN) / diagramSize.width;
  const scaleY = (viewport.height - 2 * FIT_MARGIN) / diagramSize.height;
  return clamp(Math.min(scaleX, scaleY), 0.001, 1);
}

export function getFitCamera(frame: CameraFrame): Camera {
  'worklet';
  const center = { x: frame.diagramSize.width / 2, y: frame.diagramSize.height / 2 };
  return centerCamera(center, getFitScale(frame), frame.viewport);
}

/** The lowest and highest camera offset along one axis. Both lengths are in viewport points. */
export function getOffsetRange(diagramLength: number, viewportLength: number): [number, number] {
  'worklet';
  const minOverlap = Math.min(diagramLength, viewportLength * MIN_OVERLAP_SHARE);
  return [minOverlap - diagramLength, viewportLength - minOverlap];
}

export function clampCamera({ x, y, scale }: Camera, { viewport, diagramSize }: CameraFrame): Camera {
  'worklet';
  const [minX, maxX] = getOffsetRange(diagramSize.width * scale, viewport.width);
  const [minY, maxY] = getOffsetRange(diagramSize.height * scale, viewport.height);
  return { x: clamp(x, minX, maxX), y: clamp(y, minY, maxY), scale };
}

/** Multiplies the scale by `factor`, within its limits, and keeps what is under `focalPoint` in position. */
export function zoomCamera(camera: Camera, factor: number, focalPoint: Point, frame: CameraFrame): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, Math.min(getFitScale(frame), camera.scale, 0.5), MAX_SCALE);
  const anchor = convertToDiagramPoint(camera, focalPoint);
  return clampCamera({ x: focalPoint.x - anchor.x * scale, y: focalPoint.y - anchor.y * scale, scale }, frame);
}

/** When `camera` shows only an empty part of the diagram, returns the camera that shows the nearest card. */
export function getRecoveryCamera(camera: Camera, { viewport, cardRects }: CameraFrame): Camera | null {
  'worklet';
  const visibleRect = expandRect(getVisibleRect(camera, viewport), -MIN_VISIBLE_LENGTH / camera.scale);
  if (cardRects.some((rect) => intersects(rect, visibleRect))) return null;
  const nearest = findNearestRect(getCenter(visibleRect), cardRects);
  return nearest ? centerCamera(getCenter(nearest), camera.scale, viewport) : null;
}
