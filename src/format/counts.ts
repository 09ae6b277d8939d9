const integerFormat = new Intl.NumberFormat('en-US');

/** `2318` becomes `2,318`. */
export function formatCount(count: number): string {
  return integerFormat.format(count);
}

/** `1, 'row'` becomes `1 row`; `2, 'policy', 'policies'` becomes `2 policies`. */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Divides `value` by `base` until it rounds below 1,000, keeping one decimal below 100. */
export function scaleToUnit(value: number, base: number, units: string[]): string {
  let scaled = value;
  let unitIndex = 0;
  while (Math.abs(Math.round(scaled)) >= 1000 && unitIndex < units.length - 1) {
    scaled /= base;
    unitIndex += 1;
  }
  const decimalCount = unitIndex > 0 && Math.abs(scaled) < 99.95 ? 1 : 0;
  return `${scaled.toFixed(decimalCount)}${units[unitIndex]}`;
}

/** `12400` becomes `12.4k`. Intl's compact notation is missing from Hermes on iOS. */
export function formatCompactCount(count: number): string {
  return scaleToUnit(count, 1000, ['', 'k', 'M', 'B', 'T']);
}
