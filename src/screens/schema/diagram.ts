import { CARD, getCardContent, getCardWidth, getRowCenterY, type CardContent } from './cardContent';
import { ROW_GAP } from './columnGrid';
import { findNearestRect, getDistanceToRect, type Point, type Rect, type Size } from './geometry';
import { createLinkRouter, type Port, type Route } from './linkRouting';
import type { ForeignKey, SchemaGraph, Table } from './schemaGraph';
import { computeSchemaLayout, type SchemaLayout } from './schemaLayout';
import { runInTimeSlices } from './timeSlicing';

export interface ArrangedGraph {
  graph: SchemaGraph;
  /** Positions of the folded cards, in the order of `graph.tables`. */
  layout: SchemaLayout;
  /** The links between the folded cards. */
  links: DiagramLink[];
}

export interface DiagramCard extends Rect, CardContent {
  table: Table;
  columnIndex: number;
  /** The other tables that share a foreign key with this one. */
  neighborIds: Set<string>;
}

/** One column pair of a foreign key. */
export interface DiagramLink extends Route {
  foreignKey: ForeignKey;
}

export interface Diagram {
  cards: DiagramCard[];
  links: DiagramLink[];
  size: Size;
}

/** Groups `cards` by column. An expanded card pushes those below it down, so that nothing else moves. */
function stackCards(cards: DiagramCard[]): DiagramCard[][] {
  const columns: DiagramCard[][] = [];
  for (const card of [...cards].sort((a, b) => a.y - b.y)) {
    const column = (columns[card.columnIndex] ??= []);
    const above = column.at(-1);
    if (above) card.y = Math.max(card.y, above.y + above.height + ROW_GAP);
    column.push(card);
  }
  return columns;
}

/** Returns the row of `columnName`, or the header when `card` does not show that column. */
export function getPort(card: DiagramCard, columnName: string | undefined): Port {
  const rowIndex = card.columns.findIndex(({ name }) => name === columnName);
  const offsetY = rowIndex === -1 ? CARD.headerHeight / 2 : getRowCenterY(rowIndex);
  return { columnIndex: card.columnIndex, y: card.y + offsetY };
}

function createCards(graph: SchemaGraph, layout: SchemaLayout, expandedIds: readonly string[]): DiagramCard[] {
  const cards = graph.tables.flatMap((table, index): DiagramCard[] => {
    const node = layout.nodes[index];
    const content = getCardContent(table, expandedIds.includes(table.id));
    return node ? [{ ...node, ...content, table, neighborIds: new Set() }] : [];
  });
  const cardsById = new Map(cards.map((card) => [card.table.id, card]));
  for (const { sourceId, targetId } of graph.foreignKeys) {
    if (sourceId === targetId) continue;
    cardsById.get(sourceId)?.neighborIds.add(targetId);
    cardsById.get(targetId)?.neighborIds.add(sourceId);
  }
  return cards;
}

/** Yields the link of each column pair of `foreignKeys`. `columns` are the result of `stackCards`. */
function* generateLinks(foreignKeys: ForeignKey[], columns: DiagramCard[][]): Generator<DiagramLink, void> {
  const cards = columns.flat();
  const cardsById = new Map(cards.map((card) => [card.table.id, card]));
  const routeLink = createLinkRouter(columns, cards[0]?.width ?? 0);

  for (const foreignKey of foreignKeys) {
    const source = cardsById.get(foreignKey.sourceId);
    const target = cardsById.get(foreignKey.targetId);
    if (!source || !target) continue;
    for (const [sourceColumnName, targetColumnName] of foreignKey.columnPairs) {
      yield { foreignKey, ...routeLink(getPort(source, sourceColumnName), getPort(target, targetColumnName)) };
    }
  }
}

function* collectInSteps<Item>(items: Iterable<Item>): Generator<void, Item[]> {
  const collectedItems = [];
  for (const item of items) {
    collectedItems.push(item);
    yield;
  }
  return collectedItems;
}

/** Lays out the folded cards and routes their links, both in time slices. */
export async function arrangeGraph(graph: SchemaGraph, signal?: AbortSignal): Promise<ArrangedGraph> {
  const width = getCardWidth(graph.tables);
  const nodes = graph.tables.map((table) => ({ id: table.id, width, height: getCardContent(table, false).height }));
  const edges = graph.foreignKeys.map(({ sourceId, targetId }) => ({ source: sourceId, target: targetId }));
  const layout = await computeSchemaLayout({ nodes, edges }, signal);
  const columns = stackCards(createCards(graph, layout, []));
  const links = await runInTimeSlices(collectInSteps(generateLinks(graph.foreignKeys, columns)), signal);
  return { graph, layout, links };
}

/** With `expandedIds`, the links are routed again at once, so that they move in the same frame as the cards. */
export function buildDiagram(arrangedGraph: ArrangedGraph, expandedIds: readonly string[]): Diagram {
  const { graph, layout } = arrangedGraph;
  const cards = createCards(graph, layout, expandedIds);
  const columns = stackCards(cards);
  const links = expandedIds.length > 0 ? [...generateLinks(graph.foreignKeys, columns)] : arrangedGraph.links;

  const width = Math.max(0, ...cards.map((card) => card.x + card.width));
  const height = Math.max(0, ...cards.map((card) => card.y + card.height));
  return { cards, links, size: { width, height } };
}

export function findCard({ cards }: Diagram, tableId: string | undefined): DiagramCard | undefined {
  return cards.find(({ table }) => table.id === tableId);
}

export interface CardHit {
  card: DiagramCard;
  isOnFooter: boolean;
}

/** Returns the card within `tolerance` of `point`, both in diagram units. */
export function hitTestCards({ cards }: Diagram, point: Point, tolerance: number): CardHit | null {
  const card = findNearestRect(point, cards);
  if (!card || getDistanceToRect(point, card) > tolerance) return null;
  // The footer's touch area takes in half of the row above it.
  const footerTop = card.y + getRowCenterY(card.columns.length - 1);
  return { card, isOnFooter: card.footerLabel !== null && point.y >= footerTop };
}
