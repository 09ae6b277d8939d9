import { COLUMN_GAP, getPlacementCost, ROW_GAP, type Vertex } from './columnGrid';
import type { Rect, Size } from './geometry';
import { placeLinkedVertices, refinePlacement, stackUnlinkedVertices } from './placement';
import { runInTimeSlices } from './timeSlicing';

/** Height over width. Phones are upright. */
const TARGET_ASPECT_RATIO = 1.4;
/** The grid is this much taller than its cards need, which leaves room to put a card level with its neighbors. */
const GRID_HEIGHT_FACTOR = 1.2;
/** A small schema is seen whole, where one long link shows. It is laid out from several first tables, and the best kept. */
const MAX_SMALL_NODE_COUNT = 40;
const SMALL_ATTEMPT_COUNT = 4;
const MIN_CHAIN_LENGTH = 5;

export interface LayoutInput {
  nodes: ({ id: string } & Size)[];
  edges: { source: string; target: string }[];
}

export interface LayoutNode extends Rect {
  id: string;
  columnIndex: number;
}

export interface SchemaLayout {
  nodes: LayoutNode[];
}

interface NodeVertex extends Vertex {
  id: string;
  width: number;
}

function createVertices({ nodes, edges }: LayoutInput): NodeVertex[] {
  const vertices = nodes.map(({ id, width, height }): NodeVertex => ({
    id,
    width,
    height,
    neighbors: [],
    isInChain: false,
    isPlaced: false,
    columnIndex: 0,
    centerY: 0,
  }));
  const verticesById = new Map(vertices.map((vertex) => [vertex.id, vertex]));
  for (const edge of edges) {
    const source = verticesById.get(edge.source);
    const target = verticesById.get(edge.target);
    if (!source || !target || source === target || source.neighbors.includes(target)) continue;
    source.neighbors.push(target);
    target.neighbors.push(source);
  }
  markChains(vertices);
  return vertices;
}

function markChains(vertices: Vertex[]): void {
  for (const end of vertices.filter(({ neighbors }) => neighbors.length === 1)) {
    // A set visits the elements that are added during its iteration.
    const path = new Set([end]);
    for (const { neighbors } of path) if (neighbors.length <= 2) neighbors.forEach((neighbor) => path.add(neighbor));
    const isChain = path.size >= MIN_CHAIN_LENGTH && [...path].every(({ neighbors }) => neighbors.length <= 2);
    if (isChain) for (const vertex of path) vertex.isInChain = true;
  }
}

function getStackHeight(vertices: Vertex[]): number {
  return vertices.reduce((sum, { height }) => sum + height + ROW_GAP, 0);
}

function getColumnCount(vertices: Vertex[], columnPitch: number): number {
  const idealCount = Math.sqrt(getStackHeight(vertices) / columnPitch / TARGET_ASPECT_RATIO);
  return Math.min(vertices.length, Math.max(2, Math.ceil(idealCount)));
}

/** Converts grid positions to coordinates. Empty columns vanish, and each other is as wide as its widest vertex. */
function createLayoutNodes(vertices: NodeVertex[], top: number): LayoutNode[] {
  const widths = new Map<number, number>();
  for (const { columnIndex, width } of vertices) widths.set(columnIndex, Math.max(widths.get(columnIndex) ?? 0, width));
  const usedIndexes = [...widths.keys()].sort((a, b) => a - b);
  const columnXs = [0];
  for (const index of usedIndexes) columnXs.push((columnXs.at(-1) ?? 0) + (widths.get(index) ?? 0) + COLUMN_GAP);

  return vertices.map(({ id, width, height, centerY, columnIndex: gridIndex }) => {
    const columnIndex = usedIndexes.indexOf(gridIndex);
    return { id, x: columnXs[columnIndex] ?? 0, y: centerY - height / 2 - top, width, height, columnIndex };
  });
}

function* generateAttempt(input: LayoutInput, attemptIndex: number): Generator<void, SchemaLayout & { cost: number }> {
  const vertices = createVertices(input);
  const linked = vertices.filter(({ neighbors }) => neighbors.length > 0);
  const unlinked = vertices.filter(({ neighbors }) => neighbors.length === 0);
  const columnPitch = Math.max(0, ...vertices.map(({ width }) => width)) + COLUMN_GAP;
  const columns = Array.from({ length: getColumnCount(linked, columnPitch) }, (): Vertex[] => []);
  const grid = { columns, columnPitch, height: (GRID_HEIGHT_FACTOR * getStackHeight(linked)) / (columns.length || 1) };

  yield* placeLinkedVertices(grid, linked, attemptIndex);
  yield* refinePlacement(grid, linked);

  const top = linked.length > 0 ? Math.min(...linked.map(({ centerY, height }) => centerY - height / 2)) : 0;
  stackUnlinkedVertices(grid, unlinked, getColumnCount(vertices, columnPitch), top);
  const cost = linked.reduce(
    (sum, vertex) => sum + getPlacementCost(grid, vertex, vertex.columnIndex, vertex.centerY),
    0,
  );
  return { nodes: createLayoutNodes(vertices, top), cost };
}

function* generateLayout(input: LayoutInput): Generator<void, SchemaLayout> {
  const attemptCount = input.nodes.length <= MAX_SMALL_NODE_COUNT ? SMALL_ATTEMPT_COUNT : 1;
  let best = yield* generateAttempt(input, 0);
  for (let attemptIndex = 1; attemptIndex < attemptCount; attemptIndex += 1) {
    const attempt = yield* generateAttempt(input, attemptIndex);
    if (attempt.cost < best.cost) best = attempt;
  }
  return { nodes: best.nodes };
}

/**
 * Arranges `nodes` in columns so that the ends of `edges` are close. The result has top-left coordinates that start at
 * (0, 0), keeps the order of `nodes`, and depends on nothing but the input.
 */
export function computeSchemaLayout(input: LayoutInput, signal?: AbortSignal): Promise<SchemaLayout> {
  return runInTimeSlices(generateLayout(input), signal);
}
