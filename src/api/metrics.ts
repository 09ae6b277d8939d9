import { z } from 'zod';

import { buildDatabaseStatisticsQuery } from '../sql/metrics/databaseStatisticsQuery';
import { ApiError, isApiError } from './apiError';
import type { ProjectClient } from './projectClient';
import { parsePrometheusText } from './prometheus';
import { UserFacingError } from './userFacingError';

const CPU_SECONDS = 'node_cpu_seconds_total';
const LOAD_AVERAGE = 'node_load1';
const TOTAL_MEMORY = 'node_memory_MemTotal_bytes';
const AVAILABLE_MEMORY = 'node_memory_MemAvailable_bytes';

/** A field is null when the scrape lacks its series. */
export interface HostSample {
  /** Counters since boot, summed over CPUs. */
  cpuSeconds: { idle: number; total: number } | null;
  loadAverage: number | null;
  memory: Capacity | null;
}

export interface Capacity {
  used: number;
  total: number;
}

/** Reads the primary database's host. A read replica has series of its own, under another identifier. */
export function parseHostSample(text: string, projectRef: string): HostSample {
  const samples = parsePrometheusText(text, [CPU_SECONDS, LOAD_AVERAGE, TOTAL_MEMORY, AVAILABLE_MEMORY]).filter(
    ({ labels }) => labels.service_type === 'db' && (labels.supabase_identifier ?? projectRef) === projectRef,
  );

  function sumSamples(name: string, mode?: string): number | null {
    const matches = samples.filter((sample) => sample.name === name && (!mode || sample.labels.mode === mode));
    return matches.length === 0 ? null : matches.reduce((sum, { value }) => sum + value, 0);
  }

  const [idleSeconds, totalSeconds] = [sumSamples(CPU_SECONDS, 'idle'), sumSamples(CPU_SECONDS)];
  const [availableBytes, totalBytes] = [sumSamples(AVAILABLE_MEMORY), sumSamples(TOTAL_MEMORY)];
  return {
    cpuSeconds: idleSeconds === null || totalSeconds === null ? null : { idle: idleSeconds, total: totalSeconds },
    loadAverage: sumSamples(LOAD_AVERAGE),
    memory: availableBytes === null || !totalBytes ? null : { used: totalBytes - availableBytes, total: totalBytes },
  };
}

export async function fetchHostSample(client: ProjectClient, signal?: AbortSignal): Promise<HostSample> {
  const request = { path: `${client.path}/analytics/metrics`, headers: { Accept: 'text/plain' }, signal };
  const response = await client.management.send(request).catch((error: unknown) => {
    if (!isApiError(error, 'rejected')) throw error;
    throw new UserFacingError('CPU and memory need a healthy project on a plan that includes metrics', error);
  });
  return parseHostSample(response.text, client.ref);
}

const diskSchema = z.object({ metrics: z.object({ fs_size_bytes: z.number(), fs_used_bytes: z.number() }) });

export async function fetchDiskUsage(client: ProjectClient, signal?: AbortSignal): Promise<Capacity> {
  const { metrics } = await client.management.request({ path: `${client.path}/config/disk/util`, signal }, diskSchema);
  return { used: metrics.fs_used_bytes, total: metrics.fs_size_bytes };
}

const databaseSampleSchema = z.object({
  connectionCount: z.number(),
  maxConnectionCount: z.number(),
  /** Null before the first block is read. */
  cacheHitRatio: z.number().nullable(),
});

export type DatabaseSample = z.infer<typeof databaseSampleSchema>;

export async function fetchDatabaseSample(client: ProjectClient, signal?: AbortSignal): Promise<DatabaseSample> {
  const [sample] = await client.readSql(buildDatabaseStatisticsQuery(), databaseSampleSchema, { signal });
  if (!sample) throw new ApiError('invalid_response', 'The statistics query returned no row');
  return sample;
}
