import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, tapButton, test } from '../support/fixtures';

const REPORT_SQL = `select c.country, count(*) as orders,
  sum(o.total) as revenue
from orders o
join customers c on c.id = o.customer_id
where o.status = 'paid'
group by 1 order by 3 desc;`;

const getEditor = (page: Page) => page.getByRole('textbox', { name: 'SQL', exact: true });

async function runSql(page: Page, sql: string, expectedText: string | RegExp) {
  await getEditor(page).fill(sql);
  await tapButton(page, 'Run');
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

test('SQL editor results', async ({ page, openApp }) => {
  await openApp('sql', { isPro: true });
  await expect(getVisibleText(page, 'Start with')).toBeVisible();
  await captureScreen(page, 'sql-empty');
  await getEditor(page).pressSequentially('select * from orders o where o.');
  await expect(page.getByLabel('Insert column status')).toBeVisible();
  await captureScreen(page, 'sql-completion');
  await runSql(page, REPORT_SQL, /^\d+ rows · /);
  await captureScreen(page, 'sql-results');
  await tapButton(page, 'SQL tools');
  await captureScreen(page, 'sql-tools');
  await tapButton(page, /Explain analyze/);
  await expect(getVisibleText(page, /^Ran in/)).toBeVisible();
  await captureScreen(page, 'sql-plan');
  await runSql(
    page,
    'select n, to_jsonb(o) as "order"\nfrom orders o, generate_series(1, 500) n',
    /^Showing the first/,
  );
  await captureScreen(page, 'sql-capped');
  await page
    .getByText(/^\{"id"/)
    .first()
    .tap();
  await captureScreen(page, 'sql-cell');
  await tapButton(page, 'Close');
  await runSql(page, "update orders set note = 'Gift wrap'\nwhere id = (select max(id) from orders)", 'Success');
  await captureScreen(page, 'sql-changed');
});

test('SQL editor failures', async ({ page, openApp, standIn }) => {
  await openApp('sql', { isPro: true });
  await runSql(page, 'select id, totl\nfrom orders\nlimit 10', /^Failed/);
  await captureScreen(page, 'sql-error');
  await runSql(page, "begin;\nupdate orders set note = null\nwhere status = 'paid';", 'Not saved');
  await captureScreen(page, 'sql-uncommitted');
  await runSql(page, 'select pg_sleep(50)', 'Running…');
  await captureScreen(page, 'sql-running');
  await tapButton(page, 'Cancel');
  await expect(getVisibleText(page, 'Query cancelled')).toBeVisible();
  await captureScreen(page, 'sql-cancelled');
  await runSql(page, 'select 1;\ndelete from reviews;\ndrop table coupons;', 'Run destructive SQL?');
  await captureScreen(page, 'sql-confirmation');
  await tapButton(page, 'Cancel');
  standIn.addFault({ path: '/database/query', effect: 'server_error', count: 1 });
  await runSql(page, 'select archive_orders()', 'The statement may have completed');
  await captureScreen(page, 'sql-unconfirmed');
});

test('SQL editor snippets and history', async ({ page, openApp }) => {
  await openApp('sql', { isPro: true });
  await tapButton(page, 'History');
  await expect(getVisibleText(page, 'No history yet')).toBeVisible();
  await captureScreen(page, 'sql-history-empty');
  await tapButton(page, 'Close');
  await runSql(page, "select vault.create_secret('example', 'maps_key')", /^1 row/);
  await runSql(page, 'select totl from orders', /^Failed/);
  await runSql(page, REPORT_SQL, /^\d+ rows · /);
  await tapButton(page, 'Snippets');
  await tapButton(page, "Save editor's SQL");
  await page.getByLabel('Name').fill('Revenue by country');
  await captureScreen(page, 'sql-snippet-form');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Revenue by country')).toBeVisible();
  await captureScreen(page, 'sql-snippets');
  await tapButton(page, 'Options for Revenue by country');
  await captureScreen(page, 'sql-snippet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');
  await tapButton(page, 'History');
  await captureScreen(page, 'sql-history');
  await tapButton(page, /Redacted/);
  await tapButton(page, 'Run');
  await expect(getVisibleText(page, 'Not run')).toBeVisible();
  await captureScreen(page, 'sql-redacted');
});
