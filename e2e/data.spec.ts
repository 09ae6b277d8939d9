import type { Page } from '@playwright/test';

import { expect, getVisibleText, tapButton, test } from './support/fixtures';

function getField(page: Page, columnName: string) {
  return page.getByRole('textbox', { name: columnName, exact: true });
}

test('support story: find the customer, follow the links to the order, and correct it', async ({
  page,
  openApp,
  executeSql,
}) => {
  await openApp('database');
  await tapButton(page, /^customers/);
  await tapButton(page, 'Search');
  await page.getByLabel('Search rows').fill('MARA@example');
  await expect(getVisibleText(page, 'public · 1 found')).toBeVisible();
  await tapButton(page, 'mara@example.com');
  await expect(page.getByRole('heading', { name: 'Mara Lindqvist' })).toBeVisible();

  await tapButton(page, /^orders customer_id · 4 rows/);
  await tapButton(page, '3000');
  await tapButton(page, 'status: paid');
  await page.getByRole('radio', { name: 'refunded' }).tap();
  await getField(page, 'total').fill('12,5');
  await tapButton(page, 'Save 2 changes');

  await expect(page.getByText(/status: paid → refunded\s+total: [\d.]+ → 12\.50/)).toBeVisible();
  expect(await executeSql('select status, total from orders where id = 3000')).toEqual([
    { status: 'refunded', total: '12.50' },
  ]);
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, '12.50')).toBeVisible();
});

test.describe('on a phone set to Asia/Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('a row is inserted with the pickers, and its values are stored unchanged', async ({
    page,
    openApp,
    executeSql,
  }) => {
    await executeSql(`create table "Ship Log" (
      id int8 primary key, "dockNo" int4 references categories, "arrives.at" timestamp, "__proto__" text[])`);
    await openApp('table/rows?schemaName=public&tableName=Ship%20Log');
    await tapButton(page, 'Insert a row');

    await getField(page, 'id').fill('9007199254740995');
    await tapButton(page, 'Choose dockNo');
    await page.getByLabel('Search categories').fill('shirts');
    await tapButton(page, /^Shirts/);
    await getField(page, 'arrives.at').fill('2026-03-07 02:30:00');
    await tapButton(page, 'Pick arrives.at');
    await page.getByRole('radio', { name: '8 March 2026', exact: true }).tap();
    await tapButton(page, 'Use this value');
    await tapButton(page, 'Edit __proto__ as a list');
    await tapButton(page, 'Add item');
    await getField(page, 'Item 1').pressSequentially('O\'Neil, "🙂"');
    await tapButton(page, 'Done');
    await tapButton(page, 'Insert');

    await expect(page.getByRole('heading', { name: 'Ship log 9007199254740995' })).toBeVisible();
    expect(
      await executeSql('select id::text, "dockNo", "arrives.at"::text as time, "__proto__" as items from "Ship Log"'),
    ).toEqual([{ id: '9007199254740995', dockNo: 4, time: '2026-03-08 02:30:00', items: ['O\'Neil, "🙂"'] }]);
  });
});

test('the key column and the header stay in place while the grid scrolls', async ({ page, openApp }) => {
  await openApp('table/rows?schemaName=public&tableName=products');
  await expect(getVisibleText(page, '1–50 of 420')).toBeVisible();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(5000, 0);
  await expect(getVisibleText(page, 'updated_at')).toBeInViewport();
  await page.mouse.wheel(0, 5000);

  await expect(getVisibleText(page, '371')).toBeInViewport();
  await expect(getVisibleText(page, 'updated_at')).toBeInViewport();
});
