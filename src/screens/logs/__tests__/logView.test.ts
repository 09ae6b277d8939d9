import { createLogEntry } from '../../../../test/logFixtures';
import { EMPTY_BUFFER } from '../logBuffer';
import { getRowText, parseLoggedStatement, splitByMatches } from '../logText';
import { computeHistogram, countNewEntries, filterBuffer } from '../logView';

const entries = [
  createLogEntry('failed', 3000, { level: 'error', status: '500', method: 'POST', path: '/functions/v1/checkout' }),
  createLogEntry('missing', 2000, { level: 'warn', status: '404', path: '/rest/v1/a.b' }),
  createLogEntry('listed', 0, { path: '/rest/v1/axb', message: 'GET | 200 | 203.0.113.24' }),
];
const buffer = { ...EMPTY_BUFFER, entries };

describe('filtering', () => {
  it.each([
    ['a.b', ['missing']],
    ['  CHECKOUT ', ['failed']],
    ['500 post', ['failed']],
    ['203.0.113', ['listed']],
    ['.*', []],
  ])('searches for %j literally', (searchText, expectedIds) => {
    expect(filterBuffer(buffer, { level: null, searchText }).entries.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('counts the matches of every level while one level is selected', () => {
    expect(filterBuffer(buffer, { level: 'warn', searchText: 'rest' }).levelCounts).toEqual({
      info: 1,
      warn: 1,
      error: 0,
    });
  });

  it('counts only the new entries that match the filter', () => {
    const frozenBuffer = { ...buffer, entries: entries.slice(2) };

    expect(countNewEntries(buffer, frozenBuffer, { level: 'error', searchText: '' })).toBe(1);
  });
});

describe('the histogram', () => {
  it('counts by level from the oldest entry to the newest', () => {
    expect(computeHistogram(entries, 2)).toEqual([
      { info: 1, warn: 0, error: 0 },
      { info: 0, warn: 1, error: 1 },
    ]);
  });

  it('puts a single entry in the newest bucket', () => {
    expect(computeHistogram(entries.slice(0, 1), 2)[1]).toEqual({ info: 0, warn: 0, error: 1 });
  });
});

describe('row text', () => {
  it('splits around matches that contain pattern characters', () => {
    expect(splitByMatches('count(*) + COUNT(*)', 'count(*)')).toEqual(['', 'count(*)', ' + ', 'COUNT(*)', '']);
  });

  it('starts near a match that the ellipsis would hide', () => {
    const entry = createLogEntry('long', 0, { path: '/storage/v1/object/public/product-images/scarf.jpg' });

    expect(getRowText(entry, 'scarf')).toBe('…/scarf.jpg');
  });

  it('shows the message when only the message matches', () => {
    expect(getRowText(entries[2], '203.0')).toBe('GET | 200 | 203.0.113.24');
  });

  it('puts a multi-line message on one line', () => {
    expect(getRowText(createLogEntry('sql', 0, { status: '', message: 'select\n  1' }), '')).toBe('select 1');
  });
});

describe('logged statements', () => {
  it.each([
    ['statement: select 1', { prefix: 'statement', sql: 'select 1' }],
    [
      'duration: 2.5 ms  execute <unnamed>: select 1',
      { prefix: 'duration: 2.5 ms  execute <unnamed>', sql: 'select 1' },
    ],
    ['canceling statement due to user request', null],
  ])('parses %j', (message, expectedStatement) => {
    expect(parseLoggedStatement(message)).toEqual(expectedStatement);
  });
});
