import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { NoMatchState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { QueryView } from '../../components/QueryView';
import { SchemaPicker } from '../../components/SchemaPicker';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { matchesSearch } from '../../format/text';

interface SchemaObjectListProps<Item> {
  /** Plural and lower case, such as "triggers". */
  noun: string;
  query: UseQueryResult<Item[]>;
  schemaName: string;
  onSchemaChange: (schemaName: string) => void;
  getSearchValues: (item: Item) => string[];
  groupItems: (items: Item[]) => ListSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  /** Shown when the schema has no such objects. */
  empty: ReactElement;
}

/** A searchable list of one schema's catalog objects, with room for a FloatingButton. */
export function SchemaObjectList<Item extends { oid: number }>({
  noun,
  query,
  schemaName,
  onSchemaChange,
  getSearchValues,
  groupItems,
  renderItem,
  empty,
}: SchemaObjectListProps<Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <Toolbar>
        <SearchField
          label={`Search ${noun}`}
          value={searchText}
          onChangeText={setSearchText}
          accessory={<SchemaPicker value={schemaName} onChange={onSchemaChange} />}
        />
      </Toolbar>
      <QueryView query={query}>
        {(items) => (
          <GroupedList
            sections={groupItems(items.filter((item) => matchesSearch(searchText, ...getSearchValues(item))))}
            getKey={(item) => String(item.oid)}
            renderItem={renderItem}
            onRefresh={query.refetch}
            extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
            empty={items.length > 0 ? <NoMatchState noun={noun} onClear={() => setSearchText('')} /> : empty}
          />
        )}
      </QueryView>
    </>
  );
}
