export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Grows `rect` by `margin` on every side; a negative `margin` shrinks it. */
export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function intersects(a: Rect, b: Rect): boolean {
  'worklet';
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Returns 0 for a `point` inside `rect`. */
export function getDistanceToRect(point: Point, rect: Rect): number {
  'worklet';
  const nearestX = clamp(point.x, rect.x, rect.x + rect.width);
  const nearestY = clamp(point.y, rect.y, rect.y + rect.height);
  return Math.hypot(point.x - nearestX, point.y - nearestY);
}

export function findNearestRect<Item extends Rect>(point: Point, rects: Item[]): Item | undefined {
  'worklet';
  let nearest: Item | undefined;
  let nearestDistance = Infinity;
  for (const rect of rects) {
    const distance = getDistanceToRect(point, rect);
    if (distance < nearestDistance) {
      nearest = rect;
      nearestDistance = distance;
    }
  }
  return nearest;
}
