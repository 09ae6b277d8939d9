import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RestEndpoint } from '../../api/restEndpoints';
import { Chip } from '../../components/Chip';
import { ChipField } from '../../components/ChipField';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { formatQuantity } from '../../format/counts';
import { space } from '../../theme';
import { ColumnSheet } from './ColumnSheet';
import { getRequestParts, type ExplorerValues } from './explorerForm';
import { FilterSheet } from './FilterSheet';
import { describeFilter, type RestFilter } from './restFilters';

// No column has an empty name.
const NO_ORDER = '';

interface QueryFieldsProps {
  endpoint: RestEndpoint;
  values: ExplorerValues;
  filterError?: string;
  onColumnsChange: (columnNames: string[]) => void;
  onFiltersChange: (filters: RestFilter[]) => void;
  onOrderChange: (order: ExplorerValues['order']) => void;
}

/** The columns, filters and order of a request. */
export function QueryFields({
  endpoint,
  values,
  filterError,
  onColumnsChange,
  onFiltersChange,
  onOrderChange,
}: QueryFieldsProps): ReactElement | null {
  const { columnNames, filters, order } = values;
  const { hasColumns, hasFilters, hasOrder } = getRequestParts(endpoint, values);
  const [openSheet, setOpenSheet] = useState<'columns' | 'order' | null>(null);
  const [editedFilterIndex, setEditedFilterIndex] = useState<number | null>(null);
  if (!hasColumns && !hasFilters) return null;

  function replaceFilter(index: number, ...replacements: RestFilter[]): void {
    setEditedFilterIndex(null);
    onFiltersChange([...filters.slice(0, index), ...replacements, ...filters.slice(index + 1)]);
  }

  return (
    <View style={styles.fields}>
      <ChipField label="Query" error={filterError}>
        {hasColumns && (
          <Chip
            icon="options-outline"
            label={columnNames.length > 0 ? formatQuantity(columnNames.length, 'column') : 'All columns'}
            onPress={() => setOpenSheet('columns')}
          />
        )}
        {hasFilters && (
          <Chip
            icon="add"
            label="Filter"
            accessibilityLabel="Add filter"
            onPress={() => setEditedFilterIndex(filters.length)}
          />
        )}
        {hasOrder && (
          <Chip
            icon="swap-vertical"
            label={order?.columnName ?? 'Order'}
            accessibilityLabel={order ? `Order: ${order.columnName}` : 'Order'}
            onPress={() => setOpenSheet('order')}
          />
        )}
        {hasOrder && order && (
          <Chip
            icon={order.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
            label={order.direction === 'asc' ? 'Ascending' : 'Descending'}
            onPress={() => onOrderChange({ ...order, direction: order.direction === 'asc' ? 'desc' : 'asc' })}
          />
        )}
      </ChipField>
      {hasFilters && filters.length > 0 && (
        <Group hasIcons>
          {filters.map((filter, index) => (
            <View key={index} style={styles.filter}>
              <View style={styles.filterSummary}>
                <ListRow
                  isTitleMono
                  icon="funnel-outline"
                  title={describeFilter(filter)}
                  hasChevron={false}
                  onPress={() => setEditedFilterIndex(index)}
                />
              </View>
              <IconButton
                isPlain
                icon="close"
                label={`Remove filter ${index + 1}`}
                onPress={() => replaceFilter(index)}
              />
            </View>
          ))}
        </Group>
      )}
      {openSheet === 'columns' && (
        <ColumnSheet
          columnNames={endpoint.columnNames}
          selectedNames={columnNames}
          onChange={onColumnsChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'order' && (
        <OptionSheet
          isMono
          title="Order by"
          options={[NO_ORDER, ...endpoint.columnNames].map((name) => ({ value: name, label: name || 'No order' }))}
          value={order?.columnName ?? NO_ORDER}
          onChange={(columnName) => onOrderChange(columnName === NO_ORDER ? null : { columnName, direction: 'asc' })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {editedFilterIndex !== null && (
        <FilterSheet
          columnNames={endpoint.columnNames}
          filter={filters[editedFilterIndex]}
          onSave={(filter) => replaceFilter(editedFilterIndex, filter)}
          onRemove={() => replaceFilter(editedFilterIndex)}
          onClose={() => setEditedFilterIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.xs },
  filter: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  filterSummary: { flex: 1 },
});
