import fc from 'fast-check';
import { DatabaseError, type Client } from 'pg';

import { withConnection } from '../../../dev/server/database/connection';
import { splitStatements } from '../editor/statementSplitting';
import { getStringValue } from '../editor/tokenValues';
import { highlightSql } from '../highlighting';
import { tokenizeSql } from '../tokenizer';

const FRAGMENTS = [
  "'",
  "''",
  '"',
  '\\',
  "\\'",
  '$',
  '$$',
  '$a$',
  '$b$',
  '--',
  '/*',
  '*/',
  ';',
  '\n',
  '\r',
  ' ',
  'e',
  'é',
  '😀',
  '; select 1',
];

const noise = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 4 }).map((fragments) => fragments.join(''));
const enclose = (opening: string, closing: string) => noise.map((text) => opening + text + closing);
const literal = fc.oneof(enclose("'", "'"), enclose("e'", "'"), enclose('$$', '$$'), enclose('$a$', '$a$'));
const expression = fc.oneof(
  literal,
  fc.tuple(enclose("E'", "'"), enclose(' --', '\n'), enclose("'", "'")).map((parts) => parts.join('')),
  enclose('1 as "a', '"'),
  enclose('1 as a$b$', ''),
  enclose('1 +/*', '*/ 1'),
  enclose('1 /*/*', '*/*/'),
  enclose('1.5e1 --', '\n'),
);
// The noise is not escaped, so it also ends literals and comments early and starts new statements.
const batch = fc
  .array(expression, { minLength: 1, maxLength: 3 })
  .map((items) => items.map((item) => `select ${item}`).join(';'));

/** Returns the rows of each statement, or the error. */
async function runBatch(client: Client, sql: string) {
  try {
    return [await client.query({ text: sql, rowMode: 'array' })].flat().map((result) => result.rows);
  } catch (error) {
    if (error instanceof DatabaseError) return error;
    throw error;
  }
}

function assertWithPostgres(arbitrary: fc.Arbitrary<string>, check: (client: Client, sql: string) => Promise<void>) {
  return withConnection({}, (client) =>
    fc.assert(
      fc.asyncProperty(arbitrary, (sql) => check(client, sql)),
      { seed: 7, numRuns: 1000 },
    ),
  );
}

describe('the tokenizer', () => {
  it('splits a batch into the statements that PostgreSQL runs', () =>
    assertWithPostgres(batch, async (client, sql) => {
      const expectedResults = await runBatch(client, sql);
      fc.pre(!(expectedResults instanceof DatabaseError));

      const results = [];
      for (const { start, end } of splitStatements(sql)) results.push(await runBatch(client, sql.slice(start, end)));

      expect(results).toEqual((expectedResults as unknown[]).map((rows) => [rows]));
    }));

  it('reports unterminated input where PostgreSQL does', () =>
    assertWithPostgres(batch, async (client, sql) => {
      const result = await runBatch(client, sql);
      const isUnterminated = result instanceof DatabaseError && result.message.startsWith('unterminated');
      fc.pre(isUnterminated || !(result instanceof DatabaseError));

      expect(tokenizeSql(sql).at(-1)?.isUnterminated).toBe(isUnterminated);
    }));

  it('decodes a string to the value that PostgreSQL reads', () =>
    assertWithPostgres(literal, async (client, sql) => {
      const [token, ...otherTokens] = tokenizeSql(sql);
      fc.pre(otherTokens.length === 0 && !token.isUnterminated);

      expect(await runBatch(client, `select ${sql}`)).toEqual([[[getStringValue(token)]]]);
    }));

  it('loses no character of any text, also when highlighting', () => {
    const property = fc.property(fc.oneof(batch, fc.string({ unit: 'binary' })), (sql) => {
      expect(
        highlightSql(sql)
          .map(({ text }) => text)
          .join(''),
      ).toBe(sql);
    });
    fc.assert(property, { seed: 7, numRuns: 1000 });
  });
});
