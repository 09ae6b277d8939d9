import { captureScreen } from '../support/captureScreen';
import { expect, tapButton, test } from '../support/fixtures';
import { chooseOption, enterPin, setVisibility } from '../support/lock';

test('lock', async ({ page, openApp }) => {
  await openApp();
  await tapButton(page, 'Settings');
  await tapButton(page, /^App lock/);
  await captureScreen(page, 'lock-types');
  await page.getByRole('radio', { name: /^PIN/ }).tap();
  await enterPin(page, '482916');
  await captureScreen(page, 'lock-set-pin');
  await tapButton(page, 'Continue');
  await enterPin(page, '482916');
  await chooseOption(page, /^App lock/, /^Biometrics and PIN/);
  await captureScreen(page, 'lock-verify-pin');
  await enterPin(page, '482916');
  await expect(page.getByRole('button', { name: 'App lock Biometrics and PIN' })).toBeVisible();
  await captureScreen(page, 'settings');
  await page.getByText(/^Rowdeck is independent/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
  await setVisibility(page, 'hidden');
  await captureScreen(page, 'lock-app-switcher');

  await page.evaluate(() => localStorage.setItem('fake-biometrics.result', 'cancelled'));
  await page.reload();
  await enterPin(page, '000000');
  await enterPin(page, '000000');
  await enterPin(page, '482');
  await captureScreen(page, 'lock');
  await page.reload();
  for (let index = 0; index < 3; index += 1) await enterPin(page, '000000');
  await captureScreen(page, 'lock-wait');
  await tapButton(page, 'Forgot PIN?');
  await captureScreen(page, 'lock-erase');
});

test('biometric lock', async ({ page, openApp }) => {
  await openApp();
  await tapButton(page, 'Settings');
  await chooseOption(page, /^App lock/, /^Biometrics Face/);
  await expect(page.getByText('Auto-lock')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('fake-biometrics.result', 'locked_out'));
  await chooseOption(page, /^Auto-lock/, /^Immediately/);
  await captureScreen(page, 'lock-check-failed');
  await page.reload();
  await expect(page.getByText(/^Too many tries/)).toBeVisible();
  await captureScreen(page, 'lock-biometric');
});

test('about and tokens', async ({ page, openApp, standIn }) => {
  await openApp();
  await tapButton(page, 'Settings');
  await tapButton(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');
  await tapButton(page, 'Back');
  await tapButton(page, 'Licenses');
  await captureScreen(page, 'settings-licenses');
  await tapButton(page, /ibm-plex-sans/);
  await captureScreen(page, 'settings-license');

  await page.goto('/tokens/new');
  await page.getByLabel('Personal access token').fill(standIn.token);
  await page.getByLabel('Nickname').fill('Northwind read-only');
  await captureScreen(page, 'tokens-add');
  await tapButton(page, 'Connect');
  await tapButton(page, 'Tokens');
  await captureScreen(page, 'tokens');
  await tapButton(page, /^My token/);
  await captureScreen(page, 'tokens-menu');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'tokens-rename');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^My token/);
  await tapButton(page, 'Delete');
  await captureScreen(page, 'tokens-delete');
});
