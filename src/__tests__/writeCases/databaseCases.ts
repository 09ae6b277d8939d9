import { screen, waitFor } from '@testing-library/react-native';

import { confirmAction, getProjectUrl, pressLabel, pressText, typeText } from '../../../test/renderApp';
import { arrangeSql, countRemoval, countRows, matchSql, type App, type WriteCase } from './writeCase';

const ORDER_PARAMS = new URLSearchParams({ schemaName: 'public', tableName: 'orders', equals: '[["id","3000"]]' });
const TRIGGER_NAME = 'carts_set_updated_at';
const INSERT_SQL = "insert into page_notes values ('typed')";
const SLEEP_SQL = 'select pg_sleep(50)';
const sqlStatesByApp = new WeakMap<App, string>();

async function openSleepingQuery(app: App) {
  await screen.findByText('Nothing is running');
  app.executeSql(SLEEP_SQL).catch((error) => sqlStatesByApp.set(app, error.code));
  await waitFor(
    () => {
      app.phone.clock.advance(5000);
      expect(screen.getByText(SLEEP_SQL)).toBeOnTheScreen();
    },
    { interval: 300 },
  );
  await pressText(SLEEP_SQL);
}

export const ROW_UPDATE_CASE: WriteCase = {
  name: 'a row update',
  url: getProjectUrl(`table/row?${ORDER_PARAMS}`),
  request: matchSql('Left at the door'),
  async submit() {
    await typeText('note', 'Left at the door');
    await pressLabel('Save 1 change');
  },
  countEffects: countRows("orders where note = 'Left at the door'"),
  typedText: 'Left at the door',
};

export const DATABASE_CASES: WriteCase[] = [
  ROW_UPDATE_CASE,
  {
    name: 'a row insert',
    url: getProjectUrl('table/new-row?schemaName=public&tableName=notes'),
    arrange: arrangeSql('create table notes (id serial primary key, body text)'),
    request: matchSql('insert into'),
    async submit() {
      await typeText('body', 'Call the courier');
      await pressLabel('Insert');
    },
    countEffects: countRows('notes'),
    typedText: 'Call the courier',
  },
  {
    name: 'a row delete',
    url: getProjectUrl(`table/row?${ORDER_PARAMS}`),
    request: matchSql('delete from'),
    async submit() {
      await pressLabel('Row actions');
      await pressText('Delete row');
      await confirmAction('Delete row');
    },
    countEffects: countRemoval('orders where id = 3000'),
  },
  {
    name: "the user's SQL",
    url: getProjectUrl('sql'),
    arrange: arrangeSql('create table page_notes (body text)'),
    request: matchSql('insert into page_notes'),
    async submit() {
      await typeText('SQL', INSERT_SQL);
      await pressLabel('Run');
    },
    countEffects: countRows('page_notes'),
    typedText: INSERT_SQL,
    warningText: 'The statement may have completed',
  },
  {
    name: 'a new function',
    url: getProjectUrl('functions/new?schemaName=public&templateId=sql'),
    request: matchSql('create function'),
    async submit() {
      await typeText('Name', 'greet');
      await pressLabel('Create function');
    },
    countEffects: countRows("pg_proc where proname = 'greet'"),
    typedText: 'greet',
  },
  {
    name: 'a function edit',
    url: getProjectUrl('functions'),
    request: matchSql('select 7::int8'),
    async submit() {
      await pressText('current_customer_id');
      await pressLabel('Edit');
      await typeText('Body', 'select 7::int8');
      await pressLabel('Save changes');
    },
    countEffects: countRows("pg_proc where prosrc = 'select 7::int8'"),
    typedText: 'select 7::int8',
  },
  {
    name: 'a function drop',
    url: getProjectUrl('functions'),
    request: matchSql('drop function'),
    async submit() {
      await pressText('search_products');
      await pressLabel('Drop');
      await confirmAction('Drop function');
    },
    countEffects: countRemoval("pg_proc where proname = 'search_products'"),
    evidenceText: 'It has been dropped.',
  },
  {
    name: 'a new trigger',
    url: getProjectUrl('triggers/new?schemaName=public&templateId=validation'),
    request: matchSql('create trigger'),
    async submit() {
      await typeText('Name', 'check_cart');
      await pressLabel('Table: Choose');
      await pressText('carts');
      await pressLabel('Function: Choose');
      await pressText('set_updated_at');
      await pressLabel('Create trigger');
    },
    countEffects: countRows("pg_trigger where tgname = 'check_cart'"),
    typedText: 'check_cart',
  },
  {
    name: 'disabling a trigger',
    url: getProjectUrl('triggers'),
    request: matchSql('disable trigger'),
    async submit() {
      await pressText(TRIGGER_NAME);
      await pressLabel('Disable');
      await confirmAction('Disable trigger');
    },
    countEffects: countRows(`pg_trigger where tgname = '${TRIGGER_NAME}' and tgenabled = 'D'`),
  },
  {
    name: 'a trigger drop',
    url: getProjectUrl('triggers'),
    arrange: arrangeSql('drop function log_price_change cascade; drop trigger products_set_updated_at on products'),
    request: matchSql('drop trigger'),
    async submit() {
      await pressText(TRIGGER_NAME);
      await pressLabel('Drop');
      await confirmAction('Drop trigger');
    },
    countEffects: countRemoval(`pg_trigger where tgname = '${TRIGGER_NAME}'`),
    evidenceText: 'No triggers yet',
  },
  {
    name: 'enabling an extension',
    url: getProjectUrl('extensions'),
    request: matchSql('create extension'),
    async submit() {
      await typeText('Search extensions', 'citex');
      await pressText('citext');
      await pressLabel('Enable');
    },
    countEffects: countRows("pg_extension where extname = 'citext'"),
  },
  {
    name: 'disabling an extension',
    url: getProjectUrl('extensions'),
    arrange: arrangeSql('create extension citext'),
    request: matchSql('drop extension'),
    async submit() {
      await pressText('citext');
      await pressLabel('Disable');
      await confirmAction('Disable extension');
    },
    countEffects: countRemoval("pg_extension where extname = 'citext'"),
  },
  {
    name: 'cancelling a query',
    url: getProjectUrl('monitor/metrics'),
    request: matchSql('pg_cancel_backend'),
    async submit(app) {
      await openSleepingQuery(app);
      await pressLabel('Cancel query');
    },
    countEffects: (app) => Number(sqlStatesByApp.get(app) === '57014'),
  },
  {
    name: 'terminating a session',
    url: getProjectUrl('monitor/metrics'),
    request: matchSql('pg_terminate_backend'),
    async submit(app) {
      await openSleepingQuery(app);
      await pressLabel('Terminate');
      await confirmAction('Terminate session');
    },
    countEffects: (app) => Number(sqlStatesByApp.get(app) === '57P01'),
  },
];
