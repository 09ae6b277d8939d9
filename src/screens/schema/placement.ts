import {
  COLUMN_GAP,
  getBarycenter,
  getPlacementCost,
  insertVertex,
  placeVertex,
  removeVertex,
  ROW_GAP,
  type ColumnGrid,
  type Position,
  type Vertex,
} from './columnGrid';

/** Bounds the refinement by work and not by time, so that the result is the same on every device. */
const MAX_REFINEMENT_COUNT = 150;

/**
 * Removes and returns the vertex with the largest share of its neighbors placed, and the newest among equals. That order
 * puts leaves beside their table, and finishes a cluster or a chain before it starts the next.
 */
function takeNextVertex(frontier: Map<Vertex, number>): Vertex | undefined {
  let next: Vertex | undefined;
  let maxShare = 0;
  frontier.forEach((placedNeighborCount, vertex) => {
    const share = placedNeighborCount / vertex.neighbors.length;
    if (share >= maxShare) {
      next = vertex;
      maxShare = share;
    }
  });
  if (next) frontier.delete(next);
  return next;
}

/** Each connected component grows from its largest hub. A chain has none, and grows from one end, after the others. */
function getSeedPriority({ neighbors, isInChain }: Vertex): number {
  return isInChain ? -neighbors.length : neighbors.length;
}

export function* placeLinkedVertices(
  grid: ColumnGrid,
  vertices: Vertex[],
  firstSeedIndex: number,
): Generator<void, void> {
  const center = { columnIndex: Math.floor(grid.columns.length / 2), centerY: Math.round(grid.height / 2) };
  let chainEnd: Position = { columnIndex: 0, centerY: 0 };
  const seeds = [...vertices].sort((a, b) => getSeedPriority(b) - getSeedPriority(a));

  for (const seed of [...seeds.slice(firstSeedIndex, firstSeedIndex + 1), ...seeds]) {
    if (seed.isPlaced) continue;
    const frontier = new Map([[seed, 0]]);
    for (let vertex = takeNextVertex(frontier); vertex; vertex = takeNextVertex(frontier)) {
      placeVertex(grid, vertex, vertex.isInChain ? chainEnd : center);
      if (vertex.isInChain) chainEnd = vertex;
      for (const neighbor of vertex.neighbors) {
        if (!neighbor.isPlaced) frontier.set(neighbor, (frontier.get(neighbor) ?? 0) + 1);
      }
      yield;
    }
  }
}

/** Takes `vertices` out and places them again in order. The result is kept, and true returned, only if it costs less. */
function tryReinsertion(grid: ColumnGrid, vertices: Vertex[]): boolean {
  const originals = vertices.map((vertex) => ({ vertex, columnIndex: vertex.columnIndex, centerY: vertex.centerY }));
  let saving = 0;
  for (const vertex of vertices) {
    saving += getPlacementCost(grid, vertex, vertex.columnIndex, vertex.centerY);
    removeVertex(grid, vertex);
  }
  for (const original of originals) saving -= placeVertex(grid, original.vertex, original);
  if (saving > 1) return true;

  for (const vertex of vertices) removeVertex(grid, vertex);
  for (const original of originals) insertVertex(grid, original.vertex, original);
  return false;
}

/** Returns the vertices that occupy the position where `vertex` would be nearest to its neighbors. */
function findObstacles(grid: ColumnGrid, vertex: Vertex): Vertex[] {
  const { columnIndex, centerY } = getBarycenter(vertex, vertex);
  return grid.columns
    .slice(Math.max(0, columnIndex - 1), columnIndex + 2)
    .flatMap((column) => column.find((other) => other !== vertex && other.centerY + other.height / 2 >= centerY) ?? []);
}

/** Moves the vertices with the longest links first, by themselves or by displacing another. */
export function* refinePlacement(grid: ColumnGrid, vertices: Vertex[]): Generator<void, void> {
  let remainingCount = MAX_REFINEMENT_COUNT;
  let hasImproved = true;
  while (hasImproved && remainingCount > 0) {
    hasImproved = false;
    const candidates = vertices
      .map((vertex) => {
        const cost = getPlacementCost(grid, vertex, vertex.columnIndex, vertex.centerY);
        return { vertex, excessCost: cost - vertex.neighbors.length * grid.columnPitch };
      })
      .filter(({ excessCost }) => excessCost > COLUMN_GAP)
      .sort((a, b) => b.excessCost - a.excessCost)
      .slice(0, remainingCount);
    remainingCount -= candidates.length;

    for (const { vertex } of candidates) {
      const groups = [[vertex], ...findObstacles(grid, vertex).map((obstacle) => [vertex, obstacle])];
      if (groups.some((group) => tryReinsertion(grid, group))) hasImproved = true;
      yield;
    }
  }
}

/** Adds each of `vertices`, in order, to the column that ends highest. */
export function stackUnlinkedVertices(grid: ColumnGrid, vertices: Vertex[], columnCount: number, top: number): void {
  const bottoms = Array.from({ length: columnCount }, (_, columnIndex) => {
    const last = grid.columns[columnIndex]?.at(-1);
    return last ? last.centerY + last.height / 2 + ROW_GAP : top;
  });
  for (const vertex of vertices) {
    const y = Math.min(...bottoms);
    const columnIndex = bottoms.indexOf(y);
    insertVertex(grid, vertex, { columnIndex, centerY: y + vertex.height / 2 });
    bottoms[columnIndex] = y + vertex.height + ROW_GAP;
  }
}
