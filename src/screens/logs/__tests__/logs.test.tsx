import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPostgresRecord, type LogRecord } from '../../../../dev/server/routes/logs/logRecords';
import { getLogStore } from '../../../../dev/server/routes/logs/logStore';
import type { FaultEffect } from '../../../../dev/server/standIn';
import { createGetRecords } from '../../../../test/logFixtures';
import { getProjectUrl, pressLabel, pressText, PROJECT_REFS, renderApp, typeText } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../format/dates';
import { routes } from '../../../navigation/routes';
import { getLockStatusStore } from '../../../state/lockStatus';
import * as logText from '../logText';

const LOGS_PATH = '/analytics/endpoints/logs';
const POLL_DELAY_MS = 7000;

/** Opens Logs without generated traffic, on one entry for /first and the records of `createRecords`. */
async function openLogs(createRecords: (nowMs: number) => LogRecord[] = () => [], path = 'monitor/logs') {
  const app = await renderApp({
    url: getProjectUrl(path),
    arrange({ standIn, phone }) {
      const store = getLogStore(standIn.state);
      const nowMs = phone.clock.now();
      store.hasGeneratedTraffic = false;
      store.addRecords(PROJECT_REFS.storefront, [...createGetRecords('/first', nowMs), ...createRecords(nowMs - 1)]);
    },
  });
  await screen.findByText('/first');

  function addRequest(requestPath: string) {
    const records = createGetRecords(requestPath, app.phone.clock.now());
    getLogStore(app.standIn.state).addRecords(PROJECT_REFS.storefront, records);
  }

  return {
    ...app,
    addRequest,
    deliverRequest(requestPath: string) {
      addRequest(requestPath);
      app.advanceClock(POLL_DELAY_MS);
    },
    /** Lets a minute pass and returns the number of log requests that it started. */
    async countPollsInNextMinute() {
      const fetchSpy = jest.spyOn(app.services, 'fetch');
      await act(async () => app.phone.clock.advance(MINUTE_MS));
      return fetchSpy.mock.calls.filter(([url]) => String(url).includes(LOGS_PATH)).length;
    },
  };
}

function createDatabaseRecord(message: string, timestampMs: number) {
  return createPostgresRecord({ severity: 'LOG', code: '00000', message, query: '' }, timestampMs);
}

async function selectSource(label: string) {
  await pressLabel(/^Source:/);
  fireEvent.press((await screen.findAllByText(label)).at(-1)!);
}

function scrollAway() {
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByTestId('log-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 30 }, contentSize: size, layoutMeasurement: size },
  });
}

describe('polling', () => {
  it('adds a new entry and renders only its row', async () => {
    const app = await openLogs(undefined, 'monitor');
    const rowTextSpy = jest.spyOn(logText, 'getRowText');

    app.deliverRequest('/second');

    await screen.findByText('/second');
    expect(rowTextSpy.mock.calls.map(([entry]) => entry.summary)).toEqual(['/second']);
  });

  it('stops in the background and catches up on return', async () => {
    const app = await openLogs();
    act(() => app.phone.lifecycle.setStatus('background'));
    app.addRequest('/while-away');
    app.advanceClock(30 * MINUTE_MS);

    expect(await app.countPollsInNextMinute()).toBe(0);
    act(() => app.phone.lifecycle.setStatus('active'));

    expect(await screen.findByText('/while-away')).toBeOnTheScreen();
  });

  it('stops on another tab', async () => {
    const app = await openLogs();

    await pressText('Database');

    expect(await app.countPollsInNextMinute()).toBe(0);
  });

  it('stops under the lock', async () => {
    const app = await openLogs();

    act(() => getLockStatusStore(app.services).setState({ isLocked: true }));

    expect(await app.countPollsInNextMinute()).toBe(0);
  });

  it('stops after 10 minutes without a touch and catches up on Resume', async () => {
    const app = await openLogs();
    app.advanceClock(10 * MINUTE_MS);
    await screen.findByText('Live stopped');
    await act(async () => undefined);
    app.addRequest('/while-idle');

    expect(await app.countPollsInNextMinute()).toBe(0);
    await pressLabel('Resume');

    expect(await screen.findByText('/while-idle')).toBeOnTheScreen();
  });

  it('counts the 10 minutes from the last touch', async () => {
    const app = await openLogs();
    app.advanceClock(9 * MINUTE_MS);

    screen.getByTestId('logs-screen').props.onStartShouldSetResponderCapture();
    app.advanceClock(9 * MINUTE_MS);

    expect(screen.queryByText('Live stopped')).not.toBeOnTheScreen();
  });

  it('continues with the token that replaces a rejected one', async () => {
    const app = await openLogs();
    app.standIn.state.validTokens = new Set(['renewed']);
    app.deliverRequest('/second');

    await typeText('Personal access token', 'renewed');
    await pressLabel('Replace token');

    expect(await screen.findByText('/second')).toBeOnTheScreen();
  });

  it('stops with an explanation on a 402', async () => {
    const app = await openLogs();
    app.standIn.addFault({ path: LOGS_PATH, effect: { status: 402, body: { message: 'Quota exceeded' } } });

    app.advanceClock(POLL_DELAY_MS);

    await screen.findByText('Log allowance used up');
    expect(await app.countPollsInNextMinute()).toBe(0);
  });

  it.each<[string, FaultEffect, string | RegExp]>([
    ['an error inside a 200', { status: 200, body: { result: null, error: 'x' } }, 'The platform had a problem'],
    ['a 429', 'rate_limited', /Rate limited, retry in \d+ s/],
    ['a 5xx', 'server_error', 'The platform had a problem'],
    ['a lost connection', 'drop_connection', 'Offline'],
  ])('keeps the entries after %s and recovers by itself', async (_, effect, bannerText) => {
    const app = await openLogs();
    app.standIn.addFault({ path: LOGS_PATH, effect, count: 1 });
    app.deliverRequest('/second');
    await screen.findByText(bannerText);
    expect(screen.getByText('/first')).toBeOnTheScreen();

    app.advanceClock(MINUTE_MS);

    expect(await screen.findByText('/second')).toBeOnTheScreen();
    expect(screen.queryByText(bannerText)).not.toBeOnTheScreen();
  });
});

describe('the view', () => {
  it('freezes on Pause and counts the buffered entries', async () => {
    const app = await openLogs();
    await pressLabel('Live. Pause');

    app.deliverRequest('/second');

    await screen.findByText('1 new');
    expect(screen.queryByText('/second')).not.toBeOnTheScreen();
    await pressLabel('Paused. Go live');
    expect(await screen.findByText('/second')).toBeOnTheScreen();
  });

  it('holds new entries back while scrolled away, until the pill is pressed', async () => {
    const app = await openLogs();
    scrollAway();

    app.deliverRequest('/second');

    await screen.findByText('1 new');
    expect(screen.queryByText('/second')).not.toBeOnTheScreen();
    await pressLabel('1 new');
    expect(await screen.findByText('/second')).toBeOnTheScreen();
  });

  it('does not bring cleared entries back with the next overlap', async () => {
    const app = await openLogs();
    await pressLabel('Clear logs');
    await screen.findByText('No entries yet');

    app.deliverRequest('/second');

    await screen.findByText('/second');
    expect(screen.queryByText('/first')).not.toBeOnTheScreen();
  });

  it('follows the stream again after Clear while scrolled away', async () => {
    const app = await openLogs();
    scrollAway();
    await pressLabel('Clear logs');

    app.deliverRequest('/second');

    expect(await screen.findByText('/second')).toBeOnTheScreen();
  });

  it('filters by level', async () => {
    await openLogs((nowMs) => createGetRecords('/failed', nowMs, 500));

    await pressLabel('Error: 1');

    expect(screen.getByText('/failed')).toBeOnTheScreen();
    expect(screen.queryByText('/first')).not.toBeOnTheScreen();
  });

  it('mounts under 60 rows of a full page', async () => {
    await openLogs((nowMs) => Array.from({ length: 999 }, () => createGetRecords('/bulk', nowMs)).flat());

    expect(screen.getAllByText('/bulk').length).toBeLessThan(60);
  });

  it('looks back for an entry that is older than the stream', async () => {
    await openLogs((nowMs) => createGetRecords('/rest/v1/refunds', nowMs - 50 * MINUTE_MS, 500));
    await typeText('Search logs', 'refund');

    await pressLabel('Look back');
    await pressText('Last hour');

    expect(await screen.findByText('Last hour · 1 entry')).toBeOnTheScreen();
  });
});

describe('sources', () => {
  it('never shows a late response of the previous source', async () => {
    const app = await openLogs((nowMs) => [createDatabaseRecord('checkpoint complete', nowMs)]);
    app.standIn.addFault({ path: 'edge_logs', effect: { delayMs: 500 } });
    app.deliverRequest('/late');

    await selectSource('Database');

    await screen.findByText('checkpoint complete');
    expect(screen.queryByText(/^\/(late|first)/)).not.toBeOnTheScreen();
  });

  it('never shows a late response of the previous project', async () => {
    const app = await openLogs();
    getLogStore(app.standIn.state).addRecords(PROJECT_REFS.sandbox, createGetRecords('/other', app.phone.clock.now()));
    app.standIn.addFault({ path: PROJECT_REFS.storefront + LOGS_PATH, effect: { delayMs: 500 } });
    app.deliverRequest('/late');

    await pressLabel(/^Project menu/);
    await pressText('sandbox');

    await screen.findByText('/other');
    expect(screen.queryByText(/^\/(late|first)/)).not.toBeOnTheScreen();
  });

  it('remembers the source that a link selected', async () => {
    const app = await openLogs();
    act(() => router.navigate(routes.logs(PROJECT_REFS.storefront, 'functions')));
    await screen.findByLabelText('Source: Edge Functions');

    app.restart(getProjectUrl('monitor/logs'));

    expect(await screen.findByLabelText('Source: Edge Functions')).toBeOnTheScreen();
  });

  it('copies the whole statement from the detail, beyond what the list holds', async () => {
    const sql = `select '${'x'.repeat(3000)}'`;
    const app = await openLogs((nowMs) => [createDatabaseRecord(`statement: ${sql}`, nowMs)]);
    await selectSource('Database');
    await pressText(/^statement: select/);
    await screen.findByText('Message · statement');

    await pressLabel('Copy message');

    await waitFor(() => expect(app.phone.clipboard.text).toBe(sql));
  });
});
