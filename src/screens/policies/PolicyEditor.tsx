import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { SelectField } from '../../components/SelectField';
import { SqlPreview } from '../../components/SqlPreview';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import type { Policy } from '../../sql/policies/policyCatalog';
import {
  buildCreatePolicy,
  buildDropPolicy,
  buildEditPolicy,
  requiresReplacement,
} from '../../sql/policies/policyStatements';
import type { SqlStatement, TableName } from '../../sql/statement';
import { assertPolicyUnchanged } from './policyConflict';
import { PolicyFields } from './PolicyFields';
import { getPolicyFormValues, policyFormSchema } from './policyForm';
import { getPolicyTemplates } from './policyTemplates';
import { useSecuredTables } from './useSecuredTables';

const INVALIDATED_KEYS = [['catalog', 'policies'], ['advisors']];

export function PolicyEditor({ table, original }: { table: TableName; original: Policy | null }): ReactElement {
  const { client } = useProject();
  const tablesQuery = useSecuredTables(table.schemaName);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(policyFormSchema),
    defaultValues: getPolicyFormValues(original),
  });
  const values = useWatch({ control });
  const { dialog, leave } = useUnsavedChangesGuard(formState.isDirty);
  const templates = getPolicyTemplates(table);
  const dropConfirmation = {
    subject: `${table.schemaName}.${table.tableName}`,
    objectName: original?.name,
    level: 'always',
  } as const;

  function buildStatement(policy: Policy): SqlStatement {
    return original ? buildEditPolicy(table, original, policy) : buildCreatePolicy(table, policy);
  }

  const save = useWrite({
    async execute(policy: Policy) {
      if (original && requiresReplacement(original, policy)) await assertPolicyUnchanged(client, table, original);
      return client.executeSql(buildStatement(policy), z.unknown());
    },
    getConfirmation: (policy) =>
      original && requiresReplacement(original, policy)
        ? {
            ...dropConfirmation,
            title: 'Replace this policy?',
            message: 'This change drops the policy and creates it again, in one transaction.',
            sql: buildStatement(policy).query,
            actionLabel: 'Replace policy',
          }
        : null,
    invalidates: INVALIDATED_KEYS,
    onSuccess: () => leave(),
    // After a conflict, the form must reopen with the newer policy.
    onError: () => void tablesQuery.refetch(),
  });

  const drop = useWrite({
    execute: (name: string) => client.executeSql(buildDropPolicy(table, name), z.unknown()),
    getConfirmation: (name) => ({
      ...dropConfirmation,
      title: 'Drop this policy?',
      message: 'Who can reach these rows changes at once.',
      sql: buildDropPolicy(table, name).query,
      actionLabel: 'Drop policy',
    }),
    invalidates: INVALIDATED_KEYS,
    onSuccess: () => leave(),
  });

  const validPolicy = policyFormSchema.safeParse(values).data;
  const previewSql = validPolicy && buildStatement(validPolicy).query;

  return (
    <ScrollBody
      footer={
        <>
          <WriteStatus write={save} failureTitle="Couldn't save the policy" />
          <Button
            label={original ? 'Save policy' : 'Create policy'}
            isLoading={save.isPending}
            isDisabled={save.isDisabled || previewSql === ''}
            onPress={handleSubmit(save.run)}
          />
        </>
      }
    >
      {!original && (
        <SelectField
          label="Template"
          placeholder="Start from a template"
          options={templates.map(({ name, command }, index) => ({ value: index, label: name, metadata: command }))}
          value={undefined}
          onChange={(index) => reset(templates[index], { keepDefaultValues: true })}
        />
      )}
      <PolicyFields control={control} />
      {previewSql ? <SqlPreview sql={previewSql} /> : null}
      {drop.error && <WriteStatus write={drop} failureTitle="Couldn't drop the policy" />}
      {original && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Drop policy"
          isLoading={drop.isPending}
          isDisabled={drop.isDisabled}
          onPress={() => drop.run(original.name)}
        />
      )}
      {dialog}
    </ScrollBody>
  );
}
