import { createFakeBilling } from '../../dev/billing.fake';
import { getStandInAddresses } from '../../dev/standInAddresses';
import type { AppServices } from '../../src/services/appServices';
import type { FakeClock } from './clock';
import {
  createFakeBackButton,
  createFakeClipboard,
  createFakeConnectivity,
  createFakeLifecycle,
  nodeHashing,
} from './device';
import { createFakeFileTransfer } from './fileTransfer';
import { createFakeBiometrics, createFakeScreenCapture } from './security';
import { createMemoryDatabase, MemoryStore } from './stores';

/** AppServices for a phone that talks to the stand-in, with the controls that a test needs. */
export async function createFakePhone(standInUrl: string, clock: FakeClock) {
  const connectivity = createFakeConnectivity();
  const sendRequest: typeof fetch = (input, init) =>
    connectivity.isConnected ? fetch(input, init) : Promise.reject(new TypeError('Network request failed'));

  return {
    platform: getStandInAddresses(standInUrl),
    fetch: sendRequest,
    clock,
    secureStore: new MemoryStore(),
    cacheStore: new MemoryStore(),
    database: await createMemoryDatabase(),
    connectivity,
    lifecycle: createFakeLifecycle(),
    backButton: createFakeBackButton(),
    clipboard: createFakeClipboard(),
    appearance: { setColorScheme: jest.fn() },
    haptics: { play: jest.fn() },
    hashing: nodeHashing,
    billing: createFakeBilling(clock, new MemoryStore()),
    biometrics: createFakeBiometrics(),
    screenCapture: createFakeScreenCapture(),
    ...createFakeFileTransfer(sendRequest),
    sharing: { shareText: jest.fn(), shareFile: jest.fn(), openUrl: jest.fn() },
  } satisfies AppServices;
}

export type FakePhone = Awaited<ReturnType<typeof createFakePhone>>;
