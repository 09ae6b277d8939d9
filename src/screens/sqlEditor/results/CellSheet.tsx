import type { ReactElement } from 'react';

import { JsonViewer } from '../../../components/JsonViewer';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatCount, formatQuantity } from '../../../format/counts';

interface CellSheetProps {
  columnName: string;
  rowIndex: number;
  value: string | null;
  onClose: () => void;
}

export function CellSheet({ columnName, rowIndex, value, onClose }: CellSheetProps): ReactElement {
  const rowLabel = `Row ${formatCount(rowIndex + 1)}`;
  return (
    <Sheet
      title={columnName}
      subtitle={value ? `${rowLabel} · ${formatQuantity(value.length, 'character')}` : rowLabel}
      onClose={onClose}
    >
      {value ? (
        <JsonViewer text={value} />
      ) : (
        <Text variant="detail" color="onSurfaceVariant">
          {value === null ? 'This value is NULL.' : 'This value is an empty text, not NULL.'}
        </Text>
      )}
    </Sheet>
  );
}
