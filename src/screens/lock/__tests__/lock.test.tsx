import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { FakePhone } from '../../../../test/fakes/phone';
import { getProjectUrl, pressLabel, pressText, renderApp, typeText } from '../../../../test/renderApp';
import type { LockMode } from '../../../persistence/lockConfig';
import { checkIdentity } from '../../../state/identityCheck';
import { getLockConfig, setLockMode } from '../../../state/lockConfig';

const PIN = '4829';

type App = Awaited<ReturnType<typeof renderApp>>;

function renderLockedApp(mode: LockMode, url = '/', arrangePhone?: (phone: FakePhone) => void) {
  return renderApp({
    url,
    async arrange({ phone }) {
      await setLockMode({ ...phone }, mode, PIN);
      arrangePhone?.(phone);
    },
  });
}

async function enterPin(pin: string) {
  await screen.findByLabelText('0 digits entered');
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
}

async function enterNewPin(pin: string, repeatedPin = pin) {
  await screen.findByText('Set a PIN');
  await enterPin(pin);
  await pressLabel('Continue');
  await enterPin(repeatedPin);
}

async function renderUnlockedApp(url: string) {
  const app = await renderLockedApp('pin', url);
  await enterPin(PIN);
  await waitFor(() => expect(screen.queryByText('Enter your PIN')).not.toBeOnTheScreen());
  return app;
}

function leaveAndReturn(app: App, durationMs = 61_000) {
  act(() => app.phone.lifecycle.setStatus('background'));
  app.advanceClock(durationMs);
  act(() => app.phone.lifecycle.setStatus('active'));
}

async function enterFiveWrongPins() {
  for (let index = 0; index < 5; index += 1) await enterPin('0000');
  await screen.findByText(/^Too many wrong PINs. Try again in (30|2\d) s/);
}

describe('the lock screen', () => {
  it('acceptance check 9: shows after more than 60 s in the background, and five wrong PINs give a 30 s wait', async () => {
    const app = await renderUnlockedApp('/');

    leaveAndReturn(app);
    await enterFiveWrongPins();
    expect(screen.getByLabelText('1')).toBeDisabled();
    app.advanceClock(30_000);
    await enterPin(PIN);

    expect(await screen.findByText('storefront-prod')).toBeOnTheScreen();
  });

  it('continues the countdown after a restart', async () => {
    const app = await renderLockedApp('pin');
    await enterFiveWrongPins();
    app.advanceClock(11_000);

    app.restart();

    expect(await screen.findByText(/Try again in 1\d s/)).toBeOnTheScreen();
  });

  it('mounts no screen and sends no request before the first unlock', async () => {
    const app = await renderLockedApp('pin', getProjectUrl('overview'));

    await screen.findByText('Enter your PIN');

    expect(screen.queryByText('Overview', { includeHiddenElements: true })).not.toBeOnTheScreen();
    expect(app.standIn.requests).toEqual([]);
  });

  it('hides an open sheet and a deep link, and keeps system back from them', async () => {
    const app = await renderUnlockedApp('/');
    await screen.findByText('storefront-prod');
    leaveAndReturn(app);
    app.standIn.addFault({ path: '/health', effect: 'unauthorized' });

    act(() => router.navigate(getProjectUrl('overview')));
    await screen.findByText('Replace your token', { includeHiddenElements: true });
    expect(screen.queryByText(/Replace your token|Overview/)).not.toBeOnTheScreen();
    app.pressSystemBack();
    await enterPin(PIN);

    expect(await screen.findByText('Replace your token')).toBeOnTheScreen();
  });

  it('dismisses the keyboard and returns to the unsaved input', async () => {
    const app = await renderUnlockedApp('/new-project');
    await typeText('Name', 'half-typed');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    leaveAndReturn(app);
    expect(dismissKeyboard).toHaveBeenCalled();
    await enterPin(PIN);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('half-typed');
  });

  it('hides the app in the app switcher', async () => {
    const app = await renderUnlockedApp('/');
    await screen.findByText('storefront-prod');

    act(() => app.phone.lifecycle.setStatus('inactive'));

    expect(screen.queryByText('storefront-prod')).not.toBeOnTheScreen();
    expect(app.phone.screenCapture.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
  });

  it('falls back to the PIN when biometrics are locked out', async () => {
    await renderLockedApp('both', '/', ({ biometrics }) => (biometrics.result = 'locked_out'));

    await screen.findByText('Too many biometric tries. Use your PIN.');
    await enterPin(PIN);

    expect(await screen.findByText('storefront-prod')).toBeOnTheScreen();
  });

  it("stays locked until the phone's own check succeeds when biometrics were removed", async () => {
    const app = await renderLockedApp('biometric', '/', ({ biometrics }) => (biometrics.result = 'unavailable'));
    await screen.findByText(/^Biometrics aren't available/);

    app.phone.biometrics.result = 'success';
    await pressLabel('Unlock');

    expect(await screen.findByText('storefront-prod')).toBeOnTheScreen();
    expect(app.phone.biometrics.authenticate).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsPasscode: true }),
    );
  });

  it('returns to token setup after Forgot PIN, without the confirmation that was open', async () => {
    const app = await renderUnlockedApp(getProjectUrl('overview'));
    await pressLabel('Restart');
    await screen.findByText('Restart this project?');
    leaveAndReturn(app);

    await pressLabel('Forgot PIN?');
    await pressLabel('Erase everything');

    expect(await screen.findByLabelText('Personal access token')).toBeOnTheScreen();
    expect(screen.queryByText('Restart this project?')).not.toBeOnTheScreen();
  });
});

describe('changing the lock', () => {
  it('sets no PIN when the repetition differs', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressText('App lock');
    await pressText('PIN');

    await enterNewPin('12345678', '12345670');

    expect(await screen.findByText(/^The PINs didn't match/)).toBeOnTheScreen();
    expect(getLockConfig(app.services).mode).toBe('none');
  });

  it('turns the lock off only after the current PIN', async () => {
    const app = await renderUnlockedApp('/settings');
    await pressText('App lock');
    await pressText('Off');

    await enterPin('0000');
    await screen.findByText('Wrong PIN. 4 tries left.');
    expect(getLockConfig(app.services).mode).toBe('pin');
    await enterPin(PIN);

    await waitFor(() => expect(getLockConfig(app.services).mode).toBe('none'));
  });
});

describe('the identity re-check', () => {
  it('asks to set a PIN on a phone without a screen lock', async () => {
    const app = await renderApp({ arrange: ({ phone }) => (phone.biometrics.deviceSecurity = 'none') });
    await screen.findByText('storefront-prod');

    const result = checkIdentity(app.services, 'Reveal the key');
    await enterNewPin(PIN);

    expect(await result).toBe(true);
    expect(getLockConfig(app.services).mode).toBe('pin');
  });

  it('offers no new PIN after biometrics were locked out', async () => {
    const app = await renderApp({ arrange: ({ phone }) => (phone.biometrics.result = 'locked_out') });
    await screen.findByText('storefront-prod');

    const result = checkIdentity(app.services, 'Reveal the key');
    await pressLabel('Go back');

    expect(await result).toBe(false);
  });

  it('fails when the app locks during its PIN prompt', async () => {
    const app = await renderUnlockedApp('/');
    app.phone.biometrics.deviceSecurity = 'none';
    const result = checkIdentity(app.services, 'Reveal the key');
    await screen.findByText('Reveal the key');

    leaveAndReturn(app);

    expect(await result).toBe(false);
  });
});
