import { FIRST_PAGE } from '../../../sql/rows/rowPageQuery';
import { formatPageRange, reconcileTotal } from '../browser/pageLabels';
import { formatRowNoun } from '../form/rowTitle';
import { replaceDateTimeParts } from '../inputs/dateTimeText';
import { parseInput } from '../inputs/parseInput';
import { undoSmartPunctuation } from '../inputs/smartPunctuation';
import type { ValueType } from '../inputs/valueType';

function createType(kind: ValueType['kind'], scalarTypeName: string, fields?: Partial<ValueType>): ValueType {
  return { kind, scalarTypeName, isArray: false, typeModifier: -1, enumLabels: null, ...fields };
}

const TYPES = {
  numeric: createType('decimal', 'numeric'),
  'numeric(5,2)': createType('decimal', 'numeric', { typeModifier: (5 << 16) + 2 + 4 }),
  'numeric(5,-2)': createType('decimal', 'numeric', { typeModifier: (5 << 16) + (-2 & 0x7ff) + 4 }),
  'numeric(2,2)': createType('decimal', 'numeric', { typeModifier: (2 << 16) + 2 + 4 }),
  interval: createType('other', 'interval'),
  int2: createType('integer', 'int2'),
  'int2[]': createType('integer', 'int2', { isArray: true }),
  'varchar(2)': createType('text', 'varchar', { typeModifier: 2 + 4 }),
  date: createType('date', 'date'),
  time: createType('time', 'time'),
  timestamp: createType('timestamp', 'timestamp'),
  timestamptz: createType('timestamp', 'timestamptz'),
  'time(0)': createType('time', 'time', { typeModifier: 0 }),
  bytea: createType('other', 'bytea'),
  char: createType('other', 'char'),
  name: createType('other', 'name'),
  uuid: createType('uuid', 'uuid'),
  jsonb: createType('json', 'jsonb'),
  money: createType('other', 'money'),
};

describe('parseInput', () => {
  it.each([
    ['numeric', '12,5', '12.5'],
    ['numeric', '0,125', '0.125'],
    ['numeric', '−3 ', '-3'],
    ['numeric(5,2)', '123.450', '123.450'],
    ['numeric(5,2)', '1.005e1', '1.005e1'],
    ['numeric(5,-2)', '1200', '1200'],
    ['numeric(2,2)', '0.05', '0.05'],
    ['money', '-$1,234.50', '-$1,234.50'],
    ['interval', '1 day, 2.5 hours', '1 day, 2.5 hours'],
    ['timestamp', '2026-03-08 2:30 PM', '2026-03-08 2:30 PM'],
    ['timestamptz', '0044-03-15 12:00:00+00:53:28 BC', '0044-03-15 12:00:00+00:53:28 BC'],
    ['timestamptz', '2026-03-08 10:00 America/Sao_Paulo', '2026-03-08 10:00 America/Sao_Paulo'],
    ['time(0)', '10:00:00.000', '10:00:00.000'],
    ['varchar(2)', '🙂🙂', '🙂🙂'],
    ['int2[]', '{ 1, NULL ,٢}', '{1,NULL,2}'],
    ['timestamp', ' 2026-03-08T02:30 ', '2026-03-08T02:30'],
  ] as const)('accepts %s input %j as %j', (typeName, text, value) => {
    expect(parseInput(TYPES[typeName], text)).toEqual({ value });
  });

  it.each([
    ['numeric', '1,234', 'The comma could mean two things. Enter 1234 or 1.234.'],
    ['numeric', '1.234,5', 'comma'],
    ['numeric', '', 'Enter a number'],
    ['numeric(5,2)', '1.005', 'at most 2 decimal places'],
    ['numeric(5,2)', '1000', 'at most 3 digits'],
    ['numeric(5,2)', '1e-5', 'at most 2 decimal places'],
    ['numeric(5,-2)', '1250', 'multiple of 100'],
    ['numeric(2,2)', '1', 'below 1'],
    ['money', '12,5', 'comma'],
    ['money', '12,50 $', 'comma'],
    ['money', '1.234,56', 'comma'],
    ['money', '1.005', 'at most 2 decimal places'],
    ['interval', '1,5 hours', 'comma'],
    ['timestamptz', '2026-03-08 10:00 UTC+2', 'Replace "UTC+2" with an offset'],
    ['timestamptz', '2026-03-08 10:00 IST', 'Replace "IST" with an offset'],
    ['int2', '32768', 'from -32768 to 32767'],
    ['int2', '1,5', 'comma'],
    ['int2[]', '[1, 2]', 'braces'],
    ['int2[]', '{1,x}', 'Item 2: Enter a whole number.'],
    ['varchar(2)', 'ab ', 'at most 2 characters'],
    ['varchar(2)', '\0', 'NUL'],
    ['date', '03/08/2026', 'Write it as 2027-01-31.'],
    ['date', '2026-03-08 10:00', 'no time of day'],
    ['time', '9', 'Write it as 14:30:00.'],
    ['timestamp', '2026-03-08 02:30:00+05:30', 'no time zone. Remove "+05:30"'],
    ['time', '14:30:5', 'Write it as 14:30:00.'],
    ['time(0)', '23:59:59.9', '0 decimal places'],
    ['timestamptz', '2026-03-08 -10', 'Write it as 2027-01-31 14:30:00.'],
    ['bytea', 'deadbeef', 'Start hexadecimal bytes with \\x'],
    ['char', 'ab', 'Use at most 1 byte.'],
    ['name', 'ä'.repeat(32), 'Use at most 63 bytes.'],
    ['uuid', '1234', '32 hexadecimal digits'],
    ['jsonb', '{“a”: 1}', 'curly quote'],
  ] as const)('names the cause for %s input %j', (typeName, text, expectedMessage) => {
    expect(parseInput(TYPES[typeName], text).error).toContain(expectedMessage);
  });
});

describe('replaceDateTimeParts', () => {
  const nowMs = new Date(2027, 0, 11, 9, 41).getTime();

  it.each([
    ['timestamptz', '2026-06-01 10:00:00.000417+00', { date: '2026-06-02' }, '2026-06-02 10:00:00.000417+00'],
    ['timestamp', '2026-03-07 02:30:00', { date: '2026-03-08' }, '2026-03-08 02:30:00'],
    ['timestamp', '', { hour: '14' }, '2027-01-11 14:00:00'],
    ['date', 'infinity', { date: '2026-06-02' }, '2026-06-02'],
    ['time', '07:00:00', { minute: '45' }, '07:45:00'],
  ] as const)('changes %s value %j by %j and nothing else', (typeName, text, parts, expected) => {
    expect(replaceDateTimeParts(TYPES[typeName], text, parts, nowMs)).toBe(expected);
  });
});

describe('undoSmartPunctuation', () => {
  it.each([
    ['a typed apostrophe', 'ONeil', 'O’Neil', "O'Neil"],
    ['a typed quote', '{', '{“', '{"'],
    ['a quote typed over a selection', 'a bc d', 'a “ d', 'a " d'],
    ['two typed hyphens', 'a -', 'a —', 'a --'],
  ])('restores %s', (_, previousText, text, expected) => {
    expect(undoSmartPunctuation(previousText, text)).toBe(expected);
  });

  it.each([
    ['a stored quote when another character is typed', 'it’s', 'it’s!'],
    ['a stored quote when the character before it is deleted', 'it’s', 'i’s'],
    ['pasted quotes', '', '“quoted”'],
    ['an em dash chosen on the keyboard', 'a ', 'a —'],
  ])('keeps %s', (_, previousText, text) => {
    expect(undoSmartPunctuation(previousText, text)).toBe(text);
  });
});

describe('formatRowNoun', () => {
  it.each([
    ['orders', 'Order'],
    ['order_items', 'Order item'],
    ['ProductCategories', 'Product category'],
    ['addresses', 'Address'],
    ['warehouses', 'Warehouse'],
    ['order_status', 'Order status'],
    ['inventory', 'Inventory'],
  ])('names a row of %s as %s', (tableName, expected) => {
    expect(formatRowNoun(tableName)).toBe(expected);
  });
});

describe('formatPageRange', () => {
  it.each([
    [false, 1, undefined, '51–100'],
    [false, 0, { count: 812_000, isEstimate: true }, '1–50 of ~812k'],
    [true, 1, { count: 3000, isEstimate: false }, '2,901–2,950 of 3,000'],
    [true, 0, { count: 812_000, isEstimate: true }, 'Last 50 of ~812k'],
    [true, 1, { count: 812_000, isEstimate: true }, '51–100 from the end'],
  ])('labels a page (from the end: %s, index %i, total %j) as %j', (isFromEnd, pageIndex, total, expected) => {
    const page = {
      position: { ...FIRST_PAGE, isFromEnd, pageIndex },
      rows: Array(50).fill([]),
      followingPosition: null,
    };

    expect(formatPageRange(page, total)).toBe(expected);
  });
});

describe('reconcileTotal', () => {
  const secondPage = {
    position: { ...FIRST_PAGE, pageIndex: 1 },
    rows: Array(50).fill([]),
    followingPosition: FIRST_PAGE,
  };

  it('drops an estimate below the rows already passed', () => {
    expect(reconcileTotal(secondPage, { count: 7, isEstimate: true })).toBeUndefined();
  });

  it('replaces an estimate on the final page', () => {
    expect(reconcileTotal({ ...secondPage, followingPosition: null }, { count: 900, isEstimate: true })).toEqual({
      count: 100,
      isEstimate: false,
    });
  });
});
