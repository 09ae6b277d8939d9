import { z } from 'zod';

import { parseAnalyticsRows } from './analyticsResponse';
import { ApiError } from './apiError';
import type { ManagementClient } from './managementClient';
import type { ProjectClient } from './projectClient';

export type MeterId = 'database_size' | 'egress' | 'storage_size';

/** Values by UTC day, written `2027-01-11`. */
export type DailyValues = Record<string, number>;

const BYTES_BY_UNIT: Record<string, number> = { byte: 1, gigabyte: 1e9 };

/** The platform's timestamps are in UTC, with or without a zone suffix. */
const daySchema = z.string().transform((timestamp) => timestamp.slice(0, '2027-01-11'.length));
const countSchema = z.number().nullish();

const requestCountRowSchema = z.object({
  timestamp: daySchema,
  total_auth_requests: countSchema,
  total_realtime_requests: countSchema,
  total_rest_requests: countSchema,
  total_storage_requests: countSchema,
});

/** Requests to all services in the last 7 days, the longest interval that the platform offers. */
export async function fetchRequestCounts(client: ProjectClient, signal?: AbortSignal): Promise<DailyValues> {
  const path = `${client.path}/analytics/endpoints/usage.api-counts`;
  const response = await client.management.send({ path, query: { interval: '7day' }, signal });
  const totals: DailyValues = {};
  for (const { timestamp: day, ...counts } of parseAnalyticsRows(response, requestCountRowSchema)) {
    totals[day] = Object.values(counts).reduce<number>((sum, count) => sum + (count ?? 0), totals[day] ?? 0);
  }
  return totals;
}

const catalogSchema = z.object({
  data: z.array(z.object({ id: z.string(), attributes: z.object({ unit: z.string() }) })),
});

/** Returns the unit of each meter, by meter id. */
export async function fetchMeterUnits(management: ManagementClient): Promise<Record<string, string>> {
  const { data } = await management.request({ path: '/v2/public/usage-meter-catalog' }, catalogSchema);
  return Object.fromEntries(data.map(({ id, attributes }) => [id, attributes.unit]));
}

const meterSchema = z.object({
  data: z.object({
    attributes: z.object({
      // The server chooses the granularity; any other would be drawn wrongly as days.
      granularity: z.literal('day'),
      buckets: z.array(z.object({ start_at: daySchema, quantity: z.number() })),
    }),
  }),
});

interface MeterRequest {
  organizationSlug: string;
  meterId: MeterId;
  /** From the meter catalog. */
  unit: string | undefined;
  /** A UTC midnight, 3 to 31 days before `endMs`. */
  startMs: number;
  endMs: number;
}

/** Returns the project's daily quantities in bytes. */
export async function fetchMeterBytes(
  client: ProjectClient,
  { organizationSlug, meterId, unit, startMs, endMs }: MeterRequest,
  signal?: AbortSignal,
): Promise<DailyValues> {
  const bytesPerUnit = BYTES_BY_UNIT[unit ?? ''];
  if (!bytesPerUnit) throw new ApiError('not_found', `The catalog has no meter ${meterId} in a unit of bytes`);

  const path = `/v2/organizations/${encodeURIComponent(organizationSlug)}/usage/meters/${meterId}`;
  const query = {
    start_at: new Date(startMs).toISOString(),
    end_at: new Date(endMs).toISOString(),
    project_refs: client.ref,
  };
  const { buckets } = (await client.management.request({ path, query, signal }, meterSchema)).data.attributes;
  return Object.fromEntries(buckets.map((bucket) => [bucket.start_at, bucket.quantity * bytesPerUnit]));
}
