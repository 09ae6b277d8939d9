import { once } from 'node:events';
import { get } from 'node:http';

import { PROJECT_REFS } from '../seed/projectRefs';
import { openStandIn, sendRequest } from './standInFixture';

const PROJECT_PATH = `/v1/projects/${PROJECT_REFS.sandbox}`;
const PROJECT_HOST = `/hosts/${PROJECT_REFS.sandbox}`;

describe('loopback mode', () => {
  it('refuses a Host header that is not a loopback address', async () => {
    const standIn = await openStandIn();
    const headers = { Host: 'localhost.example.com', Authorization: 'Bearer good' };

    const [response] = await once(get(`${standIn.url}/v1/projects`, { headers }), 'response');

    expect(response.resume().statusCode).toBe(403);
  });

  it.each(['https://example.com', 'http://127.0.0.1.example.com', 'null'])('refuses the origin %s', async (origin) => {
    const headers = { Origin: origin, Authorization: 'Bearer good' };

    expect((await sendRequest(await openStandIn(), '/v1/projects', { headers })).status).toBe(403);
  });

  it('lets a loopback origin read the rate limit headers', async () => {
    const origin = 'http://localhost:8081';

    const { headers } = await sendRequest(await openStandIn(), '/v1/projects', { headers: { Origin: origin } });

    expect(headers.get('access-control-allow-origin')).toBe(origin);
    expect(headers.get('access-control-expose-headers')).toContain('X-RateLimit-Reset');
  });
});

describe('LAN mode', () => {
  it('accepts only its random token', async () => {
    const standIn = await openStandIn({ isLan: true });

    expect((await sendRequest(standIn, '/v1/projects', { headers: { Authorization: 'Bearer good' } })).status).toBe(
      401,
    );
    expect((await sendRequest(standIn, '/v1/projects')).status).toBe(200);
  });

  it('refuses the project keys of loopback mode', async () => {
    const { secret, serviceRole } = (await openStandIn()).getProject(PROJECT_REFS.sandbox).keys;
    const standIn = await openStandIn({ isLan: true });
    const sendKey = (key: string) =>
      sendRequest(standIn, `${PROJECT_HOST}/auth/v1/admin/users`, {
        headers: { apikey: key, Authorization: `Bearer ${key}` },
      });

    expect([(await sendKey(secret!)).status, (await sendKey(serviceRole)).status]).toEqual([401, 403]);
  });

  it('has no control endpoint', async () => {
    expect((await sendRequest(await openStandIn({ isLan: true }), '/control/requests')).status).toBe(404);
  });
});

describe('Management API', () => {
  it('names a missing permission', async () => {
    const standIn = await openStandIn();
    standIn.state.missingPermissions.good = ['api_gateway_keys_secret_read'];

    expect((await sendRequest(standIn, `${PROJECT_PATH}/api-keys`)).status).toBe(200);
    expect(await sendRequest(standIn, `${PROJECT_PATH}/api-keys?reveal=true`)).toMatchObject({
      status: 403,
      body: { error: { missing_permissions: ['api_gateway_keys_secret_read'] } },
    });
  });

  it('masks the secret key without reveal', async () => {
    const { body } = await sendRequest(await openStandIn(), `${PROJECT_PATH}/api-keys`);

    expect(body).toContainEqual(expect.objectContaining({ type: 'secret', api_key: expect.stringMatching(/·$/) }));
  });

  it('answers 429 from the 121st request until the window ends', async () => {
    let nowMs = 0;
    const standIn = await openStandIn({ now: () => nowMs });
    standIn.state.rateLimitScope = 'all';
    for (let index = 0; index < 120; index += 1) await sendRequest(standIn, PROJECT_PATH);

    nowMs = 45_000;
    const refusal = await sendRequest(standIn, PROJECT_PATH);
    nowMs = 60_000;

    expect([refusal.status, refusal.headers.get('x-ratelimit-reset')]).toEqual([429, '15']);
    expect((await sendRequest(standIn, PROJECT_PATH)).headers.get('x-ratelimit-remaining')).toBe('119');
  });
});

describe('project gateway', () => {
  it.each([
    ['auth', 403, { error_code: 'bad_jwt' }],
    ['storage', 400, { statusCode: '403', code: 'AccessDenied' }],
    ['rest', 401, { code: 'PGRST301' }],
    ['functions', 401, { code: 'UNAUTHORIZED_LEGACY_JWT' }],
  ])('gives the %s reply to a stale legacy key', async (serviceName, status, body) => {
    const standIn = await openStandIn();
    const { serviceRole } = standIn.getProject(PROJECT_REFS.sandbox).keys;
    standIn.rotateKeys(PROJECT_REFS.sandbox);

    const headers = { apikey: serviceRole, Authorization: `Bearer ${serviceRole}` };

    expect(await sendRequest(standIn, `${PROJECT_HOST}/${serviceName}/v1/x`, { headers })).toMatchObject({
      status,
      body,
    });
  });

  it('reports a stale secret key as unregistered', async () => {
    const standIn = await openStandIn();
    const headers = { apikey: standIn.getProject(PROJECT_REFS.sandbox).keys.secret! };
    standIn.rotateKeys(PROJECT_REFS.sandbox);

    expect(await sendRequest(standIn, `${PROJECT_HOST}/rest/v1/x`, { headers })).toMatchObject({
      status: 401,
      body: { message: 'Unregistered API key' },
    });
  });

  it('answers 540 for a paused project', async () => {
    const path = `/hosts/${PROJECT_REFS.habitTracker}/auth/v1/admin/users`;

    expect((await sendRequest(await openStandIn(), path)).status).toBe(540);
  });
});
