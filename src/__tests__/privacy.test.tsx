import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { inspect } from 'node:util';

import { getProjectUrl, pressLabel, pressText, PROJECT_REFS, renderApp, typeText } from '../../test/renderApp';
import { ALL_SCREENS, fetchScreenIds, getScreenUrl } from '../../test/screenCatalog';
import { setLockMode } from '../state/lockConfig';

const TOKEN = 'sbp_privacy-walk';
const PIN = '90817263';
const TYPED_SECRET = 'typed-Secret-4711';
const SEEDED_VALUES = ['example-mail-key-77b2e0', 'mara@example.com', 'Lindqvist', 'The nightly job'];
const WALK_TIMEOUT_MS = 300_000;

async function visitUrl(url: string, content: string | RegExp) {
  act(() => router.dismissTo('/'));
  act(() => router.navigate(url));
  await screen.findAllByText(content);
}

async function submitForm(label: string) {
  await pressLabel(label);
  await waitFor(() => expect(screen.queryByLabelText(label)).not.toBeOnTheScreen());
}

async function handleSecrets() {
  await visitUrl(getProjectUrl('api-keys'), 'service_role');
  await pressLabel('Reveal secret key default');
  await screen.findByLabelText('Copy secret key default');

  await visitUrl(getProjectUrl('secrets'), 'mail_api_key');
  await pressText('mail_api_key');
  await pressLabel('Reveal mail_api_key');
  await screen.findByText(SEEDED_VALUES[0]);

  await visitUrl(getProjectUrl('secrets/form'), 'Value');
  await typeText('Name', 'walk_secret');
  await typeText('Value', TYPED_SECRET);
  await submitForm('Save secret');

  await visitUrl(getProjectUrl('providers/settings?pageId=github'), /^Client ID/i);
  await typeText('Client secret', TYPED_SECRET);
  await submitForm('Save 1 change');

  await visitUrl(getProjectUrl('sql'), 'Run');
  for (const [sql, result] of [
    [
      "select full_name from customers where id = (select max(id) from customers where full_name like 'Mara L%')",
      /Lindqvist/,
    ],
    ["select full_name::int from customers where full_name like 'Mara Lindq%'", /invalid input syntax/],
    [`select vault.create_secret('${TYPED_SECRET}')`, 'create_secret'],
    [`create role anon password '${TYPED_SECRET}'`, /already exists/],
  ] as const) {
    await typeText('SQL', sql);
    await pressLabel('Run');
    await screen.findAllByText(result);
  }
}

/** Visits every screen, handles each kind of secret, and returns everything that left memory. */
async function walkApp() {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const consoleSpies = (['log', 'info', 'warn', 'debug'] as const).map((method) => jest.spyOn(console, method));
  const storeSpies = [];
  const app = await renderApp({
    hasToken: false,
    isPro: true,
    arrange({ standIn, phone }) {
      standIn.state.validTokens.add(TOKEN);
      storeSpies.push(jest.spyOn(phone.cacheStore, 'setItem'), jest.spyOn(phone.database, 'query'));
    },
  });
  await typeText('Personal access token', TOKEN);
  await pressLabel('Connect');
  await screen.findByText('storefront-prod');
  await act(() => setLockMode(app.services, 'both', PIN));

  const ids = await fetchScreenIds(app.standIn);
  for (const catalogScreen of ALL_SCREENS.filter(({ path }) => path !== 'paywall')) {
    await visitUrl(getScreenUrl(catalogScreen, ids), catalogScreen.content);
  }
  await handleSecrets();
  screen.unmount();

  const { secret, publishable, anon, serviceRole, jwtSecret } = app.standIn.getProject(PROJECT_REFS.storefront).keys;
  const formatCalls = (spies) =>
    inspect(
      spies.map((spy) => spy.mock.calls),
      { depth: 8, maxArrayLength: null, maxStringLength: null },
    );
  return {
    managementUrl: `${app.standIn.url}/v`,
    projectUrl: app.phone.platform.getProjectUrl(PROJECT_REFS.storefront),
    projectKeys: [secret, publishable, anon, serviceRole, jwtSecret],
    requests: fetchSpy.mock.calls.map(([url, init]) => ({ url: String(url), text: JSON.stringify([url, init]) })),
    unencryptedText: formatCalls([...storeSpies, ...consoleSpies]),
    secureText: [...app.phone.secureStore.items.values()].join(),
  };
}

let walkResult: ReturnType<typeof walkApp> | undefined;
const getWalk = () => (walkResult ??= walkApp());

jest.setTimeout(WALK_TIMEOUT_MS);

describe('a walk through the whole app', () => {
  it('calls only the Management API and the project host', async () => {
    const { requests, managementUrl, projectUrl } = await getWalk();

    const hosts = requests.map(({ url }) => [managementUrl, projectUrl].find((host) => url.startsWith(host)) ?? url);

    expect(new Set(hosts)).toEqual(new Set([managementUrl, projectUrl]));
  });

  it('sends the token only to the Management API', async () => {
    const { requests, managementUrl } = await getWalk();

    expect(requests.filter(({ url, text }) => text.includes(TOKEN) !== url.startsWith(managementUrl))).toEqual([]);
  });

  it('sends project keys only to the project host', async () => {
    const { requests, projectUrl, projectKeys } = await getWalk();

    const requestsWithKey = requests.filter(({ text }) => projectKeys.some((key) => text.includes(key)));

    expect(new Set(requestsWithKey.map(({ url }) => url.slice(0, projectUrl.length)))).toEqual(new Set([projectUrl]));
  });

  it('writes no token, key, PIN, password, secret or row value to AsyncStorage, SQLite or the console', async () => {
    const { unencryptedText, projectKeys } = await getWalk();

    expect(unencryptedText).toContain('insert into query_history');
    expect(
      [TOKEN, PIN, TYPED_SECRET, ...SEEDED_VALUES, ...projectKeys].filter((value) => unencryptedText.includes(value)),
    ).toEqual([]);
  });

  it('keeps no PIN, password, secret or row value in the secure store', async () => {
    const { secureText } = await getWalk();

    expect([TOKEN, PIN, TYPED_SECRET, ...SEEDED_VALUES].filter((value) => secureText.includes(value))).toEqual([TOKEN]);
  });
});
