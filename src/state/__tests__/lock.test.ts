import { createHash } from 'node:crypto';

import { FakeClock } from '../../../test/fakes/clock';
import { createFakePhone, type FakePhone } from '../../../test/fakes/phone';
import { createMemoryDatabase } from '../../../test/fakes/stores';
import { DAY_MS, HOUR_MS } from '../../format/dates';
import type { AppServices } from '../../services/appServices';
import type { LifecycleStatus } from '../../services/device';
import { startAutoLock, unlockApp } from '../autoLock';
import { authenticateForLock } from '../identityCheck';
import { initializeApp } from '../initializeApp';
import { getLockConfig, setAutoLockDelay, setLockMode, verifyPin } from '../lockConfig';
import { getLockStatusStore, runSystemPrompt } from '../lockStatus';

const PIN = '482916';

let phone: FakePhone;
let services: AppServices;

async function launchApp() {
  services = { ...phone };
  await initializeApp(services);
  startAutoLock(services);
}

const getIsLocked = () => getLockStatusStore(services).getState().isLocked;

function leaveAndReturn(durationMs: number, status: LifecycleStatus = 'background') {
  phone.lifecycle.setStatus(status);
  phone.clock.advance(durationMs);
  phone.lifecycle.setStatus('active');
}

async function enterWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await verifyPin(services, '000000');
}

beforeEach(async () => {
  phone = await createFakePhone('http://127.0.0.1', new FakeClock());
  await launchApp();
  await setLockMode(services, 'pin', PIN);
});

describe('the stored PIN', () => {
  it('is the SHA-256 of a salt and the PIN', () => {
    const { pinSalt, pinHash } = getLockConfig(services);

    expect(pinHash).toBe(createHash('sha256').update(`${pinSalt}:${PIN}`).digest('hex'));
  });

  it('gets a new salt each time that it is set', async () => {
    const { pinSalt } = getLockConfig(services);

    await setLockMode(services, 'pin', PIN);

    expect(getLockConfig(services).pinSalt).not.toBe(pinSalt);
  });

  it('is kept when biometrics are added', async () => {
    await setLockMode(services, 'both');

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  it.each(['none', 'biometric'] as const)('is deleted by the mode %s', async (mode) => {
    await setLockMode(services, mode);
    await launchApp();

    expect(getLockConfig(services)).toMatchObject({ pinHash: null, pinSalt: null });
  });

  it('is gone after a reinstall that the keychain survived', async () => {
    phone.database = await createMemoryDatabase();

    await launchApp();

    expect(getIsLocked()).toBe(false);
    expect(phone.secureStore.items.size).toBe(0);
  });
});

describe('the attempt limit', () => {
  it('accepts the PIN after four wrong ones', async () => {
    await enterWrongPins(4);

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  it.each([
    [25_000, false],
    [30_000, true],
  ])('%i ms after the fifth wrong PIN, accepts the right one: %s', async (durationMs, isAccepted) => {
    await enterWrongPins(5);

    phone.clock.advance(durationMs);

    expect(await verifyPin(services, PIN)).toBe(isAccepted);
  });

  it('counts wrong PINs across a restart', async () => {
    await enterWrongPins(4);
    await launchApp();
    await enterWrongPins(1);

    expect(await verifyPin(services, PIN)).toBe(false);
  });

  it('counts wrong PINs while the secure store refuses writes', async () => {
    phone.secureStore.setItem = () => Promise.reject(new Error('Keychain is unavailable'));

    await enterWrongPins(5);

    expect(await verifyPin(services, PIN)).toBe(false);
  });

  it('does not end a lockout when the clock is moved forward', async () => {
    await enterWrongPins(5);

    phone.clock.shiftWallClock(HOUR_MS);

    expect(await verifyPin(services, PIN)).toBe(false);
  });

  it('keeps a lockout to 30 s when the clock was turned back before a restart', async () => {
    await enterWrongPins(5);
    phone.clock.shiftWallClock(-DAY_MS);
    await launchApp();

    phone.clock.advance(30_000);

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  it('starts again after a biometric success', async () => {
    await enterWrongPins(3);

    await authenticateForLock(services, 'Unlock');

    expect(getLockConfig(services).failedAttempts).toBe(0);
  });
});

describe('auto-lock', () => {
  it.each([
    [0, 0, true],
    [60, 55_000, false],
    [60, 61_000, true],
    [300, 295_000, false],
    [300, 301_000, true],
  ] as const)('with a delay of %i s, %i ms in the background locks: %s', async (delaySec, durationMs, isLocked) => {
    await setAutoLockDelay(services, delaySec);

    leaveAndReturn(durationMs);

    expect(getIsLocked()).toBe(isLocked);
  });

  it('never locks without a lock', async () => {
    await setLockMode(services, 'none');

    leaveAndReturn(DAY_MS);

    expect(getIsLocked()).toBe(false);
  });

  it.each([
    ['turned back', -HOUR_MS],
    ['ahead of a monotonic clock that stopped during sleep', HOUR_MS],
  ])('locks when the wall clock is %s', (_, offsetMs) => {
    phone.lifecycle.setStatus('background');
    phone.clock.shiftWallClock(offsetMs);
    phone.lifecycle.setStatus('active');

    expect(getIsLocked()).toBe(true);
  });

  describe('set to immediately', () => {
    beforeEach(() => setAutoLockDelay(services, 0));

    it.each([
      [20_000, false],
      [61_000, true],
    ])("%i ms in the app's own picker locks: %s", async (durationMs, isLocked) => {
      await runSystemPrompt(services, async () => leaveAndReturn(durationMs));

      expect(getIsLocked()).toBe(isLocked);
    });

    it('stays unlocked under a system overlay', () => {
      leaveAndReturn(5000, 'inactive');

      expect(getIsLocked()).toBe(false);
    });

    it('locks when an overlay leads to another app', () => {
      phone.lifecycle.setStatus('inactive');
      leaveAndReturn(0);

      expect(getIsLocked()).toBe(true);
    });

    it('stays unlocked after a slow biometric unlock', () => {
      phone.lifecycle.setStatus('inactive');
      phone.clock.advance(HOUR_MS);

      unlockApp(services);
      phone.lifecycle.setStatus('active');

      expect(getIsLocked()).toBe(false);
    });
  });
});
