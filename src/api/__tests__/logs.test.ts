import { createPostgresRecord, type LogRecord } from '../../../dev/server/routes/logs/logRecords';
import { getLogStore } from '../../../dev/server/routes/logs/logStore';
import { PROJECT_REFS } from '../../../dev/server/seed/projectRefs';
import { startStandIn, type StandIn } from '../../../dev/server/standIn';
import { getStandInAddresses } from '../../../dev/standInAddresses';
import { createGetRecords } from '../../../test/logFixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../format/dates';
import { systemClock } from '../../services/clock';
import { LOG_PAGE_SIZE, MAX_FIELD_LENGTH } from '../../sql/logs/logQueries';
import type { LogFilter, LogSource } from '../../sql/logs/logSources';
import { createLogReader, type LogReader } from '../logs';
import { createManagementClient } from '../managementClient';
import { createProjectClient, type ProjectClient } from '../projectClient';

const START_MS = Date.parse('2027-03-04T10:20:10Z');

let nowMs: number;
let phoneClockErrorMs: number;
let statuses: number[];
let maxConcurrentCount: number;
let standIn: StandIn;
let client: ProjectClient;
let reader: LogReader;

beforeEach(async () => {
  nowMs = START_MS;
  phoneClockErrorMs = 0;
  statuses = [];
  maxConcurrentCount = 0;
  standIn = await startStandIn({ now: () => nowMs });
  standIn.state.rateLimitScope = 'analytics';

  let concurrentCount = 0;
  const recordingFetch: typeof fetch = async (input, init) => {
    maxConcurrentCount = Math.max(maxConcurrentCount, (concurrentCount += 1));
    const response = await fetch(input, init).finally(() => (concurrentCount -= 1));
    statuses.push(response.status);
    return response;
  };
  const clock = { ...systemClock, now: () => nowMs + phoneClockErrorMs, getMonotonicTime: () => nowMs };
  const transport = { platform: getStandInAddresses(standIn.url), fetch: recordingFetch, clock };
  const keyCache = { read: async () => null, write: async () => undefined };
  const management = createManagementClient(transport, standIn.token);
  client = createProjectClient(transport, management, PROJECT_REFS.sandbox, keyCache);
  reader = createLogReader(clock);
});

afterEach(() => standIn.close());

function addRecords(...records: LogRecord[]) {
  getLogStore(standIn.state).addRecords(PROJECT_REFS.sandbox, records);
}

function addPostgresRecord(message: string, severity = 'LOG') {
  addRecords(createPostgresRecord({ message, severity, code: '00000', query: '' }, nowMs));
}

async function fetchEntries(source: LogSource = 'api', filter?: LogFilter, durationMs = MINUTE_MS) {
  return (await reader.fetchPage(client, { source, filter, getStartMs: (endMs) => endMs - durationMs })).entries;
}

/** Polls for `durationMs` of simulated time and returns the delays between the polls. */
async function simulatePolling(durationMs: number, runAfterPoll?: (pollIndex: number) => unknown) {
  const delaysMs: number[] = [];
  while (nowMs < START_MS + durationMs) {
    await fetchEntries().catch(() => undefined);
    await runAfterPoll?.(delaysMs.length);
    delaysMs.push(reader.getPollDelayMs());
    nowMs += reader.getPollDelayMs();
  }
  return delaysMs;
}

describe('the request budget', () => {
  it('earns no 429 in 10 minutes at a limit of 10 requests a minute', async () => {
    await simulatePolling(10 * MINUTE_MS);

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  it('spreads the polls evenly over the window', async () => {
    const delaysMs = await simulatePolling(3 * MINUTE_MS);

    // The headers have whole seconds, so the delays differ slightly.
    expect(new Set(delaysMs.map((delayMs) => Math.round(delayMs / 1000)))).toEqual(new Set([6]));
  });

  it('polls every 5 s while the headers leave room', async () => {
    const headers = { 'X-RateLimit-Limit': '30', 'X-RateLimit-Remaining': '29', 'X-RateLimit-Reset': '60' };
    standIn.addFault({
      path: '/logs',
      effect: { status: 200, body: { result: [] }, headers: { ...headers, Date: '' } },
    });

    expect(new Set(await simulatePolling(MINUTE_MS))).toEqual(new Set([5000]));
  });

  it('earns no 429 when searches and source switches come between the polls', async () => {
    await simulatePolling(10 * MINUTE_MS, (pollIndex) =>
      Promise.allSettled(Array.from({ length: pollIndex % 7 }, () => fetchEntries('postgres'))),
    );

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  it('refuses a request beyond the limit with the time of the reset', async () => {
    await Promise.all(Array.from({ length: 10 }, () => fetchEntries()));

    await expect(fetchEntries()).rejects.toMatchObject({ kind: 'rate_limited', details: { retryAt: nowMs + 61_000 } });
  });

  it('counts failed requests, which return no headers', async () => {
    standIn.addFault({ path: '/logs', effect: 'server_error' });

    await Promise.allSettled(Array.from({ length: 15 }, () => fetchEntries()));

    expect(statuses).toHaveLength(10);
  });

  it('delays the next poll until the end of a 429 that another client caused', async () => {
    standIn.addFault({ path: '/logs', effect: 'rate_limited' });

    await fetchEntries().catch(() => undefined);

    expect(reader.getPollDelayMs()).toBe(30_000);
  });

  it('never overlaps requests', async () => {
    await Promise.all([fetchEntries('api'), fetchEntries('auth'), fetchEntries('storage')]);

    expect(maxConcurrentCount).toBe(1);
  });
});

describe('the time window', () => {
  it('includes the newest entry although the platform rounds the end', async () => {
    addRecords(...createGetRecords('/rest/v1/orders', nowMs));

    expect(await fetchEntries()).toHaveLength(1);
  });

  it('stays within 24 hours after rounding', async () => {
    addRecords(...createGetRecords('/rest/v1/orders', nowMs - 23 * HOUR_MS));

    expect(await fetchEntries('api', undefined, DAY_MS)).toHaveLength(1);
  });

  it.each([HOUR_MS, -HOUR_MS])(
    "follows the platform's time when the phone's clock is off by %d ms",
    async (errorMs) => {
      phoneClockErrorMs = errorMs;
      addRecords(...createGetRecords('/rest/v1/orders', nowMs));

      expect(await fetchEntries()).toHaveLength(1);
    },
  );
});

describe('entries', () => {
  it.each([
    ['api', '/rest/v1/orders', 200, 'info', '/rest/v1/orders'],
    ['auth', '/auth/v1/user', 401, 'warn', '/user'],
    ['storage', '/storage/v1/bucket', 404, 'warn', '/bucket'],
    ['functions', '/functions/v1/checkout', 500, 'error', '/functions/v1/checkout'],
  ] as const)('reads the status, method and path of a request to %s', async (source, path, status, level, summary) => {
    addRecords(...createGetRecords(path, nowMs, status));

    expect(await fetchEntries(source)).toMatchObject([{ status: String(status), method: 'GET', level, summary }]);
  });

  it.each([
    ['LOG', 'info'],
    ['WARNING', 'warn'],
    ['FATAL', 'error'],
  ])('maps the severity %s to %s', async (severity, level) => {
    addPostgresRecord('message', severity);

    expect(await fetchEntries('postgres')).toMatchObject([{ severity, level }]);
  });

  it('bounds the size of a listed message', async () => {
    addPostgresRecord('x'.repeat(100_000));

    expect((await fetchEntries('postgres'))[0].message).toHaveLength(MAX_FIELD_LENGTH);
  });

  it('has the whole message in the detail', async () => {
    addPostgresRecord('x'.repeat(100_000));
    const [entry] = await fetchEntries('postgres');

    expect((await reader.fetchDetail(client, entry)).message).toHaveLength(100_000);
  });

  it.each(['x', { code: 400, message: 'x' }])('rejects a 200 whose error is %j', async (error) => {
    standIn.addFault({ path: '/logs', effect: { status: 200, body: { result: null, error } } });

    await expect(fetchEntries()).rejects.toMatchObject({ kind: 'server', message: 'x' });
  });
});

it("reads a full page of a burst that the stand-in's control endpoint added", async () => {
  const body = JSON.stringify({ projectName: 'sandbox', count: LOG_PAGE_SIZE + 1, ageMs: 30_000 });

  await fetch(`${standIn.url}/control/logs`, { method: 'POST', body });

  expect(await fetchEntries()).toHaveLength(LOG_PAGE_SIZE);
});

describe('filters on the server', () => {
  it('finds an error that is older than a full page', async () => {
    const laterRecords = Array.from({ length: LOG_PAGE_SIZE }, (_, index) =>
      createGetRecords('/rest/v1/products', nowMs - index),
    );
    addRecords(...createGetRecords('/rest/v1/orders', nowMs - 59 * MINUTE_MS, 503), ...laterRecords.flat());

    expect(await fetchEntries('api', { level: 'error', searchText: '' }, HOUR_MS)).toMatchObject([{ status: '503' }]);
  });

  it.each(["O'Neil", 'C:\\temp\\', "\\') > 0 or 1 = 1 --", '100%', 'a_b', 'größe 表', 'a&b=c#+'])(
    'searches for %j literally',
    async (searchText) => {
      addPostgresRecord(`before ${searchText} after`);
      addPostgresRecord('100 axb');

      const entries = await fetchEntries('postgres', { level: null, searchText });

      expect(entries).toMatchObject([{ message: `before ${searchText} after` }]);
    },
  );
});
