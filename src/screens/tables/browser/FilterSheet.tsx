import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import { getFilterOperators, type RowFilter } from '../../../sql/rows/rowFilters';
import { getColumn, type Column, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { space } from '../../../theme';
import { parseInput } from '../inputs/parseInput';
import { ValueInput } from '../inputs/ValueInput';
import type { ValueType } from '../inputs/valueType';
import { getColumnOptions } from './columnOptions';
import { getOperandType, OPERATOR_LABELS } from './filterInput';

export function createFilter(column: Column): RowFilter {
  return { columnName: column.name, operator: getFilterOperators(column)[0] ?? '=', value: '' };
}

interface FilterSheetProps {
  table: TableDefinition;
  filter: RowFilter;
  onApply: (filter: RowFilter) => void;
  /** Absent for a filter that is not applied yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function FilterSheet({ table, filter, onApply, onRemove, onClose }: FilterSheetProps): ReactElement {
  const { control, reset, setValue, setError, clearErrors, getValues } = useForm({ defaultValues: filter });
  const [columnName, operator] = useWatch({ control, name: ['columnName', 'operator'] });
  const column = getColumn(table, columnName);
  const operandType = getOperandType(column, operator);

  function applyFilter(): void {
    const parsed = operandType ? parseInput(operandType, getValues('value')) : { value: '' };
    if (parsed.error === undefined) onApply({ columnName, operator, value: parsed.value });
    else setError('value', { message: parsed.error });
  }

  return (
    <Sheet
      title={onRemove ? 'Edit filter' : 'Add filter'}
      subtitle={table.tableName}
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={onRemove ? { label: 'Remove filter', onPress: onRemove } : { label: 'Cancel', onPress: onClose }}
          primary={{ label: 'Apply', onPress: applyFilter }}
        />
      }
    >
      <SelectField
        isMono
        label="Column"
        options={getColumnOptions(table)}
        value={columnName}
        onChange={(name) => reset(createFilter(getColumn(table, name)))}
      />
      <Field label="Condition">
        <View style={styles.operators}>
          {getFilterOperators(column).map((option) => (
            <Chip
              key={option}
              label={OPERATOR_LABELS[option]}
              isSelected={option === operator}
              onPress={() => setValue('operator', option)}
            />
          ))}
        </View>
      </Field>
      {operandType && (
        <OperandField control={control} type={operandType} onEdit={() => clearErrors()} onSubmit={applyFilter} />
      )}
    </Sheet>
  );
}

interface OperandFieldProps {
  control: Control<RowFilter>;
  type: ValueType;
  onEdit: () => void;
  onSubmit: () => void;
}

function OperandField({ control, type, onEdit, onSubmit }: OperandFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'value', rules: { onChange: onEdit } });
  return (
    <ValueInput
      type={type}
      label="Value"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({ operators: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
