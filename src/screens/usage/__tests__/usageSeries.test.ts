import { createMemoryDatabase } from '../../../../test/fakes/stores';
import { readDailyRequestTotals, saveDailyRequestTotals } from '../../../persistence/dailyRequestTotals';
import { migrateDatabase } from '../../../persistence/migrations';
import { buildSeries, getFinishedDayTotals, summarizeSeries } from '../usageSeries';

const NOW_MS = Date.parse('2027-03-10T00:30:00Z');

function createPoints(...values: (number | null)[]) {
  return values.map((value, index) => ({ day: `2027-03-0${index + 1}`, value }));
}

describe('request totals', () => {
  it('counts an omitted day as zero only after the first reported day', () => {
    expect(getFinishedDayTotals({ '2027-03-07': 5, '2027-03-09': 8 }, NOW_MS)).toEqual({
      '2027-03-07': 5,
      '2027-03-08': 0,
      '2027-03-09': 8,
    });
  });

  it('leaves out the two partial days at the ends of the report', () => {
    const days = Object.keys(getFinishedDayTotals({ '2027-03-03': 1, '2027-03-10': 1 }, NOW_MS));

    expect([days[0], days.at(-1)]).toEqual(['2027-03-04', '2027-03-09']);
  });

  it('knows no day from an empty report', () => {
    expect(getFinishedDayTotals({}, NOW_MS)).toEqual({});
  });
});

describe('stored request totals', () => {
  const scope = { credentialId: 'work', ref: 'shop' };

  async function createDatabase() {
    const database = await createMemoryDatabase();
    await migrateDatabase(database);
    await saveDailyRequestTotals(database, scope, { '2027-03-01': 900 }, '2027-01-01');
    return database;
  }

  it('keeps a total that retention has since cut into', async () => {
    const database = await createDatabase();

    await saveDailyRequestTotals(database, scope, { '2027-03-01': 40 }, '2027-01-01');

    expect(await readDailyRequestTotals(database, scope)).toEqual({ '2027-03-01': 900 });
  });

  it('deletes days before the first kept day', async () => {
    const database = await createDatabase();

    await saveDailyRequestTotals(database, scope, { '2027-05-01': 7 }, '2027-03-02');

    expect(await readDailyRequestTotals(database, scope)).toEqual({ '2027-05-01': 7 });
  });

  it("does not return another token's totals", async () => {
    expect(await readDailyRequestTotals(await createDatabase(), { ...scope, credentialId: 'personal' })).toEqual({});
  });
});

describe('a series', () => {
  it('distinguishes an unknown day from zero', () => {
    expect(buildSeries({ '2027-03-10': 0 }, NOW_MS).slice(-2)).toEqual([
      { day: '2027-03-09', value: null },
      { day: '2027-03-10', value: 0 },
    ]);
  });

  it('summarizes a counter by its total and peak', () => {
    expect(summarizeSeries(createPoints(4, null, 6), 'counter', String)).toEqual({
      figure: '10',
      caption: 'peak 6 a day',
    });
  });

  it('summarizes a gauge by its last known value and its change', () => {
    expect(summarizeSeries(createPoints(null, 9, 5, null), 'gauge', String)).toEqual({ figure: '5', caption: '-4' });
  });

  it('states no change of a gauge with one known day', () => {
    expect(summarizeSeries(createPoints(null, 9), 'gauge', String)).toEqual({ figure: '9', caption: '' });
  });

  it('has no summary without a known day', () => {
    expect(summarizeSeries(createPoints(null), 'counter', String)).toBeNull();
  });
});
