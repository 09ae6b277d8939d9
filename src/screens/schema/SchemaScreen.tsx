import { router, Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { SchemaPicker } from '../../components/SchemaPicker';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import { ControlBar } from './ControlBar';
import { DiagramSkeleton } from './DiagramSkeleton';
import { SchemaExplorer } from './SchemaExplorer';
import { describeGraph } from './schemaText';
import { useArrangedGraph } from './useArrangedGraph';

export function SchemaScreen({ initialSchemaName }: { initialSchemaName: string }): ReactElement {
  const project = useProject();
  const [schemaName, setSchemaName] = useState(initialSchemaName);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const graphQuery = useArrangedGraph(schemaName);
  const graph = graphQuery.data?.graph;
  const hasTables = graph !== undefined && graph.tables.length > 0;
  const schemaPicker = <SchemaPicker value={schemaName} onChange={setSchemaName} />;

  return (
    <Screen
      isFullWidth
      title="Schema view"
      subtitle={hasTables ? describeGraph(schemaName, graph) : schemaName}
      actions={
        <IconButton icon="search" label="Search" isDisabled={!hasTables} onPress={() => setIsSearchOpen(true)} />
      }
    >
      {/* From iOS 26 a swipe anywhere goes back by default, which would compete with panning. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <QueryView query={graphQuery} skeleton={<DiagramSkeleton />}>
        {(arrangedGraph) =>
          hasTables ? (
            <SchemaExplorer
              key={schemaName}
              arrangedGraph={arrangedGraph}
              schemaPicker={schemaPicker}
              isSearchOpen={isSearchOpen}
              onCloseSearch={() => setIsSearchOpen(false)}
            />
          ) : (
            <EmptyState
              icon="git-network-outline"
              title="Nothing to draw yet"
              message={`Tables and views in ${schemaName} show up here, with lines for their foreign keys.`}
              action={{ label: 'Create a table with SQL', onPress: () => router.push(routes.sqlEditor(project.ref)) }}
            />
          )
        }
      </QueryView>
      {!hasTables && <ControlBar>{schemaPicker}</ControlBar>}
    </Screen>
  );
}
