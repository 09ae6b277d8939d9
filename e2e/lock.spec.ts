import { confirmAction, expect, getVisibleText, tapButton, test } from './support/fixtures';
import { chooseOption, enterNewPin, enterPin, setVisibility } from './support/lock';

test('acceptance check 9: a PIN locks the app after 60 s away, and five wrong PINs give a 30 s wait', async ({
  page,
  openApp,
}) => {
  await page.clock.install();
  await openApp();
  await tapButton(page, 'Settings');
  await chooseOption(page, /^App lock/, /^PIN/);
  await enterNewPin(page, '482916');
  await tapButton(page, 'Back');
  await tapButton(page, 'New project');
  await page.getByLabel('Name').fill('half-typed');

  await setVisibility(page, 'hidden');
  await page.clock.fastForward(61_000);
  await setVisibility(page, 'visible');
  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN']);

  for (let index = 0; index < 5; index += 1) await enterPin(page, '000000');
  await expect(page.getByText(/Try again in (30|2\d) s/)).toBeVisible();
  await page.clock.fastForward(30_000);
  await enterPin(page, '482916');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('half-typed');
});

test('a lock that was set holds a deep link at launch, and Forgot PIN starts over', async ({
  page,
  openApp,
  standIn,
}) => {
  await openApp();
  await tapButton(page, 'Settings');
  await chooseOption(page, /^App lock/, /^PIN/);
  await enterNewPin(page, '1234');
  await chooseOption(page, /^Auto-lock/, /^Immediately/);
  await enterPin(page, '1234');
  await expect(page.getByRole('button', { name: 'Auto-lock Immediately' })).toBeVisible();

  await page.goto('/settings/licenses');
  await enterPin(page, '1234');
  await page.getByLabel('Search packages').fill('zod');
  await tapButton(page, /^zod/);
  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await tapButton(page, 'Forgot PIN?');
  await tapButton(page, 'Erase everything');
  await page.getByLabel('Personal access token').fill(standIn.token);
  await tapButton(page, 'Connect');

  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
});

test('tokens are added, renamed, switched, replaced and deleted from Settings', async ({ page, openApp, standIn }) => {
  await openApp();
  await tapButton(page, 'Settings');
  await tapButton(page, 'Privacy');
  await expect(page.getByText('No tracking')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Tokens 1 token');
  await tapButton(page, 'Add token');
  await page.getByLabel('Personal access token').fill(standIn.token);
  await tapButton(page, 'Connect');

  await tapButton(page, 'Tokens');
  await tapButton(page, /^My token 2 .* In use/);
  await tapButton(page, 'Rename');
  await page.getByLabel('Nickname').fill('Client');
  await tapButton(page, 'Save');
  await tapButton(page, /^My token/);
  await tapButton(page, 'Use this token');

  await tapButton(page, 'Tokens');
  await tapButton(page, /^Client/);
  await tapButton(page, 'Replace');
  await page.getByLabel('Personal access token').fill(standIn.token);
  await tapButton(page, 'Replace token');
  await tapButton(page, /^My token .* In use/);
  await tapButton(page, 'Delete');
  await confirmAction(page, 'Delete token');

  await expect(page.getByRole('button', { name: /^Client .* In use/ })).toBeVisible();
  await expect(getVisibleText(page, 'My token')).toHaveCount(0);
});
