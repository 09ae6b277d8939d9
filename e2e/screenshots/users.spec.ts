import { captureScreen } from '../support/captureScreen';
import { confirmAction, expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

test('user list', async ({ page, openApp }) => {
  await openApp('auth');
  await expect(page.getByText('Users · 2,318')).toBeVisible();
  await captureScreen(page, 'users');
  await tapButton(page, 'Sort users');
  await captureScreen(page, 'users-sort');
  await tapButton(page, 'Close');
  await page.getByLabel('Provider: any').tap();
  await expect(page.getByRole('radio', { name: /^github/ })).toBeVisible();
  await captureScreen(page, 'users-provider-filter');
  await tapButton(page, 'Close');
  await page.getByLabel('Search users').fill('nobody');
  await expect(page.getByText('No users match')).toBeVisible();
  await captureScreen(page, 'users-no-match');
  await page.goto(`/projects/${PROJECT_REFS.sandbox}/auth`);
  await expect(page.getByText('No users yet')).toBeVisible();
  await captureScreen(page, 'users-empty');
  await tapButton(page, 'Invite someone');
  await captureScreen(page, 'user-invite');
  await page.getByRole('tab', { name: 'Create' }).tap();
  await page.getByLabel('Email', { exact: true }).fill('sam@example.com');
  await page.getByLabel('Password', { exact: true }).fill('abc');
  await tapButton(page, 'Create user');
  await expect(page.getByText("Couldn't create")).toBeVisible();
  await captureScreen(page, 'user-create-refused');
});

test('user detail', async ({ page, openApp, executeSql, standIn }) => {
  await executeSql(`
    create table gift_cards (owner_id uuid references auth.users);
    insert into gift_cards select id from auth.users where email = 'mara@example.com'`);
  standIn.state.authConfigChanges[PROJECT_REFS.storefront] = { smtp_host: null };
  standIn.state.memberEmails = [];
  await openApp('auth');
  await tapButton(page, /mara@example.com/);
  await expect(getVisibleText(page, 'gift_cards')).toBeVisible();
  await captureScreen(page, 'user');
  await tapButton(page, 'Send recovery link');
  await tapButton(page, 'Send link');
  await expect(page.getByText("Couldn't send")).toBeVisible();
  await captureScreen(page, 'user-recovery-refused');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Ban user');
  await captureScreen(page, 'user-ban');
  await tapButton(page, 'Ban for 24 hours');
  await expect(page.getByText('Banned until')).toBeVisible();
  await captureScreen(page, 'user-banned');
  await tapButton(page, 'Delete user');
  await captureScreen(page, 'user-delete');
  await confirmAction(page, 'Delete for good');
  await expect(page.getByText("Couldn't delete")).toBeVisible();
  await captureScreen(page, 'user-delete-blocked');
});
