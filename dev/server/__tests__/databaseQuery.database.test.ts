import { PROJECT_REFS } from '../seed/projectRefs';
import type { StandIn } from '../standIn';
import { openStandIn, sendRequest, waitUntil } from './standInFixture';

const QUERY_PATH = `/v1/projects/${PROJECT_REFS.sandbox}/database/query`;

let standIn: StandIn;

beforeEach(async () => {
  standIn = await openStandIn();
});

const sendQuery = (query: string, options = {}) => sendRequest(standIn, QUERY_PATH, { body: { query, ...options } });
const executeSql = (sql: string) => standIn.executeSql(PROJECT_REFS.sandbox, sql);

it('answers 201 with the rows of the last statement that produced any', async () => {
  expect(await sendQuery('select 1 x; select 2 y where false')).toMatchObject({ status: 201, body: [{ x: 1 }] });
});

it.each([
  ['9007199254740991::int8', 9007199254740991],
  ['9007199254740993::int8', '9007199254740993'],
  ['1.10::numeric', '1.10'],
  [`'NaN'::float8`, null],
  ['0.1::float8 + 0.2', 0.3],
  [`'2027-01-11 10:30:00.391199+01'::timestamptz`, '2027-01-11 09:30:00.391199+00'],
  [`array['2027-01-11'::date]`, ['2027-01-11']],
  [`'1 day 2 hours'::interval`, '1 day 02:00:00'],
  [`'\\x0102'::bytea`, { type: 'Buffer', data: [1, 2] }],
  [`array['a'::name]`, '{a}'],
  ['point(1, 2)', '(1,2)'],
])('serializes %s as postgres-meta does', async (expression, expectedValue) => {
  expect((await sendQuery(`select ${expression} as value`)).body).toEqual([{ value: expectedValue }]);
});

it('reports an SQL error as 400 with its line and caret', async () => {
  expect(await sendQuery('select 1;\nselect * from t')).toMatchObject({
    status: 400,
    body: {
      message: `Failed to run sql query: ERROR:  42P01: relation "t" does not exist\nLINE 2: select * from t\n${' '.repeat(22)}^\n`,
    },
  });
});

it('includes the detail and the hint of an error', async () => {
  const { body } = await sendQuery(`do $$ begin raise 'failed' using detail = 'why', hint = 'how'; end $$`);

  expect(body.message).toContain('P0001: failed\nDETAIL:  why\nHINT:  how\nCONTEXT:  ');
});

it('appends the source comment', async () => {
  const { body } = await sendQuery('select current_query()');

  expect(body[0].current_query).toMatch(/^select current_query\(\)\n\n-- source: POST .*\n-- user: pat:.*\n-- date: /);
});

it('rolls back a transaction that is left open', async () => {
  await sendQuery('begin; create table t (n int)');

  expect(await executeSql(`select to_regclass('t')`)).toEqual([{ to_regclass: null }]);
});

it('allows one statement only when there are parameters', async () => {
  expect((await sendQuery('select $1::int; select 2', { parameters: ['1'] })).body.message).toContain('42601');
});

it('logs in as a role that is not a superuser', async () => {
  const { body } = await sendQuery('select rolsuper from pg_roles where rolname in (current_user, session_user)');

  expect(body).toEqual([{ rolsuper: false }]);
});

it('lets the owner create schemas and trusted extensions, and assume an API role', async () => {
  const { body } = await sendQuery(
    'create schema app; create extension citext with schema extensions; set role anon; select current_user',
  );

  expect(body).toEqual([{ current_user: 'anon' }]);
});

it.each([
  ['insert into t values (1)', '25006'],
  ['set transaction read write; insert into t values (1)', '42501'],
])('refuses the read-only request "%s"', async (query, sqlState) => {
  await executeSql('create table t (n int)');

  expect((await sendQuery(query, { read_only: true })).body.message).toContain(sqlState);
});

it('keeps a statement running after its request is aborted', async () => {
  await executeSql('create table t (n int); create table signals (n int)');
  const controller = new AbortController();
  const query = `do $$ begin
    while not exists (select from signals) loop perform pg_sleep(0.01); end loop; insert into t values (1);
  end $$`;
  const request = sendRequest(standIn, QUERY_PATH, { body: { query }, signal: controller.signal });
  await waitUntil(() => standIn.requests.length > 0);

  controller.abort();
  await expect(request).rejects.toThrow();
  await executeSql('insert into signals values (1)');

  await waitUntil(async () => (await executeSql('select * from t')).length === 1);
});

it('answers 544 for a paused project', async () => {
  standIn.getProject(PROJECT_REFS.sandbox).status = 'INACTIVE';

  expect((await sendQuery('select 1')).status).toBe(544);
});

describe('managed tables', () => {
  const CREATE_POLICY = 'create policy "Read all" on "storage"."objects" using (true)';

  it('accept policy statements from the owner', async () => {
    await sendQuery(`${CREATE_POLICY}; alter policy "Read all" on storage.objects rename to renamed`);

    expect(await executeSql('select policyname from pg_policies')).toEqual([{ policyname: 'renamed' }]);
  });

  it('let the owner drop a trigger', async () => {
    expect((await sendQuery('drop trigger protect_objects_delete on storage.objects')).status).toBe(201);
  });

  it('refuse ALTER TABLE, also in a batch with a policy statement', async () => {
    const { body } = await sendQuery(`${CREATE_POLICY}; alter table storage.objects disable row level security`);

    expect(body.message).toContain('42501: must be owner of table objects');
  });

  it('keep the error position of a batch with a policy statement', async () => {
    const { body } = await sendQuery(`${CREATE_POLICY};\nselect missing`);

    expect(body.message).toContain(`LINE 2: select missing\n${' '.repeat(15)}^`);
  });

  it('refuse to delete storage objects by SQL', async () => {
    expect((await sendQuery('delete from storage.objects')).body.message).toContain('42501: Direct deletion');
  });
});
