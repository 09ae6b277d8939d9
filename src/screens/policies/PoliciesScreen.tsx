import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { SchemaPicker } from '../../components/SchemaPicker';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { formatQuantity } from '../../format/counts';
import { matchesSearch } from '../../format/text';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import type { SecuredTable } from '../../sql/policies/policyCatalog';
import { useIsSchemaExposed, useSecuredTables } from './useSecuredTables';

export function PoliciesScreen(): ReactElement {
  const project = useProject();
  const [schemaName, setSchemaName] = useState('public');
  const [searchText, setSearchText] = useState('');
  const tablesQuery = useSecuredTables(schemaName);
  const isSchemaExposed = useIsSchemaExposed(schemaName);

  function renderPill({ hasRowSecurity, hasApiGrant, policies }: SecuredTable): ReactElement | null {
    if (hasRowSecurity) return policies.length === 0 ? <Pill label="Locked" icon="lock-closed" /> : null;
    return isSchemaExposed && hasApiGrant ? (
      <Pill label="Exposed" tone="error" icon="lock-open" />
    ) : (
      <Pill label="RLS off" tone="warning" icon="lock-open" />
    );
  }

  function renderTables(tables: SecuredTable[]): ReactElement {
    const matches = tables.filter((table) =>
      matchesSearch(searchText, table.name, ...table.policies.map(({ name }) => name)),
    );
    const unprotectedTables = matches.filter((table) => !table.hasRowSecurity);
    const protectedTables = matches.filter((table) => table.hasRowSecurity);
    return (
      <GroupedList
        sections={[
          { key: 'off', title: `Row level security off · ${unprotectedTables.length}`, items: unprotectedTables },
          { key: 'on', title: `Row level security on · ${protectedTables.length}`, items: protectedTables },
        ]}
        getKey={(table) => table.name}
        renderItem={(table) => (
          <ListRow
            isTitleMono
            icon={table.hasRowSecurity ? 'shield-checkmark-outline' : 'shield-outline'}
            title={table.name}
            metadata={formatQuantity(table.policies.length, 'policy', 'policies')}
            trailing={renderPill(table)}
            onPress={() => router.push(routes.tablePolicies(project.ref, { schemaName, tableName: table.name }))}
          />
        )}
        onRefresh={tablesQuery.refetch}
        empty={
          tables.length > 0 ? (
            <NoMatchState noun="tables" onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="shield-outline"
              title="No tables here"
              message="Policies belong to tables. Choose another schema, such as storage for files."
            />
          )
        }
      />
    );
  }

  return (
    <Screen title="Policies" subtitle={project.name}>
      <Toolbar>
        <SearchField
          label="Search policies"
          value={searchText}
          onChangeText={setSearchText}
          accessory={<SchemaPicker value={schemaName} onChange={setSchemaName} />}
        />
      </Toolbar>
      <QueryView query={tablesQuery}>{renderTables}</QueryView>
    </Screen>
  );
}
