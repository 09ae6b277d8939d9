import type { Capacity, DatabaseSample, HostSample } from '../../api/metrics';
import { formatBytes } from '../../format/bytes';
import { MINUTE_MS } from '../../format/dates';

const HISTORY_DURATION_MS = 15 * MINUTE_MS;

/** Oldest first. */
export type History<Sample> = { timeMs: number; sample: Sample }[];

export type MetricName = 'cpu' | 'memory' | 'connections' | 'cacheHitRate' | 'disk';
export type MetricStatus = 'normal' | 'warning' | 'critical';

export interface MetricReading {
  figure: string;
  caption: string;
  /** Fractions from 0 to 1, oldest first. The last one determines the status. */
  trend: number[];
}

/** A `critical` below `warning` means that lower values are worse. */
export const THRESHOLDS: Record<MetricName, { warning: number; critical: number }> = {
  cpu: { warning: 0.75, critical: 0.9 },
  memory: { warning: 0.8, critical: 0.92 },
  connections: { warning: 0.75, critical: 0.9 },
  cacheHitRate: { warning: 0.99, critical: 0.9 },
  disk: { warning: 0.8, critical: 0.9 },
};

export function isLowerWorse(name: MetricName): boolean {
  return THRESHOLDS[name].critical < THRESHOLDS[name].warning;
}

export function getMetricStatus(name: MetricName, fraction: number): MetricStatus {
  const isBeyond = (threshold: number): boolean => (isLowerWorse(name) ? fraction < threshold : fraction >= threshold);
  if (isBeyond(THRESHOLDS[name].critical)) return 'critical';
  return isBeyond(THRESHOLDS[name].warning) ? 'warning' : 'normal';
}

export function appendSample<Sample>(history: History<Sample>, sample: Sample, timeMs: number): History<Sample> {
  return [...history.filter((entry) => timeMs - entry.timeMs <= HISTORY_DURATION_MS), { timeMs, sample }];
}

/** Rounds down, so that a figure never reaches a threshold or 100% before its value does. */
export function formatPercentage(fraction: number, decimalCount = 0): string {
  const scale = 10 ** decimalCount;
  return `${(Math.floor(fraction * 100 * scale + 1e-9) / scale).toFixed(decimalCount)}%`;
}

/** Utilization between consecutive scrapes. A repeated scrape and a counter reset by a restart yield no value. */
function computeCpuTrend(history: History<HostSample>): number[] {
  const counters = history.flatMap(({ sample }) => sample.cpuSeconds ?? []);
  return counters.flatMap((current, index) => {
    const previous = counters[index - 1];
    if (!previous || current.total <= previous.total || current.idle < previous.idle) return [];
    return Math.max(0, 1 - (current.idle - previous.idle) / (current.total - previous.total));
  });
}

export function getCpuReading(history: History<HostSample>): MetricReading | null {
  const trend = computeCpuTrend(history);
  const utilization = trend.at(-1);
  const load = history.at(-1)?.sample.loadAverage?.toFixed(2);
  if (utilization !== undefined)
    return { figure: formatPercentage(utilization), caption: load ? `load ${load}` : '', trend };
  return load === undefined ? null : { figure: load, caption: 'load, measuring %', trend };
}

export function getCapacityReading(capacities: Capacity[]): MetricReading | null {
  const latest = capacities.at(-1);
  if (!latest?.total) return null;
  return {
    figure: formatPercentage(latest.used / latest.total),
    caption: `${formatBytes(latest.used)} of ${formatBytes(latest.total).replace(' ', '\u00A0')}`,
    trend: capacities.map(({ used, total }) => used / total),
  };
}

export function getConnectionReading(history: History<DatabaseSample>): MetricReading | null {
  const latest = history.at(-1)?.sample;
  if (!latest) return null;
  return {
    figure: String(latest.connectionCount),
    caption: `of ${latest.maxConnectionCount} allowed`,
    trend: history.map(({ sample }) => sample.connectionCount / sample.maxConnectionCount),
  };
}

export function getCacheHitReading(history: History<DatabaseSample>): MetricReading | null {
  const trend = history.flatMap(({ sample }) => sample.cacheHitRatio ?? []);
  const ratio = trend.at(-1);
  return ratio === undefined ? null : { figure: formatPercentage(ratio, 1), caption: 'of all reads', trend };
}
