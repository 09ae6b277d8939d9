import { buildResultWrapper, type Insertion } from './resultWrapper';
import {
  getCommand,
  getMainCommand,
  getStatementKind,
  isWellFormed,
  mustRunAlone,
  parseExplain,
} from './statementKinds';
import { splitStatements, type ParsedStatement } from './statementSplitting';
import { getTransactionBoundary, getTransactionOutcome, type TransactionOutcome } from './transactions';

/** The only column of the row that hides the rows of earlier statements. */
export const NO_ROWS_COLUMN = 'rowdeck_no_rows';

const ROW_RETURNING_COMMANDS = ['show', 'explain', 'fetch', 'execute', 'call'];

interface BatchOptions {
  /** Unique text without `*` or `/`, by which the cancel query finds the backend. */
  marker: string;
  timeoutMs: number;
  /** False sends the last statement unchanged. */
  isWrapperAllowed: boolean;
}

/** The user's SQL as it is sent, and what is needed to interpret the response. */
export interface Batch {
  query: string;
  /** Ordered by offset. `query` is the user's SQL with these added. */
  insertions: Insertion[];
  /** `summary` and `count` are the rows of the result wrapper; `raw` is the endpoint's own JSON. */
  responseShape: 'summary' | 'count' | 'raw';
  /** Not counting BEGIN, COMMIT and ROLLBACK. */
  statementCount: number;
  isModification: boolean;
  isMerge: boolean;
  isPlainExplain: boolean;
  transactionOutcome: TransactionOutcome;
  /** True when a failure or cancellation can leave part of the batch committed. */
  mayCommitPartially: boolean;
}

function mayReturnRows(statement: ParsedStatement): boolean {
  const kind = getStatementKind(statement);
  return kind === 'query' || kind === 'returning' || ROW_RETURNING_COMMANDS.includes(getCommand(statement));
}

function applyInsertions(sql: string, insertions: Insertion[]): string {
  const parts = insertions.map(
    ({ offset, text }, index) => sql.slice(insertions[index - 1]?.offset ?? 0, offset) + text,
  );
  return parts.join('') + sql.slice(insertions.at(-1)?.offset);
}

/** The result of a batch is that of its last statement other than BEGIN, COMMIT and ROLLBACK. */
export function buildBatch(sql: string, { marker, timeoutMs, isWrapperAllowed }: BatchOptions): Batch {
  const statements = splitStatements(sql);
  const workStatements = statements.filter((statement) => getTransactionBoundary(statement) === null);
  const lastStatement = workStatements.at(-1);
  const kind = lastStatement ? getStatementKind(lastStatement) : 'utility';
  const isAlone = statements.length === 1 && statements.every(mustRunAlone);

  // The marker is first because pg_stat_activity keeps only the first 1,024 bytes of a query.
  const settings = isAlone ? '' : `set statement_timeout = ${timeoutMs}; set extra_float_digits = 3; `;
  const insertions: Insertion[] = [{ offset: 0, text: `/* ${marker} */ ${settings}` }];
  let responseShape: Batch['responseShape'] = 'raw';

  if (lastStatement && isWellFormed(lastStatement)) {
    if (isWrapperAllowed && kind !== 'utility' && (kind !== 'modification' || workStatements.length === 1)) {
      insertions.push(...buildResultWrapper(lastStatement, kind));
      responseShape = kind === 'modification' ? 'count' : 'summary';
    } else if (workStatements.slice(0, -1).some(mayReturnRows)) {
      // The endpoint answers with the last non-empty result, which would be an earlier statement's, uncapped.
      insertions.push({ offset: lastStatement.start, text: `select true as ${NO_ROWS_COLUMN}; ` });
    }
  }

  return {
    query: applyInsertions(sql, insertions),
    insertions,
    responseShape,
    statementCount: workStatements.length,
    isModification: kind === 'modification' || kind === 'returning',
    isMerge: lastStatement !== undefined && getMainCommand(lastStatement) === 'merge',
    isPlainExplain: statements.every(
      (statement) => getCommand(statement) === 'explain' && !parseExplain(statement.tokens).isAnalyze,
    ),
    transactionOutcome: getTransactionOutcome(statements, lastStatement ? statements.indexOf(lastStatement) : 0),
    mayCommitPartially:
      isAlone || statements.slice(0, -1).some((statement) => getTransactionBoundary(statement) === 'commit'),
  };
}
