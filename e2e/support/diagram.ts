import { expect, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 12;

/** The camera, with `x` and `y` in page coordinates. */
export function readCamera(page: Page) {
  return page.getByTestId('diagram-tiles').evaluate((layer) => {
    const { x, y } = layer.getBoundingClientRect();
    return { x, y, scale: new DOMMatrix(getComputedStyle(layer).transform).a };
  });
}

export function waitForFrames(page: Page, frameCount: number) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Returns the camera once it has stopped moving. */
export async function waitForCamera(page: Page) {
  await expect(async () => {
    const before = await readCamera(page);
    await waitForFrames(page, 10);
    expect(await readCamera(page)).toEqual(before);
  }).toPass({ intervals: [0] });
  return readCamera(page);
}

/** Moves one finger along each of `paths` with real touch events. Unless `isFlick`, the fingers rest before they lift. */
export async function dragFingers(page: Page, paths: [from: Point, to: Point][], { isFlick = false } = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type: 'touchStart' | 'touchMove', progress: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });

  await dispatchTouches('touchStart', 0);
  const moves = [];
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    moves.push(dispatchTouches('touchMove', index / MOVE_COUNT));
    await waitForFrames(page, 1);
  }
  await Promise.all(moves);
  if (!isFlick) {
    await waitForFrames(page, 10);
    await dispatchTouches('touchMove', 1.005);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** A card that spans several tiles is in each of them, at the same position. */
export function getCard(page: Page, label: string) {
  return page.getByTestId(`card-${label}`).first();
}

export async function getCardBox(page: Page, label: string) {
  return (await getCard(page, label).locator('rect').first().boundingBox())!;
}

export async function tapCard(page: Page, label: string, part: 'header' | 'footer' = 'header') {
  await waitForCamera(page);
  const { x, y, width, height } = await getCardBox(page, label);
  await page.touchscreen.tap(x + width / 2, part === 'header' ? y + 10 : y + height - 10);
}

export async function searchDiagram(page: Page, searchText: string) {
  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  await page.getByLabel('Search tables and columns').fill(searchText);
  await page.keyboard.press('Enter');
  await waitForCamera(page);
}
