import { PROJECT_REFS } from '../seed/projectRefs';
import type { StandIn } from '../standIn';
import { openStandIn, sendRequest, waitUntil } from './standInFixture';

const PAUSE_PATH = `/v1/projects/${PROJECT_REFS.sandbox}/pause`;

let standIn: StandIn;

beforeEach(async () => {
  standIn = await openStandIn();
  standIn.state.transitionMs = 60_000;
});

const fetchListStatus = async () => (await sendRequest(standIn, '/v1/projects')).status;

it('applies a fault to `count` requests', async () => {
  standIn.addFault({ path: /projects$/, count: 1, effect: 'server_error' });

  expect([await fetchListStatus(), await fetchListStatus()]).toEqual([500, 200]);
});

it('skips requests whose method or body differs', async () => {
  standIn.addFault({ path: '/v1/projects', method: 'POST', effect: 'server_error' });
  standIn.addFault({ path: '/v1/projects', bodyIncludes: 'name', effect: 'server_error' });

  expect(await fetchListStatus()).toBe(200);
});

it.each([
  ['drop_connection', 'ACTIVE_HEALTHY'],
  ['drop_response', 'PAUSING'],
] as const)('%s fails a pause request and leaves the project %s', async (effect, expectedStatus) => {
  standIn.addFault({ path: PAUSE_PATH, effect });

  await expect(sendRequest(standIn, PAUSE_PATH, { method: 'POST' })).rejects.toThrow();

  expect(standIn.getProject(PROJECT_REFS.sandbox).status).toBe(expectedStatus);
});

it('ends a hanging request when it closes', async () => {
  standIn.addFault({ path: '/v1/projects', effect: 'hang' });
  const rejection = expect(fetchListStatus()).rejects.toThrow();
  await waitUntil(() => standIn.requests.length > 0);

  await standIn.close();

  await rejection;
});

it('adds and clears faults through the control endpoint', async () => {
  await sendRequest(standIn, '/control/faults', { body: { path: { pattern: 'projects$' }, effect: 'rate_limited' } });
  const faultStatus = await fetchListStatus();
  await sendRequest(standIn, '/control/faults', { method: 'DELETE' });

  expect([faultStatus, await fetchListStatus()]).toEqual([429, 200]);
});

it('lists requests except preflights', async () => {
  await sendRequest(standIn, '/v1/projects', { method: 'OPTIONS' });
  await fetchListStatus();

  expect((await sendRequest(standIn, '/control/requests')).body).toMatchObject([
    { method: 'GET', path: '/v1/projects' },
  ]);
});
