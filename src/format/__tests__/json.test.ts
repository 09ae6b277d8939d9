import fc from 'fast-check';

import { findJsonError, formatJson } from '../json';

describe('formatJson', () => {
  it('keeps all digits of a number', () => {
    expect(formatJson('{"ledger": 12345678901234567891}')).toBe('{\n  "ledger": 12345678901234567891\n}');
  });

  it('keeps the order of integer-like keys, and duplicate keys', () => {
    expect(formatJson('{"2":1,"1":[ ],"2":1.50}')).toBe('{\n  "2": 1,\n  "1": [],\n  "2": 1.50\n}');
  });

  it('returns invalid JSON unchanged', () => {
    expect(formatJson('{"a": 1 2}')).toBe('{"a": 1 2}');
  });

  it('indents as JSON.stringify does', () => {
    fc.assert(
      fc.property(fc.jsonValue({ stringUnit: 'grapheme' }), (value) => {
        expect(formatJson(JSON.stringify(value))).toBe(JSON.stringify(value, null, 2));
      }),
      { seed: 1 },
    );
  });
});

describe('findJsonError', () => {
  it('accepts curly quotes inside a string', () => {
    expect(findJsonError('{"quote": "“hello”"}')).toBeNull();
  });

  it.each([
    ['{“a”: 1}', 'curly quote (“)'],
    ['{"a”: 1}', 'curly quote (”)'],
    ["{'a': 1}", 'single quote'],
    ['{\n"a": 1,\n}', 'Remove the comma before } on line 3'],
    ['{"a": [1', 'ends too early'],
    ['{\n"a": yes}', 'line 2, at: yes}'],
    [' ', 'Enter JSON'],
  ])('names the cause in %j', (text, expectedMessage) => {
    expect(findJsonError(text)).toContain(expectedMessage);
  });
});
