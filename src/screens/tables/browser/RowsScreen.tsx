import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { RowPage } from '../../../api/tableRows';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SearchField } from '../../../components/SearchField';
import { GridSkeleton } from '../../../components/Skeleton';
import { Toolbar } from '../../../components/Toolbar';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsWriteDisabled } from '../../../hooks/useIsWriteDisabled';
import { useProject } from '../../../hooks/useProject';
import { routes } from '../../../navigation/routes';
import type { ColumnValues } from '../../../sql/rows/cells';
import type { RowFilter } from '../../../sql/rows/rowFilters';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import type { TableName } from '../../../sql/statement';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { getReadOnlyReason } from '../tableKinds';
import { TableLoader } from '../TableLoader';
import { getColumnSignature, useTableRefresh } from '../tableQueries';
import { buildNewRowRoute } from '../tableRoutes';
import { ColumnsSheet } from './ColumnsSheet';
import { FilterChips } from './FilterChips';
import { getDefaultSort } from './gridColumns';
import { formatPageRange, formatRowCount } from './pageLabels';
import { Pager } from './Pager';
import { RowExportSheet } from './RowExportSheet';
import { RowGrid } from './RowGrid';
import { SortSheet } from './SortSheet';
import { useHiddenColumns } from './useHiddenColumns';
import { useRowPages } from './useRowPages';

export function RowsScreen({ equals = [], ...tableName }: TableName & { equals?: ColumnValues }): ReactElement {
  return (
    <TableLoader {...tableName} skeleton={<GridSkeleton />}>
      {(table) => <RowBrowser key={getColumnSignature(table)} table={table} equals={equals} />}
    </TableLoader>
  );
}

function RowBrowser({ table, equals }: { table: TableDefinition; equals: ColumnValues }): ReactElement {
  const { ref } = useProject();
  const canInsert = !useIsWriteDisabled();
  const refreshTable = useTableRefresh(table);
  const [hiddenNames] = useHiddenColumns(table);
  const [filters, setFilters] = useState(() =>
    equals.map(([columnName, value]): RowFilter => ({ columnName, operator: '=', value })),
  );
  const [sort, setSort] = useState(() => getDefaultSort(table));
  // Null while the search field is closed.
  const [typedSearch, setTypedSearch] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'sort' | 'columns' | 'export' | null>(null);

  const searchText = useDebouncedValue(typedSearch?.trim() ?? '');
  const selection = { filters, searchText, sort };
  const { pageQuery, total, moves, pageKey } = useRowPages(table, selection);
  const page = pageQuery.isPlaceholderData ? undefined : pageQuery.data;

  const readOnlyReason = getReadOnlyReason(table);
  const isFiltered = filters.length > 0 || searchText !== '';
  const openNewRow = (): void => router.push(buildNewRowRoute(ref, table));
  const closeSheet = (): void => setOpenSheet(null);

  function clearCriteria(): void {
    setFilters([]);
    setTypedSearch(null);
  }

  function renderEmptyPage(): ReactElement {
    if (moves.first) {
      const action = { label: 'First page', onPress: moves.first };
      return (
        <EmptyState
          icon="grid-outline"
          title="No rows here"
          message="The rows of this page are gone."
          action={action}
        />
      );
    }
    if (isFiltered) {
      const action = { label: 'Clear', onPress: clearCriteria };
      return (
        <EmptyState
          icon="search-outline"
          title="No rows match"
          message="Change the search or the filters."
          action={action}
        />
      );
    }
    const action = readOnlyReason ? undefined : { label: 'Insert a row', isDisabled: !canInsert, onPress: openNewRow };
    return (
      <EmptyState
        icon="grid-outline"
        title="No rows yet"
        message={`Rows in ${table.tableName} show up here.`}
        action={action}
      />
    );
  }

  function renderPage(shownPage: RowPage): ReactElement {
    if (shownPage.rows.length === 0) {
      return page ? <ScrollBody onRefresh={refreshTable}>{renderEmptyPage()}</ScrollBody> : <GridSkeleton />;
    }
    return (
      <>
        <RowGrid
          table={table}
          rows={shownPage.rows}
          pageKey={pageKey}
          sort={sort}
          onChangeSort={setSort}
          onRefresh={refreshTable}
        />
        <Pager label={formatPageRange(shownPage, total)} isLoading={!page} moves={moves} />
      </>
    );
  }

  const countLabel = total && `${formatRowCount(total)} ${isFiltered ? 'found' : total.count === 1 ? 'row' : 'rows'}`;
  return (
    <Screen
      isFullWidth
      title={table.tableName}
      subtitle={[table.schemaName, countLabel].filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton
            icon={typedSearch === null ? 'search' : 'close'}
            label={typedSearch === null ? 'Search' : 'Close search'}
            onPress={() => setTypedSearch(typedSearch === null ? '' : null)}
          />
          {!readOnlyReason && <IconButton icon="add" label="Insert row" isDisabled={!canInsert} onPress={openNewRow} />}
        </>
      }
    >
      {typedSearch !== null && (
        <Toolbar>
          <SearchField autoFocus label="Search rows" value={typedSearch} onChangeText={setTypedSearch} />
        </Toolbar>
      )}
      <ChipRow>
        <FilterChips table={table} filters={filters} onChange={setFilters} />
        <Chip
          icon={sort ? (sort.isDescending ? 'arrow-down' : 'arrow-up') : 'swap-vertical'}
          label={sort?.columnName ?? 'Sort'}
          accessibilityLabel={sort ? `Sorted by ${sort.columnName}` : 'Sort'}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          icon="options-outline"
          label={hiddenNames.length > 0 ? `Columns · ${hiddenNames.length} hidden` : 'Columns'}
          onPress={() => setOpenSheet('columns')}
        />
        <Chip
          icon="construct-outline"
          label="Structure"
          onPress={() => router.push(routes.tableStructure(ref, table))}
        />
        {Boolean(pageQuery.data?.rows.length) && (
          <Chip icon="share-outline" label="Export" onPress={() => setOpenSheet('export')} />
        )}
      </ChipRow>
      {readOnlyReason && (
        <Toolbar>
          <ReadOnlyBanner reason={readOnlyReason} />
        </Toolbar>
      )}
      <QueryView
        query={{ data: pageQuery.data, error: pageQuery.error, refetch: refreshTable }}
        skeleton={<GridSkeleton />}
      >
        {renderPage}
      </QueryView>
      {openSheet === 'sort' && <SortSheet table={table} sort={sort} onChange={setSort} onClose={closeSheet} />}
      {openSheet === 'columns' && <ColumnsSheet table={table} onClose={closeSheet} />}
      {openSheet === 'export' && page && (
        <RowExportSheet table={table} selection={selection} page={page} total={total} onClose={closeSheet} />
      )}
    </Screen>
  );
}
