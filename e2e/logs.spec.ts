import { getLogStore } from '../dev/server/routes/logs/logStore';
import type { StandIn } from '../dev/server/standIn';
import { expect, getVisibleText, PROJECT_REFS, tapButton, test } from './support/fixtures';

function requestTable(standIn: StandIn, tableName: string) {
  return fetch(`${standIn.url}/hosts/${PROJECT_REFS.storefront}/rest/v1/${tableName}`);
}

test('a request appears in the stream once, and its detail has the attributes', async ({ page, openApp, standIn }) => {
  getLogStore(standIn.state).hasGeneratedTraffic = false;
  await openApp('monitor');
  await expect(page.getByText('No entries yet')).toBeVisible();

  await requestTable(standIn, 'first_table');
  await expect(page.getByText('/rest/v1/first_table')).toBeVisible();
  await requestTable(standIn, 'second_table');
  await expect(page.getByText('/rest/v1/second_table')).toBeVisible();
  await expect(page.getByText('/rest/v1/first_table')).toHaveCount(1);

  await tapButton(page, /401 GET \/rest\/v1\/first_table/);
  await expect(page.getByRole('dialog').getByText(/response\.status_code/)).toBeVisible();
});

test('new entries do not move the rows of a reader who has scrolled away', async ({ page, openApp, standIn }) => {
  await openApp('monitor/logs');
  const list = page.getByTestId('log-list');
  await expect(list.getByRole('button').first()).toBeVisible();
  await list.hover();
  await page.mouse.wheel(0, 900);
  await expect(page.getByRole('button', { name: /^(Newest|\d+ new)$/ })).toBeVisible();
  const getCenterRow = () =>
    page.evaluate(() => document.elementFromPoint(195, 500)?.closest('[aria-label]')?.getAttribute('aria-label'));
  await expect.poll(getCenterRow).toMatch(/^\d\d:\d\d:\d\d/);
  const centerRow = await getCenterRow();

  await requestTable(standIn, 'while_reading');
  await page.waitForResponse(async (response) => (await response.text()).includes('while_reading'));
  await expect(page.getByRole('button', { name: /^\d+ new$/ })).toBeVisible();

  expect(await getCenterRow()).toBe(centerRow);
  await tapButton(page, /^\d+ new$/);
  await expect(page.getByText('/rest/v1/while_reading')).toBeInViewport();
});

test('look back searches the database log on the server', async ({ page, openApp }) => {
  await openApp('monitor/logs?source=postgres');
  await page.getByLabel('Search logs').fill('"customers_email_key"');

  await tapButton(page, 'Look back');
  await page.getByRole('radio', { name: 'Last hour' }).tap();

  await expect(getVisibleText(page, /^Last hour · \d+ entries$/)).toBeVisible();
  await page
    .getByRole('button', { name: /ERROR .*customers_email_key/ })
    .first()
    .tap();
  await expect(page.getByText(/^insert into customers/)).toBeVisible();
});
