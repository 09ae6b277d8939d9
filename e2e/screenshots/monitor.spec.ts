import type { Page } from '@playwright/test';

import { createRequestRecords } from '../../dev/server/routes/logs/logRecords';
import { getLogStore } from '../../dev/server/routes/logs/logStore';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, name);
}

test('logs', async ({ page, openApp }) => {
  await openApp('monitor/logs');
  await captureWithText(page, '/rest/v1/products', 'logs');
  await tapButton(page, 'Live. Pause');
  await captureWithText(page, /\d+ new/, 'logs-paused');
  await tapButton(page, /^Source/);
  await captureScreen(page, 'logs-source');
  await page.getByRole('radio', { name: /^Database/ }).tap();
  await tapButton(page, 'Look back');
  await page.getByRole('radio', { name: 'Last hour' }).tap();
  await page.getByLabel('Search logs').fill('customer');
  await captureWithText(page, 'customer', 'logs-look-back');
  await page.getByRole('button', { name: /ERROR/ }).first().tap();
  await captureWithText(page, 'Statement', 'logs-detail');
});

test('log states', async ({ page, openApp, standIn }) => {
  const store = getLogStore(standIn.state);
  const addRequests = (path: string, status: number, length: number) =>
    store.addRecords(
      PROJECT_REFS.sandbox,
      Array.from({ length }, () => createRequestRecords({ method: 'GET', path, status }, Date.now())).flat(),
    );
  await openApp('monitor/logs', { projectRef: PROJECT_REFS.sandbox });
  await captureWithText(page, 'No entries yet', 'logs-empty');

  addRequests('/rest/v1/orders', 503, 2);
  await expect(page.getByLabel('Error: 2')).toBeVisible();
  addRequests('/rest/v1/products', 200, 1100);
  addRequests('/rest/v1/carts', 503, 2);
  await page.getByLabel('Error: 2').tap();
  await expect(page.getByText(/^Some entries are missing/)).toBeVisible();
  standIn.addFault({ path: '/logs', effect: { status: 402, body: { message: 'Quota exceeded' } } });
  await captureWithText(page, 'Log allowance used up', 'logs-gap-and-allowance');
});

test('usage', async ({ page, openApp, standIn }) => {
  await openApp('monitor/usage');
  await expect(page.getByRole('slider')).toHaveCount(4);
  await captureScreen(page, 'usage-7-days');
  await page.getByRole('checkbox', { name: '30 days' }).tap();
  await page.getByRole('slider', { name: 'Database size by day' }).tap();
  await captureScreen(page, 'usage-30-days');

  const buckets = [4, 5, 5, 5, 0, 6, 7, 0].map((megabytes, index) => ({
    start_at: new Date(Date.now() - (7 - index) * 86_400_000).toISOString(),
    quantity: megabytes * 1e8,
  }));
  const body = { data: { attributes: { granularity: 'day', buckets } } };
  standIn.addFault({ path: '/meters/database_size', effect: { status: 200, body } });
  standIn.addFault({ path: 'api-counts', effect: 'server_error' });
  await page.reload();
  await captureWithText(page, /^Data for 5 of 7 days/, 'usage-failure-and-gaps');
});

test('metrics', async ({ page, openApp, executeSql }) => {
  await openApp('monitor/metrics');
  await captureWithText(page, /^load \d.*/, 'metrics');

  executeSql('lock table coupons; select pg_sleep(110)').catch(() => undefined);
  await expect(page.getByText('Running', { exact: true })).toBeVisible();
  executeSql("update coupons set code = upper(code) where code like 'spring%'").catch(() => undefined);
  await page.getByText(/^Blocked by/).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'metrics-queries');
  await tapButton(page, /pg_sleep/);
  await captureScreen(page, 'metrics-session');
  await tapButton(page, 'Cancel query');
  await page
    .getByRole('button', { name: /calls · / })
    .first()
    .tap();
  await captureScreen(page, 'metrics-statement');
});

test('advisors', async ({ page, openApp }) => {
  await openApp('monitor/advisors');
  await captureWithText(page, 'RLS Disabled in Public', 'advisors');
  await page.getByText('RLS Disabled in Public').first().tap();
  await captureScreen(page, 'advisors-finding');
});
