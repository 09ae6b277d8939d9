import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

const getRowsPath = (tableName: string) => `table/rows?schemaName=public&tableName=${tableName}`;
const getRowPath = (tableName: string, id: number) =>
  `table/row?schemaName=public&tableName=${tableName}&equals=[["id","${id}"]]`;
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openPath(page: Page, path: string, expectedText: string | RegExp) {
  await page.goto(`/projects/${PROJECT_REFS.storefront}/${path}`);
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string, expectedText?: string | RegExp) {
  await tapButton(page, buttonName);
  if (expectedText) await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name);
  await tapButton(page, 'Close');
}

test('table rows', async ({ page, openApp }) => {
  await openApp(getRowsPath('orders'));
  await tapButton(page, 'Add filter');
  await tapButton(page, 'Column: id');
  await page.getByRole('radio', { name: /^total/ }).tap();
  await page.getByRole('checkbox', { name: '>', exact: true }).tap();
  await getField(page, 'Value').fill('20');
  await captureScreen(page, 'rows-filter');
  await tapButton(page, 'Apply');
  await expect(getVisibleText(page, /public · [\d,]+ found/)).toBeVisible();
  await captureScreen(page, 'rows');
  await captureSheet(page, 'Sorted by id', 'rows-sort');
  await captureSheet(page, 'Columns', 'rows-columns');
  await captureSheet(page, 'Export', 'rows-export');
  await tapButton(page, 'Search');
  await page.getByLabel('Search rows').fill('invoice');
  await expect(getVisibleText(page, 'No rows match')).toBeVisible();
  await captureScreen(page, 'rows-no-match');
});

test('other tables', async ({ page, openApp, executeSql }) => {
  await executeSql('create table gift_cards (id int8 primary key, balance numeric)');
  await openApp();
  await openPath(page, getRowsPath('gift_cards'), 'No rows yet');
  await captureScreen(page, 'rows-empty');
  await openPath(page, getRowsPath('audit_log'), /^1–50 of/);
  await captureScreen(page, 'rows-read-only');
  await getVisibleText(page, 'products').first().tap();
  await captureScreen(page, 'row-keyless');
  await openPath(page, 'table/structure?schemaName=public&tableName=orders', /^Size/);
  await captureScreen(page, 'table-structure');
  await getVisibleText(page, 'shipments').scrollIntoViewIfNeeded();
  await captureScreen(page, 'table-structure-end');
  await openPath(page, getRowsPath('invoices'), 'Table not found');
  await captureScreen(page, 'table-not-found');
});

test('row form', async ({ page, openApp, executeSql }) => {
  await openApp(getRowPath('orders', 3000));
  await expect(getVisibleText(page, 'Mara Lindqvist')).toBeVisible();
  await tapButton(page, 'status: paid');
  await page.getByRole('radio', { name: 'refunded' }).tap();
  await captureScreen(page, 'row-form');
  await captureSheet(page, /Show SQL$/, 'row-sql');
  await captureSheet(page, 'Options for note', 'row-field-menu');
  await captureSheet(page, 'Pick placed_at', 'row-date-picker');
  await captureSheet(page, 'Choose customer_id', 'row-reference-picker', /example\.com/);

  await executeSql(`update orders set status = 'shipped' where id = 3000`);
  await tapButton(page, 'Save 1 change');
  await page.getByRole('radio', { name: /^Yours/ }).tap();
  await captureScreen(page, 'row-conflict');
  await tapButton(page, 'Save my choice');
  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  await captureScreen(page, 'row-saved');

  await tapButton(page, 'Row actions');
  await captureScreen(page, 'row-actions');
  await captureSheet(page, 'Delete row', 'row-delete', 'Delete this row?');
  await getField(page, 'total').fill('-1');
  await tapButton(page, 'Save 1 change');
  await expect(getVisibleText(page, "Couldn't save. Check total.")).toBeVisible();
  await captureScreen(page, 'row-violation');
  await captureSheet(page, /Details$/, 'row-violation-details');
});

test('other row forms', async ({ page, openApp, executeSql }) => {
  await executeSql(
    `update addresses set street = repeat('Mill Lane ', 30000), city = repeat('Malmö ', 500000) where id = 1`,
  );
  await openApp();
  await openPath(page, getRowPath('products', 1), 'Referenced by');
  await getField(page, 'attributes').scrollIntoViewIfNeeded();
  await tapButton(page, 'Format attributes');
  await captureScreen(page, 'row-json');
  await captureSheet(page, 'Edit tags as a list', 'row-array');
  await openPath(page, getRowPath('customers', 3), 'Referenced by');
  await captureScreen(page, 'row-customer');
  await openPath(page, getRowPath('addresses', 1), /^Load all/);
  await captureScreen(page, 'row-large-values');
  await openPath(page, 'table/new-row?schemaName=public&tableName=orders', 'Insert');
  await captureScreen(page, 'row-new');
  await openPath(page, getRowPath('orders', 99_999), 'Row not found');
  await captureScreen(page, 'row-not-found');
});
