import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { confirmAction, expect, getVisibleText, tapButton, test } from './support/fixtures';

/** Noise does not compress, so 724 by 724 pixels make a 2.0 MB file. */
function createNoiseImage() {
  const image = new PNG({ width: 724, height: 724 });
  randomBytes(image.data.length).copy(image.data);
  return PNG.sync.write(image);
}

async function pickFile(page: Page, buttonName: string, name: string, mimeType: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

const selectContent = `select content from storage.objects join storage.object_contents on object_id = id where name = $1`;

test('acceptance check 8: a 2 MB image is stored byte for byte, listed and deleted', async ({
  page,
  openApp,
  executeSql,
}) => {
  const image = createNoiseImage();
  await openApp('storage', { isPro: true });
  await tapButton(page, /^product-images/);
  await tapButton(page, /^banners/);

  await pickFile(page, 'Upload', 'spring.png', 'image/png', image);
  await tapButton(page, /^spring\.png 2\.0 MB/);
  const [{ content }] = await executeSql(selectContent, ['banners/spring.png']);
  expect(image.equals(content)).toBe(true);
  await expect(page.getByAltText('Preview of spring.png')).toHaveJSProperty('naturalWidth', 724);

  await tapButton(page, 'Delete');
  await confirmAction(page, 'Delete file');
  await expect(getVisibleText(page, '1 file')).toBeVisible();
  expect(await executeSql(selectContent, ['banners/spring.png'])).toEqual([]);
});

test('a free user who taps Upload subscribes and lands in the picker', async ({ page, openApp }) => {
  await openApp('storage/browse?bucketId=exports');
  await tapButton(page, 'Upload');

  await pickFile(page, 'Subscribe', 'größe 表.txt', 'text/plain', Buffer.from('sizes'));
  await tapButton(page, 'Use this name');
  await tapButton(page, /^grosse Biao\.txt/);

  await expect(getVisibleText(page, 'sizes')).toBeVisible();
});

test('scrolling reaches the end of a directory with under 60 rows mounted', async ({ page, openApp, executeSql }) => {
  await executeSql(`insert into storage.objects (bucket_id, name)
    select 'return-photos', to_char(number, 'FM0000') || '.bin' from generate_series(1, 1100) number`);
  await openApp('storage/browse?bucketId=return-photos');
  await getVisibleText(page, '0001.bin').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getVisibleText(page, '1100.bin')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/^\d{4}\.bin$/).count()).toBeLessThan(60);
});
