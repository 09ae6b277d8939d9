import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { fetchEdgeFunctions, type EdgeFunction } from '../../api/edgeFunctions';
import { EdgeFunctionStatusPill } from '../../components/EdgeFunctionStatusPill';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { ToolTile, ToolTileRow } from '../../components/ToolTile';
import { formatCount } from '../../format/counts';
import { formatAge } from '../../format/dates';
import { matchesSearch } from '../../format/text';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { buildProjectRoute } from '../../navigation/routes';
import { WorkspaceScreen } from '../../navigation/WorkspaceScreen';

export function ApiScreen(): ReactElement {
  const { ref } = useProject();
  const nowMs = useNow();
  const [searchText, setSearchText] = useState('');
  const functionsQuery = useProjectQuery(['edgeFunctions', 'list'], fetchEdgeFunctions);

  function openRoute(path: string, params?: { slug: string }): void {
    router.push(buildProjectRoute(ref, path, params));
  }

  function renderFunction({ slug, version, status, updated_at }: EdgeFunction): ReactElement {
    return (
      <ListRow
        isTitleMono
        icon="flash-outline"
        title={slug}
        metadata={`v${version} · ${formatAge(updated_at, nowMs)}`}
        trailing={status !== 'ACTIVE' && <EdgeFunctionStatusPill status={status} />}
        onPress={() => openRoute('edge-function', { slug })}
      />
    );
  }

  function renderFunctions(edgeFunctions: EdgeFunction[]): ReactElement {
    const items = edgeFunctions.filter(({ slug, name }) => matchesSearch(searchText, slug, name));
    return (
      <GroupedList
        sections={[{ key: 'functions', title: `Edge functions · ${formatCount(items.length)}`, items }]}
        getKey={({ id }) => id}
        renderItem={renderFunction}
        onRefresh={functionsQuery.refetch}
        empty={
          edgeFunctions.length > 0 ? (
            <NoMatchState noun="functions" onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="flash-outline"
              title="No edge functions yet"
              message="Functions that you deploy from the Supabase CLI or dashboard show up here."
              action={{ label: 'Check again', onPress: () => void functionsQuery.refetch() }}
            />
          )
        }
      />
    );
  }

  return (
    <WorkspaceScreen title="API">
      <Toolbar>
        <ToolTileRow>
          <ToolTile label="Explorer" icon="compass-outline" requiresPro onPress={() => openRoute('api-explorer')} />
          <ToolTile label="Keys" icon="key-outline" requiresPro onPress={() => openRoute('api-keys')} />
          <ToolTile label="Secrets" icon="lock-closed-outline" onPress={() => openRoute('secrets')} />
        </ToolTileRow>
      </Toolbar>
      <Toolbar>
        <SearchField label="Search edge functions" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <QueryView query={functionsQuery}>{renderFunctions}</QueryView>
    </WorkspaceScreen>
  );
}
