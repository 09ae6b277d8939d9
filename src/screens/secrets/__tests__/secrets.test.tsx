import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmAction, getProjectUrl, pressLabel, pressText, renderApp, typeText } from '../../../../test/renderApp';
import { setLockMode } from '../../../state/lockConfig';
import { getQueryClient } from '../../../state/queryClient';

type App = Awaited<ReturnType<typeof renderApp>>;
type Arrange = NonNullable<Parameters<typeof renderApp>[0]>['arrange'];

const VALUE = 'example-mail-key-77b2e0';
const REVEAL_LABEL = 'Reveal mail_api_key';

async function openSecret(arrange?: Arrange) {
  const app = await renderApp({ url: getProjectUrl('secrets'), arrange });
  await pressText('mail_api_key');
  return app;
}

async function revealSecret() {
  const app = await openSecret();
  await pressLabel(REVEAL_LABEL);
  await screen.findByText(VALUE);
  return app;
}

const countValueRequests = ({ standIn }: App) =>
  standIn.requests.filter(({ body }) => body.includes('decrypted_')).length;

function dumpCaches({ phone, services }: App) {
  const queries = getQueryClient(services).getQueryCache().getAll();
  return JSON.stringify([
    phone.database.readFileText(),
    [...phone.cacheStore.items],
    queries.map(({ state }) => state),
  ]);
}

describe('a Vault value', () => {
  it('is not fetched when the identity check is cancelled', async () => {
    const app = await openSecret(({ phone }) => (phone.biometrics.result = 'cancelled'));

    await pressLabel(REVEAL_LABEL);
    await act(() => app.executeSql('select 1'));

    expect(app.phone.biometrics.authenticate).toHaveBeenCalledTimes(1);
    expect(countValueRequests(app)).toBe(0);
  });

  it('is not fetched when screenshots cannot be blocked', async () => {
    const app = await openSecret(
      ({ phone }) => (phone.screenCapture.prevent = () => Promise.reject(new Error('No activity'))),
    );

    await pressLabel(REVEAL_LABEL);

    expect(await screen.findByText(/^Couldn't block screenshots/)).toBeOnTheScreen();
    expect(countValueRequests(app)).toBe(0);
  });

  it('blocks screenshots until its screen has closed', async () => {
    const { phone, pressSystemBack } = await revealSecret();
    expect(phone.screenCapture.isPrevented()).toBe(true);

    await pressSystemBack();

    await waitFor(() => expect(phone.screenCapture.isPrevented()).toBe(false));
  });

  it('is masked after 30 s', async () => {
    const { advanceClock } = await revealSecret();

    await advanceClock(20_000);
    expect(screen.getByText(VALUE)).toBeOnTheScreen();
    await advanceClock(10_000);
    expect(screen.queryByText(VALUE)).not.toBeOnTheScreen();
  });

  it('is hidden under the app switcher', async () => {
    const { phone } = await revealSecret();

    act(() => phone.lifecycle.setStatus('inactive'));

    expect(screen.queryByText(VALUE)).not.toBeOnTheScreen();
  });

  it('stays masked after a visit to the background', async () => {
    const { phone } = await revealSecret();

    act(() => phone.lifecycle.setStatus('background'));
    act(() => phone.lifecycle.setStatus('active'));

    expect(screen.queryByText(VALUE)).not.toBeOnTheScreen();
  });

  it('is discarded when it arrives after a visit to the background', async () => {
    let resolveBody: ((text: string) => void) | undefined;
    const heldResponse = { status: 201, text: () => new Promise((resolve) => (resolveBody = resolve)) } as Response;
    const { phone } = await openSecret(({ phone }) => {
      const sendRequest = phone.fetch;
      phone.fetch = async (input, init) =>
        String(init?.body).includes('decrypted_') ? heldResponse : sendRequest(input, init);
    });
    await pressLabel(REVEAL_LABEL);
    await waitFor(() => expect(resolveBody).toBeDefined());

    act(() => phone.lifecycle.setStatus('background'));
    act(() => phone.lifecycle.setStatus('active'));
    await act(async () => resolveBody?.(JSON.stringify([{ value: VALUE }])));

    expect(screen.queryByText(VALUE)).not.toBeOnTheScreen();
  });

  it('stays masked after a visit to another screen', async () => {
    const { pressSystemBack } = await revealSecret();

    await pressLabel('Edit');
    await screen.findByLabelText('New value');
    await pressSystemBack();

    expect(await screen.findByLabelText(REVEAL_LABEL)).toBeOnTheScreen();
  });

  it('enters no cache or store', async () => {
    const app = await revealSecret();

    expect(dumpCaches(app) + [...app.phone.secureStore.items].join()).not.toContain(VALUE);
  });
});

describe('Vault', () => {
  it('keeps the typed value when the name is taken', async () => {
    await renderApp({ url: getProjectUrl('secrets/form') });

    await typeText('Name', ' mail_api_key ');
    await typeText('Value', 'typed-value');
    await pressLabel('Save secret');

    expect(await screen.findByText('Another secret already uses this name.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('typed-value')).toBeOnTheScreen();
  });

  it('deletes a secret after the typed confirmation', async () => {
    await openSecret();

    await pressLabel('Delete');
    await confirmAction('Delete secret');

    expect(await screen.findByText('Vault secrets · 2')).toBeOnTheScreen();
  });

  it('disables changes offline', async () => {
    const { phone } = await openSecret();
    await screen.findByLabelText('Edit');

    act(() => phone.connectivity.setConnected(false));

    expect(screen.getByLabelText('Edit')).toBeDisabled();
    expect(screen.getByLabelText('Delete')).toBeDisabled();
  });
});

describe('API keys', () => {
  it("are revealed by the app's PIN on a phone without a screen lock", async () => {
    const pin = '4829';
    const { phone, services } = await renderApp({ url: getProjectUrl('api-keys'), isPro: true });
    await screen.findByLabelText('Reveal secret key default');
    phone.biometrics.deviceSecurity = 'none';
    await act(() => setLockMode(services, 'pin', pin));

    await pressLabel('Reveal secret key default');
    await screen.findByLabelText('0 digits entered');
    expect(screen.queryByText(/^sb_secret_/, { includeHiddenElements: true })).not.toBeOnTheScreen();
    for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));

    expect(await screen.findByText(/^sb_secret_/)).toBeOnTheScreen();
  });

  it('copy after the identity check, and enter no unencrypted store', async () => {
    const app = await renderApp({ url: getProjectUrl('api-keys'), isPro: true });

    await pressLabel('Reveal secret key default');
    await pressLabel('Copy secret key default');

    await screen.findByLabelText('Copied');
    expect(app.phone.clipboard.text).toMatch(/^sb_secret_[\w-]+$/);
    expect(dumpCaches(app)).not.toMatch(/sb_secret_|sb_publishable_|eyJ/);
  });
});
