import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';
import { chooseOption } from '../support/lock';

test('new project', async ({ page, context, openApp }) => {
  await openApp();
  await tapButton(page, 'New project');
  await page.getByLabel('Database password').fill('8charact');
  await tapButton(page, 'Create project');
  await captureScreen(page, 'new-project-errors');
  await chooseOption(page, /^Organization/, /^Northwind/);
  await page.getByLabel('Name').fill('checkout');
  await tapButton(page, 'Generate');
  await tapButton(page, 'Show password');
  await expect(page.getByText('Strong')).toBeVisible();
  await captureScreen(page, 'new-project');
  await tapButton(page, /^Region/);
  await captureScreen(page, 'new-project-regions');
  await tapButton(page, 'Close');
  await tapButton(page, 'Create project');
  await expect(getVisibleText(page, 'Northwind · 4')).toBeVisible();
  await captureScreen(page, 'projects-created');
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await captureScreen(page, 'projects-offline');
});

test('overview', async ({ page, openApp, standIn }) => {
  standIn.getProject(PROJECT_REFS.storefront).unhealthyServices.push('db');
  await openApp('overview');
  await expect(page.getByText('Unhealthy')).toBeVisible();
  await captureScreen(page, 'overview');
  await tapButton(page, 'Restart');
  await captureScreen(page, 'overview-restart');
  await page.goto(`/projects/${PROJECT_REFS.habitTracker}/overview`);
  await expect(getVisibleText(page, 'Details')).toBeVisible();
  await captureScreen(page, 'overview-paused');
  standIn.addFault({ path: '/health', effect: 'forbidden' });
  await page.goto(`/projects/${PROJECT_REFS.analytics}/overview`);
  await expect(getVisibleText(page, 'Token lacks permission')).toBeVisible();
  await captureScreen(page, 'overview-forbidden');
});
