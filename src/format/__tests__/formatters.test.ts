import { formatBytes } from '../bytes';
import { formatCompactCount } from '../counts';
import { formatAge, HOUR_MS, MINUTE_MS } from '../dates';
import { getInitials } from '../text';

it.each([
  [0, '0 B'],
  [48 * 1024, '48 kB'],
  [1023 * 1024, '1.0 MB'],
  [2 * 1024 * 1024, '2.0 MB'],
  [52_428_800, '50 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [999, '999'],
  [12_400, '12.4k'],
  [999_900, '1.0M'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each([
  [4 * MINUTE_MS, '4 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [-48 * HOUR_MS, '13 Jan'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  const nowMs = new Date(2027, 0, 11, 12).getTime();

  expect(formatAge(nowMs - ageMs, nowMs)).toBe(expected);
});

it.each([
  ['storefront-prod', 'SP'],
  ['analytics', 'AN'],
  ['🚀', '?'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
