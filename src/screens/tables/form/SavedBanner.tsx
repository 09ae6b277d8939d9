import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { formatValue } from './fieldText';
import type { RowUpdate, SavedUpdate } from './useRowUpdate';

const MAX_VALUE_LENGTH = 40;

/** Reports the values as stored, which a trigger or a type's rounding can make differ from the typed ones. */
export function SavedBanner({ saved, update }: { saved: SavedUpdate; update: RowUpdate }): ReactElement {
  const { undo, write } = update;
  const lines = saved.changes.map(({ column, previousValue }) => {
    const values = [previousValue, saved.storedRow[column.index] ?? null];
    return `${column.name}: ${values.map((value) => formatValue(value, MAX_VALUE_LENGTH)).join(' → ')}`;
  });

  return (
    <Banner
      icon="checkmark-circle"
      tone="success"
      title={saved.isUndo ? 'Change undone' : 'Saved'}
      detail={lines.join('\n')}
      action={
        undo ? { label: 'Undo', isLoading: write.isPending, isDisabled: write.isDisabled, onPress: undo } : undefined
      }
    />
  );
}
