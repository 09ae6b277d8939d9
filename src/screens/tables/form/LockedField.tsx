import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fetchFullValue } from '../../../api/tableRows';
import { Button } from '../../../components/Button';
import { CodeBox } from '../../../components/CodeBox';
import { CopyButton } from '../../../components/CopyButton';
import { describeError } from '../../../components/errorDescription';
import { Field, FieldBox } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatBytes } from '../../../format/bytes';
import { useProject } from '../../../hooks/useProject';
import { isPreview, MAX_VALUE_BYTE_COUNT, type Cell, type Row } from '../../../sql/rows/cells';
import type { Column, TableDefinition } from '../../../sql/rows/tableDefinition';
import { fontFamily, space } from '../../../theme';
import { getReadOnlyReason } from '../tableKinds';
import { ColumnLabel } from './ColumnLabel';
import { getColumnHelp } from './fieldText';

/** A longer value is shown in a code box, or cut to this length when it is a preview. */
const MAX_INLINE_LENGTH = 200;

interface LockedFieldProps {
  table: TableDefinition;
  column: Column;
  cell: Cell;
  /** Shown in place of NULL. */
  placeholder?: string;
  getRow: () => Row;
  onLoadFullValue: (cell: Cell) => void;
  children?: ReactNode;
}

/** A value that cannot be edited: it is generated, in a read-only table, or a preview. */
export function LockedField({
  table,
  column,
  cell,
  placeholder = 'NULL',
  getRow,
  onLoadFullValue,
  children,
}: LockedFieldProps): ReactElement {
  const { client } = useProject();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: () => fetchFullValue(client, table, getRow(), column),
    onSuccess: (fullCell) => onLoadFullValue(fullCell),
  });
  // In a read-only table a banner speaks for all fields.
  const isTableWritable = getReadOnlyReason(table) === null;
  const byteCount = isPreview(cell) ? cell.byteCount : null;
  const isTooLarge = byteCount !== null && byteCount > MAX_VALUE_BYTE_COUNT;
  const text = isPreview(cell) ? `${cell.preview.slice(0, MAX_INLINE_LENGTH)}…` : cell;

  return (
    <Field
      label={column.name}
      labelContent={<ColumnLabel table={table} column={column} />}
      help={
        isTooLarge
          ? `This value is ${formatBytes(byteCount)}. Values over 1 MB are read-only, and only their start is shown.`
          : getColumnHelp(table, column)
      }
      error={error ? describeError(error).title : undefined}
    >
      {typeof cell === 'string' && cell.length > MAX_INLINE_LENGTH ? (
        <CodeBox language="text" code={cell} copyLabel={`Copy ${column.name}`} />
      ) : (
        <FieldBox>
          <Text
            selectable
            variant="monoInput"
            color={isTableWritable || !text ? 'onSurfaceMuted' : 'onSurface'}
            style={[styles.value, !text && styles.placeholder]}
          >
            {text === '' ? 'empty' : (text ?? placeholder)}
          </Text>
          {isTableWritable && (
            <View style={styles.lock}>
              <Icon name="lock-closed" size="small" color="onSurfaceMuted" />
            </View>
          )}
          {typeof cell === 'string' && <CopyButton label={`Copy ${column.name}`} text={cell} />}
        </FieldBox>
      )}
      {byteCount !== null && !isTooLarge && (
        <Button
          isCompact
          variant="secondary"
          icon="download-outline"
          label={`Load all ${formatBytes(byteCount)}`}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      )}
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.md - 1, paddingRight: space.xs },
  placeholder: { fontFamily: fontFamily.monoItalic },
  lock: { paddingHorizontal: space.lg },
});
