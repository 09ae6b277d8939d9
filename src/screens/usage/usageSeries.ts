import { format } from 'date-fns/format';

import type { DailyValues } from '../../api/usage';
import { DAY_MS } from '../../format/dates';

export const MAX_DAY_COUNT = 30;
const REPORTED_DAY_COUNT = 7;

export interface UsagePoint {
  /** A UTC day, written `2027-01-11`. */
  day: string;
  /** Null when the day is unknown, which differs from zero. */
  value: number | null;
}

/** The last `dayCount` UTC days, ending with the day of `nowMs`. */
export function listDays(nowMs: number, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => getDayBefore(nowMs, dayCount - 1 - index));
}

export function getDayBefore(nowMs: number, dayOffset: number): string {
  return new Date(nowMs - dayOffset * DAY_MS).toISOString().slice(0, '2027-01-11'.length);
}

/** `2027-01-11` becomes `11 Jan` in every time zone. */
export function formatDay(day: string): string {
  return format(new Date(`${day}T12:00:00`), 'd MMM');
}

export function buildSeries(values: DailyValues, nowMs: number): UsagePoint[] {
  return listDays(nowMs, MAX_DAY_COUNT).map((day) => ({ day, value: values[day] ?? null }));
}

/**
 * Returns the finished days that a 7-day report covers completely. The report omits days without traffic, but also days
 * beyond the plan's retention, so an omitted day counts as zero only after the first reported one.
 */
export function getFinishedDayTotals(reportedTotals: DailyValues, nowMs: number): DailyValues {
  const [firstReportedDay] = Object.keys(reportedTotals).sort();
  const finishedDays = listDays(nowMs, REPORTED_DAY_COUNT).slice(0, -1);
  const knownDays = finishedDays.filter((day) => firstReportedDay !== undefined && day >= firstReportedDay);
  return Object.fromEntries(knownDays.map((day) => [day, reportedTotals[day] ?? 0]));
}

export function omitDays(values: DailyValues, isOmitted: (day: string, value: number) => boolean): DailyValues {
  return Object.fromEntries(Object.entries(values).filter(([day, value]) => !isOmitted(day, value)));
}

interface UsageSummary {
  figure: string;
  caption: string;
}

/** A counter shows its total and peak; a gauge shows its latest value and its change. Null when no day is known. */
export function summarizeSeries(
  points: UsagePoint[],
  kind: 'counter' | 'gauge',
  formatValue: (value: number) => string,
): UsageSummary | null {
  const values = points.flatMap(({ value }) => value ?? []);
  const [firstValue, lastValue] = [values[0], values.at(-1)];
  if (firstValue === undefined || lastValue === undefined) return null;

  if (kind === 'counter') {
    const total = values.reduce((sum, value) => sum + value, 0);
    return { figure: formatValue(total), caption: `peak ${formatValue(Math.max(...values))} a day` };
  }
  if (values.length === 1) return { figure: formatValue(lastValue), caption: '' };
  const change = lastValue - firstValue;
  const caption = change === 0 ? 'no change' : `${change > 0 ? '+' : '-'}${formatValue(Math.abs(change))}`;
  return { figure: formatValue(lastValue), caption };
}
