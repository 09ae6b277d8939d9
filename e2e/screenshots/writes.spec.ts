import type { Route } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, tapButton, test } from '../support/fixtures';

test('writes with an unknown outcome', async ({ page, openApp }) => {
  // Chromium resends a request whose reused connection closes without a byte, so drop_response would apply it twice.
  await page.route('**/object/move', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openApp('storage/file?bucketId=exports&objectKey=product-feed.json', { isPro: true });
  await tapButton(page, 'Rename');
  await page.getByLabel('File name').fill('spring-feed.json');
  await tapButton(page, 'Rename file');
  await expect(getVisibleText(page, 'No longer here')).toBeVisible();
  await captureScreen(page, 'storage-move-unconfirmed');

  await tapButton(page, 'Open it there');
  await tapButton(page, 'Rename');
  await page.getByLabel('File name').fill('summer-feed.json');
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/object/move', resolve));
  await tapButton(page, 'Rename file');
  const route = await heldRoute;
  await tapButton(page, 'Close');
  await route.abort();
  await expect(getVisibleText(page, 'Your earlier change')).toBeVisible();
  await captureScreen(page, 'write-detached-failure');
});
