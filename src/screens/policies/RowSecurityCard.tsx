import type { ReactElement } from 'react';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Group } from '../../components/Group';
import { SwitchRow } from '../../components/SwitchRow';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import type { SecuredTable } from '../../sql/policies/policyCatalog';
import { buildSetRowSecurity } from '../../sql/policies/policyStatements';
import type { Confirmation } from '../../state/confirmation';
import { useIsSchemaExposed } from './useSecuredTables';

export function RowSecurityCard({ schemaName, table }: { schemaName: string; table: SecuredTable }): ReactElement {
  const { client } = useProject();
  const isExposed = useIsSchemaExposed(schemaName) && table.hasApiGrant;
  const tableName = { schemaName, tableName: table.name };
  const hasPermissivePolicy = table.policies.some((policy) => policy.isPermissive);

  function getConfirmation(isEnabled: boolean): Confirmation | null {
    const common = {
      subject: `${schemaName}.${table.name}`,
      sql: buildSetRowSecurity(tableName, isEnabled).query,
      objectName: table.name,
      level: 'if_enabled',
    } as const;
    if (!isEnabled) {
      return {
        ...common,
        title: 'Turn off row level security?',
        message: 'Its policies stop applying at once. Every role with a grant can then reach every row.',
        actionLabel: 'Turn off',
      };
    }
    if (hasPermissivePolicy) return null;
    return {
      ...common,
      title: 'Lock this table?',
      message: 'No policy allows access yet, so your app loses access to every row at once.',
      actionLabel: 'Turn on',
    };
  }

  const setRowSecurity = useWrite({
    execute: (isEnabled: boolean) => client.executeSql(buildSetRowSecurity(tableName, isEnabled), z.unknown()),
    getConfirmation,
    invalidates: [['catalog'], ['advisors']],
  });

  return (
    <>
      <Group>
        <SwitchRow
          icon="shield-checkmark-outline"
          title="Row level security"
          description={
            table.isOwned
              ? 'Policies decide which rows each role can reach'
              : 'The platform owns this table and sets this'
          }
          value={table.hasRowSecurity}
          isDisabled={!table.isOwned || setRowSecurity.isDisabled || setRowSecurity.isPending}
          onChange={setRowSecurity.run}
        />
      </Group>
      <WriteStatus write={setRowSecurity} failureTitle="Couldn't change row level security" />
      {!table.hasRowSecurity && isExposed && (
        <Banner
          icon="lock-open-outline"
          tone="error"
          title="This table is exposed"
          message="Row level security is off, so your API gives out every row that its grants allow."
        />
      )}
      {!table.hasRowSecurity && !isExposed && table.policies.length > 0 && (
        <Banner
          icon="lock-open-outline"
          title="These policies do not apply"
          message="Turn on row level security to enforce them."
        />
      )}
      {table.hasRowSecurity && !hasPermissivePolicy && (
        <Banner
          icon="lock-closed-outline"
          title="No policy allows access"
          message="Your app's users cannot read or change any row."
        />
      )}
    </>
  );
}
