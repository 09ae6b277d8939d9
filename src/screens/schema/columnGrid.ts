/** Space between two columns of cards, where links change height. */
export const COLUMN_GAP = 44;
/** Minimum space between two cards of a column, where links cross that column. */
export const ROW_GAP = 32;

/**
 * Added to a link that runs against its preferred direction. Most links should cross to another column, since loops
 * beside one column pile up. The links of a long chain should stay in theirs, which folds the chain column by column.
 */
const DIRECTION_PENALTY = 200;
/** Cost per point by which a vertex lies outside the grid's height. */
const OVERFLOW_WEIGHT = 1.5;
/** Breaks ties towards the top, so that vertices pack without holes. */
const GRAVITY_WEIGHT = 0.01;

export interface Vertex {
  height: number;
  neighbors: Vertex[];
  /** Its connected component is one long path. */
  isInChain: boolean;
  isPlaced: boolean;
  columnIndex: number;
  centerY: number;
}

export interface Position {
  columnIndex: number;
  centerY: number;
}

export interface ColumnGrid {
  /** The placed vertices of each column, from top to bottom. */
  columns: Vertex[][];
  /** Horizontal distance from one column to the next. */
  columnPitch: number;
  /** A soft limit: a vertex may lie outside 0 to `height` at a cost. */
  height: number;
}

export function insertVertex(grid: ColumnGrid, vertex: Vertex, { columnIndex, centerY }: Position): void {
  const column = (grid.columns[columnIndex] ??= []);
  const nextIndex = column.findIndex((other) => other.centerY > centerY);
  column.splice(nextIndex === -1 ? column.length : nextIndex, 0, vertex);
  vertex.isPlaced = true;
  vertex.columnIndex = columnIndex;
  vertex.centerY = centerY;
}

export function removeVertex(grid: ColumnGrid, vertex: Vertex): void {
  const column = grid.columns[vertex.columnIndex];
  column?.splice(column.indexOf(vertex), 1);
  vertex.isPlaced = false;
}

/** Returns the center nearest to `targetY` at which a vertex of `height` overlaps nothing in `column`; of two, the inner one. */
function findFreeCenterY(column: Vertex[], height: number, targetY: number, gridHeight: number): number {
  let above = -Infinity;
  let gapStart = -Infinity;
  for (const other of column) {
    const clearance = (other.height + height) / 2 + ROW_GAP;
    const gapEnd = other.centerY - clearance;
    if (gapStart <= gapEnd) {
      if (gapEnd >= targetY) break;
      above = gapEnd;
    }
    gapStart = other.centerY + clearance;
  }
  const below = Math.max(gapStart, targetY);
  const isAboveNearer =
    targetY - above === below - targetY ? targetY > gridHeight / 2 : targetY - above < below - targetY;
  return isAboveNearer ? above : below;
}

function getLinkCost(grid: ColumnGrid, vertex: Vertex, columnOffset: number, deltaY: number): number {
  const deltaX = columnOffset * grid.columnPitch;
  const hasPreferredDirection = vertex.isInChain ? columnOffset === 0 : columnOffset !== 0;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY) + (hasPreferredDirection ? 0 : DIRECTION_PENALTY);
}

/** The length of the links from `vertex`, were it at the given position, to its placed neighbors, plus penalties. */
export function getPlacementCost(grid: ColumnGrid, vertex: Vertex, columnIndex: number, centerY: number): number {
  const overflow = Math.max(0, vertex.height / 2 - centerY, centerY + vertex.height / 2 - grid.height);
  let cost = overflow * OVERFLOW_WEIGHT + centerY * GRAVITY_WEIGHT;
  for (const neighbor of vertex.neighbors) {
    if (neighbor.isPlaced)
      cost += getLinkCost(grid, vertex, neighbor.columnIndex - columnIndex, neighbor.centerY - centerY);
  }
  return cost;
}

/** The mean position of the placed neighbors of `vertex`, or `fallback` when none is placed. */
export function getBarycenter(vertex: Vertex, fallback: Position): Position {
  let count = 0;
  let columnIndexSum = 0;
  let centerYSum = 0;
  for (const neighbor of vertex.neighbors) {
    if (!neighbor.isPlaced) continue;
    count += 1;
    columnIndexSum += neighbor.columnIndex;
    centerYSum += neighbor.centerY;
  }
  if (count === 0) return fallback;
  return { columnIndex: Math.round(columnIndexSum / count), centerY: Math.round(centerYSum / count) };
}

/** Inserts `vertex` at the cheapest free position around its neighbors, or around `fallback`, and returns the cost. */
export function placeVertex(grid: ColumnGrid, vertex: Vertex, fallback: Position): number {
  const target = getBarycenter(vertex, fallback);
  const isSeed = !vertex.neighbors.some((neighbor) => neighbor.isPlaced);
  let best = target;
  let bestCost = Infinity;

  // Columns are tried outwards from the target, until the horizontal distance alone exceeds the best cost.
  for (let distance = 0; distance < grid.columns.length; distance += 1) {
    if ((distance - 1) * grid.columnPitch > bestCost) break;
    for (const offset of distance === 0 ? [0] : [-distance, distance]) {
      const columnIndex = target.columnIndex + offset;
      const column = grid.columns[columnIndex];
      if (!column) continue;
      const centerY = findFreeCenterY(column, vertex.height, target.centerY, grid.height);
      const seedCost = isSeed ? getLinkCost(grid, vertex, offset, centerY - target.centerY) : 0;
      const cost = getPlacementCost(grid, vertex, columnIndex, centerY) + seedCost;
      if (cost < bestCost) {
        best = { columnIndex, centerY };
        bestCost = cost;
      }
    }
  }
  insertVertex(grid, vertex, best);
  return bestCost;
}
