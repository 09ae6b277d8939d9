import fc from 'fast-check';

import { createLogEntry, createLogPage } from '../../../../test/logFixtures';
import { DAY_MS, HOUR_MS } from '../../../format/dates';
import { LOG_PAGE_SIZE } from '../../../sql/logs/logQueries';
import {
  BUFFER_CAPACITY,
  clearBuffer,
  EMPTY_BUFFER,
  getPollStartMs,
  mergePage,
  OVERLAP_MS,
  type LogBuffer,
} from '../logBuffer';
import { filterBuffer, insertGaps } from '../logView';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };

interface Arrival {
  timestampMs: number;
  delayMs: number;
}

/** Polls at each of `pollTimes` a platform that ingests `arrivals`, with the buffer's own windows. */
function simulatePolls(arrivals: Arrival[], pollTimes: number[]): LogBuffer {
  const records = arrivals.map(({ timestampMs, delayMs }, index) => ({
    entry: createLogEntry(`entry-${index}`, timestampMs),
    ingestedAtMs: timestampMs + delayMs,
  }));
  return pollTimes.reduce((buffer, nowMs) => {
    const startMs = getPollStartMs(buffer, nowMs);
    const visibleRecords = records.filter(
      ({ entry, ingestedAtMs }) => ingestedAtMs <= nowMs && entry.timestampMs >= startMs,
    );
    return mergePage(
      buffer,
      createLogPage(
        visibleRecords.map(({ entry }) => entry),
        nowMs,
      ),
    );
  }, EMPTY_BUFFER);
}

function createEntries(count: number, startMs: number) {
  return Array.from({ length: count }, (_, index) => createLogEntry(`entry-${startMs + index}`, startMs + index));
}

function getVisibleIds(buffer: LogBuffer) {
  return filterBuffer(buffer, { level: null, searchText: '' }).entries.map(({ id }) => id);
}

describe('for any arrival order within the overlap', () => {
  const arrivalsArbitrary = fc.array(
    fc.record({ timestampMs: fc.nat(600).map((seconds) => seconds * 1000), delayMs: fc.nat(OVERLAP_MS) }),
    { maxLength: LOG_PAGE_SIZE - 1, size: 'max' },
  );
  const pollTimesArbitrary = fc
    .array(fc.nat(720_000), { maxLength: 100, size: 'max' })
    .map((times) => [0, ...times.sort((a, b) => a - b), 720_000]);

  it('holds every entry exactly once', () => {
    fc.assert(
      fc.property(arrivalsArbitrary, pollTimesArbitrary, (arrivals, pollTimes) => {
        const heldIds = getVisibleIds(simulatePolls(arrivals, pollTimes));

        expect(heldIds.sort()).toEqual(arrivals.map((_, index) => `entry-${index}`).sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('holds exactly the newest entries of traffic that overflows the buffer', () => {
    const busyArrivalsArbitrary = fc
      .array(fc.nat(OVERLAP_MS), { minLength: BUFFER_CAPACITY + 1, maxLength: 2 * BUFFER_CAPACITY, size: 'max' })
      .map((delaysMs) => delaysMs.map((delayMs, index) => ({ timestampMs: index * 50, delayMs })));
    const pollTimes = Array.from({ length: 45 }, (_, index) => index * 5000);

    fc.assert(
      fc.property(busyArrivalsArbitrary, (arrivals) => {
        const newestIds = arrivals.map((_, index) => `entry-${index}`).slice(-BUFFER_CAPACITY);

        expect(getVisibleIds(simulatePolls(arrivals, pollTimes))).toEqual(newestIds.reverse());
      }),
      { ...PROPERTY_OPTIONS, numRuns: 10 },
    );
  });

  it('keeps the entries in time order', () => {
    fc.assert(
      fc.property(arrivalsArbitrary, pollTimesArbitrary, (arrivals, pollTimes) => {
        const timestamps = simulatePolls(arrivals, pollTimes).entries.map(({ timestampMs }) => timestampMs);

        expect(timestamps).toEqual([...timestamps].sort((a, b) => b - a));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('holds a late entry that arrives behind 900 newer ones', () => {
  const newerArrivals = Array.from({ length: 900 }, (_, index) => ({ timestampMs: 1000 + index * 50, delayMs: 0 }));
  const pollTimes = Array.from({ length: 13 }, (_, index) => index * 5000);

  const buffer = simulatePolls([{ timestampMs: 0, delayMs: 60_000 }, ...newerArrivals], pollTimes);

  expect(getVisibleIds(buffer).at(-1)).toBe('entry-0');
});

describe('gap markers', () => {
  it('marks a burst beyond a page, after the entries that the page holds', () => {
    fc.assert(
      fc.property(fc.integer({ min: LOG_PAGE_SIZE + 1, max: 3000 }), (burstSize) => {
        const burst = Array.from({ length: burstSize }, (_, index) => ({ timestampMs: 1000 + index, delayMs: 0 }));

        const { entries, gaps } = simulatePolls([{ timestampMs: 0, delayMs: 0 }, ...burst], [0, 5000, 10_000]);

        const tailIds = insertGaps(entries, gaps)
          .slice(LOG_PAGE_SIZE)
          .map(({ id }) => id);
        expect(tailIds).toEqual([expect.stringMatching(/^gap/)]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('marks none in steady traffic, although the overlap fills every page', () => {
    fc.assert(
      fc.property(fc.integer({ min: 11, max: 100 }), (spacingMs) => {
        const length = Math.floor(120_000 / spacingMs);
        const arrivals = Array.from({ length }, (_, index) => ({ timestampMs: index * spacingMs, delayMs: 0 }));
        const pollTimes = Array.from({ length: 25 }, (_, index) => index * 5000);

        expect(simulatePolls(arrivals, pollTimes).gaps).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('marks none for a full first page', () => {
    expect(mergePage(EMPTY_BUFFER, createLogPage(createEntries(LOG_PAGE_SIZE, 0), 1000)).gaps).toEqual([]);
  });

  it('marks a burst that follows empty polls', () => {
    const buffer = mergePage(EMPTY_BUFFER, createLogPage([], 0));

    expect(mergePage(buffer, createLogPage(createEntries(LOG_PAGE_SIZE, 0), 1000)).gaps).toHaveLength(1);
  });

  it('drops a marker with the entries around it', () => {
    const pages = Array.from({ length: 20 }, (_, index) =>
      createLogPage(createEntries(LOG_PAGE_SIZE, index * 2000), index * 2000),
    );

    expect(pages.reduce(mergePage, EMPTY_BUFFER).gaps).toHaveLength(1);
  });
});

describe('the buffer', () => {
  const fullBuffer = [0, 400, 800].reduce(
    (buffer, startMs) => mergePage(buffer, createLogPage(createEntries(400, startMs), 2000)),
    EMPTY_BUFFER,
  );

  it('keeps the newest 1,000 entries', () => {
    expect(getVisibleIds(fullBuffer)).toEqual(
      createEntries(1000, 200)
        .map(({ id }) => id)
        .reverse(),
    );
  });

  it('keeps the objects of entries that a page repeats', () => {
    const buffer = mergePage(fullBuffer, createLogPage(createEntries(2, 1199), 3000));

    expect(buffer.entries[1]).toBe(fullBuffer.entries[0]);
  });

  it('holds an entry once when a page repeats it', () => {
    const entry = createLogEntry('repeated', 1);

    expect(getVisibleIds(mergePage(EMPTY_BUFFER, createLogPage([entry, entry], 2)))).toEqual(['repeated']);
  });

  it('shows neither cleared nor evicted entries again', () => {
    const pages = [createLogPage(createEntries(300, 0), 3000), createLogPage(createEntries(301, 900), 3000)];

    expect(getVisibleIds(pages.reduce(mergePage, clearBuffer(fullBuffer)))).toEqual(['entry-1200']);
  });

  it('shows an entry that arrives after Clear with an earlier time', () => {
    const buffer = mergePage(clearBuffer(fullBuffer), createLogPage([createLogEntry('late', 700)], 3000));

    expect(getVisibleIds(buffer)).toEqual(['late']);
  });

  it('catches up from the last poll after an interruption', () => {
    expect(getPollStartMs(fullBuffer, HOUR_MS)).toBe(2000 - OVERLAP_MS);
  });

  it('starts again after an interruption that one window cannot cover', () => {
    const page = createLogPage([createLogEntry('next-day', 2 * DAY_MS)], 2 * DAY_MS);

    expect(getVisibleIds(mergePage(fullBuffer, page))).toEqual(['next-day']);
  });
});
