import { getStandInAddresses } from '../../../dev/standInAddresses';
import { FakeClock } from '../../../test/fakes/clock';
import { sendHttpRequest, type HttpRequest } from '../http';

const BASE_URL = 'http://127.0.0.1';

/** Like expo/fetch, the fake response does not reject its body read on an abort. */
function startRequest(request: Partial<HttpRequest>, readText: () => Promise<string> = async () => '') {
  const clock = new FakeClock();
  const fetch = jest.fn().mockResolvedValue({ status: 200, headers: new Headers(), text: readText });
  const transport = { platform: getStandInAddresses(BASE_URL), fetch, clock };
  const response = sendHttpRequest(transport, BASE_URL, { path: '/', ...request });
  return { clock, response, fetchOptions: fetch.mock.calls[0][1] as RequestInit };
}

const readForever = () => new Promise<string>(() => undefined);

describe('sendHttpRequest', () => {
  it('times out while the body is pending', async () => {
    const { clock, response } = startRequest({ timeoutMs: 5000 }, readForever);
    await new Promise(setImmediate);

    clock.advance(5000);

    await expect(response).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('rejects the partial body of an aborted request', async () => {
    const controller = new AbortController();
    const { response } = startRequest({ signal: controller.signal }, async () => '[1,');

    controller.abort();

    await expect(response).rejects.toMatchObject({ kind: 'aborted' });
  });

  it('ends the download once readBody has returned', async () => {
    const { response, fetchOptions } = startRequest({ readBody: async () => 'first bytes' });
    await response;

    expect(fetchOptions.signal?.aborted).toBe(true);
  });
});
