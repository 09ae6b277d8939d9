import type { Project } from '../../state';
import { getPseudoRandom } from '../pseudoRandom';

const DAY_MS = 86_400_000;
const MEGABYTE = 1024 ** 2;
const GROWTH_START_DAY_INDEX = Date.UTC(2026, 0, 1) / DAY_MS;
const SCALES: Record<Project['seedName'], number> = { shop: 1, recipes: 0.08, empty: 0 };

function getAgeInDays(dayIndex: number): number {
  return Math.max(0, dayIndex - GROWTH_START_DAY_INDEX);
}

/** Relative traffic of a UTC day: a weekly cycle with noise. */
function getTrafficFactor(dayIndex: number): number {
  return 1 + 0.2 * Math.sin((2 * Math.PI * dayIndex) / 7) + 0.15 * getPseudoRandom(dayIndex, 0);
}

const METERS = {
  database_size: {
    displayName: 'Database size',
    service: 'database',
    aggregation: 'max',
    getMegabytes: (dayIndex: number) => 20 + 1.1 * getAgeInDays(dayIndex) + 6 * getPseudoRandom(dayIndex, 1),
  },
  egress: {
    displayName: 'Egress',
    service: 'networking',
    aggregation: 'sum',
    getMegabytes: (dayIndex: number) => 780 * getTrafficFactor(dayIndex),
  },
  storage_size: {
    displayName: 'Storage size',
    service: 'storage',
    aggregation: 'max',
    getMegabytes: (dayIndex: number) => 300 + 45 * Math.floor(getAgeInDays(dayIndex) / 5),
  },
};

type MeterId = keyof typeof METERS;

export function isMeterId(value: string): value is MeterId {
  return Object.hasOwn(METERS, value);
}

/** The UTC days that overlap the interval, clipped to it. */
function listDayBuckets(startMs: number, endMs: number): { dayIndex: number; startMs: number; endMs: number }[] {
  const firstDayIndex = Math.floor(startMs / DAY_MS);
  return Array.from({ length: Math.ceil(endMs / DAY_MS) - firstDayIndex }, (_, index) => {
    const dayIndex = firstDayIndex + index;
    return { dayIndex, startMs: Math.max(startMs, dayIndex * DAY_MS), endMs: Math.min(endMs, (dayIndex + 1) * DAY_MS) };
  });
}

/** As on the platform, the first and last days are partial, timestamps have no zone and idle days are omitted. */
export function listRequestCounts(project: Project, nowMs: number): object[] {
  if (SCALES[project.seedName] === 0) return [];
  return listDayBuckets(nowMs - 7 * DAY_MS, nowMs).map(({ dayIndex, startMs, endMs }) => {
    const total = (58_000 * SCALES[project.seedName] * getTrafficFactor(dayIndex) * (endMs - startMs)) / DAY_MS;
    return {
      timestamp: new Date(dayIndex * DAY_MS).toISOString().replace('.000Z', ''),
      total_auth_requests: Math.round(0.15 * total),
      total_realtime_requests: Math.round(0.03 * total),
      total_rest_requests: Math.round(0.7 * total),
      total_storage_requests: Math.round(0.12 * total),
    };
  });
}

export function buildMeterAttributes(project: Project, meterId: MeterId, startMs: number, endMs: number): object {
  const { aggregation, getMegabytes } = METERS[meterId];
  const buckets = listDayBuckets(startMs, endMs).map((bucket) => {
    const dayFraction = aggregation === 'sum' ? (bucket.endMs - bucket.startMs) / DAY_MS : 1;
    return {
      start_at: new Date(bucket.startMs).toISOString(),
      end_at: new Date(bucket.endMs).toISOString(),
      quantity: Math.round(getMegabytes(bucket.dayIndex) * MEGABYTE * dayFraction * SCALES[project.seedName]),
      breakdown: [],
      variants: [],
    };
  });
  const quantities = buckets.map(({ quantity }) => quantity);
  const quantity = aggregation === 'sum' ? quantities.reduce((sum, value) => sum + value) : Math.max(...quantities);

  return {
    start_at: new Date(startMs).toISOString(),
    end_at: new Date(endMs).toISOString(),
    granularity: 'day',
    aggregation,
    summary: { quantity, breakdown: [], variants: [] },
    buckets,
  };
}

export function buildMeterCatalog(): object[] {
  return Object.entries(METERS).map(([id, { displayName, service, aggregation }]) => ({
    type: 'usage_meter',
    id,
    attributes: {
      display_name: displayName,
      description: displayName,
      service,
      kind: aggregation === 'sum' ? 'counter' : 'gauge_max',
      unit: 'byte',
      display_unit: 'GB',
      display_divisor: 1e9,
      cycle_display_unit: null,
      hour_value: aggregation === 'sum' ? null : 'max_in_hour',
      cycle_aggregation: aggregation,
      display_aggregation: aggregation,
      resource_type: 'none',
      variants: [],
      breakdown: null,
      price_unit: null,
      replaced_by: null,
      docs_url: null,
      status: 'active',
    },
  }));
}
