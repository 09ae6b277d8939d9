import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { UserReference } from '../../api/users';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { formatReferenceCount } from '../../format/deleteEffects';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import { formatTableName } from '../../sql/rows/tableDefinition';

export function UserReferences({ query }: { query: UseQueryResult<UserReference[]> }): ReactElement {
  const { ref } = useProject();
  const { data: references, error, refetch } = query;

  return (
    <>
      <Group title="Referenced by" hasIcons>
        {references === undefined && <ListRow icon="grid-outline" title={error ? 'Not loaded' : 'Counting rows…'} />}
        {references?.length === 0 && <ListRow title="No rows" description="No foreign key points to this user." />}
        {references?.map((reference) => (
          <ListRow
            key={JSON.stringify(reference)}
            isTitleMono
            icon="grid-outline"
            title={formatTableName(reference, 'public')}
            metadata={`${reference.columnName} · ${formatReferenceCount(reference.rowCount)}`}
            onPress={() => router.push(routes.tableRows(ref, reference, [[reference.columnName, reference.value]]))}
          />
        ))}
      </Group>
      {error && <ErrorBanner error={error} onRetry={refetch} />}
    </>
  );
}
