import type { ReactElement } from 'react';

import { fetchExportRows, type RowCount, type RowPage } from '../../../api/tableRows';
import { ExportSheet } from '../../../components/ExportSheet';
import { formatCount, formatQuantity } from '../../../format/counts';
import { useProject } from '../../../hooks/useProject';
import { FIRST_PAGE, PAGE_SIZE, type PagePosition, type RowSelection } from '../../../sql/rows/rowPageQuery';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { useHiddenColumns } from './useHiddenColumns';

const MAX_EXPORT_ROW_COUNT = 10_000;

interface RowExportSheetProps {
  table: TableDefinition;
  selection: RowSelection;
  page: RowPage;
  total: RowCount | undefined;
  onClose: () => void;
}

/** Reads the rows again, because the grid holds previews of long values. */
export function RowExportSheet({ table, selection, page, total, onClose }: RowExportSheetProps): ReactElement {
  const { client } = useProject();
  const [hiddenNames] = useHiddenColumns(table);
  const columns = table.columns.filter(({ name }) => !hiddenNames.includes(name));
  const columnNote = columns.length < table.columns.length ? ', without the hidden columns' : '';
  const isComplete = total?.isEstimate === false && total.count <= MAX_EXPORT_ROW_COUNT;
  const allRowsLabel = selection.filters.length > 0 || selection.searchText !== '' ? 'Matching rows' : 'All rows';
  const allRowsExtent = isComplete
    ? formatQuantity(total.count, 'row')
    : `Up to the first ${formatCount(MAX_EXPORT_ROW_COUNT)} rows`;

  const createLoader = (position: PagePosition, maxRowCount: number) => () =>
    fetchExportRows(client, table, { columns, selection, position, maxRowCount });

  return (
    <ExportSheet
      fileName={table.tableName}
      columnNames={columns.map(({ name }) => name)}
      sources={[
        {
          label: 'This page',
          description: `${formatQuantity(page.rows.length, 'row')}${columnNote}`,
          loadRows: createLoader(page.position, PAGE_SIZE),
        },
        {
          label: allRowsLabel,
          description: `${allRowsExtent}${columnNote}`,
          loadRows: createLoader(FIRST_PAGE, MAX_EXPORT_ROW_COUNT),
        },
      ]}
      onClose={onClose}
    />
  );
}
