import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { NoMatchState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Toolbar } from '../../../components/Toolbar';
import { matchesSearch } from '../../../format/text';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { getPinnedColumn } from './gridColumns';
import { useHiddenColumns } from './useHiddenColumns';

export function ColumnsSheet({ table, onClose }: { table: TableDefinition; onClose: () => void }): ReactElement {
  return (
    <Sheet isTall title="Columns" subtitle={table.tableName} onClose={onClose}>
      <ColumnSwitches table={table} />
    </Sheet>
  );
}

function ColumnSwitches({ table }: { table: TableDefinition }): ReactElement {
  const [hiddenNames, setHiddenNames] = useHiddenColumns(table);
  const [searchText, setSearchText] = useState('');
  const pinnedName = getPinnedColumn(table)?.name;
  const hideableNames = table.columns.map(({ name }) => name).filter((name) => name !== pinnedName);
  const hasHidden = hiddenNames.length > 0;

  return (
    <>
      <Toolbar>
        <SearchField
          label="Search columns"
          value={searchText}
          onChangeText={setSearchText}
          accessory={
            <Button
              isCompact
              variant="link"
              label={hasHidden ? 'Show all' : 'Hide all'}
              onPress={() => setHiddenNames(hasHidden ? [] : hideableNames)}
            />
          }
        />
      </Toolbar>
      <GroupedList
        hasIcons={false}
        sections={[{ key: 'columns', items: table.columns.filter(({ name }) => matchesSearch(searchText, name)) }]}
        getKey={({ name }) => name}
        renderItem={({ name, typeLabel }) => (
          <SwitchRow
            isTitleMono
            title={name}
            metadata={name === pinnedName ? `${typeLabel} · pinned` : typeLabel}
            isDisabled={name === pinnedName}
            value={!hiddenNames.includes(name)}
            onChange={(isVisible) =>
              setHiddenNames(isVisible ? hiddenNames.filter((other) => other !== name) : [...hiddenNames, name])
            }
          />
        )}
        empty={<NoMatchState noun="columns" onClear={() => setSearchText('')} />}
      />
    </>
  );
}
