import { confirmAction, expect, getVisibleText, tapButton, test } from './support/fixtures';

test('an owner creates, edits and drops one overload of a function', async ({ page, openApp, executeSql }) => {
  await executeSql(`create function get_greeting(n int) returns text return 'overload'`);
  await openApp('database');
  await tapButton(page, 'Functions');
  await tapButton(page, 'New function');
  await page.getByRole('radio', { name: /^SQL function/ }).tap();
  await tapButton(page, 'Create function');

  await tapButton(page, /^get_greeting.*person_name/);
  await tapButton(page, 'Edit');
  await page.getByLabel('Body').fill("select 'Hej; ' || person_name;");
  await tapButton(page, 'Save changes');
  await expect(getVisibleText(page, "select 'Hej; ' || person_name;")).toBeVisible();
  await expect.poll(() => executeSql(`select get_greeting('Mara') as text`)).toEqual([{ text: 'Hej; Mara' }]);

  await tapButton(page, 'Drop');
  await confirmAction(page, 'Drop function');
  await expect(page.getByRole('button', { name: /^get_greeting/ })).toHaveCount(1);
  expect(await executeSql(`select proargnames from pg_proc where proname = 'get_greeting'`)).toEqual([
    { proargnames: ['n'] },
  ]);
});

test('an owner creates, disables and drops a trigger', async ({ page, openApp, executeSql }) => {
  const fetchModes = () => executeSql(`select tgenabled from pg_trigger where tgname = 'validate_row'`);
  await openApp('triggers');
  await tapButton(page, 'New trigger');
  await page.getByRole('radio', { name: /^Validate rows/ }).tap();
  await tapButton(page, 'Table: Choose');
  await page.getByRole('radio', { name: 'carts' }).tap();
  await tapButton(page, 'Function: Choose');
  await page.getByRole('radio', { name: /^set_updated_at/ }).tap();
  await tapButton(page, 'Create trigger');

  await tapButton(page, /^validate_row.*before insert, update.*On/);
  await tapButton(page, 'Disable');
  await confirmAction(page, 'Disable trigger');
  await tapButton(page, /^validate_row.*Off/);
  expect(await fetchModes()).toEqual([{ tgenabled: 'D' }]);

  await tapButton(page, 'Drop');
  await confirmAction(page, 'Drop trigger');
  await expect.poll(fetchModes).toEqual([]);
});

test('an extension is disabled only after the column that uses it is gone', async ({ page, openApp, executeSql }) => {
  await openApp('extensions');
  await page.getByLabel('Search extensions').fill('citext');
  await tapButton(page, /^citext/);
  await tapButton(page, 'Enable');
  await tapButton(page, /^citext.*On/);
  await executeSql('alter table customers add nickname citext');

  await tapButton(page, 'Disable');
  await confirmAction(page, 'Disable extension');
  await expect(page.getByText(/still used by column nickname of table customers/)).toBeVisible();

  await executeSql('alter table customers drop nickname');
  await tapButton(page, 'Disable');
  await confirmAction(page, 'Disable extension');
  await expect(page.getByText('Available · 1')).toBeVisible();
  expect(await executeSql(`select from pg_extension where extname = 'citext'`)).toEqual([]);
});
