import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CodeBox } from '../../../components/CodeBox';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useProject } from '../../../hooks/useProject';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { size, space } from '../../../theme';
import type { RowForm } from './rowForm';

interface SubmitNoticeProps {
  table: TableDefinition;
  form: RowForm;
  /** Called on demand, so that typing does not re-render this. */
  buildSql: () => string;
}

/** The line above the submit button: the project and the statement, or the invalid fields, which may be off screen. */
export function SubmitNotice({ table, form, buildSql }: SubmitNoticeProps): ReactElement {
  const project = useProject();
  const { errors } = useFormState({ control: form.control });
  const [sql, setSql] = useState<string | null>(null);
  const invalidNames = table.columns
    .filter(({ index }) => errors.fields?.[index]?.type === 'validate')
    .map(({ name }) => name);

  if (invalidNames.length > 0) {
    return (
      <Text variant="label" color="error" numberOfLines={2} isCentered>
        Check {invalidNames.join(', ')}
      </Text>
    );
  }
  return (
    <>
      <Touchable aria-label="Show SQL" onPress={() => setSql(`${buildSql()};`)} style={styles.line}>
        <Text variant="label" color="onSurfaceMuted" numberOfLines={1} style={styles.project}>
          Runs on <Text variant="monoSmall">{project.name}</Text>
        </Text>
        <Text variant="labelStrong" color="accent">
          Show SQL
        </Text>
      </Touchable>
      {sql !== null && (
        <Sheet title="What will run" subtitle={project.name} onClose={() => setSql(null)}>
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
  project: { flex: 1 },
});
