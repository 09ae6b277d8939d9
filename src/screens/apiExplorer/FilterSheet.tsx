import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/FormTextField';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { filterSchema, getOperator, OPERATOR_NAMES, type RestFilter } from './restFilters';

const OPERATOR_OPTIONS = OPERATOR_NAMES.map((value) => ({ value, label: getOperator(value).label }));

interface FilterSheetProps {
  columnNames: string[];
  /** Absent for a new filter. */
  filter?: RestFilter;
  onSave: (filter: RestFilter) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function FilterSheet({ columnNames, filter, onSave, onRemove, onClose }: FilterSheetProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm<RestFilter>({
    resolver: zodResolver(filterSchema),
    defaultValues: filter ?? { columnName: columnNames[0] ?? '', operatorName: 'eq', value: '' },
  });
  const [columnName, operatorName] = useWatch({ control, name: ['columnName', 'operatorName'] });
  const { valueHelp } = getOperator(operatorName);

  return (
    <Sheet
      title={filter ? 'Edit filter' : 'New filter'}
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={filter ? { label: 'Remove', onPress: onRemove } : { label: 'Cancel', onPress: onClose }}
          primary={{ label: 'Apply filter', onPress: () => void handleSubmit(onSave)() }}
        />
      }
    >
      <SelectField
        isMono
        label="Column"
        options={columnNames.map((name) => ({ value: name, label: name }))}
        value={columnName}
        onChange={(value) => setValue('columnName', value)}
      />
      <SelectField
        label="Condition"
        options={OPERATOR_OPTIONS}
        value={operatorName}
        onChange={(value) => setValue('operatorName', value)}
      />
      {valueHelp !== undefined && (
        <FormTextField
          isCode
          control={control}
          name="value"
          label="Value"
          help={valueHelp}
          multiline={operatorName === 'in'}
        />
      )}
    </Sheet>
  );
}
