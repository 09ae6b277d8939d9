import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { formatBytes } from '../../format/bytes';
import { formatCompactCount } from '../../format/counts';
import { useProject } from '../../hooks/useProject';
import type { TableSummary } from '../../hooks/useTableList';
import { routes } from '../../navigation/routes';
import { isManagedSchema } from '../../sql/managedSchemas';
import { TABLE_KINDS } from './tableKinds';

export function TableRow({ schemaName, table }: { schemaName: string; table: TableSummary }): ReactElement {
  const project = useProject();
  const { name, kind, estimatedRowCount, byteCount, hasRowSecurity, hasPrimaryKey } = table;
  const isBaseTable = kind === 'r' || kind === 'p';
  const isManaged = isManagedSchema(schemaName);

  function renderPill(): ReactElement | null {
    if (isBaseTable && !hasRowSecurity && !isManaged) return <Pill label="RLS off" tone="warning" icon="lock-open" />;
    return hasPrimaryKey && !isManaged ? null : <Pill label="Read-only" />;
  }

  return (
    <ListRow
      isTitleMono
      icon={TABLE_KINDS[kind].icon}
      title={name}
      metadata={
        isBaseTable && estimatedRowCount && byteCount
          ? `~${formatCompactCount(estimatedRowCount)} ${estimatedRowCount === 1 ? 'row' : 'rows'} · ${formatBytes(byteCount)}`
          : TABLE_KINDS[kind].label
      }
      trailing={renderPill()}
      onPress={() => router.push(routes.tableRows(project.ref, { schemaName, tableName: name }))}
    />
  );
}
