import { memo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { isPreview, type ColumnValues } from '../../../sql/rows/cells';
import { findForeignKey, getColumn, type Column, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { NullToggle } from '../inputs/NullToggle';
import { ValueInput } from '../inputs/ValueInput';
import { getReadOnlyReason } from '../tableKinds';
import { ColumnLabel } from './ColumnLabel';
import { FieldMenu } from './FieldMenu';
import { getColumnHelp, getPlaceholder } from './fieldText';
import { LockedField } from './LockedField';
import { ReferenceLink } from './ReferenceLink';
import { ReferencePicker } from './ReferencePicker';
import { applyTypedText, createFieldDraft, findFieldError, getLoadedRow, isEdited, type FieldDraft } from './rowDraft';
import { getFields, type RowForm } from './rowForm';

interface RowFieldsProps {
  table: TableDefinition;
  form: RowForm;
  isNewRow?: boolean;
}

/** Each field subscribes to its own value, so neither typing nor the screen's change count re-renders the others. */
export const RowFields = memo(function RowFields(props: RowFieldsProps): ReactElement {
  return (
    <>
      {props.table.columns.map((column) => (
        <RowField key={column.name} {...props} column={column} />
      ))}
    </>
  );
});

function RowField({ table, form, column, isNewRow = false }: RowFieldsProps & { column: Column }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);
  const {
    field: { ref, value: draft, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: `fields.${column.index}`,
    rules: { validate: (value: FieldDraft) => findFieldError(column, value) },
  });
  const { name } = column;
  const foreignKey = findForeignKey(table, column);
  const linkProps = foreignKey && { table, foreignKey, form };

  if (column.generation || isPreview(draft.cell) || getReadOnlyReason(table)) {
    return (
      <LockedField
        table={table}
        column={column}
        cell={draft.cell}
        placeholder={getPlaceholder(column, draft)}
        getRow={() => getLoadedRow(getFields(form))}
        onLoadFullValue={(cell) => onChange(createFieldDraft(cell))}
      >
        {linkProps && <ReferenceLink {...linkProps} />}
      </LockedField>
    );
  }

  function setColumnValues(columnValues: ColumnValues): void {
    for (const [columnName, text] of columnValues) {
      const { index, generation } = getColumn(table, columnName);
      const path = `fields.${index}` as const;
      if (!generation) form.setValue(path, { ...form.getValues(path), mode: 'text', text }, { shouldValidate: true });
    }
  }

  const isMarked = !isNewRow && isEdited(draft);
  const hasInlineLink = column.kind === 'integer';
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View>
      <ValueInput
        ref={ref}
        type={column}
        label={name}
        labelContent={<ColumnLabel table={table} column={column} isEdited={isMarked} />}
        help={getColumnHelp(table, column)}
        error={error?.message}
        borderColor={isMarked ? 'warning' : undefined}
        value={draft.mode === 'text' ? draft.text : ''}
        placeholder={getPlaceholder(column, draft)}
        onChangeText={(text) => onChange(applyTypedText(column, draft, text, isNewRow))}
        onBlur={onBlur}
        trailing={
          <>
            {draft.mode === 'null' && (
              <NullToggle isNull label={name} onChange={() => onChange({ ...draft, mode: 'text' })} />
            )}
            {linkProps && hasInlineLink && <ReferenceLink isInline {...linkProps} />}
            {foreignKey && (
              <IconButton
                isPlain
                icon="search-outline"
                label={`Choose ${name}`}
                onPress={() => setOpenSheet('picker')}
              />
            )}
            <IconButton
              isPlain
              icon="ellipsis-vertical"
              label={`Options for ${name}`}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      {linkProps && !hasInlineLink && <ReferenceLink {...linkProps} />}
      {openSheet === 'menu' && (
        <FieldMenu column={column} draft={draft} isNewRow={isNewRow} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'picker' && foreignKey && (
        <ReferencePicker foreignKey={foreignKey} onPick={setColumnValues} onClose={closeSheet} />
      )}
    </View>
  );
}
