import { buildJsonOutline, listVisibleLines, type JsonLine } from '../jsonOutline';

function listLines(text: string, collapsedIndexes: number[] = [], maxLineCount = 100): JsonLine[] {
  const outline = buildJsonOutline(text);
  if (!outline) throw new Error(`text is not JSON: ${text}`);
  return listVisibleLines(outline, new Set(collapsedIndexes), maxLineCount).visibleLines;
}

test('text that is not JSON has no outline', () => {
  expect(buildJsonOutline('<html>')).toBeNull();
});

test('numbers keep their source text', () => {
  const values = listLines('[9007199254740993,1.10,1e400]').map(({ value }) => value);
  expect(values).toEqual(['[', '9007199254740993', '1.10', '1e400', ']']);
});

test('integer-like keys, duplicate keys and __proto__ stay in source order', () => {
  const keys = listLines('{"2":0,"1":0,"__proto__":0,"1":0}').map(({ key }) => key);
  expect(keys).toEqual([null, '"2"', '"1"', '"__proto__"', '"1"', null]);
});

test('structural characters inside a string are text', () => {
  const [, line] = listLines(JSON.stringify({ 'a": {': '], "b": [,' }));
  expect(line).toMatchObject({ key: '"a\\": {"', value: '"], \\"b\\": [,"', hasComma: false, childCount: null });
});

test('a collapsed container is one line with the count of its direct children', () => {
  expect(listLines('{"a":[{"b":1},[],2],"c":true}', [1]).slice(1, 3)).toMatchObject([
    { key: '"a"', value: '[…]', hasComma: true, childCount: 3, depth: 1 },
    { key: '"c"', value: 'true' },
  ]);
});

test('no more than maxLineCount lines are listed', () => {
  expect(listLines(JSON.stringify(new Array(50_000).fill(1)), [], 150)).toHaveLength(150);
});
