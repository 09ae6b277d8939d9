import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { fetchTableStorage } from '../../api/tableCatalog';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { formatBytes } from '../../format/bytes';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { routes } from '../../navigation/routes';
import {
  formatTableName,
  type CatalogColumn,
  type Relation,
  type TableDefinition,
} from '../../sql/rows/tableDefinition';
import type { TableName } from '../../sql/statement';
import { TABLE_KINDS } from './tableKinds';
import { TableLoader } from './TableLoader';
import { getCatalogKey, useTableRefresh } from './tableQueries';

export function StructureScreen(tableName: TableName): ReactElement {
  return <TableLoader {...tableName}>{(table) => <TableStructure table={table} />}</TableLoader>;
}

function describeColumn({ generation, defaultExpression, comment }: CatalogColumn): string | undefined {
  const source = generation === 'expression' ? 'Computed as' : 'Default';
  const lines = [
    comment,
    generation === 'identity' && 'Identity',
    defaultExpression && `${source} ${defaultExpression}`,
  ];
  return lines.filter(Boolean).join('\n') || undefined;
}

function TableStructure({ table }: { table: TableDefinition }): ReactElement {
  const { ref } = useProject();
  const refreshTable = useTableRefresh(table);
  const storageQuery = useProjectQuery(getCatalogKey(table, 'storage'), (client, signal) =>
    fetchTableStorage(client, table, signal),
  );
  const { kind, declaredColumns, constraints } = table;

  function renderRelations(title: string, relations: Relation[]): ReactElement | null {
    if (relations.length === 0) return null;
    return (
      <Group hasIcons title={`${title} · ${relations.length}`}>
        {relations.map((relation, index) => (
          <ListRow
            key={index}
            isTitleMono
            icon="grid-outline"
            title={formatTableName(relation, table.schemaName)}
            metadata={`${relation.otherColumnNames.join(', ')} = ${relation.columnNames.join(', ')}`}
            onPress={() => router.push(routes.tableStructure(ref, relation))}
          />
        ))}
      </Group>
    );
  }

  return (
    <Screen title={table.tableName} subtitle={`${table.schemaName} · ${TABLE_KINDS[kind].label}`}>
      <QueryView query={storageQuery}>
        {(storage) => (
          <ScrollBody onRefresh={refreshTable}>
            {table.comment !== null && (
              <Text variant="detail" color="onSurfaceVariant">
                {table.comment}
              </Text>
            )}
            <Group hasIcons>
              <ListRow icon="list-outline" title="Rows" onPress={() => router.push(routes.tableRows(ref, table))} />
              {(kind === 'r' || kind === 'p') && (
                <ListRow
                  icon="shield-checkmark-outline"
                  title="Policies"
                  trailing={!table.hasRowSecurity && <Pill label="RLS off" tone="warning" icon="lock-open" />}
                  onPress={() => router.push(routes.tablePolicies(ref, table))}
                />
              )}
              {storage && kind !== 'v' && kind !== 'f' && (
                <ListRow
                  icon="server-outline"
                  title={`Size ${formatBytes(storage.tableByteCount + storage.indexByteCount)}`}
                  metadata={`data ${formatBytes(storage.tableByteCount)} · indexes ${formatBytes(storage.indexByteCount)}`}
                />
              )}
            </Group>
            <Group title={`Columns · ${declaredColumns.length}`}>
              {declaredColumns.map((column) => (
                <ListRow
                  key={column.name}
                  isTitleMono
                  title={column.name}
                  metadata={`${column.typeLabel}${column.isNullable ? '' : ' · not null'}`}
                  description={describeColumn(column)}
                  trailing={
                    table.keyColumns.some(({ name }) => name === column.name) && (
                      <Pill label="Primary key" tone="warning" icon="key" />
                    )
                  }
                />
              ))}
            </Group>
            {storage && storage.indexes.length > 0 && (
              <Group title={`Indexes · ${storage.indexes.length}`}>
                {storage.indexes.map(({ name, definition, isValid, byteCount }) => (
                  <DetailRow
                    key={name}
                    label={`${name} · ${formatBytes(byteCount)}`}
                    value={definition}
                    trailing={!isValid && <Pill label="Invalid" tone="error" icon="alert-circle" />}
                  />
                ))}
              </Group>
            )}
            {constraints.length > 0 && (
              <Group title={`Constraints · ${constraints.length}`}>
                {constraints.map(({ name, definition }) => (
                  <DetailRow key={name} label={name} value={definition} />
                ))}
              </Group>
            )}
            {renderRelations('Points to', table.foreignKeys)}
            {renderRelations('Referenced by', table.references)}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
