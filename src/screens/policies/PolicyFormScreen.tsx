import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { Policy } from '../../sql/policies/policyCatalog';
import type { TableName } from '../../sql/statement';
import { PolicyEditor } from './PolicyEditor';
import { SecuredTableView } from './SecuredTableView';

export function PolicyFormScreen({ policyName, ...table }: TableName & { policyName?: string }): ReactElement {
  return (
    <Screen
      title={policyName === undefined ? 'New policy' : 'Edit policy'}
      subtitle={`${table.schemaName}.${table.tableName}`}
    >
      <SecuredTableView {...table}>
        {({ policies }) =>
          policyName === undefined ? (
            <PolicyEditor table={table} original={null} />
          ) : (
            <ExistingPolicyEditor table={table} policy={policies.find(({ name }) => name === policyName)} />
          )
        }
      </SecuredTableView>
    </Screen>
  );
}

/** Keeps the policy as first loaded, so that a refetch neither discards typed input nor counts as an edit. */
function ExistingPolicyEditor({ table, policy }: { table: TableName; policy: Policy | undefined }): ReactElement {
  const [original] = useState(policy);
  if (!original)
    return <EmptyState icon="help-circle-outline" title="Policy not found" message="It was dropped or renamed." />;
  return <PolicyEditor table={table} original={original} />;
}
