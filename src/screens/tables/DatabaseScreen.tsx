import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryView } from '../../components/QueryView';
import { SchemaPicker } from '../../components/SchemaPicker';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { ToolTile, ToolTileRow } from '../../components/ToolTile';
import { matchesSearch } from '../../format/text';
import { useProject } from '../../hooks/useProject';
import { useTableList, type TableSummary } from '../../hooks/useTableList';
import { routes } from '../../navigation/routes';
import { WorkspaceScreen } from '../../navigation/WorkspaceScreen';
import { TableRow } from './TableRow';

export function DatabaseScreen(): ReactElement {
  const { ref } = useProject();
  const [schemaName, setSchemaName] = useState('public');
  const [searchText, setSearchText] = useState('');
  const tablesQuery = useTableList(schemaName);

  function renderTables(tables: TableSummary[]): ReactElement {
    const items = tables.filter((table) => matchesSearch(searchText, table.name));
    return (
      <GroupedList
        sections={[{ key: schemaName, title: `Tables · ${items.length}`, items }]}
        getKey={(table) => table.name}
        renderItem={(table) => <TableRow schemaName={schemaName} table={table} />}
        onRefresh={tablesQuery.refetch}
        empty={
          tables.length > 0 ? (
            <NoMatchState noun="tables" onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="grid-outline"
              title="No tables yet"
              message={`Tables and views in ${schemaName} show up here.`}
              action={{ label: 'Create one with SQL', onPress: () => router.push(routes.sqlEditor(ref)) }}
            />
          )
        }
      />
    );
  }

  return (
    <WorkspaceScreen title="Database">
      <Toolbar>
        <ToolTileRow>
          <ToolTile
            label="Schema view"
            icon="git-network-outline"
            onPress={() => router.push(routes.schemaView(ref, schemaName))}
          />
          <ToolTile
            label="SQL editor"
            icon="terminal-outline"
            requiresPro
            onPress={() => router.push(routes.sqlEditor(ref))}
          />
        </ToolTileRow>
        <ToolTileRow>
          <ToolTile
            label="Functions"
            icon="code-working-outline"
            onPress={() => router.push(routes.functions(ref, schemaName))}
          />
          <ToolTile
            label="Triggers"
            icon="flash-outline"
            onPress={() => router.push(routes.triggers(ref, schemaName))}
          />
          <ToolTile
            label="Extensions"
            icon="extension-puzzle-outline"
            onPress={() => router.push(routes.extensions(ref))}
          />
        </ToolTileRow>
      </Toolbar>
      <Toolbar>
        <SearchField
          label="Search tables"
          value={searchText}
          onChangeText={setSearchText}
          accessory={<SchemaPicker value={schemaName} onChange={setSchemaName} />}
        />
      </Toolbar>
      <QueryView query={tablesQuery}>{renderTables}</QueryView>
    </WorkspaceScreen>
  );
}
