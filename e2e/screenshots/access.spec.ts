import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, tapButton, test } from '../support/fixtures';

test('policies', async ({ page, openApp }) => {
  await openApp('policies');
  await expect(getVisibleText(page, 'Exposed')).toBeVisible();
  await captureScreen(page, 'policies');
  await tapButton(page, /^coupons/);
  await captureScreen(page, 'policies-exposed');
  await tapButton(page, 'New policy');
  await tapButton(page, /^Template/);
  await captureScreen(page, 'policies-templates');
  await page.getByRole('radio', { name: /^Users change/ }).tap();
  await captureScreen(page, 'policies-new');
  await tapButton(page, 'Back');
  await captureScreen(page, 'state-unsaved-changes');
  await tapButton(page, 'Discard changes');
  await tapButton(page, 'Back');

  await tapButton(page, /^orders/);
  await captureScreen(page, 'policies-table');
  await page.getByRole('switch').tap();
  await captureScreen(page, 'policies-disable');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Test access/);
  await expect(getVisibleText(page, 'No rows visible')).toBeVisible();
  await captureScreen(page, 'policies-test-empty');
  await page.getByRole('checkbox', { name: 'Choose a user' }).tap();
  await expect(getVisibleText(page, 'mara@example.com')).toBeVisible();
  await captureScreen(page, 'policies-test-users');
  await tapButton(page, /^mara@example.com/);
  await expect(getVisibleText(page, /^Can read/)).toBeVisible();
  await captureScreen(page, 'policies-test');
});

test('roles', async ({ page, openApp }) => {
  await openApp('roles', { isPro: true });
  await expect(getVisibleText(page, 'anon')).toBeVisible();
  await captureScreen(page, 'roles');
  await tapButton(page, /^anon/);
  await expect(getVisibleText(page, /^Grants on schemas/)).toBeVisible();
  await captureScreen(page, 'roles-detail');
  await tapButton(page, /^public\.categories/);
  await page.getByRole('checkbox', { name: 'INSERT' }).tap();
  await captureScreen(page, 'roles-grant');
  await tapButton(page, 'Apply');
  await expect(getVisibleText(page, 'insert, select')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'New role');
  await page.getByLabel('Name').fill('reporting');
  await captureScreen(page, 'roles-new');
});
