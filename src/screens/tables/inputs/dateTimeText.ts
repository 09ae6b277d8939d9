import { format } from 'date-fns/format';

import { formatQuantity } from '../../../format/counts';
import type { ParsedInput, ValueType } from './valueType';

const DATE = String.raw`(\d{4,}-\d{1,2}-\d{1,2})`;
const TIME = String.raw`(\d{1,2}):(\d{2})(:\d{2}(?:\.\d+)?)?`;
const DATE_TIME = new RegExp(`^${DATE}?(?:[ T]*${TIME})?(.*)$`, 'i');
/** Captures the time zone among what may follow the time. */
const SUFFIX = /^\s*(?:[ap]m\b)?\s*(.*?)\s*(?:\b(?:bc|ad))?$/i;
/** An offset, UTC or a region. PostgreSQL reads UTC+2 as two hours west of Greenwich, and IST as Israel's time. */
const UNAMBIGUOUS_TIME_ZONE = /^(?:[+-][\d:]+|z|utc|gmt|[a-z]+(?:\/[a-z_-]+)+)$/i;
const SPECIAL_VALUE = /^(?:[+-]?infinity|now|today|tomorrow|yesterday|epoch)$/i;

/** The pieces of a date, time or timestamp, each as it was written. A missing piece is the empty string. */
export interface DateTimeParts {
  date: string;
  hour: string;
  minute: string;
  /** With its colon and any fraction, such as `:11.482913`. */
  seconds: string;
  /** The time zone and era. */
  suffix: string;
}

export function splitDateTime(text: string): DateTimeParts {
  const [, date = '', hour = '', minute = '', seconds = '', suffix = ''] = DATE_TIME.exec(text.trim()) ?? [];
  return { date, hour, minute, seconds, suffix: date + hour === '' ? '' : suffix };
}

function hasTimeZone({ scalarTypeName }: ValueType): boolean {
  return scalarTypeName === 'timestamptz' || scalarTypeName === 'timetz';
}

/** Local wall-clock time, with its offset where the type stores an instant. */
export function formatCurrentTime(type: ValueType, nowMs: number): string {
  if (type.kind === 'date') return format(nowMs, 'yyyy-MM-dd');
  return format(nowMs, `${type.kind === 'time' ? '' : 'yyyy-MM-dd '}HH:mm:ss${hasTimeZone(type) ? 'xxx' : ''}`);
}

/**
 * Replaces `changedParts` in `text` and keeps the rest, including microseconds and the offset. The value never becomes
 * a Date, which would apply the phone's time zone and its daylight saving gaps.
 */
export function replaceDateTimeParts(
  type: ValueType,
  text: string,
  changedParts: Partial<DateTimeParts>,
  nowMs: number,
): string {
  const today = splitDateTime(formatCurrentTime(type, nowMs));
  const { date, hour, minute, seconds, suffix } = { ...splitDateTime(text), ...changedParts };
  const isNewValue = splitDateTime(text).hour === '';
  const time = `${hour || '00'}:${minute || '00'}${seconds || ':00'}${isNewValue ? suffix || today.suffix : suffix}`;

  if (type.kind === 'date') return `${date}${suffix}`;
  return type.kind === 'time' ? time : `${date || today.date} ${time}`;
}

/** Requires the year first, since PostgreSQL reads 03/08/2026 as March 8 whatever the user meant. */
export function parseDateTime(type: ValueType, text: string): ParsedInput {
  const value = text.trim();
  if (SPECIAL_VALUE.test(value)) return { value };

  const { date, hour, seconds, suffix } = splitDateTime(value);
  const isTime = type.kind === 'time';
  const hasRequiredParts = isTime ? hour !== '' && date === '' : date !== '';
  const hasMalformedTime = (hour === '' ? /\d/ : /^\s*[\d:.,]/).test(suffix);
  if (!hasRequiredParts || hasMalformedTime) {
    const example = isTime ? '14:30:00' : `2027-01-31${type.kind === 'date' ? '' : ' 14:30:00'}`;
    return { error: `Write it as ${example}.` };
  }
  // PostgreSQL would drop these parts without notice.
  if (type.kind === 'date' && hour !== '') return { error: 'This column stores no time of day. Enter the date alone.' };
  const decimalCount = /\.(\d*?)0*$/.exec(seconds)?.[1]?.length ?? 0;
  if (type.typeModifier >= 0 && decimalCount > type.typeModifier) {
    return { error: `This column stores seconds with ${formatQuantity(type.typeModifier, 'decimal place')}.` };
  }
  const timeZone = SUFFIX.exec(suffix)?.[1];
  if (!timeZone) return { value };
  if (!hasTimeZone(type)) return { error: `This column stores no time zone. Remove "${timeZone}".` };
  return UNAMBIGUOUS_TIME_ZONE.test(timeZone)
    ? { value }
    : { error: `Replace "${timeZone}" with an offset from UTC, such as +02:00.` };
}

/** PostgreSQL reads a comma as a space, and so `1,5 hours` as 1 day and 5 hours. */
export function parseInterval(text: string): ParsedInput {
  return /\d,\d/.test(text) ? { error: 'Use a point for decimals, not a comma.' } : { value: text };
}
