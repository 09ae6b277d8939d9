import { parseHostSample } from '../../../api/metrics';
import { parsePrometheusText } from '../../../api/prometheus';
import { HOUR_MS } from '../../../format/dates';
import { appendSample, formatPercentage, getCpuReading, getMetricStatus } from '../metricReadings';

function createCpuHistory(...counters: [idle: number, total: number][]) {
  return counters.map(([idle, total], timeMs) => ({
    timeMs,
    sample: { cpuSeconds: { idle, total }, loadAverage: 0.5, memory: null },
  }));
}

describe('Prometheus text', () => {
  it.each([
    ['load 1.5e+03', {}, 1500],
    ['load{mode="idle"} 2 1700000000000\r', { mode: 'idle' }, 2],
    ['load{path="a}, \\"b",mode="user",} 3', { path: 'a}, \\"b', mode: 'user' }, 3],
  ])('parses %j', (line, labels, value) => {
    expect(parsePrometheusText(line, ['load'])).toEqual([{ name: 'load', labels, value }]);
  });

  it.each(['# HELP load 1', 'load15 1', 'load NaN', 'load +Inf', '<html>'])('skips %j', (line) => {
    expect(parsePrometheusText(line, ['load'])).toEqual([]);
  });

  it("reads only the primary database's host", () => {
    const text = [
      'node_load1{service_type="db",supabase_identifier="shop"} 1',
      'node_load1{service_type="db",supabase_identifier="shop-rr-us"} 2',
      'node_load1{service_type="middleware",supabase_identifier="shop"} 4',
    ].join('\n');

    expect(parseHostSample(text, 'shop')).toEqual({ loadAverage: 1, cpuSeconds: null, memory: null });
  });
});

describe('CPU', () => {
  it('shows the load average until there are two scrapes', () => {
    expect(getCpuReading(createCpuHistory([50, 100]))?.figure).toBe('0.50');
  });

  it('is the busy share of the time between two scrapes', () => {
    expect(getCpuReading(createCpuHistory([50, 100], [125, 200]))?.figure).toBe('25%');
  });

  it('discards a repeated scrape and a counter reset', () => {
    const history = createCpuHistory([50, 100], [125, 200], [125, 200], [1, 2], [51, 102]);

    expect(getCpuReading(history)?.trend).toEqual([0.25, 0.5]);
  });
});

describe('readings', () => {
  it.each([
    ['disk', 0.79, 'normal'],
    ['disk', 0.8, 'warning'],
    ['disk', 0.95, 'critical'],
    ['cacheHitRate', 0.99, 'normal'],
    ['cacheHitRate', 0.98, 'warning'],
    ['cacheHitRate', 0.5, 'critical'],
  ] as const)('rates %s at %d as %s', (name, fraction, status) => {
    expect(getMetricStatus(name, fraction)).toBe(status);
  });

  it('does not round a percentage up to 100', () => {
    expect(formatPercentage(0.99999, 1)).toBe('99.9%');
  });

  it('drops samples that are older than the trend', () => {
    expect(appendSample([{ timeMs: 0, sample: 'old' }], 'new', HOUR_MS)).toEqual([{ timeMs: HOUR_MS, sample: 'new' }]);
  });
});
