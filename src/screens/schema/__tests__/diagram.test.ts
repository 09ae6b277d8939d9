import fc from 'fast-check';

import { createIndexPairs } from '../../../../test/schemaShapes';
import { getCardContent, getRowCenterY } from '../cardContent';
import { findCard, hitTestCards, type Diagram, type DiagramLink } from '../diagram';
import { expandRect, intersects } from '../geometry';
import { fitColumnRow, getCellCount, truncateToCells, wrapName } from '../monoText';
import { placeOverviewLabels } from '../overviewLabels';
import { getNeighborhood } from '../schemaGraph';
import { searchSchema } from '../schemaSearch';
import { formatTableList } from '../schemaText';
import { collectLinkPaths, getCardEmphasis } from '../tiles';
import {
  arbitraryGraph,
  createColumn,
  createDiagram,
  createGraph,
  createPlainColumns,
  createTable,
} from './graphFixtures';

function checkDiagrams(check: (diagram: Diagram) => void) {
  const property = fc.asyncProperty(arbitraryGraph, fc.subarray(['t0', 't1', 't2', 't3']), async (graph, expandedIds) =>
    check(await createDiagram(graph, expandedIds)),
  );
  return fc.assert(property, { seed: 5, numRuns: 60 });
}

function parseStartPoint(path: string) {
  const [x, y] = path.match(/-?[\d.]+/g)!.map(Number);
  return { x, y };
}

/** Names the card row on whose edge `path` starts. */
function findRowName({ cards }: Diagram, path: string) {
  const { x, y } = parseStartPoint(path);
  const card = cards.find(
    (item) => [item.x, item.x + item.width].includes(x) && y > item.y && y < item.y + item.height,
  )!;
  return `${card.table.id}.${card.columns.find((_, index) => card.y + getRowCenterY(index) === y)?.name}`;
}

function describeLink(diagram: Diagram, { segments, arrow }: DiagramLink) {
  return `${findRowName(diagram, segments[0].path)} -> ${findRowName(diagram, arrow.path)}`;
}

describe('card content', () => {
  const listNames = (...parameters: Parameters<typeof getCardContent>) =>
    getCardContent(...parameters).columns.map(({ name }) => name);
  const keyColumns = [
    createColumn('id', { isPrimaryKey: true }),
    createColumn('owner_id', { isForeignKey: true }),
    createColumn('slug', { isUnique: true }),
    createColumn('region', { isReferenced: true }),
  ];
  const longTable = createTable('t', [...createPlainColumns(10), ...keyColumns]);

  it('shows every column of a short table', () => {
    expect(getCardContent(createTable('t', createPlainColumns(8)), false)).toMatchObject({
      columns: { length: 8 },
      footerLabel: null,
    });
  });

  it('folds a long table to its key columns', () => {
    expect(listNames(longTable, false)).toEqual(['id', 'owner_id', 'slug', 'region']);
  });

  it('counts the folded columns in the footer', () => {
    expect(getCardContent(longTable, false).footerLabel).toBe('+ 10 more columns');
  });

  it('shows the first columns of a long table without keys', () => {
    expect(listNames(createTable('t', createPlainColumns(20)), false)).toEqual([
      'plain_0',
      'plain_1',
      'plain_2',
      'plain_3',
    ]);
  });

  it('shows every column of an expanded table', () => {
    expect(listNames(longTable, true)).toHaveLength(14);
  });

  it('shows only the linked columns of a table in another schema', () => {
    expect(listNames({ ...longTable, isExternal: true }, true)).toEqual(['owner_id', 'region']);
  });
});

describe('buildDiagram', () => {
  it('starts every link at its source column and ends its arrow at its target column', () =>
    checkDiagrams((diagram) => {
      const expected = diagram.links.map(
        ({ foreignKey: { sourceId, id, targetId } }) => `${sourceId}.${id} -> ${targetId}.id`,
      );
      expect(diagram.links.map((link) => describeLink(diagram, link))).toEqual(expected);
    }));

  it('runs no link under a card', () =>
    checkDiagrams(({ cards, links }) => {
      // Segment bounds include a margin of less than 4 units for the stroke.
      const hiddenSegments = links
        .flatMap(({ segments }) => segments)
        .filter(({ bounds }) => cards.some((card) => intersects(expandRect(card, -4), bounds)));
      expect(hiddenSegments).toEqual([]);
    }));

  it('keeps cards apart when some are expanded', () =>
    checkDiagrams(({ cards }) =>
      expect(cards.filter((a) => cards.some((b) => a !== b && intersects(a, b)))).toEqual([]),
    ));

  it('draws one link for each column pair of a composite key', async () => {
    const graph = createGraph([2, 2], [[0, 1]]);
    graph.foreignKeys[0].columnPairs = [
      ['plain_0', 'plain_1'],
      ['plain_1', 'plain_0'],
    ];

    const diagram = await createDiagram(graph);

    expect(diagram.links.map((link) => describeLink(diagram, link))).toEqual([
      't0.plain_0 -> t1.plain_1',
      't0.plain_1 -> t1.plain_0',
    ]);
  });

  it('moves no card of another column when a card is expanded', async () => {
    const graph = createGraph(Array(20).fill(14), createIndexPairs('hubs', 20, 1));
    const folded = await createDiagram(graph);
    const listOtherPositions = ({ cards }: Diagram) =>
      cards.filter(({ x }) => x !== folded.cards[0].x).map(({ x, y }) => [x, y]);

    expect(listOtherPositions(await createDiagram(graph, ['t0']))).toEqual(listOtherPositions(folded));
  });
});

describe('selection', () => {
  const chain = createGraph(
    [1, 1, 1, 1],
    [
      [0, 1],
      [1, 2],
      [2, 3],
    ],
  );

  it('dims the tables that are not neighbors of the selected one', async () => {
    const { cards } = await createDiagram(chain);

    expect(cards.map((card) => getCardEmphasis(card, 't1'))).toEqual(['normal', 'selected', 'normal', 'dimmed']);
  });

  it('highlights the links of the selected table alone', async () => {
    const diagram = await createDiagram(chain);

    const { selected } = collectLinkPaths(diagram, { x: 0, y: 0, ...diagram.size }, 't0');

    expect(selected.arrows).toBe(diagram.links[0].arrow.path);
  });

  it('limits a neighborhood to the table and its direct neighbors', () => {
    expect(getNeighborhood(chain, 't1').tables.map(({ id }) => id)).toEqual(['t0', 't1', 't2']);
  });

  it('hits nothing beyond the tolerance', async () => {
    expect(hitTestCards(await createDiagram(createGraph([1], [])), { x: -9, y: 10 }, 8)).toBeNull();
  });

  it('tells the footer of a folded card from its header', async () => {
    const diagram = await createDiagram(createGraph([14], []));

    const hits = [10, findCard(diagram, 't0')!.height - 10].map((y) => hitTestCards(diagram, { x: 50, y }, 0));

    expect(hits).toMatchObject([{ isOnFooter: false }, { isOnFooter: true }]);
  });

  it('names three tables and counts the others', () => {
    const tables = ['a', 'a', 'b', 'c', 'd', 'e'].map((name) => createTable(name, []));

    expect(formatTableList(tables)).toBe('a, b, c and 2 more');
  });
});

describe('overview labels', () => {
  const graph = createGraph(Array(200).fill(4), createIndexPairs('hubs', 200, 1));

  it('never overlap', async () => {
    const labels = placeOverviewLabels(await createDiagram(graph), 0.1, undefined);

    expect(labels.filter((a) => labels.every((b) => a === b || !intersects(a, b)))).toHaveLength(labels.length);
  });

  it('include the selected table, however few links it has', async () => {
    expect(placeOverviewLabels(await createDiagram(graph), 0.02, 't199')[0].text).toBe('t199');
  });
});

describe('text on cards', () => {
  it('counts a CJK character as two cells', () => {
    expect(truncateToCells('航海日誌', 6)).toBe('航海…');
  });

  it('wraps a name after an underscore', () => {
    expect(wrapName('order_line_items', 11, 3)).toEqual(['order_line_', 'items']);
  });

  it('keeps the nullable mark on a truncated type', () => {
    expect(fitColumnRow('last_sign_in_at', 'timestamptz?', 23)).toEqual({ name: 'last_sign_in_at', type: 'times…?' });
  });

  it('never lets a name run into its type', () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 63, size: 'max' });
    const property = fc.property(text, text, fc.integer({ min: 14, max: 40 }), (name, type, cellCount) => {
      const row = fitColumnRow(name, type, cellCount);
      expect(getCellCount(row.name) + getCellCount(row.type)).toBeLessThan(cellCount);
    });
    fc.assert(property, { seed: 5 });
  });
});

describe('searchSchema', () => {
  const tables = ['back_orders', 'orders', 'orders_2026'].map((name) => createTable(name, [createColumn('total')]));

  it('ranks the exact name first, then names that start with the text', () => {
    expect(searchSchema(tables, ' Orders ').tableMatches.map(({ table }) => table.id)).toEqual([
      'orders',
      'orders_2026',
      'back_orders',
    ]);
  });

  it('finds a column by its qualified name', () => {
    expect(searchSchema(tables, '2026.tot').columnMatches.map(({ table }) => table.id)).toEqual(['orders_2026']);
  });

  it('lists every table and no column for an empty text', () => {
    expect(searchSchema(tables, '')).toMatchObject({ tableMatches: { length: 3 }, columnMatches: [] });
  });
});
