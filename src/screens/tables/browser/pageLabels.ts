import type { RowCount, RowPage } from '../../../api/tableRows';
import { formatCompactCount, formatCount } from '../../../format/counts';
import { PAGE_SIZE } from '../../../sql/rows/rowPageQuery';

/** `2,318`, or `~1.0M` for an estimate. */
export function formatRowCount({ count, isEstimate }: RowCount): string {
  return isEstimate ? `~${formatCompactCount(count)}` : formatCount(count);
}

/** The rows that paging has passed overrule `total`: the final page gives the exact count, and an estimate can be too low. */
export function reconcileTotal(
  { position, rows, followingPosition }: RowPage,
  total: RowCount | undefined,
): RowCount | undefined {
  const passedCount = position.pageIndex * PAGE_SIZE + rows.length;
  if (followingPosition) return total && total.count > passedCount ? total : undefined;
  // Rows can be inserted or deleted in the pages passed, which only a new count reflects.
  return position.pageIndex > 0 && total?.isEstimate === false ? total : { count: passedCount, isEstimate: false };
}

/** `51–100 of 2,318`. Counted from the end, row numbers are known only with an exact total. */
export function formatPageRange({ position, rows }: RowPage, total: RowCount | undefined): string {
  const skippedCount = position.pageIndex * PAGE_SIZE;
  const totalSuffix = total ? ` of ${formatRowCount(total)}` : '';
  const formatRange = (offset: number): string => `${formatCount(offset + 1)}–${formatCount(offset + rows.length)}`;

  if (!position.isFromEnd) return `${formatRange(skippedCount)}${totalSuffix}`;
  if (total && !total.isEstimate) {
    return `${formatRange(Math.max(0, total.count - skippedCount - rows.length))}${totalSuffix}`;
  }
  return skippedCount === 0 ? `Last ${rows.length}${totalSuffix}` : `${formatRange(skippedCount)} from the end`;
}
