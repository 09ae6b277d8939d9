import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { fetchRowPage, type RowPage } from '../../../api/tableRows';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Toolbar } from '../../../components/Toolbar';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { getDisplayValue, type ColumnValues } from '../../../sql/rows/cells';
import { findLabelColumnName } from '../../../sql/rows/relationQueries';
import type { RowFilter } from '../../../sql/rows/rowFilters';
import { FIRST_PAGE, PAGE_SIZE } from '../../../sql/rows/rowPageQuery';
import {
  formatTableName,
  getColumnValues,
  type Relation,
  type TableDefinition,
} from '../../../sql/rows/tableDefinition';
import { getRowsKey, useTableDefinition } from '../tableQueries';

const DETAIL_COLUMN_COUNT = 2;

interface ReferencePickerProps {
  foreignKey: Relation;
  /** Receives a value for each column of `foreignKey`. */
  onPick: (columnValues: ColumnValues) => void;
  onClose: () => void;
}

export function ReferencePicker(props: ReferencePickerProps): ReactElement {
  const definitionQuery = useTableDefinition(props.foreignKey);
  return (
    <Sheet isTall title="Choose a row" subtitle={formatTableName(props.foreignKey)} onClose={props.onClose}>
      <QueryView query={definitionQuery}>
        {(target) => target && <CandidateList {...props} target={target} />}
      </QueryView>
    </Sheet>
  );
}

function CandidateList({
  target,
  foreignKey,
  onPick,
  onClose,
}: ReferencePickerProps & { target: TableDefinition }): ReactElement {
  const [typedSearch, setTypedSearch] = useState('');
  const searchText = useDebouncedValue(typedSearch.trim());
  const filters = foreignKey.otherColumnNames.map((columnName): RowFilter => ({
    columnName,
    operator: 'is_not_null',
    value: '',
  }));
  const pageQuery = useProjectQuery(
    getRowsKey(target, 'candidates', filters, searchText),
    (client, signal) => fetchRowPage(client, target, { filters, searchText, sort: null }, FIRST_PAGE, signal),
    { placeholderData: keepPreviousData },
  );

  const labelName = findLabelColumnName(foreignKey.otherTextColumnNames);
  const labelColumn = target.columns.find(({ name }) => name === labelName);
  const detailColumns = target.columns
    .filter((column) => column !== labelColumn && !column.isKey && column.kind === 'text')
    .slice(0, DETAIL_COLUMN_COUNT);

  function renderPage({ rows, followingPosition }: RowPage): ReactElement {
    const items = rows.map((row) => {
      const columnValues = getColumnValues(target, row, foreignKey.otherColumnNames, foreignKey.columnNames) ?? [];
      const keyText = columnValues.map(([, value]) => value).join(', ');
      const label = labelColumn && getDisplayValue(row[labelColumn.index]);
      const details = detailColumns.map(({ index }) => getDisplayValue(row[index]));
      return {
        columnValues,
        keyText,
        title: label || keyText,
        metadata: [label && keyText, ...details].filter(Boolean).join(' · '),
      };
    });

    return (
      <GroupedList
        hasIcons={false}
        sections={[{ key: 'rows', items }]}
        getKey={({ keyText }) => keyText}
        renderItem={({ columnValues, title, metadata }) => (
          <ListRow
            isTitleMono
            title={title}
            metadata={metadata || undefined}
            hasChevron={false}
            onPress={() => {
              onPick(columnValues);
              onClose();
            }}
          />
        )}
        onRefresh={pageQuery.refetch}
        footer={
          followingPosition && (
            <Text variant="label" color="onSurfaceMuted" isCentered>
              These are the first {PAGE_SIZE}. Search to find others.
            </Text>
          )
        }
        empty={
          searchText === '' ? (
            <EmptyState icon="grid-outline" title="No rows yet" message={`Add a row to ${target.tableName} first.`} />
          ) : (
            <NoMatchState noun="rows" onClear={() => setTypedSearch('')} />
          )
        }
      />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField label={`Search ${target.tableName}`} value={typedSearch} onChangeText={setTypedSearch} />
      </Toolbar>
      <QueryView query={pageQuery}>{renderPage}</QueryView>
    </>
  );
}
