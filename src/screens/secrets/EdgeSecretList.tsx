import type { ReactElement } from 'react';

import { fetchEdgeSecrets, type EdgeSecret } from '../../api/edgeFunctions';
import { Banner } from '../../components/Banner';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format/counts';
import { formatAge } from '../../format/dates';
import { matchesSearch } from '../../format/text';
import { useNow } from '../../hooks/useNow';
import { useProjectQuery } from '../../hooks/useProjectQuery';

export function EdgeSecretList({
  searchText,
  onClearSearch,
}: {
  searchText: string;
  onClearSearch: () => void;
}): ReactElement {
  const nowMs = useNow();
  const secretsQuery = useProjectQuery(['edgeFunctions', 'secrets'], fetchEdgeSecrets);

  function renderSecret({ name, updated_at }: EdgeSecret): ReactElement {
    const updatedAtMs = Date.parse(updated_at ?? '');
    const metadata = Number.isNaN(updatedAtMs) ? undefined : `updated ${formatAge(updatedAtMs, nowMs)}`;
    return <ListRow isTitleMono icon="flash-outline" title={name} metadata={metadata} />;
  }

  function renderSecrets(secrets: EdgeSecret[]): ReactElement {
    const items = secrets.filter(({ name }) => matchesSearch(searchText, name));
    return (
      <GroupedList
        sections={[{ key: 'edge', title: `Environment variables · ${formatCount(items.length)}`, items }]}
        getKey={({ name }) => name}
        renderItem={renderSecret}
        onRefresh={secretsQuery.refetch}
        footer={
          items.length > 0 && (
            <Banner
              icon="eye-off-outline"
              tone="neutral"
              title="Names only"
              message="The platform never returns these values. Change them with the Supabase CLI or dashboard."
            />
          )
        }
        empty={
          secrets.length > 0 ? (
            <NoMatchState noun="secrets" onClear={onClearSearch} />
          ) : (
            <EmptyState
              icon="flash-outline"
              title="No function secrets yet"
              message="Environment variables that you set with the Supabase CLI or dashboard show up here."
              action={{ label: 'Check again', onPress: () => void secretsQuery.refetch() }}
            />
          )
        }
      />
    );
  }

  return <QueryView query={secretsQuery}>{renderSecrets}</QueryView>;
}
