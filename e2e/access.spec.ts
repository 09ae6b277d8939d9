import { randomBytes } from 'node:crypto';

import { confirmAction, expect, getVisibleText, tapButton, test } from './support/fixtures';

test('a new policy decides what a visitor reads, until it is dropped', async ({ page, openApp, executeSql }) => {
  await executeSql('grant select on warehouses to anon');
  await openApp('auth');
  await tapButton(page, 'Policies');
  await page.getByLabel('Search policies').fill('warehouses');
  await tapButton(page, /^warehouses/);

  await tapButton(page, 'New policy');
  await tapButton(page, /^Template/);
  await page.getByRole('radio', { name: /^Anyone can read/ }).tap();
  await tapButton(page, 'Create policy');
  await tapButton(page, /^Test access/);
  await expect(getVisibleText(page, 'Can read 3 rows.')).toBeVisible();

  await tapButton(page, 'Back');
  await tapButton(page, /^Anyone can read/);
  await tapButton(page, 'Drop policy');
  await confirmAction(page, 'Drop policy');
  await expect(getVisibleText(page, 'No policies yet')).toBeVisible();
  expect(await executeSql("select 1 from pg_policies where tablename = 'warehouses'")).toEqual([]);
});

test('a role is created, granted a table, stripped of it and dropped', async ({ page, openApp, executeSql }) => {
  const roleName = `rowdeck_test_${randomBytes(6).toString('hex')}`;
  await openApp('roles', { isPro: true });
  await tapButton(page, 'New role');
  await page.getByLabel('Name').fill(roleName);
  await tapButton(page, 'Create role');
  await page.getByLabel('Search roles').fill(roleName);
  await tapButton(page, new RegExp(roleName));

  await tapButton(page, 'Grant');
  await tapButton(page, 'Table: Choose');
  await page.getByRole('radio', { name: 'coupons' }).tap();
  await page.getByRole('checkbox', { name: 'SELECT' }).tap();
  await tapButton(page, 'Apply');
  await tapButton(page, /^public\.coupons/);
  expect(await executeSql("select has_table_privilege($1, 'coupons', 'select') as is_granted", [roleName])).toEqual([
    { is_granted: true },
  ]);

  await page.getByRole('checkbox', { name: 'SELECT' }).tap();
  await tapButton(page, 'Apply');
  await tapButton(page, 'Edit role');
  await tapButton(page, 'Drop role');
  await confirmAction(page, 'Drop role');
  await expect(getVisibleText(page, 'No roles match')).toBeVisible();
  expect(await executeSql('select 1 from pg_roles where rolname = $1', [roleName])).toEqual([]);
});
