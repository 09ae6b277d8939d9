import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { RowFilter } from '../../../sql/rows/rowFilters';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, size, space } from '../../../theme';
import { formatFilter } from './filterInput';
import { createFilter, FilterSheet } from './FilterSheet';

interface FilterChipsProps {
  table: TableDefinition;
  filters: RowFilter[];
  onChange: (filters: RowFilter[]) => void;
}

/** A chip for each applied filter, and one that adds another. */
export function FilterChips({ table, filters, onChange }: FilterChipsProps): ReactElement {
  // `filters.length` is the new filter.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [firstColumn] = table.columns;

  function replaceFilter(index: number, ...replacements: RowFilter[]): void {
    setOpenIndex(null);
    onChange(filters.toSpliced(index, 1, ...replacements));
  }

  return (
    <>
      {filters.map((filter, index) => (
        <AppliedFilterChip
          key={index}
          label={formatFilter(filter)}
          onEdit={() => setOpenIndex(index)}
          onRemove={() => replaceFilter(index)}
        />
      ))}
      <Chip
        icon={filters.length > 0 ? 'add' : 'funnel-outline'}
        label="Filter"
        accessibilityLabel="Add filter"
        onPress={() => setOpenIndex(filters.length)}
      />
      {openIndex !== null && firstColumn && (
        <FilterSheet
          table={table}
          filter={filters[openIndex] ?? createFilter(firstColumn)}
          onApply={(filter) => replaceFilter(openIndex, filter)}
          onRemove={openIndex < filters.length ? () => replaceFilter(openIndex) : undefined}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

interface AppliedFilterChipProps {
  label: string;
  onEdit: () => void;
  onRemove: () => void;
}

/** Looks like a selected Chip, with two touch targets. */
function AppliedFilterChip({ label, onEdit, onRemove }: AppliedFilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <View style={styles.capsule} />
      <Touchable aria-label={`Edit filter ${label}`} onPress={onEdit} style={styles.edit}>
        <Icon name="funnel" size="small" color="onPrimary" />
        <Text variant="labelStrong" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </Touchable>
      <Touchable aria-label={`Remove filter ${label}`} onPress={onRemove} style={styles.remove}>
        <Icon name="close" size="inline" color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: { height: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  capsule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: size.chip,
    borderRadius: radius.capsule,
    backgroundColor: colors.primary,
  },
  edit: {
    height: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingLeft: space.md,
  },
  remove: { width: size.touchTarget, height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
