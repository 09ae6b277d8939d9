import type { StandIn } from '../dev/server/standIn';
import { expect, getVisibleText, tapButton, test } from './support/fixtures';

function getPatchBodies(standIn: StandIn) {
  return standIn.requests.filter(({ method }) => method === 'PATCH').map(({ body }) => JSON.parse(body));
}

test('an owner enables a provider and later edits it without resending its secret', async ({
  page,
  openApp,
  standIn,
}) => {
  await openApp('auth');
  await tapButton(page, 'Providers');
  await tapButton(page, 'Discord');
  await page.getByRole('switch', { name: 'Enabled' }).tap();
  await page.getByLabel('Client ID').fill('1184');
  await tapButton(page, 'Save 2 changes');
  await expect(page.getByText('Discord needs this while it is enabled.')).toBeVisible();
  await page.getByLabel('Client secret').fill(' discord-secret ');
  await tapButton(page, 'Save 3 changes');

  await tapButton(page, /^Discord.*On/);
  await expect(getVisibleText(page, 'Set')).toBeVisible();
  await expect(page.getByLabel('Client secret')).toHaveValue('');
  await page.getByLabel('Client ID').fill('2295');
  await tapButton(page, 'Save 1 change');

  await expect(page.getByRole('button', { name: /^Discord.*2295/ })).toBeVisible();
  expect(getPatchBodies(standIn)).toEqual([
    { external_discord_enabled: true, external_discord_client_id: '1184', external_discord_secret: 'discord-secret' },
    { external_discord_client_id: '2295' },
  ]);
});

test("Google's client ids are edited as one list", async ({ page, openApp }) => {
  await openApp('providers');
  await tapButton(page, /^Google/);
  await expect(page.getByLabel('Client IDs')).toHaveValue('4821-web.apps.example.com\n4821-ios.apps.example.com');

  await page.getByLabel('Client IDs').fill('web.example.com, android.example.com');
  await tapButton(page, 'Save 1 change');

  await tapButton(page, /^Google/);
  await expect(page.getByLabel('Client IDs')).toHaveValue('web.example.com\nandroid.example.com');
});
