import { useState, type ReactElement } from 'react';

import { NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Toolbar } from '../../components/Toolbar';
import { formatCount } from '../../format/counts';
import type { Selection, Table } from './schemaGraph';
import { searchSchema, type SearchMatch } from './schemaSearch';
import { describeTable } from './schemaText';

interface SchemaSearchProps {
  tables: Table[];
  onReveal: (selection: Selection) => void;
}

export function SchemaSearchSheet({ onClose, ...props }: SchemaSearchProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet isTall title="Find in diagram" onClose={onClose}>
      <SchemaSearch {...props} />
    </Sheet>
  );
}

function SchemaSearch({ tables, onReveal }: SchemaSearchProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { tableMatches, columnMatches } = searchSchema(tables, searchText);

  function revealMatch(match: SearchMatch | undefined): void {
    if (match) onReveal({ tableId: match.table.id, columnName: match.column?.name });
  }

  return (
    <>
      <Toolbar>
        <SearchField
          autoFocus
          label="Search tables and columns"
          value={searchText}
          onChangeText={setSearchText}
          onSubmit={() => revealMatch(tableMatches[0] ?? columnMatches[0])}
        />
      </Toolbar>
      <GroupedList
        sections={[
          { key: 'tables', title: `Tables · ${formatCount(tableMatches.length)}`, items: tableMatches },
          { key: 'columns', title: `Columns · ${formatCount(columnMatches.length)}`, items: columnMatches },
        ]}
        getKey={({ table, column }) => `${table.id}/${column?.name}`}
        renderItem={({ table, column }) => (
          <ListRow
            isTitleMono
            icon={column ? 'reorder-two-outline' : 'grid-outline'}
            title={column?.name ?? table.label}
            metadata={column ? `${table.label} · ${column.typeName}` : describeTable(table)}
            onPress={() => revealMatch({ table, column })}
          />
        )}
        empty={<NoMatchState noun="tables or columns" onClear={() => setSearchText('')} />}
      />
    </>
  );
}
