import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getProjectUrl, pressLabel, pressText, renderApp } from '../../../../test/renderApp';
import { DAY_MS, MINUTE_MS } from '../../../format/dates';

const GATED_URL = getProjectUrl('roles');
const BUCKET_URL = getProjectUrl('storage/browse?bucketId=exports');

const findPaywall = () => screen.findByLabelText('Subscribe');
const findGatedTool = () => screen.findByLabelText('Search roles');

async function tapGatedAction() {
  await pressLabel('Folder menu');
  await pressText('New folder');
  await findPaywall();
}

describe('the Paywall', () => {
  it('says why each kind of request did not unlock Pro', async () => {
    const { phone } = await renderApp({ url: '/paywall' });
    const outcomes = [
      ['Subscribe', 'pending', 'Purchase pending'],
      ['Subscribe', 'cancelled', 'Purchase cancelled'],
      ['Subscribe', 'failed', 'Purchase failed'],
      ['Subscribe', 'unavailable', 'Store unavailable'],
      ['Restore', 'failed', "Couldn't restore"],
      ['Restore', null, 'Nothing to restore'],
    ] as const;

    for (const [buttonLabel, failureKind, expectedNotice] of outcomes) {
      phone.billing.failureKind = failureKind;
      await pressLabel(buttonLabel);
      expect(await screen.findByText(expectedNotice)).toBeTruthy();
    }
  });

  it('shows the price that Billing supplies', async () => {
    await renderApp({
      url: '/paywall',
      arrange: ({ phone }) => (phone.billing.getPriceLabel = async () => '€4.99 a month'),
    });

    expect(await screen.findByText('€4.99 a month')).toBeTruthy();
  });
});

describe('a gated route', () => {
  it('opened by a deep link sends no query until Restore finds a subscription', async () => {
    const { phone, standIn } = await renderApp({ url: GATED_URL });
    await findPaywall();
    expect(standIn.requests.filter(({ body }) => body.includes('rolcanlogin'))).toEqual([]);

    await phone.billing.setIsPro(true);
    await pressLabel('Restore');

    expect(await findGatedTool()).toBeTruthy();
  });

  it('stays open for 7 days without the store, and no longer', async () => {
    const { advanceClock } = await renderApp({
      url: GATED_URL,
      isPro: true,
      arrange: ({ phone }) => (phone.billing.failureKind = 'unavailable'),
    });
    await findGatedTool();

    await advanceClock(7 * DAY_MS - 2 * MINUTE_MS);
    expect(screen.queryByLabelText('Subscribe')).not.toBeOnTheScreen();
    await advanceClock(3 * MINUTE_MS);

    expect(await screen.findByText("Couldn't confirm your subscription")).toBeTruthy();
  });

  it('closes when the subscription expires', async () => {
    const { advanceClock } = await renderApp({
      url: GATED_URL,
      isPro: true,
      arrange: ({ phone }) => (phone.billing.expiresAt = new Date(phone.clock.now() + 10 * MINUTE_MS).toISOString()),
    });
    await findGatedTool();

    await advanceClock(11 * MINUTE_MS);

    expect(await findPaywall()).toBeTruthy();
  });
});

describe('a gated action', () => {
  it('runs after subscribing', async () => {
    await renderApp({ url: BUCKET_URL });
    await tapGatedAction();

    await pressLabel('Subscribe');

    expect(await screen.findByLabelText('Folder name')).toBeTruthy();
  });

  it('that the user abandoned does not run after a later purchase', async () => {
    const { pressSystemBack } = await renderApp({ url: BUCKET_URL });
    await tapGatedAction();
    await pressSystemBack();
    act(() => router.push('/paywall'));

    await pressLabel('Subscribe');

    await screen.findByLabelText('Folder menu');
    expect(screen.queryByLabelText('Folder name')).not.toBeOnTheScreen();
  });
});
