import { expect, getVisibleText, tapButton, test } from './support/fixtures';

test('a newcomer enters the token, corrects a row, deletes another and bans a user', async ({
  page,
  standIn,
  executeSql,
}) => {
  await page.goto('/');
  await page.getByLabel('Personal access token').fill(standIn.token);
  await page.getByLabel('Nickname').fill('Work');
  await tapButton(page, 'Connect');
  await tapButton(page, /^storefront-prod/);

  await page.getByLabel('Search tables').fill('orders');
  await tapButton(page, /^orders/);
  await tapButton(page, '3000');
  await page.getByRole('textbox', { name: 'total', exact: true }).fill('19.99');
  await tapButton(page, 'Save 1 change');
  await expect(page.getByText(/→ 19\.99/)).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, '2999');
  await tapButton(page, 'Row actions');
  await tapButton(page, 'Delete row');
  await page.getByLabel('Type to confirm').fill('orders');
  await tapButton(page, 'Delete row');
  await expect(getVisibleText(page, 'public · 2,999 rows')).toBeVisible();
  await tapButton(page, 'Back');

  await page.getByRole('tab', { name: 'Auth' }).tap();
  await tapButton(page, /^tomas@example.com/);
  await tapButton(page, 'Ban user');
  await tapButton(page, 'Ban for 24 hours');
  await expect(getVisibleText(page, 'Unban user')).toBeVisible();

  expect(await executeSql('select id, total from orders where id >= 2999')).toEqual([{ id: 3000, total: '19.99' }]);
  expect(
    await executeSql("select banned_until > now() as is_banned from auth.users where email = 'tomas@example.com'"),
  ).toEqual([{ is_banned: true }]);
});
