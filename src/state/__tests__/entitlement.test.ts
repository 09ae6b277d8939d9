import { FakeClock } from '../../../test/fakes/clock';
import { createFakePhone, type FakePhone } from '../../../test/fakes/phone';
import { DAY_MS, MINUTE_MS } from '../../format/dates';
import { storeBilling, type Entitlement } from '../../services/billing';
import { getConnectionStore } from '../connection';
import { getIsPro, loadEntitlement, requestEntitlement, startEntitlementMonitor } from '../entitlement';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone('http://127.0.0.1', new FakeClock());
  await requestEntitlement(phone, 'subscribe');
});
afterEach(() => phone.clock.cancelTimers());

const flushPromises = () => new Promise(setImmediate);

async function startMonitor() {
  startEntitlementMonitor(phone);
  await flushPromises();
}

async function advanceClock(durationMs: number) {
  phone.clock.advance(durationMs);
  await flushPromises();
}

describe('cached Pro', () => {
  it.each([
    ['is honored a minute before 7 days have passed', 7 * DAY_MS - MINUTE_MS, true],
    ['is not honored a minute after 7 days have passed', 7 * DAY_MS + MINUTE_MS, false],
    ['is not honored when the clock is turned back', -DAY_MS, false],
  ])('%s', async (_title, offsetMs, expectedIsPro) => {
    phone.clock.shiftWallClock(offsetMs);
    const restartedPhone = { ...phone };

    await loadEntitlement(restartedPhone);

    expect(getIsPro(restartedPhone)).toBe(expectedIsPro);
  });

  it('is honored past the renewal date while the store is unreachable', async () => {
    phone.billing.expiresAt = new Date(phone.clock.now() + DAY_MS).toISOString();
    await startMonitor();
    phone.billing.failureKind = 'unavailable';

    await advanceClock(2 * DAY_MS);

    expect(getIsPro(phone)).toBe(true);
  });

  it('returns after a reconnect', async () => {
    phone.billing.failureKind = 'unavailable';
    getConnectionStore(phone).setState({ isDeviceConnected: false });
    await startMonitor();
    await advanceClock(8 * DAY_MS);
    phone.billing.failureKind = null;

    getConnectionStore(phone).setState({ isDeviceConnected: true });
    await flushPromises();

    expect(getIsPro(phone)).toBe(true);
  });
});

describe('a subscription', () => {
  it('ends when it expires, without waiting for the hourly check', async () => {
    phone.billing.expiresAt = new Date(phone.clock.now() + 5 * MINUTE_MS).toISOString();
    await startMonitor();

    await advanceClock(6 * MINUTE_MS);

    expect(getIsPro(phone)).toBe(false);
  });

  it('that the store revoked ends on the return to the foreground', async () => {
    await startMonitor();
    await phone.billing.setIsPro(false);

    phone.lifecycle.setStatus('active');
    await flushPromises();

    expect(getIsPro(phone)).toBe(false);
  });

  it('is not undone by a check that started before the purchase', async () => {
    await phone.billing.setIsPro(false);
    const freeEntitlement = await phone.billing.getEntitlement();
    let answerCheck!: (entitlement: Entitlement) => void;
    phone.billing.getEntitlement = () => new Promise((resolve) => (answerCheck = resolve));
    const check = requestEntitlement(phone, 'getEntitlement');

    await requestEntitlement(phone, 'subscribe');
    answerCheck(freeEntitlement);
    await check;

    expect(getIsPro(phone)).toBe(true);
  });
});

describe('the production Billing', () => {
  it.each(['getEntitlement', 'subscribe', 'restore'] as const)('reports the store as unavailable in %s', (method) =>
    expect(storeBilling[method]()).rejects.toMatchObject({ kind: 'unavailable' }),
  );
});
