import { tokenizeSql } from '../../tokenizer';
import { getCompletions } from '../completion';
import { formatSql } from '../formatting';
import { highlightLines } from '../lineHighlighting';

const TABLES = [
  { schemaName: 'public', tableName: 'orders', columnNames: ['id', 'status', '"dockNo"'] },
  { schemaName: 'public', tableName: '"Ship Log"', columnNames: ['ship_id'] },
  { schemaName: 'auth', tableName: 'users', columnNames: ['email'] },
];

describe('completion', () => {
  // `|` marks the cursor.
  it.each([
    ['sel|', ['select']],
    ['select * from |', ['orders', '"Ship Log"', 'public.', 'auth.']],
    ['select * from sh|', ['"Ship Log"']],
    ['select * from "Sh|', ['"Ship Log"']],
    ['select * from auth.|', ['users']],
    ['select o.| from orders as o join auth.users u on true', ['id', 'status', '"dockNo"']],
    ['select dock| from orders', ['"dockNo"']],
    ['select 1 from auth.users; select ema| from orders', []],
    ["select 'sel|", []],
    ['-- sel|', []],
  ])('offers for %j: %j', (text, expectedTexts) => {
    const completions = getCompletions(tokenizeSql(text.replace('|', '')), text.indexOf('|'), TABLES);

    expect(completions.map((completion) => completion.text)).toEqual(expectedTexts);
  });
});

describe('formatSql', () => {
  it('lays out clauses on their own lines', () => {
    expect(formatSql("select a::int,b->>'c' from t where n=-1")).toBe(
      "select\n  a::int,\n  b ->> 'c'\nfrom\n  t\nwhere\n  n = -1",
    );
  });

  it.each([
    ['text that cannot be parsed', "select 'open"],
    ['a string continued on the next line', "select 'a'\n'b'"],
  ])('refuses %s', (_name, sql) => {
    expect(formatSql(sql)).toBeNull();
  });
});

describe('highlightLines', () => {
  it('splits a token that spans lines', () => {
    expect(highlightLines(tokenizeSql("select 'a\nb'"), null).map(({ spans }) => spans)).toEqual([
      [
        { kind: 'keyword', text: 'select ' },
        { kind: 'string', text: "'a\n" },
      ],
      [{ kind: 'string', text: "b'" }],
    ]);
  });

  it('gives the token with the error a span of its own', () => {
    const [{ spans, errorSpanIndex }] = highlightLines(tokenizeSql('select a, missing, c'), 10);

    expect(spans[errorSpanIndex].text).toBe('missing');
  });
});
