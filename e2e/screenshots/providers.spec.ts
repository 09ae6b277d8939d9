import { captureScreen } from '../support/captureScreen';
import { expect, tapButton, test } from '../support/fixtures';

test('providers', async ({ page, openApp }) => {
  await openApp('providers');
  await expect(page.getByText('Enabled · 3')).toBeVisible();
  await captureScreen(page, 'providers');

  for (const title of ['Email', 'Sign-ups', 'Google']) {
    await tapButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `providers-${title.toLowerCase()}`);
    await tapButton(page, 'Back');
  }

  await tapButton(page, 'Azure');
  await page.getByRole('switch', { name: 'Enabled' }).tap();
  await page.getByLabel('Client ID').fill('6731de76-14a6-49ae');
  await tapButton(page, 'Save 2 changes');
  await expect(page.getByText('Azure needs this while it is enabled.')).toBeVisible();
  await captureScreen(page, 'providers-invalid');
});
