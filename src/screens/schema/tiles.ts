import { getVisibleRect, type Camera } from './camera';
import type { Diagram, DiagramCard } from './diagram';
import { expandRect, intersects, type Rect, type Size } from './geometry';
import { isAttachedTo } from './schemaGraph';

/** The distance between tiles, in points at the raster scale. With the overlap it is below the narrowest screen. */
export const TILE_PITCH = 256;
/** Each opaque tile reaches under the next, which hides the seam when an edge falls between two pixels. */
export const TILE_OVERLAP = 2;
/** Tiles this close to the viewport, in points, are mounted before they scroll in. */
const PRELOAD_MARGIN = 96;
const MIN_COLUMNS_SCALE = 0.55;
const MIN_NAMES_SCALE = 0.2;

/** What a card shows: its columns, its name alone, or a plain block. */
export type DetailLevel = 'columns' | 'names' | 'blocks';

/** The tiles that are mounted: inclusive ranges of grid indexes at `rasterScale`. */
export interface TileWindow {
  rasterScale: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getDetailLevel(scale: number): DetailLevel {
  if (scale >= MIN_COLUMNS_SCALE) return 'columns';
  return scale >= MIN_NAMES_SCALE ? 'names' : 'blocks';
}

/** During a zoom the tiles are stretched, until they would be too many or too blurred. */
export function isRasterStale(scale: number, rasterScale: number): boolean {
  'worklet';
  return scale < rasterScale * 0.65 || scale > rasterScale * 2.5;
}

export function getTileWindow(camera: Camera, canvasSize: Size, rasterScale: number): TileWindow {
  'worklet';
  const { x, y, width, height } = expandRect(getVisibleRect(camera, canvasSize), PRELOAD_MARGIN / rasterScale);
  const pitch = TILE_PITCH / rasterScale;
  return {
    rasterScale,
    left: Math.floor(x / pitch),
    top: Math.floor(y / pitch),
    right: Math.floor((x + width) / pitch),
    bottom: Math.floor((y + height) / pitch),
  };
}

export function isSameTileWindow(a: TileWindow, b: TileWindow): boolean {
  'worklet';
  return (
    a.rasterScale === b.rasterScale &&
    a.left === b.left &&
    a.top === b.top &&
    a.right === b.right &&
    a.bottom === b.bottom
  );
}

export function listTiles({ left, top, right, bottom }: TileWindow): { columnIndex: number; rowIndex: number }[] {
  const tiles = [];
  for (let rowIndex = top; rowIndex <= bottom; rowIndex += 1) {
    for (let columnIndex = left; columnIndex <= right; columnIndex += 1) tiles.push({ columnIndex, rowIndex });
  }
  return tiles;
}

/** The part of the diagram that a tile draws. */
export function getTileRect(columnIndex: number, rowIndex: number, rasterScale: number): Rect {
  const pitch = TILE_PITCH / rasterScale;
  const length = (TILE_PITCH + TILE_OVERLAP) / rasterScale;
  return { x: columnIndex * pitch, y: rowIndex * pitch, width: length, height: length };
}

export type Emphasis = 'selected' | 'normal' | 'dimmed';

export function getCardEmphasis({ table, neighborIds }: DiagramCard, selectedId: string | undefined): Emphasis {
  if (table.id === selectedId) return 'selected';
  return selectedId === undefined || neighborIds.has(selectedId) ? 'normal' : 'dimmed';
}

export interface LinkPaths {
  lines: string;
  arrows: string;
}

/** Joins the link segments within `rect` into two SVG paths per group, since each SVG element is a native view. */
export function collectLinkPaths(
  { links }: Diagram,
  rect: Rect,
  selectedId: string | undefined,
): { selected: LinkPaths; other: LinkPaths } {
  const selected = { lines: '', arrows: '' };
  const other = { lines: '', arrows: '' };
  for (const { foreignKey, segments, arrow } of links) {
    const paths = selectedId !== undefined && isAttachedTo(foreignKey, selectedId) ? selected : other;
    for (const { path, bounds } of segments) if (intersects(bounds, rect)) paths.lines += path;
    if (intersects(arrow.bounds, rect)) paths.arrows += arrow.path;
  }
  return { selected, other };
}
