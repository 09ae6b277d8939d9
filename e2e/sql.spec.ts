import type { Page } from '@playwright/test';

import { confirmAction, expect, getVisibleText, tapButton, test } from './support/fixtures';

const getEditor = (page: Page) => page.getByRole('textbox', { name: 'SQL', exact: true });

async function runSql(page: Page, sql: string) {
  await getEditor(page).fill(sql);
  await tapButton(page, 'Run');
}

test('creates, fills and drops a table, and the rest of the app follows', async ({ page, openApp, executeSql }) => {
  await openApp('database', { isPro: true });
  await tapButton(page, /SQL editor/);

  await runSql(page, 'create table a_notes (body text)');
  await expect(getVisibleText(page, 'Success')).toBeVisible();
  await runSql(page, "insert into a_notes values ('ok'), ('--') -- note");
  await expect(getVisibleText(page, /^2 rows changed/)).toBeVisible();
  expect(await executeSql('select body from a_notes')).toEqual([{ body: 'ok' }, { body: '--' }]);

  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'a_notes')).toBeVisible();
  await tapButton(page, /SQL editor/);
  await expect(getEditor(page)).toHaveValue(/^insert into a_notes/);

  await runSql(page, 'drop table a_notes');
  await tapButton(page, 'Cancel');
  expect(await executeSql('select count(*) from a_notes')).toEqual([{ count: 2 }]);
  await tapButton(page, 'Run');
  await confirmAction(page, 'Run SQL');
  await expect(getVisibleText(page, /^Done/)).toBeVisible();
  expect(await executeSql("select to_regclass('a_notes') as name")).toEqual([{ name: null }]);
});

test('writes a query with completions and keys, under highlighting that wraps like the input', async ({
  page,
  openApp,
}) => {
  await openApp('sql', { isPro: true });

  await getEditor(page).pressSequentially('sel');
  await tapButton(page, 'Insert keyword select');
  await page.keyboard.type('count');
  await tapButton(page, 'Insert Parentheses');
  await tapButton(page, 'Insert Asterisk');
  await page.keyboard.press('End');
  await page.keyboard.type(' from custo');
  await tapButton(page, 'Insert table customers');
  await expect(getEditor(page)).toHaveValue('select count(*) from customers');
  await tapButton(page, 'SQL tools');
  await tapButton(page, /Format/);
  await expect(getEditor(page)).toHaveValue('select\n  count(*)\nfrom\n  customers');

  await getEditor(page).fill(`select ${"'some words', a_long_identifier+1,\t".repeat(40)}1`);
  const highlighting = await page.getByTestId('sql-highlighting').boundingBox();
  const inputTextHeight = await getEditor(page).evaluate((input) => {
    input.style.height = '0';
    return input.scrollHeight;
  });
  const spareLineHeight = 20;
  expect(highlighting?.height).toBe(inputTextHeight + spareLineHeight);
});

test('Cancel stops an update on the server', async ({ page, openApp, executeSql }) => {
  const listSleepingBackends = () =>
    executeSql("select pid from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'");
  await executeSql('create table counter as select 0 as n');
  await openApp('sql', { isPro: true });

  await runSql(page, 'update counter set n = 1 where pg_sleep(30) is not null');
  await expect.poll(listSleepingBackends).toHaveLength(1);
  await tapButton(page, 'Cancel');

  await expect(getVisibleText(page, 'Query cancelled')).toBeVisible();
  expect(await listSleepingBackends()).toEqual([]);
  expect(await executeSql('select n from counter')).toEqual([{ n: 0 }]);
});
