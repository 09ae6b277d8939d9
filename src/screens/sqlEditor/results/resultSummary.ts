import type { BannerProps } from '../../../components/Banner';
import { formatCount, formatQuantity } from '../../../format/counts';
import { formatDuration } from '../../../format/dates';
import type { Batch } from '../../../sql/editor/batch';
import { MAX_ROW_COUNT } from '../../../sql/editor/resultWrapper';
import type { RowsResult } from '../execution/batchResult';
import type { SucceededRun } from '../execution/runSql';

export function getRollbackLabel({ mayCommitPartially }: Batch): string {
  return mayCommitPartially ? 'Partly rolled back' : 'Rolled back';
}

function describeResult({ batch, result }: SucceededRun): string {
  if (batch.transactionOutcome !== 'committed' && (batch.isModification || result.type === 'empty'))
    return getRollbackLabel(batch);
  if (result.type === 'plan' || result.type === 'text') return 'Query plan';
  if (result.type === 'empty')
    return batch.statementCount > 1 ? formatQuantity(batch.statementCount, 'statement') : 'Done';
  if (result.rowCount === null) return `${formatCount(MAX_ROW_COUNT)}+ rows`;
  return `${formatQuantity(result.rowCount, 'row')}${batch.isModification ? ' changed' : ''}`;
}

/** Such as `9 rows · 184 ms`. */
export function formatRunSummary(run: SucceededRun): string {
  return `${describeResult(run)} · ${formatDuration(run.durationMs)}`;
}

function getCapNotice({ rows, rowCount, mayHaveSideEffects }: RowsResult): BannerProps | null {
  if (rowCount === rows.length) return null;
  const advice = rows.length < MAX_ROW_COUNT ? 'The rest is too large to load.' : 'Narrow the query to see others.';
  return {
    icon: 'cut-outline',
    title: `Showing the first ${formatQuantity(rows.length, 'row')}`,
    message: mayHaveSideEffects ? `The statement ran for all rows. ${advice}` : advice,
  };
}

export function getRunNotices({ batch, result, stopReason }: SucceededRun): BannerProps[] {
  const notices: (BannerProps | null | false)[] = [
    batch.transactionOutcome === 'left_open' && {
      icon: 'arrow-undo-outline',
      title: batch.mayCommitPartially ? 'Partly saved' : 'Not saved',
      message: batch.mayCommitPartially
        ? 'Everything up to the last COMMIT was saved. The rest has no COMMIT, so it was rolled back.'
        : 'The transaction has no COMMIT, so it was rolled back. Each run uses a new connection.',
    },
    stopReason !== null && {
      icon: 'flag-outline',
      title: 'Finished before it could be stopped',
      message: 'The SQL ran to its end.',
    },
    result.type === 'rows' && getCapNotice(result),
  ];
  return notices.filter((notice) => notice !== null && notice !== false);
}
