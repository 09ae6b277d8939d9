import fc from 'fast-check';

import { serializeArrayLiteral } from '../../../sql/rows/arrayLiteral';

export const arbitraryText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc
    .array(fc.constantFrom("'", '"', '\\', '$$', ';', '--', '\n', '\r', ' ', ',', '{', '}', 'NULL', '%'))
    .map((parts) => parts.join('')),
);
const isoTime = fc
  .date({ min: new Date('0100-01-01'), max: new Date('9999-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const microseconds = fc
  .tuple(isoTime, fc.integer({ min: 100, max: 999 }))
  .map(([time, digits]) => time.replace('Z', `${digits}`));
const timestamp = fc.oneof(microseconds, fc.constantFrom('infinity', '-infinity', '0044-03-15 12:00:00 BC'));
const digits = fc
  .tuple(fc.bigInt(-(10n ** 40n), 10n ** 40n), fc.bigInt(0n, 10n ** 30n))
  .map((parts) => parts.join('.'));
const json = fc
  .tuple(fc.jsonValue({ maxDepth: 2 }), digits)
  .map(([value, number]) => `[${JSON.stringify(value)},  ${number}]`);
const listOf = (element: fc.Arbitrary<string>) =>
  fc.array(fc.option(element), { maxLength: 4 }).map(serializeArrayLiteral);
const label = fc.constantFrom('a', "it's", 'b c', 'NULL');
const smallInteger = fc.integer({ min: 0, max: 255 });

/** For each column type, the text that a user may enter. */
export const INPUTS_BY_TYPE: Record<string, fc.Arbitrary<string>> = {
  bool: fc.boolean().map(String),
  int2: fc.integer({ min: -32_768, max: 32_767 }).map(String),
  int4: fc.integer().map(String),
  int8: fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n).map(String),
  numeric: fc.oneof(digits, fc.constant('NaN')),
  'numeric(10,2)': fc.integer().map((cents) => (cents / 100).toFixed(2)),
  float4: fc.float().map(String),
  float8: fc.double().map(String),
  money: smallInteger.map((dollars) => `${dollars}234.56`),
  text: arbitraryText,
  'varchar(200)': arbitraryText,
  'char(5)': fc.string({ maxLength: 5 }),
  citext: arbitraryText,
  uuid: fc.uuid(),
  date: isoTime.map((time) => time.slice(0, 10)),
  time: microseconds.map((time) => time.slice(11)),
  timetz: microseconds.map((time) => `${time.slice(11)}+05:30`),
  timestamp,
  timestamptz: fc.oneof(
    timestamp,
    microseconds.map((time) => `${time}-03`),
  ),
  interval: fc.tuple(smallInteger, fc.integer()).map(([months, micros]) => `${months} mons ${micros} microseconds`),
  json,
  jsonb: json,
  bytea: fc.uint8Array().map((bytes) => `\\x${Buffer.from(bytes).toString('hex')}`),
  inet: fc.oneof(
    fc.ipV4(),
    fc.ipV4().map((address) => `${address}/24`),
  ),
  'bit(8)': smallInteger.map((bits) => bits.toString(2).padStart(8, '0')),
  point: fc.tuple(fc.double(), fc.double()).map((coordinates) => `(${coordinates})`),
  int4range: smallInteger.map((start) => `[${start},300)`),
  label,
  label_domain: label,
  short_text: fc.string({ maxLength: 8 }),
  pair: fc.constantFrom('(,)', '(1,"a b")', '(2,)'),
  'text[]': listOf(arbitraryText),
  'bool[]': listOf(fc.boolean().map(String)),
  'numeric[]': listOf(digits),
  'float8[]': listOf(fc.double().map(String)),
  'timestamptz[]': listOf(timestamp),
  'jsonb[]': listOf(json),
  'label[]': listOf(label),
  'int4[]': fc.constantFrom('{{1,2},{3,4}}', '[0:1]={5,6}', '{}'),
  'box[]': fc.constantFrom('{(1,1),(0,0);(3,3),(2,2)}', '{}'),
};
