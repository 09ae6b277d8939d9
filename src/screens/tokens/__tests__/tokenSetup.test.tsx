import { screen, waitFor } from '@testing-library/react-native';

import { getProjectUrl, pressLabel, renderApp, typeText } from '../../../../test/renderApp';

async function submitToken(token: string) {
  await typeText('Personal access token', token);
  await pressLabel('Connect');
}

describe('token setup', () => {
  it('acceptance check 1: lists the projects after a valid token', async () => {
    await renderApp({ hasToken: false });

    await submitToken('good');

    expect(await screen.findByText('storefront-prod')).toBeOnTheScreen();
  });

  it('acceptance check 2: rejects a wrong token and saves nothing', async () => {
    const { phone } = await renderApp({ hasToken: false });

    await submitToken('wrong');

    expect(await screen.findByText('Token rejected')).toBeOnTheScreen();
    expect([...phone.secureStore.items.keys()].filter((key) => key.startsWith('credential'))).toEqual([]);
  });

  it.each([
    ['forbidden', 'Token lacks permission'],
    ['drop_connection', "Can't reach platform"],
    ['html', 'Unexpected reply'],
  ] as const)('reports a %s reply as "%s" and saves nothing', async (effect, message) => {
    const { phone, standIn } = await renderApp({ hasToken: false });
    standIn.addFault({ path: '/v1/projects', effect });

    await submitToken('good');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(phone.secureStore.items.has('credentials')).toBe(false);
  });

  it('accepts a pasted header value with whitespace and a Bearer prefix', async () => {
    const { phone } = await renderApp({ hasToken: false });
    phone.clipboard.text = '  Bearer good\n';

    await pressLabel('Paste');
    await screen.findByDisplayValue(/good/);
    await pressLabel('Connect');

    expect(await screen.findByText('storefront-prod')).toBeOnTheScreen();
  });

  it('names the cause when the token holds a space, and sends nothing', async () => {
    const { standIn } = await renderApp({ hasToken: false });

    await submitToken('go od');

    expect(await screen.findByText(/A token has no spaces/)).toBeOnTheScreen();
    expect(standIn.requests).toEqual([]);
  });

  it('leads a deep link to token setup when no token is stored', async () => {
    await renderApp({ hasToken: false, url: getProjectUrl('database') });

    expect(await screen.findByLabelText('Connect')).toBeOnTheScreen();
  });
});

describe('a rejected token', () => {
  it('has its pending requests sent again with the new token', async () => {
    const { standIn } = await renderApp({
      url: getProjectUrl('database'),
      arrange({ standIn }) {
        standIn.addFault({ path: '/api-keys', effect: 'unauthorized' });
        standIn.addFault({ path: '/database/query', effect: 'hang' });
      },
    });
    await screen.findByText('Replace your token');
    await waitFor(() => expect(standIn.requests.some(({ path }) => path.endsWith('/database/query'))).toBe(true));
    standIn.clearFaults();

    await typeText('Personal access token', 'good');
    await pressLabel('Replace token');

    expect(await screen.findByText('customers')).toBeOnTheScreen();
  });

  it('is replaced over the current screen, which then loads', async () => {
    const { standIn } = await renderApp({
      url: getProjectUrl('database'),
      arrange: ({ standIn }) => standIn.addFault({ path: '/database/query', effect: 'unauthorized' }),
    });
    await screen.findByText('Replace your token');
    standIn.clearFaults();

    await typeText('Personal access token', 'good');
    await pressLabel('Replace token');

    expect(await screen.findByText('customers')).toBeOnTheScreen();
  });
});
