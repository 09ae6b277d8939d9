import { findExpressionError, findIdentifierError, wrapExpression } from '../sqlFragment';

it.each(['true', "note = 'a); b'", '(a or b) and c -- why; not', '/* ) */ true', '"odd)name" > 0'])(
  'accepts the expression %s',
  (text) => {
    expect(findExpressionError(text)).toBeNull();
  },
);

it.each([
  ['true); drop table t; --', /without a matching/],
  ['true) with check (true', /without a matching/],
  ['true; select 1', /semicolon/],
  ['(true', /not closed/],
  ["note = 'a", /not closed/],
  ['true /*', /not closed/],
  ['-- nothing', /Write an expression/],
  ['status = ‘paid’', /curly quotes/],
])('refuses the expression %s', (text, expectedMessage) => {
  expect(findExpressionError(text)).toMatch(expectedMessage);
});

it('closes the parenthesis after a trailing line comment', () => {
  expect(wrapExpression('true -- note')).toBe('(true -- note\n)');
});

it('measures a name in bytes', () => {
  expect([findIdentifierError('a'.repeat(63)), findIdentifierError('ä'.repeat(32))]).toEqual([
    null,
    expect.stringContaining('63 bytes'),
  ]);
});
