import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  confirmAction,
  getProjectUrl,
  pressLabel,
  pressText,
  PROJECT_REFS,
  renderApp,
} from '../../../../test/renderApp';
import { DAY_MS, MINUTE_MS } from '../../../format/dates';
import { getLockStatusStore } from '../../../state/lockStatus';

const SLEEP_SQL = 'select pg_sleep(50)';

describe('Usage', () => {
  const url = getProjectUrl('monitor/usage');

  it('fills the 30-day chart with the request totals of earlier visits', async () => {
    const app = await renderApp({ url });
    await screen.findByLabelText('Requests by day');

    app.advanceClock(10 * DAY_MS);
    app.restart(url);
    await pressText('30 days');

    expect(await screen.findByText(/^Data for 13 of 30 days/)).toBeOnTheScreen();
  });

  it('keeps the other charts when one fails', async () => {
    await renderApp({
      url,
      arrange: ({ standIn }) => standIn.addFault({ path: '/meters/egress', effect: 'server_error' }),
    });

    await screen.findByText('The platform had a problem');

    await waitFor(() => expect(screen.getAllByLabelText(/ by day$/).length).toBe(3));
  });

  it('shows the current sizes when the meters are refused', async () => {
    await renderApp({ url, arrange: ({ standIn }) => standIn.addFault({ path: '/meters/', effect: 'forbidden' }) });

    await waitFor(() => expect(screen.getAllByText('now').length).toBe(2));
  });

  it('steps through the days with a screen reader', async () => {
    await renderApp({ url });

    fireEvent(await screen.findByLabelText('Requests by day'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByText(/^\d+ \w{3} · [\d,]+$/)).toBeOnTheScreen();
  });

  it('keeps its section and range while another tab is open', async () => {
    await renderApp({ url: getProjectUrl('monitor/logs') });
    await pressText('Usage');
    await pressText('30 days');

    await pressText('Database');
    await pressText('Monitor');

    expect(await screen.findByText(/^Data for \d+ of 30 days/)).toBeOnTheScreen();
  });
});

describe('Metrics', () => {
  const url = getProjectUrl('monitor/metrics');

  async function openSleepingQuery() {
    const app = await renderApp({ url });
    await screen.findByText('Nothing is running');
    const outcome = app.executeSql(SLEEP_SQL).catch((error) => error.code);
    await waitFor(
      () => {
        app.phone.clock.advance(5000);
        expect(screen.getByText(SLEEP_SQL)).toBeOnTheScreen();
      },
      { interval: 500 },
    );
    await pressText(SLEEP_SQL);
    return { ...app, outcome };
  }

  it('shows CPU utilization after the second scrape', async () => {
    const app = await renderApp({ url });
    await screen.findByText('load, measuring %');
    await act(async () => undefined);

    app.advanceClock(15_000);

    expect(await screen.findByText(/^load \d/)).toBeOnTheScreen();
  });

  it('keeps the database figures when the plan has no host metrics', async () => {
    const effect = { status: 400, body: { message: 'Metrics are not available' } };
    await renderApp({ url, arrange: ({ standIn }) => standIn.addFault({ path: '/analytics/metrics', effect }) });

    await screen.findByText(/^CPU and memory need/);

    expect(await screen.findByText(/^of \d+ allowed$/)).toBeOnTheScreen();
  });

  it('sends no poll until a rate limit ends, and then recovers', async () => {
    const fault = { path: '/database/query', bodyIncludes: 'blockingPids', effect: 'rate_limited', count: 1 } as const;
    const app = await renderApp({ url, arrange: ({ standIn }) => standIn.addFault(fault) });
    await screen.findByText(/^Rate limited/);
    const fetchSpy = jest.spyOn(app.services, 'fetch');

    await act(async () => app.phone.clock.advance(20_000));
    expect(fetchSpy.mock.calls.filter(([, init]) => String(init?.body).includes('blockingPids'))).toEqual([]);
    app.advanceClock(11_000);

    expect(await screen.findByText('Nothing is running')).toBeOnTheScreen();
  });

  it('stops polling under the lock', async () => {
    const app = await renderApp({ url });
    await screen.findByText('Nothing is running');
    await waitFor(() => expect(screen.queryAllByLabelText(/^Loading/)).toEqual([]));
    act(() => getLockStatusStore(app.services).setState({ isLocked: true }));
    const fetchSpy = jest.spyOn(app.services, 'fetch');

    await act(async () => app.phone.clock.advance(2 * MINUTE_MS));

    expect(fetchSpy.mock.calls.filter(([requestUrl]) => String(requestUrl).includes(PROJECT_REFS.storefront))).toEqual(
      [],
    );
  });

  it('terminates a session after the typed confirmation', async () => {
    const { outcome } = await openSleepingQuery();

    await pressLabel('Terminate');
    await confirmAction('Terminate session');

    expect(await outcome).toBe('57P01');
  });
});

describe('Advisors', () => {
  const url = getProjectUrl('monitor/advisors');

  it('opens the guide of a finding', async () => {
    const { phone } = await renderApp({ url });
    fireEvent.press((await screen.findAllByText('RLS Disabled in Public'))[0]);

    await pressLabel('Guide');

    expect(phone.sharing.openUrl).toHaveBeenCalledWith(expect.stringContaining('rls_disabled_in_public'));
  });

  it('says so when there are no findings', async () => {
    await renderApp({ url: getProjectUrl('monitor/advisors', PROJECT_REFS.sandbox) });

    expect(await screen.findByText('No security findings')).toBeOnTheScreen();
  });
});
