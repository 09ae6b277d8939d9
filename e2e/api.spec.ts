import type { Page } from '@playwright/test';

import { confirmAction, expect, getVisibleText, tapButton, test } from './support/fixtures';

function tapOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).tap();
}

test('the explorer builds a request and shows its response', async ({ page, openApp }) => {
  await openApp('api', { isPro: true });
  await tapButton(page, /Explorer/);
  await tapButton(page, /^Table or function/);
  await tapOption(page, /^categories/);
  await tapButton(page, 'All columns');
  await page.getByRole('checkbox', { name: 'id', exact: true }).tap();
  await tapButton(page, 'Done');
  await tapButton(page, 'Add filter');
  await tapButton(page, /^Condition/);
  await tapOption(page, 'is one of');
  await page.getByLabel('Value').fill('2\n3');
  await tapButton(page, 'Apply filter');
  await tapButton(page, 'Order');
  await tapOption(page, /^id/);
  await tapButton(page, 'Ascending');
  await expect(
    page.getByText('GET /rest/v1/categories?select=id&id=in.(%222%22,%223%22)&order=id.desc&limit=20'),
  ).toBeVisible();

  await tapButton(page, 'Send GET');

  await expect(getVisibleText(page, '200 OK')).toBeVisible();
  await expect(page.getByText(/^"id": \d$/)).toHaveText(['"id": 3', '"id": 2']);
  await tapButton(page, 'Collapse all');
  await expect(page.getByText(/^"id": \d$/)).toHaveCount(0);
  await page.getByRole('tab', { name: /^Headers/ }).tap();
  await expect(getVisibleText(page, '0-1/*')).toBeVisible();
});

test('a function is invoked and leads to its logs', async ({ page, openApp, standIn }) => {
  await openApp('api', { isPro: true });
  await tapButton(page, /^checkout/);
  await tapButton(page, /^Invoke/);
  await page.getByLabel('JSON body').fill('{"cart_id": 7}');
  await tapButton(page, 'Add header');
  await page.getByLabel('Header 1 name').fill('X-Trace');
  await page.getByLabel('Header 1 value').fill('abc');

  await tapButton(page, 'Invoke');

  await expect(getVisibleText(page, '"paid"')).toBeVisible();
  expect(standIn.requests.filter(({ headers }) => headers['x-trace'] === 'abc')).toHaveLength(1);
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, /^Logs/);
  await expect(page.getByRole('button', { name: 'Source: Edge Functions' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Deployment')).toBeVisible();
});

test('keys are revealed, and a Vault secret is added, edited and deleted', async ({ page, openApp, executeSql }) => {
  await openApp('api', { isPro: true });
  await tapButton(page, /Keys/);
  await tapButton(page, 'Reveal publishable key default');
  await expect(page.getByText(/^sb_publishable_/)).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, /Secrets/);
  await tapButton(page, 'Add secret');
  await page.getByLabel('Name', { exact: true }).fill('sms_key');
  await page.getByLabel('Value', { exact: true }).fill('first-value');
  await tapButton(page, 'Save secret');
  await tapButton(page, /^sms_key/);
  await tapButton(page, 'Edit');
  await page.getByLabel('New value').fill('second-value');
  await tapButton(page, 'Save secret');
  await tapButton(page, 'Reveal sms_key');
  await expect(getVisibleText(page, 'second-value')).toBeVisible();
  await tapButton(page, 'Delete');
  await confirmAction(page, 'Delete secret');

  await expect(getVisibleText(page, 'Vault secrets · 3')).toBeVisible();
  expect(await executeSql(`select from vault.secrets where name = 'sms_key'`)).toEqual([]);
  await page.getByRole('tab', { name: 'Edge functions' }).tap();
  await expect(getVisibleText(page, 'PAYMENT_WEBHOOK_SECRET')).toBeVisible();
});
