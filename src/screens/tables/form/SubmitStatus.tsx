import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { isFieldError } from '../../../api/rowWriteError';
import { CodeBox } from '../../../components/CodeBox';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WriteStatus } from '../../../components/WriteStatus';
import { useProject } from '../../../hooks/useProject';
import type { WriteState } from '../../../hooks/useWrite';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { size, space } from '../../../theme';
import type { RowForm } from './rowForm';

interface SubmitStatusProps {
  table: TableDefinition;
  form: RowForm;
  write: WriteState;
  failureTitle: string;
  /** Called on demand, so that typing does not re-render this. */
  buildSql: () => string;
}

/**
 * What stands above the submit button: the project and its statement, or the fields to correct. An error that is on a
 * field takes one line here, since a banner above the keyboard would cover that field.
 */
export function SubmitStatus({ table, form, write, failureTitle, buildSql }: SubmitStatusProps): ReactElement {
  const project = useProject();
  const { errors } = useFormState({ control: form.control });
  const [sql, setSql] = useState<string | null>(null);
  const invalidNames = table.columns.filter(({ index }) => errors.fields?.[index]).map(({ name }) => name);
  const fieldError = isFieldError(write.error) && invalidNames.length > 0 ? write.error : null;
  const linkLabel = fieldError ? 'Details' : 'Show SQL';

  return (
    <>
      {!isFieldError(write.error) && <WriteStatus write={write} failureTitle={failureTitle} />}
      <Touchable onPress={() => setSql(`${buildSql()};`)} style={styles.line}>
        {invalidNames.length > 0 ? (
          <Text variant="label" color="error" numberOfLines={1} style={styles.summary}>
            {`${fieldError ? `${failureTitle}. ` : ''}Check ${invalidNames.join(', ')}.`}
          </Text>
        ) : (
          <Text variant="label" color="onSurfaceMuted" numberOfLines={1} style={styles.summary}>
            Runs on <Text variant="monoSmall">{project.name}</Text>
          </Text>
        )}
        <Text variant="labelStrong" color="accent">
          {linkLabel}
        </Text>
      </Touchable>
      {sql !== null && (
        <Sheet title={fieldError ? failureTitle : 'What will run'} subtitle={project.name} onClose={() => setSql(null)}>
          {fieldError && <ErrorBanner error={fieldError} />}
          <CodeBox code={sql} copyLabel="Copy SQL" />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
    paddingHorizontal: space.xxs,
  },
  summary: { flex: 1 },
});
