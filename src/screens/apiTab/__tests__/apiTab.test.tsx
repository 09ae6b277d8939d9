import { act, screen, waitFor } from '@testing-library/react-native';

import {
  confirmAction,
  getProjectUrl,
  pressLabel,
  pressText,
  PROJECT_REFS,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { setPreference } from '../../../state/preferences';

type App = Awaited<ReturnType<typeof renderApp>>;

const explorerUrl = getProjectUrl('api-explorer');
const getInvokeUrl = (slug: string) => getProjectUrl(`edge-function/invoke?slug=${slug}`);
const listHostRequests = ({ standIn }: App) => standIn.requests.filter(({ path }) => path.startsWith('/hosts/'));
const enableReadOnly = ({ services }: App) =>
  act(() => setPreference(services, 'readOnlyProjectRefs', [PROJECT_REFS.storefront]));

async function selectEndpoint(name: string) {
  await pressLabel(/^Table or function/);
  await typeText('Search options', name);
  await pressText(name);
}

describe('the API tab', () => {
  it('shows a free user a function, and the Paywall for Invoke', async () => {
    await renderApp({ url: getProjectUrl('api') });

    await pressText('checkout');
    await pressText('Invoke');

    expect(await screen.findByLabelText(/^Subscribe/)).toBeOnTheScreen();
  });
});

describe('the explorer', () => {
  it('explains an empty result of the public key by row level security', async () => {
    await renderApp({ url: explorerUrl, isPro: true });

    await selectEndpoint('orders');
    await pressLabel('Send GET');

    expect(await screen.findByText('No rows: row level security is on')).toBeOnTheScreen();
  });

  it('sends no DELETE without a filter', async () => {
    const app = await renderApp({ url: explorerUrl, isPro: true });

    await pressText('DELETE');
    await pressLabel('Send DELETE');

    expect(await screen.findByText(/^Add a filter/)).toBeOnTheScreen();
    expect(listHostRequests(app)).toEqual([]);
  });

  it('sends a DELETE only after the typed confirmation', async () => {
    const app = await renderApp({ url: explorerUrl, isPro: true });
    await selectEndpoint('reviews');
    await pressText('DELETE');
    await pressLabel('Key: Public key');
    await pressText('Secret key');
    await pressLabel('Add filter');
    await typeText('Value', '1');
    await pressLabel('Apply filter');
    await screen.findByText('id = 1');

    await pressLabel('Send DELETE');
    await screen.findByText('Delete the matching rows?');
    expect(listHostRequests(app)).toEqual([]);
    await confirmAction('Delete rows');

    await screen.findByText('200 OK');
    expect(await app.executeSql('select id from reviews where id < 3')).toEqual([{ id: 2 }]);
  });

  it('asks before discarding a body whose request got no response', async () => {
    const { standIn, pressSystemBack } = await renderApp({ url: explorerUrl, isPro: true });
    standIn.addFault({ path: '/rest/v1/', effect: 'drop_connection' });
    await pressText('POST');
    await typeText('JSON body', '{"id": 1}');
    await pressLabel('Send POST');
    await screen.findByText('This may have gone through');

    await pressSystemBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('allows only GET in read-only mode', async () => {
    await enableReadOnly(await renderApp({ url: explorerUrl, isPro: true }));

    expect(await screen.findByLabelText('Send GET')).toBeEnabled();
    await pressText('POST');
    expect(screen.getByLabelText('Send POST')).toBeDisabled();
  });

  it("works on the public schema for a token that may not read the API's settings", async () => {
    await renderApp({
      url: explorerUrl,
      isPro: true,
      arrange: ({ standIn }) => standIn.addFault({ path: '/postgrest', effect: 'forbidden' }),
    });

    expect(await screen.findByLabelText('Send GET')).toBeEnabled();
  });

  it('lists 500 tables with a fixed number of queries and mounts few of them', async () => {
    const { standIn } = await renderApp({
      url: getProjectUrl('api-explorer', PROJECT_REFS.sandbox),
      isPro: true,
      arrange: ({ standIn }) =>
        standIn.executeSql(
          PROJECT_REFS.sandbox,
          Array.from({ length: 500 }, (_, index) => `create table t${index} (id int)`).join(';'),
        ),
    });

    await pressLabel(/^Table or function/);

    expect((await screen.findAllByText(/^t\d+$/)).length).toBeLessThan(60);
    // The Database tab, which is mounted under the explorer, sends its own queries.
    expect(standIn.requests.filter(({ path }) => path.endsWith('/database/query')).length).toBeLessThan(5);
  });
});

describe('invoking a function', () => {
  it('names an invalid body and an invalid header, and sends nothing', async () => {
    const app = await renderApp({ url: getInvokeUrl('echo'), isPro: true });

    await typeText('JSON body', '{"a": 1,}');
    await pressText('Add header');
    await typeText('Header 1 name', 'X Trace');
    await pressLabel('Invoke');

    expect(await screen.findByText(/^Remove the comma/)).toBeOnTheScreen();
    expect(screen.getByText("A header name can't contain a space.")).toBeOnTheScreen();
    expect(listHostRequests(app)).toEqual([]);
  });

  it("shows the function's own 401 as a result", async () => {
    await renderApp({ url: getInvokeUrl('shipping-webhook'), isPro: true });

    await pressLabel('Invoke');

    expect(await screen.findByText('401 Unauthorized')).toBeOnTheScreen();
    expect(screen.getByText('"x-signature is missing"')).toBeOnTheScreen();
  });

  it('plays the failure haptic for an error status', async () => {
    const { phone } = await renderApp({ url: getInvokeUrl('send-receipt'), isPro: true });

    await pressLabel('Invoke');

    await screen.findByText(/^500 /);
    expect(phone.haptics.play).toHaveBeenLastCalledWith('failure');
  });

  it('says that a cancelled call may have run', async () => {
    const app = await renderApp({ url: getInvokeUrl('sales-report'), isPro: true });
    await pressLabel('Invoke');
    await waitFor(() => expect(listHostRequests(app)).toHaveLength(1));

    await pressLabel('Cancel');

    expect(await screen.findByText('This may have gone through')).toBeOnTheScreen();
  });

  it('is disabled in read-only mode, also for GET', async () => {
    await enableReadOnly(await renderApp({ url: getInvokeUrl('echo'), isPro: true }));

    await pressText('GET');

    expect(screen.getByLabelText('Invoke')).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const { phone } = await renderApp({ url: getInvokeUrl('echo'), isPro: true });
    await screen.findByLabelText('Invoke');

    act(() => phone.connectivity.setConnected(false));

    expect(screen.getByLabelText('Invoke')).toBeDisabled();
  });
});
