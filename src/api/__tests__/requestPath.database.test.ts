import { z } from 'zod';

import { PROJECT_REFS } from '../../../dev/server/seed/projectRefs';
import { startTestProject, type TestProject } from '../../../test/projectClient';
import { fetchProjects } from '../projects';

let project: TestProject;

afterEach(() => project.standIn.close());

const listUsers = () => project.client.host.send({ service: 'auth', path: '/admin/users', query: { page: 1 } });
const getRequests = (pathPart: string) => project.standIn.requests.filter(({ path }) => path.includes(pathPart));

describe.each([
  ['sb_ keys', PROJECT_REFS.staging],
  ['legacy keys', PROJECT_REFS.recipeBox],
])('a project with %s', (_, projectRef) => {
  beforeEach(async () => {
    project = await startTestProject(projectRef);
  });

  it.each([
    { service: 'auth', path: '/admin/users?page=1' },
    { service: 'storage', path: '/bucket' },
  ] as const)('refetches a stale key once for $service', async (request) => {
    await project.client.host.send(request);
    project.standIn.rotateKeys(projectRef);

    const response = await project.client.host.send(request);

    expect([response.status, getRequests('/api-keys').length]).toEqual([200, 2]);
  });
});

describe('project keys', () => {
  beforeEach(async () => {
    project = await startTestProject();
  });

  it('are fetched once for concurrent requests', async () => {
    await Promise.all([listUsers(), listUsers()]);

    expect(getRequests('/api-keys')).toHaveLength(1);
  });

  it('are not sent a second time when the refetched key is the same', async () => {
    project.standIn.addFault({ path: '/auth/v1', effect: { status: 401, body: { message: 'Invalid API key' } } });

    await expect(listUsers()).rejects.toMatchObject({ kind: 'key_unavailable' });
    expect(getRequests('/auth/v1')).toHaveLength(1);
  });

  it('name the missing permission where the privileged key is needed', async () => {
    project.standIn.state.missingPermissions.good = ['api_gateway_keys_read'];

    await expect(listUsers()).rejects.toMatchObject({
      kind: 'forbidden',
      details: { missingPermissions: ['api_gateway_keys_read'] },
    });
  });

  it('include the public key for a token that may not reveal keys', async () => {
    project.standIn.state.missingPermissions.good = ['api_gateway_keys_secret_read'];

    expect(await project.client.keys.getKey('public')).toMatch(/^sb_publishable_/);
  });
});

describe('the Management API client', () => {
  beforeEach(async () => {
    project = await startTestProject();
  });

  it('sends nothing more to a rate-limited path', async () => {
    project.standIn.addFault({ path: '/v1/projects', effect: 'rate_limited_reset_only' });
    await expect(fetchProjects(project.client.management)).rejects.toMatchObject({ kind: 'rate_limited' });

    await expect(fetchProjects(project.client.management)).rejects.toMatchObject({ kind: 'rate_limited' });
    expect(project.standIn.requests).toHaveLength(1);
  });

  it('times out on a request that hangs', async () => {
    project.standIn.addFault({ path: '/v1/projects', effect: 'hang' });

    await expect(project.client.management.send({ path: '/v1/projects', timeoutMs: 20 })).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  it('does not follow a redirect', async () => {
    const headers = { Location: `${project.standIn.url}/v1/organizations` };
    project.standIn.addFault({ path: '/v1/projects', effect: { status: 302, body: {}, headers } });

    await expect(fetchProjects(project.client.management)).rejects.toMatchObject({ kind: 'invalid_response' });
    expect(getRequests('/v1/organizations')).toEqual([]);
  });

  it("reports a database permission error as SQL and not as the token's fault", async () => {
    const statement = { query: 'alter table auth.users add x int' };

    await expect(project.client.executeSql(statement, z.unknown())).rejects.toMatchObject({
      kind: 'sql',
      details: { code: '42501' },
    });
  });
});
