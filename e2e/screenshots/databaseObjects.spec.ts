import { captureScreen } from '../support/captureScreen';
import { confirmAction, expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

test('functions', async ({ page, openApp }) => {
  await openApp('functions');
  await expect(getVisibleText(page, 'search_products')).toBeVisible();
  await captureScreen(page, 'functions');
  await tapButton(page, 'New function');
  await captureScreen(page, 'function-templates');
  await page.getByRole('radio', { name: /^PL\/pgSQL/ }).tap();
  await captureScreen(page, 'function-new');
  await tapButton(page, 'Back');
  await tapButton(page, /^set_updated_at/);
  await expect(page.getByText('Full definition')).toBeVisible();
  await captureScreen(page, 'function');
  await tapButton(page, 'Drop');
  await captureScreen(page, 'function-drop');
  await confirmAction(page, 'Drop function');
  await expect(page.getByText("Couldn't drop")).toBeVisible();
  await captureScreen(page, 'function-drop-refused');
  await tapButton(page, 'Edit');
  await page.getByRole('checkbox', { name: 'definer' }).tap();
  await page.getByText(/^alter function/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'function-edit');
  await page.goto(`/projects/${PROJECT_REFS.sandbox}/functions`);
  await expect(page.getByText('No functions yet')).toBeVisible();
  await captureScreen(page, 'functions-empty');
});

test('disabled trigger', async ({ page, openApp, executeSql }) => {
  await executeSql('alter table carts disable trigger carts_set_updated_at');
  await openApp('triggers');
  await tapButton(page, /^carts_set_updated_at/);
  await expect(page.getByRole('tab', { name: 'Always' })).toBeVisible();
  await captureScreen(page, 'trigger-disabled');
});

test('triggers', async ({ page, openApp }) => {
  await openApp('triggers');
  await expect(getVisibleText(page, 'carts_set_updated_at')).toBeVisible();
  await captureScreen(page, 'triggers');
  await tapButton(page, /^products_log_price_change/);
  await captureScreen(page, 'trigger');
  await tapButton(page, 'Close');
  await tapButton(page, 'New trigger');
  await page.getByRole('radio', { name: /^Record changes/ }).tap();
  await tapButton(page, 'Create trigger');
  await expect(getVisibleText(page, 'Choose a function.')).toBeVisible();
  await captureScreen(page, 'trigger-new');
});

test('extensions', async ({ page, openApp }) => {
  await openApp('extensions');
  await expect(getVisibleText(page, 'pgcrypto')).toBeVisible();
  await captureScreen(page, 'extensions');
  await tapButton(page, /^pgcrypto/);
  await captureScreen(page, 'extension-disable');
  await tapButton(page, 'Close');
  await page.getByLabel('Search extensions').fill('earth');
  await tapButton(page, /^earthdistance/);
  await captureScreen(page, 'extension-enable');
});
