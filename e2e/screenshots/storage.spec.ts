import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { confirmAction, expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

const CATALOG_PATH = 'storage/browse?bucketId=product-images&prefix=catalog%2Fspring-2027%2F';

async function pickFiles(page: Page, byteCountsByName: Record<string, number>) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Upload');
  await (
    await fileChooser
  ).setFiles(
    Object.entries(byteCountsByName).map(([name, byteCount]) => ({
      name,
      mimeType: 'image/png',
      buffer: Buffer.alloc(byteCount),
    })),
  );
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('storage browsing', async ({ page, openApp }) => {
  await openApp('storage');
  await captureWhenVisible(page, 'product-images', 'storage-buckets');
  await tapButton(page, /^return-photos/);
  await captureWhenVisible(page, 'No files yet', 'storage-empty');
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'Offline', 'storage-offline');
  await page.context().setOffline(false);

  await page.goto(`/projects/${PROJECT_REFS.storefront}/${CATALOG_PATH}`);
  await captureWhenVisible(page, 'field-jacket.png', 'storage-browser');
  await tapButton(page, 'Folder menu');
  await captureScreen(page, 'storage-menu');
  await tapButton(page, /^Sort/);
  await captureScreen(page, 'storage-sort');
  await page.getByRole('radio', { name: 'Newest first' }).tap();
  await tapButton(page, 'Search');
  await page.getByLabel('Search this folder').fill('sandal');
  await captureWhenVisible(page, 'No files match', 'storage-no-match');

  await page.goto(`/projects/${PROJECT_REFS.sandbox}/storage`);
  await captureWhenVisible(page, 'No buckets yet', 'storage-no-buckets');
});

test('storage file', async ({ page, openApp }) => {
  await openApp(CATALOG_PATH, { isPro: true });
  await tapButton(page, /^field-jacket/);
  await captureWhenVisible(page, 'Details', 'storage-file-image');
  await tapButton(page, 'Copy or share a link');
  await captureScreen(page, 'storage-link');
  await tapButton(page, 'Close');
  await tapButton(page, 'Rename');
  await page.getByLabel('File name').fill('größe #2.png');
  await tapButton(page, 'Rename file');
  await captureScreen(page, 'storage-rename');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Move');
  await captureWhenVisible(page, 'lookbook', 'storage-move');

  await page.goto(`/projects/${PROJECT_REFS.storefront}/storage/file?bucketId=exports&objectKey=product-feed.json`);
  await captureWhenVisible(page, /"sku"/, 'storage-file-text');
});

test('storage uploads', async ({ page, openApp, standIn }) => {
  standIn.addFault({ method: 'POST', path: 'linen-shirt', effect: 'hang' });
  standIn.addFault({ method: 'POST', path: 'canvas-tote', effect: 'drop_connection' });
  await openApp(CATALOG_PATH, { isPro: true });
  await pickFiles(page, { 'linen-shirt.png': 5_000_000, 'canvas-tote.png': 1000 });
  await captureWhenVisible(page, /^Connection lost/, 'storage-uploads');

  await pickFiles(page, { 'größe 表.png': 1000, 'Invoice #12.png': 1000, 'poster.png': 7_000_000 });
  await captureWhenVisible(page, 'This file needs a new name', 'storage-upload-name');
  await tapButton(page, 'Close');
  await captureScreen(page, 'storage-upload-problems');
  await tapButton(page, 'Cancel all');

  await pickFiles(page, { 'field-jacket.png': 1000, 'rain-boots.png': 1000 });
  await captureWhenVisible(page, 'This name is taken', 'storage-upload-conflict');
});

test('storage deletion', async ({ page, openApp, standIn }) => {
  await openApp(CATALOG_PATH, { isPro: true });
  await tapButton(page, 'Folder menu');
  await tapButton(page, 'New folder');
  await captureScreen(page, 'storage-new-folder');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Folder menu');
  await tapButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^lookbook/ }).tap();
  await page.getByRole('checkbox', { name: /^rain-boots/ }).tap();
  await captureScreen(page, 'storage-selection');
  await tapButton(page, 'Delete selected');
  await captureWhenVisible(page, 'Delete 2 items?', 'storage-delete');

  standIn.addFault({ method: 'DELETE', path: '/object/', effect: 'server_error', count: 1 });
  standIn.addFault({ method: 'DELETE', path: '/object/', effect: 'hang' });
  await confirmAction(page, 'Delete 2 items');
  await captureWhenVisible(page, /may still be there$/, 'storage-delete-failed');
  await tapButton(page, 'Retry');
  await captureWhenVisible(page, 'Deleting', 'storage-deleting');
});

test('paywall', async ({ page, openApp }) => {
  await openApp('storage/browse?bucketId=exports');
  await tapButton(page, 'Upload');
  await captureWhenVisible(page, 'Rowdeck Pro', 'paywall');
  await tapButton(page, 'Restore');
  await captureWhenVisible(page, 'Nothing to restore', 'paywall-nothing-to-restore');

  for (const failureKind of ['pending', 'cancelled', 'failed', 'unavailable']) {
    await page.evaluate((kind) => localStorage.setItem('secure.fake-billing.failureKind', kind), failureKind);
    await tapButton(page, 'Subscribe');
    await captureWhenVisible(page, new RegExp(`^(Purchase|Store) ${failureKind}$`), `paywall-${failureKind}`);
  }
});
