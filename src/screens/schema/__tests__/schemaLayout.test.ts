import fc from 'fast-check';

import { createLayoutInput, SCHEMA_SHAPES } from '../../../../test/schemaShapes';
import { COLUMN_GAP, ROW_GAP } from '../columnGrid';
import { expandRect, intersects } from '../geometry';
import { computeSchemaLayout, type LayoutInput, type LayoutNode } from '../schemaLayout';
import { arbitraryIndexPairs } from './graphFixtures';

function arbitraryInput(minNodeCount: number): fc.Arbitrary<LayoutInput> {
  const size = fc.record({ width: fc.integer({ min: 120, max: 300 }), height: fc.integer({ min: 40, max: 600 }) });
  return fc.array(size, { minLength: minNodeCount, maxLength: 70, size: 'max' }).chain((sizes) =>
    arbitraryIndexPairs(sizes.length).map((pairs) => ({
      nodes: sizes.map((nodeSize, index) => ({ id: String(index), ...nodeSize })),
      edges: pairs.map(([source, target]) => ({ source: String(source), target: String(target) })),
    })),
  );
}

function checkLayouts(minNodeCount: number, check: (nodes: LayoutNode[], input: LayoutInput) => unknown) {
  const property = fc.asyncProperty(arbitraryInput(minNodeCount), async (input) => {
    await check((await computeSchemaLayout(input)).nodes, input);
  });
  return fc.assert(property, { seed: 3, numRuns: 150 });
}

function getAspectRatio(nodes: LayoutNode[]) {
  const ratio =
    Math.max(...nodes.map(({ x, width }) => x + width)) / Math.max(...nodes.map(({ y, height }) => y + height));
  return Math.max(ratio, 1 / ratio);
}

/** Makes every reading of the clock 5 ms later than the one before. */
function simulateSlowDevice() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 5));
}

afterEach(() => jest.restoreAllMocks());

describe('computeSchemaLayout', () => {
  it('returns every node with its size, in order', () =>
    checkLayouts(1, (nodes, input) => expect(nodes).toMatchObject(input.nodes)));

  it('leaves a gap between any two nodes', () =>
    checkLayouts(1, (nodes) => {
      const crowdedNodes = nodes.filter((a) => nodes.some((b) => a !== b && intersects(expandRect(a, ROW_GAP - 1), b)));
      expect(crowdedNodes).toEqual([]);
    }));

  it('starts at the origin', () =>
    checkLayouts(1, (nodes) => {
      expect([Math.min(...nodes.map(({ x }) => x)), Math.min(...nodes.map(({ y }) => y))]).toEqual([0, 0]);
    }));

  it('gives the same result every time', () =>
    checkLayouts(1, async (nodes, input) => expect((await computeSchemaLayout(input)).nodes).toEqual(nodes)));

  it('keeps the sides within 3:1 from 10 nodes on', () =>
    checkLayouts(10, (nodes) => expect(getAspectRatio(nodes)).toBeLessThan(3)));

  it.each(SCHEMA_SHAPES)('keeps the sides within 3:1 for 500 tables shaped as %s', async (shape) => {
    const { nodes } = await computeSchemaLayout(createLayoutInput(shape, 500, 11));

    expect(getAspectRatio(nodes)).toBeLessThan(3);
  });

  it('returns no nodes for no nodes', async () => {
    expect(await computeSchemaLayout({ nodes: [], edges: [] })).toEqual({ nodes: [] });
  });

  it('ignores an edge to an unknown node', async () => {
    const input = { nodes: [{ id: 'a', width: 100, height: 50 }], edges: [{ source: 'a', target: 'b' }] };

    expect((await computeSchemaLayout(input)).nodes).toMatchObject([{ id: 'a', x: 0, y: 0 }]);
  });

  it('puts two linked nodes side by side, however far apart they are in the input', async () => {
    const nodes = Array.from({ length: 40 }, (_, index) => ({ id: String(index), width: 200, height: 200 }));

    const layout = await computeSchemaLayout({ nodes, edges: [{ source: '3', target: '38' }] });

    const [first, second] = [layout.nodes[3], layout.nodes[38]];
    expect([Math.abs(first.columnIndex - second.columnIndex), first.y - second.y]).toEqual([1, 0]);
  });

  it('folds a long chain so that each table touches the next', async () => {
    const nodes = Array.from({ length: 60 }, (_, index) => ({
      id: String(index),
      width: 200,
      height: 100 + (index % 7) * 20,
    }));
    const edges = nodes.slice(1).map(({ id }, index) => ({ source: id, target: String(index) }));

    const layout = await computeSchemaLayout({ nodes, edges });

    const distantNodes = layout.nodes
      .slice(1)
      .filter((node, index) => !intersects(expandRect(node, COLUMN_GAP + 1), layout.nodes[index]));
    expect(distantNodes).toEqual([]);
  });

  it('lets timers run while it works', async () => {
    simulateSlowDevice();
    const handleTimer = jest.fn();
    setTimeout(handleTimer, 0);

    await computeSchemaLayout(createLayoutInput('hubs', 30, 11));

    expect(handleTimer).toHaveBeenCalled();
  });

  it('gives the same result on a slower device', async () => {
    const input = createLayoutInput('clusters', 30, 11);
    const expected = await computeSchemaLayout(input);
    simulateSlowDevice();

    expect(await computeSchemaLayout(input)).toEqual(expected);
  });

  it('stops when its signal is aborted', async () => {
    simulateSlowDevice();

    await expect(computeSchemaLayout(createLayoutInput('hubs', 30, 11), AbortSignal.abort())).rejects.toThrow(
      'aborted',
    );
  });
});
