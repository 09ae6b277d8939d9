import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

// The default variant is last, so that the page is left as it was found.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
] as const;

/** Resolves after a sheet's entrance, a resize and the list layout that follows it. */
function waitForFrames(page: Page) {
  return page.evaluate(async () => {
    for (let index = 0; index < 15; index += 1) await new Promise(requestAnimationFrame);
  });
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    // Keyboard scrolling is a browser concern; a phone's screen reader scrolls any scroll view.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/** Writes screenshots/<scheme>-<width>/<name>.png for each variant, and fails the test on a serious axe finding. */
export async function captureScreen(page: Page, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await waitForFrames(page);
    await page.screenshot({ path: `screenshots/${colorScheme}-${width}/${name}.png` });
    if (width === 390) await checkAccessibility(page, `${name} (${colorScheme})`);
  }
}
