import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

test('token setup', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Personal access token').fill('sbp_0000000000000000');
  await captureScreen(page, 'token-setup');
  await tapButton(page, 'Connect');
  await expect(page.getByText('Token rejected')).toBeVisible();
  await captureScreen(page, 'token-setup-rejected');
  await tapButton(page, 'Where do I get a token?');
  await captureScreen(page, 'token-help');
});

test('projects and workspace', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Northwind · 3')).toBeVisible();
  await captureScreen(page, 'projects');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'projects-exit');
  await tapButton(page, 'Cancel');
  await tapButton(page, /storefront-prod/);
  await expect(getVisibleText(page, 'customers')).toBeVisible();
  await captureScreen(page, 'database');
  await tapButton(page, /^Project menu/);
  await captureScreen(page, 'project-menu');
  await tapButton(page, /habit-tracker/);
  await expect(page.getByText('habit-tracker is paused')).toBeVisible();
  await captureScreen(page, 'project-paused');
  await page.goto(`/projects/${PROJECT_REFS.analytics}/database`);
  await expect(page.getByText('analytics is coming up')).toBeVisible();
  await captureScreen(page, 'project-coming-up');
  await page.goto(`/projects/${PROJECT_REFS.sandbox}/database`);
  await expect(page.getByText('No tables yet')).toBeVisible();
  await captureScreen(page, 'database-empty');
  await page.goto('/nowhere');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'invalid-link');
});

test('shared states', async ({ page, openApp, standIn }) => {
  await openApp('database');
  await page.getByLabel('Search tables').fill('invoices');
  await expect(page.getByText('No tables match')).toBeVisible();
  await captureScreen(page, 'state-no-match');

  const states = [
    { effect: 'hang', locator: page.getByRole('progressbar') },
    { effect: 'forbidden', locator: getVisibleText(page, 'Token lacks permission') },
    { effect: 'rate_limited', locator: getVisibleText(page, /Rate limited, retry in/) },
    { effect: 'server_error', locator: getVisibleText(page, 'The platform had a problem') },
    { effect: 'drop_connection', locator: getVisibleText(page, 'Not available offline') },
    { effect: 'unauthorized', locator: getVisibleText(page, 'Replace your token') },
  ] as const;
  for (const { effect, locator } of states) {
    standIn.clearFaults();
    standIn.addFault({ path: effect === 'drop_connection' ? '/v1/' : '/database/query', effect });
    await page.reload();
    await expect(locator).toBeVisible();
    await captureScreen(page, `state-${effect}`);
  }
});
