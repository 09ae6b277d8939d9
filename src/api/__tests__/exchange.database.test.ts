import { PROJECT_REFS } from '../../../dev/server/seed/projectRefs';
import { getStandInAddresses } from '../../../dev/standInAddresses';
import { startTestProject, type TestProject } from '../../../test/projectClient';
import { systemClock } from '../../services/clock';
import { MAX_BODY_BYTE_COUNT, sendExchange, type ExchangeRequest } from '../exchange';

let project: TestProject;

beforeEach(async () => {
  project = await startTestProject(PROJECT_REFS.storefront);
});
afterEach(() => project.standIn.close());

function invokeFunction(slug: string, overrides: Partial<ExchangeRequest> = {}) {
  const transport = { platform: getStandInAddresses(project.standIn.url), fetch, clock: systemClock };
  const request: ExchangeRequest = {
    service: 'functions',
    method: 'POST',
    path: `/${slug}`,
    keyRole: 'public',
    headers: [],
  };
  return sendExchange(transport, project.client, { ...request, ...overrides });
}

const listInvocations = () => project.standIn.requests.filter(({ path }) => path.includes('/functions/v1/'));
const getKeys = () => project.standIn.getProject(PROJECT_REFS.storefront).keys;

describe('sendExchange', () => {
  it.each([
    ['shipping-webhook', 401],
    ['send-receipt', 500],
  ])('returns the status of %s, %i, after one request', async (slug, status) => {
    expect((await invokeFunction(slug)).status).toBe(status);
    expect(listInvocations()).toHaveLength(1);
  });

  it("does not replay a function whose 401 looks like the gateway's, even when a newer key exists", async () => {
    await project.client.keys.getKey('public');
    project.standIn.rotateKeys(PROJECT_REFS.storefront);
    project.standIn.addFault({ path: '/functions/v1/', effect: { status: 401, body: { message: 'Invalid API key' } } });

    await invokeFunction('echo');

    expect(listInvocations()).toHaveLength(1);
  });

  it('uses the new key for the invocation after a stale one', async () => {
    await project.client.keys.getKey('public');
    project.standIn.rotateKeys(PROJECT_REFS.storefront);

    expect([(await invokeFunction('echo')).status, (await invokeFunction('echo')).status]).toEqual([401, 200]);
  });

  it("returns a function's 401 when the key refetch fails", async () => {
    await project.client.keys.getKey('public');
    project.standIn.addFault({ path: '/api-keys', effect: 'server_error' });

    const response = await invokeFunction('checkout', { headers: [['Authorization', 'Bearer expired']] });

    expect(response.status).toBe(401);
  });

  it("replaces a legacy key's Authorization with the user's, in any letter case", async () => {
    Object.assign(getKeys(), { publishable: null, secret: null });

    await invokeFunction('echo', { headers: [['aUTHORIZATION', 'Bearer user-token']] });

    expect(listInvocations()[0].headers.authorization).toBe('Bearer user-token');
  });

  it('hides the secret key in a response that echoes it', async () => {
    const { body } = await invokeFunction('echo', { keyRole: 'privileged' });

    expect(JSON.parse(body).headers.apikey).toBe('[secret key hidden]');
  });

  it('cuts a body at 1 MB', async () => {
    const { body, isTruncated } = await invokeFunction('product-feed');

    expect([body.length, isTruncated]).toEqual([MAX_BODY_BYTE_COUNT, true]);
  });

  it('keeps a body of exactly 1 MB whole', async () => {
    const text = 'é'.repeat((MAX_BODY_BYTE_COUNT - '[""]'.length) / 2);
    project.standIn.addFault({ path: '/functions/v1/', effect: { status: 200, body: [text] } });

    const { body, byteCount, isTruncated } = await invokeFunction('echo');

    expect([byteCount, isTruncated, body.includes('\uFFFD')]).toEqual([MAX_BODY_BYTE_COUNT, false, false]);
  });
});
