import { AuthError } from './AuthError';

const SECONDS_PER_UNIT: Record<string, number> = { ns: 1e-9, us: 1e-6, ms: 1e-3, s: 1, m: 60, h: 3600 };
const DURATION_PART = /(\d+(?:\.\d+)?)(ns|us|ms|s|m|h)/g;

/** Converts Go duration syntax to seconds; "none" lifts the ban and gives null. */
export function parseBanDuration(duration: string): number | null {
  if (duration === 'none') return null;
  if (duration.replace(DURATION_PART, '') !== '') {
    throw new AuthError(
      400,
      'validation_failed',
      `invalid format for ban duration: time: invalid duration "${duration}"`,
    );
  }
  return [...duration.matchAll(DURATION_PART)].reduce(
    (seconds, [, amount, unit = '']) => seconds + Number(amount) * (SECONDS_PER_UNIT[unit] ?? 0),
    0,
  );
}
