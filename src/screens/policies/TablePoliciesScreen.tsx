import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { Group } from '../../components/Group';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useIsWriteDisabled } from '../../hooks/useIsWriteDisabled';
import { useProject } from '../../hooks/useProject';
import { buildProjectRoute } from '../../navigation/routes';
import type { Policy } from '../../sql/policies/policyCatalog';
import type { TableName } from '../../sql/statement';
import { RowSecurityCard } from './RowSecurityCard';
import { SecuredTableView } from './SecuredTableView';

export function TablePoliciesScreen({ schemaName, tableName }: TableName): ReactElement {
  const project = useProject();
  const isWriteDisabled = useIsWriteDisabled();

  function openScreen(path: 'edit' | 'access', policyName?: string): void {
    router.push(buildProjectRoute(project.ref, `policies/${path}`, { schemaName, tableName, policyName }));
  }

  function renderPolicy(policy: Policy): ReactElement {
    return (
      <ListRow
        title={policy.name}
        metadata={`${policy.command} · ${policy.roles.join(', ') || 'public'}`}
        trailing={!policy.isPermissive && <Pill label="Restrictive" tone="warning" />}
        onPress={() => openScreen('edit', policy.name)}
      />
    );
  }

  return (
    <Screen title={tableName} subtitle={`${project.name} · ${schemaName}`}>
      <SecuredTableView schemaName={schemaName} tableName={tableName}>
        {(table, refetch) => (
          <>
            <GroupedList
              header={
                <>
                  <RowSecurityCard schemaName={schemaName} table={table} />
                  <Group>
                    <ListRow
                      icon="flask-outline"
                      title="Test access"
                      description="See the rows that a visitor or a user gets"
                      onPress={() => openScreen('access')}
                    />
                  </Group>
                </>
              }
              sections={[{ key: 'policies', title: `Policies · ${table.policies.length}`, items: table.policies }]}
              getKey={(policy) => policy.name}
              renderItem={renderPolicy}
              hasIcons={false}
              onRefresh={refetch}
              extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
              empty={
                <EmptyState
                  icon="shield-outline"
                  title="No policies yet"
                  message="A policy says which rows a role may read or change."
                />
              }
            />
            <FloatingButton
              icon="add"
              label="New policy"
              isDisabled={isWriteDisabled}
              onPress={() => openScreen('edit')}
            />
          </>
        )}
      </SecuredTableView>
    </Screen>
  );
}
