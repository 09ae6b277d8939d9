import { tokenizeSql, type Token } from '../../../src/sql/tokenizer';

const MANAGED_STATEMENT =
  /\b(?:(?:create|alter|drop|comment\s+on)\s+policy|drop\s+trigger)\s+(?:if\s+exists\s+)?(?:"(?:[^"]|"")+"|\w+)\s+on\s+"?(?:auth|storage)"?\s*\./i;
const MANAGED_COMMANDS = new Set(['create', 'alter', 'drop', 'comment', 'do']);
const ENTER_TABLE_OWNER = 'set role none /* stand-in */;';
const LEAVE_TABLE_OWNER = '\n;reset role /* stand-in */;';

function splitStatements(sql: string): Token[][] {
  const statements: Token[][] = [[]];
  for (const token of tokenizeSql(sql)) {
    statements.at(-1)?.push(token);
    if (token.type === 'symbol' && token.text === ';') statements.push([]);
  }
  return statements;
}

function isManagedStatement(tokens: Token[]): boolean {
  const words = tokens.filter(({ type }) => type !== 'whitespace' && type !== 'comment').map(({ text }) => text);
  const command = words[0]?.toLowerCase() ?? '';
  const match = MANAGED_STATEMENT.exec(words.join(' '));
  return MANAGED_COMMANDS.has(command) && match !== null && (match.index === 0 || command === 'do');
}

/**
 * The platform lets the project owner manage policies and drop triggers on auth and storage tables, which PostgreSQL
 * reserves for the table owner. The result is meant for a session of the service admin whose default role is the
 * project owner: it leaves that role for those statements only. Equals `sql` when there are none.
 */
export function elevateManagedStatements(sql: string): string {
  return splitStatements(sql)
    .map((tokens) => {
      const text = tokens.map((token) => token.text).join('');
      return isManagedStatement(tokens) ? `${ENTER_TABLE_OWNER}${text}${LEAVE_TABLE_OWNER}` : text;
    })
    .join('');
}

/** Converts PostgreSQL's one-based code point `position` in `elevatedSql` to an index in the original text. */
export function getOriginalIndex(elevatedSql: string, position: number): number {
  const precedingText = [...elevatedSql].slice(0, position - 1).join('');
  // postgres-meta uses the code point count as a UTF-16 index without converting it, so the stand-in does too.
  return [...precedingText.replaceAll(ENTER_TABLE_OWNER, '').replaceAll(LEAVE_TABLE_OWNER, '')].length;
}
