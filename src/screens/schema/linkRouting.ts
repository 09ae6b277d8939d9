import { COLUMN_GAP } from './columnGrid';
import { clamp, expandRect, type Point, type Rect } from './geometry';

const ARROW_LENGTH = 7;
const ARROW_HALF_WIDTH = 3.5;
/** Minimum distance between a link and a card that it passes. */
const CARD_CLEARANCE = 8;
/** Offsets tried in turn to keep a link off the others that cross the same column. */
const LANE_OFFSETS = [0, 4, -4, 8, -8, 12, -12];
const MIN_LANE_DISTANCE = 3;
/** How far the control points of successive loops beside one column lie from it. */
const LOOP_REACHES = [26, 34, 42];
/** A column that refers to itself still needs two distinct ends. */
const SELF_LOOP_HEIGHT = 9;

/** A row of a card, at which a link starts or ends. */
export interface Port {
  columnIndex: number;
  y: number;
}

/** A piece of a link. Links are culled piece by piece, since the bounds of a long link cover most of a diagram. */
export interface Segment {
  path: string;
  bounds: Rect;
}

export interface Route {
  segments: Segment[];
  /** A triangle that points at the referenced column. */
  arrow: Segment;
}

function createSegment(path: string, from: Point, to: Point): Segment {
  const x = Math.min(from.x, to.x);
  const y = Math.min(from.y, to.y);
  const bounds = { x, y, width: Math.abs(to.x - from.x), height: Math.abs(to.y - from.y) };
  return { path, bounds: expandRect(bounds, ARROW_HALF_WIDTH) };
}

function createCurve(from: Point, to: Point): Segment {
  const middleX = (from.x + to.x) / 2;
  return createSegment(`M${from.x} ${from.y}C${middleX} ${from.y} ${middleX} ${to.y} ${to.x} ${to.y}`, from, to);
}

function createArrow(base: Point, tip: Point): Segment {
  const path = `M${tip.x} ${tip.y}L${base.x} ${base.y - ARROW_HALF_WIDTH}V${base.y + ARROW_HALF_WIDTH}Z`;
  return createSegment(path, base, tip);
}

/** Returns the range of heights nearest to `y` at which a link passes `cards` without touching one. */
function findPassage(cards: Rect[], y: number): { top: number; bottom: number } {
  let top = -Infinity;
  for (const card of cards) {
    if (y < card.y + card.height / 2) return { top, bottom: card.y - CARD_CLEARANCE };
    top = card.y + card.height + CARD_CLEARANCE;
  }
  return { top, bottom: Infinity };
}

/**
 * Returns the function that routes links among `columns`, each a list of cards from top to bottom. A link changes height
 * only between columns and crosses a column only between cards, so it never runs under a card.
 */
export function createLinkRouter(columns: Rect[][], cardWidth: number): (source: Port, target: Port) => Route {
  const lanesByColumn = columns.map((): { y: number; targetKey: string }[] => []);
  const loopCounts = columns.map(() => 0);
  const getSideX = (columnIndex: number, side: number): number =>
    columnIndex * (cardWidth + COLUMN_GAP) + (side > 0 ? cardWidth : 0);

  /** Links to the same target share a lane: they merge as they approach it, and their meaning stays unambiguous. */
  function reserveLane(columnIndex: number, idealY: number, targetKey: string): number {
    const { top, bottom } = findPassage(columns[columnIndex] ?? [], idealY);
    const lanes = lanesByColumn[columnIndex] ?? [];
    const nearbyLanes = lanes.filter(({ y }) => y >= top && y <= bottom);
    const nearestY = clamp(Math.round(idealY), top, bottom);
    const sharedLane = nearbyLanes.find(
      (lane) => lane.targetKey === targetKey && Math.abs(lane.y - nearestY) < COLUMN_GAP,
    );
    if (sharedLane) return sharedLane.y;

    const isFree = (y: number): boolean =>
      y >= top && y <= bottom && nearbyLanes.every((lane) => Math.abs(lane.y - y) >= MIN_LANE_DISTANCE);
    const y = nearestY + (LANE_OFFSETS.find((offset) => isFree(nearestY + offset)) ?? 0);
    lanes.push({ y, targetKey });
    return y;
  }

  function routeLoop({ columnIndex, y }: Port, target: Port): Route {
    const loopIndex = loopCounts[columnIndex] ?? 0;
    loopCounts[columnIndex] = loopIndex + 1;
    // The last column loops on its inner side, which is in view together with the column before it.
    const side = columnIndex > 0 && columnIndex === columns.length - 1 ? -1 : 1;
    const start = { x: getSideX(columnIndex, side), y: y === target.y ? y + SELF_LOOP_HEIGHT : y };
    const end = { x: start.x + side * ARROW_LENGTH, y: target.y };
    const reachX = start.x + side * (LOOP_REACHES[loopIndex % LOOP_REACHES.length] ?? 0);
    const path = `M${start.x} ${start.y}C${reachX} ${start.y} ${reachX} ${end.y} ${end.x} ${end.y}`;
    return {
      segments: [createSegment(path, start, { x: reachX, y: end.y })],
      arrow: createArrow(end, { x: start.x, y: end.y }),
    };
  }

  return function routeLink(source, target) {
    const direction = Math.sign(target.columnIndex - source.columnIndex);
    if (direction === 0) return routeLoop(source, target);

    const segments: Segment[] = [];
    let point = { x: getSideX(source.columnIndex, direction), y: source.y };
    for (let index = source.columnIndex + direction; index !== target.columnIndex; index += direction) {
      const remainingGapCount = Math.abs(target.columnIndex - index) + 1;
      const idealY = point.y + (target.y - point.y) / remainingGapCount;
      const y = reserveLane(index, idealY, `${target.columnIndex}/${target.y}`);
      const entry = { x: getSideX(index, -direction), y };
      const exit = { x: getSideX(index, direction), y };
      segments.push(createCurve(point, entry), createSegment(`M${entry.x} ${y}H${exit.x}`, entry, exit));
      point = exit;
    }
    const tip = { x: getSideX(target.columnIndex, -direction), y: target.y };
    const base = { x: tip.x - direction * ARROW_LENGTH, y: tip.y };
    return { segments: [...segments, createCurve(point, base)], arrow: createArrow(base, tip) };
  };
}
