import { PROJECT_REFS } from '../seed/projectRefs';
import type { StandIn } from '../standIn';
import { openStandIn, sendRequest, waitUntil } from './standInFixture';

const NEW_PROJECT = {
  name: 'blog',
  organization_slug: 'northwind',
  db_pass: 'correct horse battery',
  region_selection: { type: 'smartGroup', code: 'emea' },
};

let standIn: StandIn;

beforeEach(async () => {
  standIn = await openStandIn();
});

it('creates a project as UNKNOWN and makes it healthy later', async () => {
  const { status, body } = await sendRequest(standIn, '/v1/projects', { body: NEW_PROJECT });

  expect([status, body.status]).toEqual([201, 'UNKNOWN']);
  await waitUntil(() => standIn.getProject(body.ref).status === 'ACTIVE_HEALTHY');
});

it.each([
  [{ db_pass: undefined }, /^db_pass: /],
  [{ region: 'us-east-1' }, /^region: /],
  [{ name: 'storefront-prod' }, /already exists/],
])('refuses to create a project with %p', async (override, message) => {
  expect(await sendRequest(standIn, '/v1/projects', { body: { ...NEW_PROJECT, ...override } })).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(message) },
  });
});

it('answers 402 to a restore beyond the project limit', async () => {
  standIn.state.organizations[1].activeProjectLimit = 2;

  const { status } = await sendRequest(standIn, `/v1/projects/${PROJECT_REFS.habitTracker}/restore`, {
    method: 'POST',
  });

  expect(status).toBe(402);
});

it('reports the health of the requested services', async () => {
  standIn.getProject(PROJECT_REFS.sandbox).unhealthyServices = ['rest'];

  const { body } = await sendRequest(standIn, `/v1/projects/${PROJECT_REFS.sandbox}/health?services=db,rest`);

  expect(body).toMatchObject([{ status: 'ACTIVE_HEALTHY' }, { status: 'UNHEALTHY' }]);
});

it('recommends a region', async () => {
  const { body } = await sendRequest(standIn, '/v1/projects/available-regions?organization_slug=northwind');

  expect(body.recommendations.smartGroup.code).toBe('emea');
});

it('reports the plan of an organization', async () => {
  expect((await sendRequest(standIn, '/v1/organizations/northwind')).body.plan).toBe('pro');
});

it('gives each stand-in its own copy of a database', async () => {
  const otherStandIn = await openStandIn();

  await standIn.executeSql(PROJECT_REFS.storefront, 'delete from reviews');

  expect(await otherStandIn.executeSql(PROJECT_REFS.storefront, 'select id from reviews limit 1')).toHaveLength(1);
});

it('drops its databases when it closes', async () => {
  const [{ name }] = await standIn.executeSql(PROJECT_REFS.sandbox, 'select current_database() as name');

  await standIn.close();

  const sql = 'select datname from pg_database where datname = $1';
  expect(await (await openStandIn()).executeSql(PROJECT_REFS.sandbox, sql, [name])).toEqual([]);
});
