import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { fetchReferencedLabel } from '../../../api/rowRelations';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { getRelatedValues, type Relation, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { size, space } from '../../../theme';
import { buildReferencedRowRoute } from '../tableRoutes';
import { getShownRow } from './rowDraft';
import type { RowForm } from './rowForm';

interface ReferenceLinkProps {
  table: TableDefinition;
  foreignKey: Relation;
  form: RowForm;
  /** Inside the field's box, after a short value. */
  isInline?: boolean;
}

/** Names and opens the row that the form's current values point to. */
export function ReferenceLink({ table, foreignKey, form, isInline }: ReferenceLinkProps): ReactElement | null {
  const { ref } = useProject();
  const relatedValues = useWatch({
    control: form.control,
    compute: ({ fields }) => getRelatedValues(table, getShownRow(fields), foreignKey),
  });
  const valuesKey = JSON.stringify(relatedValues);
  const isSettled = useDebouncedValue(valuesKey) === valuesKey;
  const { data: label } = useProjectQuery(
    ['rows', foreignKey.schemaName, foreignKey.tableName, 'label', valuesKey],
    async (client, signal) => relatedValues && fetchReferencedLabel(client, table, foreignKey, relatedValues, signal),
    { enabled: isSettled },
  );
  if (!relatedValues) return null;

  return (
    <Touchable
      role="link"
      aria-label={`Open ${label ?? 'the row'} in ${foreignKey.tableName}`}
      onPress={() => router.push(buildReferencedRowRoute(ref, foreignKey, relatedValues))}
      style={[styles.link, isInline ? styles.inline : styles.below]}
    >
      <Text variant="monoCode" color="accent" numberOfLines={1} style={styles.label}>
        {label ?? 'Open'}
      </Text>
      <Text variant="monoCode" color="accent">
        ↗
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  inline: { maxWidth: '42%', paddingLeft: space.xs },
  below: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -space.md, paddingHorizontal: space.xxs },
  label: { flexShrink: 1 },
});
