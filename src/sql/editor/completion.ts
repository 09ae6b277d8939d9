import { SQL_KEYWORDS } from '../keywords';
import { getTokenEnd, type Token } from '../tokenizer';
import type { TextRange } from './statementSplitting';
import { getIdentifierName, isNameToken } from './tokenValues';

const MAX_COMPLETION_COUNT = 12;
const TABLE_PREDECESSORS = ['from', 'join', 'update', 'into', 'table', 'truncate', 'references'];
const FREQUENT_KEYWORDS = [
  'select',
  'from',
  'where',
  'join',
  'order by',
  'group by',
  'limit',
  'and',
  'insert into',
  'update',
  'set',
  'delete from',
];
const KEYWORDS = [...FREQUENT_KEYWORDS, ...SQL_KEYWORDS];

/** Every name is in the form that `quote_ident` returns. */
export interface CatalogTable {
  schemaName: string;
  tableName: string;
  columnNames: string[];
}

/** `text` replaces the range. */
export interface Completion extends TextRange {
  kind: 'keyword' | 'schema' | 'table' | 'column';
  text: string;
}

type Candidate = Pick<Completion, 'kind' | 'text'>;

function unquoteName(name: string): string {
  return name.startsWith('"') ? name.slice(1, -1).replaceAll('""', '"') : name;
}

function getName(token: Token | undefined): string | undefined {
  return token && isNameToken(token) ? getIdentifierName(token) : undefined;
}

function createCandidates(kind: Completion['kind'], texts: string[]): Candidate[] {
  return texts.map((text) => ({ kind, text }));
}

function getStatementTokens(tokens: Token[], offset: number): Token[] {
  const startIndex = tokens.findLastIndex((token) => token.text === ';' && token.start < offset) + 1;
  const endIndex = tokens.findIndex((token) => token.text === ';' && token.start >= offset);
  return tokens
    .slice(startIndex, endIndex === -1 ? undefined : endIndex)
    .filter(({ type }) => type !== 'whitespace' && type !== 'comment');
}

/** The tables that the statement names, each with the names that can qualify its columns. */
function findTableReferences(tokens: Token[], tables: CatalogTable[]): { table: CatalogTable; names: unknown[] }[] {
  return tokens.flatMap((token, index) => {
    const isQualified = tokens[index - 1]?.text === '.';
    const predecessor = tokens[index - (isQualified ? 3 : 1)]?.text.toLowerCase() ?? '';
    if (!isNameToken(token) || (predecessor !== ',' && !TABLE_PREDECESSORS.includes(predecessor))) return [];

    const schemaName = isQualified ? getName(tokens[index - 2]) : 'public';
    const tableName = getName(token);
    const table = tables.find(
      (candidate) => unquoteName(candidate.tableName) === tableName && unquoteName(candidate.schemaName) === schemaName,
    );
    const aliasToken = tokens[index + (getName(tokens[index + 1]) === 'as' ? 2 : 1)];
    return table ? [{ table, names: [tableName, getName(aliasToken)] }] : [];
  });
}

function listTables(tables: CatalogTable[], schemaName: string | undefined): Candidate[] {
  const schemaTables = tables.filter((table) => unquoteName(table.schemaName) === schemaName);
  return createCandidates(
    'table',
    schemaTables.map((table) => table.tableName),
  );
}

function listCandidates(tokens: Token[], start: number, hasPrefix: boolean, tables: CatalogTable[]): Candidate[] {
  const previousIndex = tokens.findLastIndex((token) => token.start < start);
  const predecessor = tokens[previousIndex]?.text.toLowerCase() ?? '';
  const listColumns = (qualifier?: string): Candidate[] =>
    findTableReferences(tokens, tables)
      .filter(({ names }) => qualifier === undefined || names.includes(qualifier))
      .flatMap(({ table }) => createCandidates('column', table.columnNames));

  if (predecessor === '.') {
    const qualifier = getName(tokens[previousIndex - 1]) ?? '';
    return [...listColumns(qualifier), ...listTables(tables, qualifier)];
  }
  if (TABLE_PREDECESSORS.includes(predecessor)) {
    return [
      ...listTables(tables, 'public'),
      ...createCandidates(
        'schema',
        tables.map((table) => `${table.schemaName}.`),
      ),
    ];
  }
  if (!hasPrefix) return [];
  return [...listColumns(), ...createCandidates('keyword', KEYWORDS), ...listTables(tables, 'public')];
}

/** Returns the completions at `cursorOffset`, best first. There are none inside a string, a number or a comment. */
export function getCompletions(tokens: Token[], cursorOffset: number, tables: CatalogTable[]): Completion[] {
  const token = tokens.findLast(({ start }) => start < cursorOffset);
  if (!token) return [];
  const isInName = isNameToken(token);
  if (!isInName && token.type !== 'whitespace' && token.text !== '.') return [];

  const start = isInName ? token.start : cursorOffset;
  const end = isInName && !token.isUnterminated ? getTokenEnd(token) : cursorOffset;
  const typedText = isInName ? token.text.slice(0, cursorOffset - start) : '';
  const prefix = typedText.replace(/^"/, '').toLowerCase();

  const completions = new Map<string, Completion>();
  for (const { kind, text } of listCandidates(getStatementTokens(tokens, cursorOffset), start, isInName, tables)) {
    const isMatch = text.replace(/^"/, '').toLowerCase().startsWith(prefix) && text !== typedText.toLowerCase();
    if (isMatch && !completions.has(text)) completions.set(text, { kind, text, start, end });
    if (completions.size === MAX_COMPLETION_COUNT) break;
  }
  return [...completions.values()];
}
