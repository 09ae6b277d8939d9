import type { Page } from '@playwright/test';

import { buildSchemaBatches } from '../test/schemaShapes';
import { dragFingers, getCard, getCardBox, readCamera, searchDiagram, tapCard, waitForCamera } from './support/diagram';
import { expect, getVisibleText, tapButton, test } from './support/fixtures';

const CENTER = { x: 195, y: 400 };

function getOffsetPoint(deltaX: number, deltaY: number) {
  return { x: CENTER.x + deltaX, y: CENTER.y + deltaY };
}

/** The labels of the mounted cards, and of those among them that are on screen. */
function listCards(page: Page) {
  return page.getByTestId(/^card-/).evaluateAll((cards) => {
    const listLabels = (elements: Element[]) => [...new Set(elements.map((card) => card.getAttribute('data-testid')))];
    const visibleCards = cards.filter((card) => {
      const { left, right, top, bottom } = card.getBoundingClientRect();
      return right > 0 && left < innerWidth && bottom > 0 && top < innerHeight;
    });
    return { mounted: listLabels(cards), visible: listLabels(visibleCards) };
  });
}

/** Counts React's commits through the hook that it offers to its developer tools, also in a production build. */
function installCommitCounter(page: Page) {
  return page.addInitScript(() => {
    const hook = {
      supportsFiber: true,
      commitCount: 0,
      inject: () => 1,
      onCommitFiberRoot: () => (hook.commitCount += 1),
    };
    Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
}

function readCommitCount(page: Page) {
  return page.evaluate<number>('__REACT_DEVTOOLS_GLOBAL_HOOK__.commitCount');
}

test('the diagram follows touch gestures', async ({ page, openApp }) => {
  await installCommitCounter(page);
  await openApp('schema');
  await expect(getCard(page, 'products')).toBeVisible();

  await test.step('a drag moves it with the finger', async () => {
    const before = await waitForCamera(page);
    await dragFingers(page, [[CENTER, getOffsetPoint(-120, 0)]]);
    const distance = before.x - (await waitForCamera(page)).x;
    expect(distance).toBeGreaterThan(90);
    expect(distance).toBeLessThan(135);
  });

  await test.step('a pan renders only when a row of tiles enters or leaves, not on each frame', async () => {
    const commitCount = await readCommitCount(page);
    expect(commitCount).toBeGreaterThan(0);
    await dragFingers(page, [[CENTER, getOffsetPoint(0, -120)]]);
    await waitForCamera(page);
    expect((await readCommitCount(page)) - commitCount).toBeLessThanOrEqual(2);
  });

  await test.step('a flick carries it further than the finger', async () => {
    const before = await readCamera(page);
    await dragFingers(page, [[CENTER, getOffsetPoint(120, 0)]], { isFlick: true });
    expect((await waitForCamera(page)).x - before.x).toBeGreaterThan(125);
  });

  await test.step('a pinch zooms around the fingers', async () => {
    await searchDiagram(page, 'products');
    const before = await readCamera(page);
    const focalPoint = getOffsetPoint(-60, -100);
    await dragFingers(page, [
      [getOffsetPoint(-60, -150), getOffsetPoint(-60, -220)],
      [getOffsetPoint(-60, -50), getOffsetPoint(-60, 20)],
    ]);
    const after = await waitForCamera(page);
    const factor = after.scale / before.scale;
    expect(factor).toBeGreaterThan(1.5);
    const driftX = after.x + (focalPoint.x - before.x) * factor - focalPoint.x;
    const driftY = after.y + (focalPoint.y - before.y) * factor - focalPoint.y;
    expect(Math.hypot(driftX, driftY)).toBeLessThan(15);
  });

  await test.step('tiles are redrawn at the new scale, so text stays sharp', async () => {
    const tile = page.getByTestId('diagram-tiles').locator('svg').first();
    await expect
      .poll(async () => (await tile.boundingBox())!.width / Number(await tile.getAttribute('width')))
      .toBeCloseTo(1);
  });

  await test.step('Fit to screen shows every table', async () => {
    await tapButton(page, 'Fit to screen');
    await waitForCamera(page);
    const { mounted, visible } = await listCards(page);
    expect(visible).toEqual(mounted);
    expect(visible).toEqual(expect.arrayContaining(['card-auth.users', 'card-audit_log', 'card-page_views']));
  });

  await test.step('zoomed out, a card shows its name alone', async () => {
    await expect(getCard(page, 'orders')).toHaveText('orders');
  });

  await test.step('a double tap zooms in to the columns', async () => {
    const { x, y, width, height } = await getCardBox(page, 'orders');
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(page.getByTestId('card-orders').getByText('customer_id').first()).toBeVisible();
  });

  await test.step('a tap on the footer of a folded card shows its other columns', async () => {
    await searchDiagram(page, 'products');
    await tapCard(page, 'products', 'footer');
    await expect(page.getByTestId('card-products').getByText('attributes').first()).toBeVisible();
  });

  await test.step('no flick loses the diagram', async () => {
    for (let index = 0; index < 4; index += 1) {
      await dragFingers(page, [[getOffsetPoint(150, 200), getOffsetPoint(-150, -250)]], { isFlick: true });
    }
    await waitForCamera(page);
    expect((await listCards(page)).visible).not.toEqual([]);
  });
});

test('a table is found, focused and opened, and the viewport is still there afterwards', async ({ page, openApp }) => {
  await openApp('database');
  await tapButton(page, /Schema view/);
  await expect(getCard(page, 'products')).toBeVisible();

  await searchDiagram(page, 'shipments');
  await expect(getVisibleText(page, 'Points to addresses, orders')).toBeVisible();

  await tapButton(page, 'Focus');
  await expect
    .poll(async () => (await listCards(page)).mounted.sort())
    .toEqual(['card-addresses', 'card-orders', 'card-shipments']);

  await tapButton(page, 'Fit to screen');
  await tapCard(page, 'orders');
  await expect(getVisibleText(page, 'Used by order_items, shipments')).toBeVisible();

  await dragFingers(page, [[CENTER, getOffsetPoint(40, 60)]]);
  const camera = await waitForCamera(page);
  await tapButton(page, 'Open rows');
  await expect(page.getByRole('heading', { name: 'orders', exact: true })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, 'Used by order_items, shipments')).toBeVisible();
  expect(await waitForCamera(page)).toEqual(camera);
});

test('500 tables mount only the cards near the viewport, on surfaces smaller than the screen', async ({
  page,
  openApp,
  executeSql,
}) => {
  for (const batch of buildSchemaBatches('erp', 'hubs', 500)) await executeSql(batch);
  await openApp('schema?schemaName=erp');
  await expect(getVisibleText(page, /500 tables/)).toBeVisible();

  await searchDiagram(page, 'work_types');

  const { mounted, visible } = await listCards(page);
  expect(visible).toContain('card-work_types');
  expect(mounted.length).toBeLessThan(50);
  const surfaceLengths = await page
    .locator('svg')
    .evaluateAll((surfaces) => surfaces.flatMap((svg) => [svg.clientWidth, svg.clientHeight]));
  expect(Math.max(...surfaceLengths)).toBeLessThan(320);
});
