import type { IconName } from '../../components/Icon';
import { isManagedSchema } from '../../sql/managedSchemas';
import type { TableDefinition } from '../../sql/rows/tableDefinition';

export const TABLE_KINDS: Record<TableDefinition['kind'], { label: string; icon: IconName }> = {
  r: { label: 'table', icon: 'grid-outline' },
  p: { label: 'partitioned table', icon: 'layers-outline' },
  v: { label: 'view', icon: 'eye-outline' },
  m: { label: 'materialized view', icon: 'eye-outline' },
  f: { label: 'foreign table', icon: 'globe-outline' },
};

/** Why the rows of `table` cannot be changed, or null when they can. */
export function getReadOnlyReason(table: TableDefinition): string | null {
  const { schemaName, kind, isInherited, keyColumns, columns, declaredColumns } = table;
  if (isManagedSchema(schemaName)) {
    const secretNote = columns.length < declaredColumns.length ? ' Passwords, tokens and secrets are not loaded.' : '';
    return `The platform manages the ${schemaName} schema.${secretNote}`;
  }
  if (kind === 'v' || kind === 'm')
    return `This is a ${TABLE_KINDS[kind].label}. Change the tables that it reads from.`;
  if (isInherited) return 'Other tables inherit from this one, so its key may match more than one row.';
  if (keyColumns.length === 0) {
    return `This ${TABLE_KINDS[kind].label} has no primary key, so a change could hit more than one row.`;
  }
  return null;
}
