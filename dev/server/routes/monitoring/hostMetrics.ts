import type { Project } from '../../state';

const GIGABYTE = 1024 ** 3;
const BOOT_TIME_MS = Date.UTC(2025, 0, 1);
const DISK_SIZE_BYTES = 8 * GIGABYTE;

/** Prometheus text for a two-CPU host whose load oscillates around 30%. */
export function formatHostMetrics(projectRef: string, nowMs: number): string {
  const uptimeSeconds = (nowMs - BOOT_TIME_MS) / 1000;
  const busySeconds = 0.3 * uptimeSeconds + 6 * Math.sin(uptimeSeconds / 45);

  function formatSample(name: string, value: number, extraLabels = '', serviceType = 'db'): string {
    const labels = `supabase_project_ref="${projectRef}",supabase_identifier="${projectRef}",service_type="${serviceType}"`;
    return `${name}{${labels}${extraLabels}} ${value.toExponential()}`;
  }

  return [
    '# HELP node_cpu_seconds_total Seconds the CPUs spent in each mode.',
    '# TYPE node_cpu_seconds_total counter',
    ...[0, 1].flatMap((cpu) => [
      formatSample('node_cpu_seconds_total', uptimeSeconds - busySeconds, `,cpu="${cpu}",mode="idle"`),
      formatSample('node_cpu_seconds_total', 0.8 * busySeconds, `,cpu="${cpu}",mode="user"`),
      formatSample('node_cpu_seconds_total', 0.2 * busySeconds, `,cpu="${cpu}",mode="system"`),
    ]),
    formatSample('node_load1', 0.6 + 0.25 * Math.cos(uptimeSeconds / 45)),
    formatSample('node_load15', 0.58),
    formatSample('node_memory_MemTotal_bytes', 2 * GIGABYTE),
    formatSample('node_memory_MemAvailable_bytes', (0.8 + 0.12 * Math.sin(uptimeSeconds / 70)) * GIGABYTE),
    formatSample('node_memory_MemTotal_bytes', 16 * GIGABYTE, '', 'middleware'),
    '',
  ].join('\n');
}

export function getDiskUsage(project: Project, nowMs: number): object {
  const usedBytes = Math.round((project.seedName === 'shop' ? 2.3 : 0.4) * GIGABYTE);
  return {
    timestamp: new Date(nowMs).toISOString(),
    metrics: { fs_size_bytes: DISK_SIZE_BYTES, fs_used_bytes: usedBytes, fs_avail_bytes: DISK_SIZE_BYTES - usedBytes },
  };
}
