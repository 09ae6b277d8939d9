import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { fetchReferences } from '../../../api/rowRelations';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { formatReferenceCount } from '../../../format/deleteEffects';
import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { routes } from '../../../navigation/routes';
import type { Row } from '../../../sql/rows/cells';
import { formatTableName, getRelatedValues, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { getRowsKey } from '../tableQueries';

/** The links show at once; their counts follow. */
export function ReferencedBy({ table, row }: { table: TableDefinition; row: Row }): ReactElement | null {
  const { ref } = useProject();
  const relatedValues = table.references.map((reference) => getRelatedValues(table, row, reference));
  const { data: countedReferences } = useProjectQuery(
    getRowsKey(table, 'references', relatedValues),
    (client, signal) => fetchReferences(client, table, row, signal),
  );
  if (relatedValues.every((values) => values === null)) return null;

  return (
    <Group hasIcons title="Referenced by">
      {table.references.map((reference, index) => {
        const values = relatedValues[index];
        const rowCount = countedReferences?.[index]?.rowCount ?? null;
        const countSuffix = rowCount === null ? '' : ` · ${formatReferenceCount(rowCount)}`;
        return (
          values && (
            <ListRow
              key={index}
              isTitleMono
              icon="grid-outline"
              title={formatTableName(reference, table.schemaName)}
              metadata={`${reference.otherColumnNames.join(', ')}${countSuffix}`}
              onPress={() => router.push(routes.tableRows(ref, reference, values))}
            />
          )
        );
      })}
    </Group>
  );
}
