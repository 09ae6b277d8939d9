import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { formatBytes } from '../../format/bytes';
import { formatCompactCount } from '../../format/counts';
import { useProject } from '../../hooks/useProject';
import type { TableSummary } from '../../hooks/useTableList';
import { routes } from '../../navigation/routes';
import { isManagedSchema } from '../../sql/managedSchemas';

const KINDS: Record<TableSummary['kind'], { label: string; icon: IconName }> = {
  r: { label: 'table', icon: 'grid-outline' },
  p: { label: 'partitioned table', icon: 'layers-outline' },
  v: { label: 'view', icon: 'eye-outline' },
  m: { label: 'materialized view', icon: 'eye-outline' },
  f: { label: 'foreign table', icon: 'globe-outline' },
};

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
      icon={KINDS[kind].icon}
      title={name}
      metadata={
        isBaseTable && estimatedRowCount && byteCount
          ? `~${formatCompactCount(estimatedRowCount)} rows · ${formatBytes(byteCount)}`
          : KINDS[kind].label
      }
      trailing={renderPill()}
      onPress={() => router.push(routes.tableRows(project.ref, { schemaName, tableName: name }))}
    />
  );
}
