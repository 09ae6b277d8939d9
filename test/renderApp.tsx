import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { PROJECT_REFS } from '../dev/server/seed/projectRefs';
import { startStandIn, type StandIn } from '../dev/server/standIn';
import type { AppServices } from '../src/services/appServices';
import { ServicesContext } from '../src/services/ServicesContext';
import { addCredential } from '../src/state/credentials';
import { requestEntitlement } from '../src/state/entitlement';
import { initializeApp } from '../src/state/initializeApp';
import { getQueryClient } from '../src/state/queryClient';
import { FakeClock } from './fakes/clock';
import { createFakePhone, type FakePhone } from './fakes/phone';

export { PROJECT_REFS };

/** Address of `path` in the seeded shop, or in another project. */
export function getProjectUrl(path: string, projectRef: string = PROJECT_REFS.storefront) {
  return `/projects/${projectRef}/${path}`;
}

interface RenderOptions {
  /** A function is for an address that holds an id from the stand-in's data. */
  url?: string | ((context: { standIn: StandIn }) => Promise<string>);
  hasToken?: boolean;
  isPro?: boolean;
  /** Runs after the token is stored and before the app launches. */
  arrange?: (context: { standIn: StandIn; phone: FakePhone }) => unknown;
}

const teardownFunctions: (() => unknown)[] = [];

afterEach(async () => {
  cleanup();
  for (const teardown of teardownFunctions.splice(0).reverse()) await teardown();
});

/** Each launch has a services object of its own, and so its own in-memory state, over the same stored data. */
function createProcess(phone: FakePhone): AppServices {
  const services = { ...phone };
  // Runs last, because a request that fails when the stand-in closes starts a garbage collection timer.
  teardownFunctions.unshift(() => getQueryClient(services).clear());
  return services;
}

function launchApp(phone: FakePhone, url: string) {
  const services = createProcess(phone);
  // renderRouter would install fake timers, which real requests to the stand-in cannot run under.
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./src/app')} location={url} />
    </ServicesContext>,
  );
  return services;
}

/** Launches the whole app against a new stand-in. */
export async function renderApp({ url = '/', hasToken = true, isPro = false, arrange }: RenderOptions = {}) {
  const clock = new FakeClock();
  const standIn = await startStandIn({ now: clock.now });
  teardownFunctions.push(
    () => standIn.close(),
    () => clock.cancelTimers(),
  );
  const phone = await createFakePhone(standIn.url, clock);

  const setupServices = createProcess(phone);
  await initializeApp(setupServices);
  if (hasToken) await addCredential(setupServices, 'Work', standIn.token);
  await phone.billing.setIsPro(isPro);
  if (isPro) await requestEntitlement(setupServices, 'getEntitlement');
  standIn.requests.length = 0;
  await arrange?.({ standIn, phone });

  const app = {
    standIn,
    phone,
    services: launchApp(phone, typeof url === 'string' ? url : await url({ standIn })),
    /** Runs SQL in the seeded shop, bypassing the app. */
    executeSql: (sql: string, parameters?: string[]) => standIn.executeSql(PROJECT_REFS.storefront, sql, parameters),
    advanceClock: (durationMs: number) => act(() => clock.advance(durationMs)),
    pressSystemBack: () => act(() => (phone.backButton.getNewestListener() ?? router.back)()),
    restart(restartUrl = '/') {
      screen.unmount();
      app.services = launchApp(phone, restartUrl);
    },
  };
  return app;
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

/** Presses the control with this accessibility label. Every Button has its text as its label. */
export async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function confirmAction(actionLabel: string) {
  await typeText('Type to confirm', 'confirm');
  await pressLabel(actionLabel);
}
