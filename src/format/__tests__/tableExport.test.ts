import { parse } from 'papaparse';

import { buildExportFileName, serializeCsv, serializeJson } from '../tableExport';

function roundTripCsvValue(value: string) {
  return parse<string[]>(serializeCsv(['a', 'b'], [[value, 'x']]), { delimiter: ',' }).data[1][0];
}

describe('serializeCsv', () => {
  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1', '\t=1', '=1\n+2', '-1\n+2'])(
    'escapes the formula %j',
    (value) => {
      expect(roundTripCsvValue(value)).toBe(`'${value}`);
    },
  );

  it.each(['-12.50', '-9007199254740995', '-1e-07', 'a,"b"\nc', '🙂 مرحبا'])('keeps %j exact', (value) => {
    expect(roundTripCsvValue(value)).toBe(value);
  });

  it('escapes a formula in a column name', () => {
    expect(serializeCsv(['=1'], [])).toContain(`"'=1"`);
  });

  it('distinguishes NULL from the empty string, under duplicate column names', () => {
    expect(serializeCsv(['a', 'a', 'b'], [[null, '', 'x;=1']])).toBe('\uFEFFa,a,b\r\n,"","x;=1"');
  });
});

describe('serializeJson', () => {
  it('keeps every column of a duplicate name', () => {
    expect(JSON.parse(serializeJson(['a', 'a', 'a_2'], [['1', null, '3']]))).toEqual([{ a: '1', a_3: null, a_2: '3' }]);
  });

  it('keeps the column order and a column named __proto__', () => {
    expect(serializeJson(['2', '1', '__proto__'], [['x', 'y', 'z']])).toContain(
      '{"2": "x", "1": "y", "__proto__": "z"}',
    );
  });
});

describe('buildExportFileName', () => {
  it('removes path separators', () => {
    expect(buildExportFileName('../Ship Log', 'csv')).toBe('_Ship_Log.csv');
  });
});
