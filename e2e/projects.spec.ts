import { confirmAction, expect, getVisibleText, PROJECT_REFS, tapButton, test } from './support/fixtures';
import { chooseOption } from './support/lock';

test('acceptance check 3: a short password sends nothing, and a generated one creates the project', async ({
  page,
  openApp,
  standIn,
}) => {
  const getCreations = () =>
    standIn.requests.filter(({ method, path }) => method === 'POST' && path === '/v1/projects');
  standIn.state.transitionMs = 60_000;
  await openApp();
  await tapButton(page, 'New project');
  await chooseOption(page, /^Organization/, /^Northwind/);
  await expect(page.getByText(/adds compute to the organization's bill/)).toBeVisible();
  await page.getByLabel('Name').fill('checkout');
  await chooseOption(page, /^Region/, /^East US \(Ohio\)/);
  await page.getByLabel('Database password').fill('8charact');
  await tapButton(page, 'Create project');
  await expect(page.getByText('Use at least 12 characters.')).toBeVisible();
  expect(getCreations()).toEqual([]);

  await page.getByLabel('Database password').fill('password1234');
  await expect(page.getByText('Weak')).toBeVisible();
  await tapButton(page, 'Generate');
  await expect(page.getByText('Strong')).toBeVisible();
  await tapButton(page, 'Copy password');
  await page.getByRole('button', { name: 'Create project' }).dblclick();

  await expect(page.getByRole('button', { name: 'checkout us-east-2 Coming up' })).toBeVisible();
  expect(getCreations().map(({ body }) => JSON.parse(body))).toEqual([
    {
      name: 'checkout',
      organization_slug: 'northwind',
      db_pass: await page.evaluate(() => navigator.clipboard.readText()),
      region_selection: { type: 'specific', code: 'us-east-2' },
    },
  ]);
  standIn.state.projects.at(-1)!.status = 'ACTIVE_HEALTHY';
  await expect(page.getByRole('button', { name: 'checkout us-east-2 Healthy' })).toBeVisible();
});

test('the overview pauses and resumes a project', async ({ page, openApp, standIn }) => {
  await openApp('database', { projectRef: PROJECT_REFS.sandbox });
  await tapButton(page, /^Project menu/);
  await tapButton(page, /^Overview/);
  await expect(getVisibleText(page, 'Healthy')).toHaveCount(6);

  await tapButton(page, 'Pause');
  await confirmAction(page, 'Pause project');
  await tapButton(page, 'Resume project');

  await expect(getVisibleText(page, 'Healthy')).toHaveCount(6);
  expect(standIn.requests.filter(({ method, path }) => method === 'POST' && /pause|restore/.test(path))).toHaveLength(
    2,
  );
});

test('acceptance check 10: going offline shows the banner and disables writes until the reconnect', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();

  await context.setOffline(true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getVisibleText(page, 'storefront-prod')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New project' })).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'New project' })).toBeEnabled();
});
