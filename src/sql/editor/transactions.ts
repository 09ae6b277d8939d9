import { getCommand } from './statementKinds';
import { hasKeyword, type ParsedStatement } from './statementSplitting';

/** The endpoint closes its connection after each request, which rolls back a transaction that is `left_open`. */
export type TransactionOutcome = 'committed' | 'rolled_back' | 'left_open';

type TransactionBoundary = 'begin' | 'commit' | 'rollback';

export function getTransactionBoundary(statement: ParsedStatement): TransactionBoundary | null {
  const command = getCommand(statement);
  if (command === 'begin' || command === 'start') return 'begin';
  if (!['commit', 'end', 'rollback', 'abort'].includes(command)) return null;
  if (hasKeyword(statement.tokens, 'to', 'prepared')) return null;
  return command === 'commit' || command === 'end' ? 'commit' : 'rollback';
}

function opensTransaction(statement: ParsedStatement): boolean {
  const { tokens } = statement;
  return getTransactionBoundary(statement) === 'begin' || (hasKeyword(tokens, 'chain') && !hasKeyword(tokens, 'no'));
}

/** What becomes of the statement at `statementIndex` when the whole batch succeeds. */
export function getTransactionOutcome(statements: ParsedStatement[], statementIndex: number): TransactionOutcome {
  let isOpen = false;
  for (const [index, statement] of statements.entries()) {
    const boundary = getTransactionBoundary(statement);
    if (boundary === null) continue;
    if (index >= statementIndex && boundary !== 'begin') return boundary === 'commit' ? 'committed' : 'rolled_back';
    isOpen = opensTransaction(statement);
  }
  return isOpen ? 'left_open' : 'committed';
}
