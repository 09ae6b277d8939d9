import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

async function selectEndpoint(page: Page, name: string) {
  await tapButton(page, /^Table or function/);
  await page.getByLabel('Search options', { exact: true }).fill(name);
  await page.getByRole('radio').first().tap();
}

test('API tab and edge functions', async ({ page, openApp }) => {
  await openApp('api');
  await captureWhenVisible(page, 'checkout', 'api-tab');
  await tapButton(page, /^checkout/);
  await captureWhenVisible(page, 'Deployment', 'api-function');
  await page.goto(`/projects/${PROJECT_REFS.sandbox}/api`);
  await captureWhenVisible(page, 'No edge functions yet', 'api-tab-empty');
  await tapButton(page, /Secrets/);
  await captureWhenVisible(page, 'No secrets yet', 'api-vault-empty');
});

test('invocation', async ({ page, openApp }) => {
  await openApp('edge-function/invoke?slug=checkout', { isPro: true });
  await page.getByLabel('JSON body').fill('{\n  "cart_id": 7\n}');
  await captureScreen(page, 'api-invoke');
  await tapButton(page, 'Invoke');
  await captureWhenVisible(page, '200 OK', 'api-invoke-response');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add header');
  await page.getByLabel('Header 1 name').fill('X Trace');
  await tapButton(page, 'Invoke');
  await captureWhenVisible(page, /can't contain/, 'api-invoke-invalid');
});

test('invocation outcomes', async ({ page, openApp }) => {
  const getInvokeUrl = (slug: string) => `/projects/${PROJECT_REFS.storefront}/edge-function/invoke?slug=${slug}`;
  await openApp('edge-function/invoke?slug=send-receipt', { isPro: true });
  await tapButton(page, 'Invoke');
  await captureWhenVisible(page, '500 Server Error', 'api-invoke-failed');
  await page.goto(getInvokeUrl('product-feed'));
  await tapButton(page, 'Invoke');
  await captureWhenVisible(page, 'Cut at 1 MB', 'api-invoke-truncated');
  await page.goto(getInvokeUrl('sales-report'));
  await tapButton(page, 'Invoke');
  await tapButton(page, 'Cancel');
  await captureWhenVisible(page, 'This may have gone through', 'api-invoke-cancelled');
});

test('explorer', async ({ page, openApp }) => {
  await openApp('api-explorer', { isPro: true });
  await tapButton(page, /^Table or function/);
  await captureWhenVisible(page, 'coupons', 'api-explorer-endpoints');
  await tapButton(page, 'Close');
  await selectEndpoint(page, 'products');
  await tapButton(page, 'All columns');
  for (const name of ['name', 'price', 'tags']) await page.getByRole('checkbox', { name, exact: true }).tap();
  await captureScreen(page, 'api-explorer-columns');
  await tapButton(page, 'Done');
  await tapButton(page, 'Add filter');
  await tapButton(page, /^Condition/);
  await page.getByRole('radio', { name: 'is at least' }).tap();
  await page.getByLabel('Value').fill('12');
  await captureScreen(page, 'api-explorer-filter');
  await tapButton(page, 'Apply filter');
  await captureScreen(page, 'api-explorer');
  await tapButton(page, 'Send GET');
  await captureWhenVisible(page, '200 OK', 'api-explorer-response');
  await page.getByRole('tab', { name: /^Headers/ }).tap();
  await captureScreen(page, 'api-explorer-headers');
});

test('explorer explanations and writes', async ({ page, openApp }) => {
  await openApp('api-explorer', { isPro: true });
  await selectEndpoint(page, 'orders');
  await tapButton(page, 'Send GET');
  await captureWhenVisible(page, '200 OK', 'api-explorer-rls');
  await tapButton(page, 'Close');
  await selectEndpoint(page, 'audit_log');
  await tapButton(page, 'Send GET');
  await captureWhenVisible(page, 'Missing grant', 'api-explorer-grant');
  await tapButton(page, 'Close');
  await page.getByRole('tab', { name: 'PATCH' }).tap();
  await tapButton(page, 'Send PATCH');
  await captureWhenVisible(page, /^Add a filter/, 'api-explorer-patch');
  await selectEndpoint(page, 'search_products');
  await captureScreen(page, 'api-explorer-function');
});

test('keys and secrets', async ({ page, openApp }) => {
  await openApp('api-keys', { isPro: true });
  await tapButton(page, 'Reveal publishable key default');
  await captureWhenVisible(page, /^sb_publishable_/, 'api-keys');
  await page.goto(`/projects/${PROJECT_REFS.storefront}/secrets`);
  await page.getByRole('tab', { name: 'Edge functions' }).tap();
  await captureWhenVisible(page, 'Names only', 'api-edge-secrets');
  await page.getByRole('tab', { name: 'Vault' }).tap();
  await captureWhenVisible(page, 'mail_api_key', 'api-vault');
  await tapButton(page, /^mail_api_key/);
  await captureWhenVisible(page, 'Details', 'api-vault-secret');
  await tapButton(page, 'Edit');
  await page.getByLabel('New value').fill('example-mail-key-90c4d1');
  await captureScreen(page, 'api-vault-form');
});
