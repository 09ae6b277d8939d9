import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { MultiSelectField } from '../../components/MultiSelectField';
import { Sheet } from '../../components/Sheet';

interface ColumnSheetProps {
  columnNames: string[];
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
  onClose: () => void;
}

export function ColumnSheet({ columnNames, selectedNames, onChange, onClose }: ColumnSheetProps): ReactElement {
  return (
    <Sheet
      title="Columns"
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={{ label: 'Clear', isDisabled: selectedNames.length === 0, onPress: () => onChange([]) }}
          primary={{ label: 'Done', onPress: onClose }}
        />
      }
    >
      <MultiSelectField
        label="Choose none to get every column"
        options={columnNames}
        values={selectedNames}
        onChange={onChange}
      />
    </Sheet>
  );
}
