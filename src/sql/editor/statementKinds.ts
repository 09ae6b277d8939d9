import { hasKeyword, hasTopLevelKeyword, type ParsedStatement, type SyntaxToken } from './statementSplitting';
import { getIdentifierName } from './tokenValues';

export const QUERY_COMMANDS = ['select', 'values', 'table', '('];
export const MODIFYING_COMMANDS = ['insert', 'update', 'delete', 'merge'];

/** After these, a word in a WITH clause names a query or a column. */
const NAME_PREDECESSORS = ['with', 'recursive', ',', 'by', 'set', 'cycle', 'using'];
const STANDALONE_COMMANDS = ['vacuum', 'reindex', 'cluster', 'discard', 'call', 'do'];
const STANDALONE_OBJECT_TYPES = ['database', 'tablespace', 'subscription', 'system', 'prepared'];

export function getCommand({ tokens }: ParsedStatement): string {
  return tokens[0]?.keyword ?? '';
}

/** Index of the first token after a leading WITH clause: 0 without that clause, -1 when nothing follows it. */
export function findMainIndex(tokens: SyntaxToken[]): number {
  if (tokens[0]?.keyword !== 'with') return 0;
  return tokens.findIndex(({ keyword, depth }, index) => {
    if (depth !== 0) return false;
    const previousKeyword = tokens[index - 1]?.keyword ?? '';
    if (keyword === '(') return previousKeyword === ')';
    const isCommand = QUERY_COMMANDS.includes(keyword) || MODIFYING_COMMANDS.includes(keyword);
    return isCommand && !NAME_PREDECESSORS.includes(previousKeyword);
  });
}

/** The command after a leading WITH clause. */
export function getMainCommand({ tokens }: ParsedStatement): string {
  return tokens[findMainIndex(tokens)]?.keyword ?? '';
}

/** False for a statement with an open quote or unbalanced parentheses. Text appended to it could change its meaning. */
export function isWellFormed({ tokens }: ParsedStatement): boolean {
  const lastToken = tokens.at(-1);
  if (!lastToken || lastToken.isUnterminated || lastToken.depth !== 0 || lastToken.keyword === '(') return false;
  return tokens.every(({ depth }) => depth >= 0);
}

/** `query` and `returning` produce rows and may be nested in a WITH clause; `modification` has no RETURNING. */
export type StatementKind = 'query' | 'returning' | 'modification' | 'utility';

export function getStatementKind(statement: ParsedStatement): StatementKind {
  const { tokens } = statement;
  const command = getMainCommand(statement);
  if (QUERY_COMMANDS.includes(command)) return isSelectInto(tokens) ? 'utility' : 'query';
  if (!MODIFYING_COMMANDS.includes(command)) return 'utility';
  return hasTopLevelKeyword(tokens, 'returning') ? 'returning' : 'modification';
}

function isSelectInto(tokens: SyntaxToken[]): boolean {
  return tokens.some(
    ({ keyword }, index) => keyword === 'into' && !['insert', 'merge', 'as'].includes(tokens[index - 1]?.keyword ?? ''),
  );
}

/** True for a statement that fails, or cannot commit, when another statement shares its batch. */
export function mustRunAlone(statement: ParsedStatement): boolean {
  const { tokens } = statement;
  if (getStatementKind(statement) !== 'utility') return false;
  return (
    STANDALONE_COMMANDS.includes(getCommand(statement)) ||
    STANDALONE_OBJECT_TYPES.includes(tokens[1]?.keyword ?? '') ||
    hasKeyword(tokens, 'concurrently')
  );
}

/** Returns the statement inside an EXPLAIN, and whether the EXPLAIN executes it. */
export function parseExplain(tokens: SyntaxToken[]): { innerTokens: SyntaxToken[]; isAnalyze: boolean } {
  const firstWord = tokens[2]?.keyword ?? '';
  const hasOptionList = tokens[1]?.keyword === '(' && firstWord !== 'with' && !QUERY_COMMANDS.includes(firstWord);
  const innerIndex = hasOptionList
    ? tokens.findIndex(({ keyword }) => keyword === ')') + 1
    : tokens.findIndex(({ keyword }, index) => index > 0 && !['analyze', 'analyse', 'verbose'].includes(keyword));
  if (innerIndex < 1) return { innerTokens: [], isAnalyze: false };

  const options = tokens.slice(1, innerIndex).map(getIdentifierName);
  const isAnalyze = options.some(
    (option, index) =>
      option === '&' || (/^analy[sz]e$/.test(option) && !['false', 'off', '0'].includes(options[index + 1] ?? '')),
  );
  return { innerTokens: tokens.slice(innerIndex), isAnalyze };
}
