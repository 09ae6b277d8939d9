import { FakeClock } from '../../../../test/fakes/clock';
import { createFakePhone, type FakePhone } from '../../../../test/fakes/phone';
import { getLockConfig, setLockMode } from '../../../state/lockConfig';
import { changeAutoLockDelay, changeLockMode } from '../lockChanges';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone('http://127.0.0.1', new FakeClock());
});

it('does not turn on a biometric lock without a successful check', async () => {
  phone.biometrics.result = 'cancelled';

  await changeLockMode(phone, 'biometric');

  expect(getLockConfig(phone).mode).toBe('none');
});

it.each([
  ['cancelled', 'biometric'],
  ['success', 'none'],
] as const)(
  'after a check with the result %s, turning off a biometric lock leaves the mode %s',
  async (result, expectedMode) => {
    await setLockMode(phone, 'biometric');
    phone.biometrics.result = result;

    await changeLockMode(phone, 'none');

    expect(getLockConfig(phone).mode).toBe(expectedMode);
  },
);

it('keeps the auto-lock delay without a successful check', async () => {
  await setLockMode(phone, 'biometric');
  phone.biometrics.result = 'cancelled';

  await changeAutoLockDelay(phone, 300);

  expect(getLockConfig(phone).autoLockSec).toBe(60);
});

it("does not accept the phone's passcode for a lock that has a PIN", async () => {
  await setLockMode(phone, 'both', '1234');

  await changeLockMode(phone, 'none');

  expect(phone.biometrics.authenticate).toHaveBeenCalledWith(expect.objectContaining({ allowsPasscode: false }));
});
