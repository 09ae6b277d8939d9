import { confirmAction, expect, getVisibleText, tapButton, test } from './support/fixtures';

test('an owner finds a customer from a support message, follows the links and refunds the order', async ({
  page,
  openApp,
  executeSql,
}) => {
  const [{ id: orderId, customer_id: customerId }] = await executeSql(
    `select orders.id, customer_id from orders join customers on customers.id = customer_id
     where email = 'mara@example.com' order by placed_at desc limit 1`,
  );
  await openApp('auth');

  await page.getByLabel('Search users').fill('Mara Lindqvist <Mara@Example.com>');
  await expect(page.getByText('Users · 1')).toBeVisible();
  await tapButton(page, /mara@example.com/);
  await tapButton(page, /^customers/);
  await tapButton(page, String(customerId));
  await tapButton(page, /^orders/);
  await tapButton(page, String(orderId));
  await tapButton(page, /^status/);
  await page.getByRole('radio', { name: 'refunded' }).tap();
  await tapButton(page, 'Save 1 change');

  await expect
    .poll(() => executeSql(`select status from orders where id = ${orderId}`))
    .toEqual([{ status: 'refunded' }]);
});

test('an owner gets a locked-out user back in', async ({ page, openApp, executeSql, standIn }) => {
  await executeSql(`update auth.users set banned_until = now() + interval '1 day' where email = 'mara@example.com'`);
  await openApp('auth');
  await page.getByRole('checkbox', { name: 'Banned' }).tap();
  await tapButton(page, /mara@example.com.*Banned/);

  await tapButton(page, 'Unban user');
  await tapButton(page, 'Unban');
  await tapButton(page, 'Remove Authenticator app');
  await confirmAction(page, 'Remove factor');
  await tapButton(page, /^Sign out everywhere/);
  await confirmAction(page, 'Sign out');
  await tapButton(page, 'Send recovery link');
  await tapButton(page, 'Send link');
  await expect(page.getByText('Recovery link sent')).toBeVisible();

  expect(standIn.state.sentMails).toMatchObject([{ type: 'recovery', email: 'mara@example.com' }]);
  expect(
    await executeSql(`
      select (banned_until > now()) is true as is_banned,
        (select count(*) from auth.mfa_factors where user_id = users.id) as factor_count,
        (select count(*) from auth.sessions where user_id = users.id) as session_count
      from auth.users where email = 'mara@example.com'`),
  ).toEqual([{ is_banned: false, factor_count: 0, session_count: 0 }]);
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'promo77@example.com')).toBeVisible();
  await expect(getVisibleText(page, 'mara@example.com')).toBeHidden();
});

test('scrolling the user list loads the users after the first 50', async ({ page, openApp, executeSql }) => {
  const [{ email }] = await executeSql('select email from auth.users order by created_at desc offset 59 limit 1');
  await openApp('auth');
  await getVisibleText(page, 'mara@example.com').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getVisibleText(page, email)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
