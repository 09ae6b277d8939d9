import { applyCompletion, applyKey, createContent, EDITOR_KEYS } from '../editor/textEdits';
import { createConfirmation, createSubmission } from '../execution/submission';

const submitText = (text: string, isReadOnly = false) =>
  createSubmission({ ...createContent(text), mode: 'run' }, isReadOnly);
const getKey = (label: string) => EDITOR_KEYS.find((key) => key.label === label)!;

describe('createSubmission', () => {
  it('names the limit for text over 1 MB, counted in bytes', () => {
    expect(() => submitText(`select '${'é'.repeat(530_000)}'`)).toThrow('1 MB limit');
  });

  it('refuses text that has only comments', () => {
    expect(() => submitText('-- note\n;')).toThrow('no statement');
  });

  it('refuses to explain two statements, since the second would run', () => {
    const input = { ...createContent('select 1; insert into t values (1)'), mode: 'explain' as const };

    expect(() => createSubmission(input, false)).toThrow('Explain needs one');
  });

  it.each([
    'commit; update t set n = 1',
    'set transaction read write; update t set n = 1',
    'begin read write',
    'end',
    'set session characteristics as transaction read write',
    'set local "Transaction_Read_Only" = off',
    'set default_transaction_read_only to off',
    'reset transaction_read_only',
    'reset all',
    "select pg_catalog.set_config('transaction_read_only', null, false)",
    "select set_config('transaction_' || 'read_only', 'off', false)",
    'do $$ begin commit; end $$',
  ])('refuses %j in read-only mode', (sql) => {
    expect(() => submitText(sql, true)).toThrow('Read-only mode');
  });

  it.each([
    'show transaction_read_only',
    "set search_path = auth; select 'commit'",
    "select set_config('role', 'anon', true)",
  ])('allows %j in read-only mode', (sql) => expect(submitText(sql, true).sql).toBe(sql));
});

describe('createConfirmation', () => {
  it('lists only the statements that need it', () => {
    expect(createConfirmation('select 1; delete from a; select 2; drop table b')).toMatchObject({
      level: 'always',
      sql: 'delete from a;\ndrop table b;',
    });
  });
});

describe('text edits', () => {
  it('puts the cursor between a pair of quotes', () => {
    expect(applyKey(createContent('a = '), getKey("' '"))).toEqual(createContent("a = ''", 5));
  });

  it('encloses the selection in parentheses', () => {
    expect(applyKey({ text: 'a or b', selection: { start: 0, end: 6 } }, getKey('( )')).text).toBe('(a or b)');
  });

  it('separates a keyword key from the preceding word', () => {
    expect(applyKey(createContent('from t'), getKey('limit')).text).toBe('from t limit ');
  });

  it('replaces the typed prefix with the completion', () => {
    expect(applyCompletion('sel', { kind: 'keyword', text: 'select', start: 0, end: 3 })).toEqual(
      createContent('select '),
    );
  });
});
