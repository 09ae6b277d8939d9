import { expect, getVisibleText, tapButton, test } from './support/fixtures';

test("Usage shows a touched day's value, and an unknown day as a gap", async ({ page, openApp }) => {
  await openApp('monitor/logs');
  await page.getByRole('tab', { name: 'Usage' }).tap();
  await expect(page.getByRole('slider')).toHaveCount(4);
  const requestsChart = page.getByRole('slider', { name: 'Requests by day' });

  await requestsChart.tap({ position: { x: 10, y: 30 } });
  await expect(getVisibleText(page, /^\d+ \w{3} · [\d,]+$/)).toBeVisible();

  await page.getByRole('checkbox', { name: '30 days' }).tap();
  await requestsChart.tap({ position: { x: 10, y: 30 } });
  await expect(getVisibleText(page, /^\d+ \w{3} · no data$/)).toBeVisible();
});

test('Metrics cancels a running query', async ({ page, openApp, executeSql }) => {
  await openApp('monitor/metrics');
  await expect(page.getByText(/^of \d+ allowed$/)).toBeVisible();
  const outcome = executeSql('select pg_sleep(80)').catch((error) => error.code);

  await tapButton(page, /pg_sleep/);
  await tapButton(page, 'Cancel query');

  expect(await outcome).toBe('57014');
  await expect(page.getByText('Nothing is running')).toBeVisible();
});

test("Advisors links an RLS finding to its table's policies", async ({ page, openApp, executeSql }) => {
  await executeSql('create table "Gift Cards" (id int primary key)');
  await openApp('monitor/advisors');

  await tapButton(page, /RLS Disabled in Public.*Gift Cards/);
  await tapButton(page, 'Open policies');

  await expect(page).toHaveURL(/policies\/table\?.*tableName=Gift(%20|\+)Cards/);
});
