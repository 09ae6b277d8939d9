import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/FormTextField';
import { Group } from '../../components/Group';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SqlPreview } from '../../components/SqlPreview';
import { SwitchRow } from '../../components/SwitchRow';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useRoles } from '../../hooks/useRoles';
import { useWrite } from '../../hooks/useWrite';
import { routes } from '../../navigation/routes';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { useServices } from '../../services/ServicesContext';
import { isManagedRole, type Role } from '../../sql/roles/roleCatalog';
import { buildDropRole, buildSaveRole, DEFAULT_ROLE_SETTINGS, ROLE_ATTRIBUTES } from '../../sql/roles/roleStatements';
import { computeScramVerifier } from '../../sql/roles/scramVerifier';
import { dropRole } from './roleChanges';
import { getRoleFormValues, roleFormSchema, type RoleFormOutput } from './roleForm';
import { ATTRIBUTE_LABELS } from './roleLabels';
import { RoleView } from './RoleView';

const SALT_BYTE_COUNT = 16;
const PASSWORD_MASK = '********';

export function RoleFormScreen({ roleName }: { roleName?: string }): ReactElement {
  return (
    <Screen title={roleName === undefined ? 'New role' : 'Edit role'} subtitle={useProject().name}>
      {roleName === undefined ? <RoleEditor original={null} /> : <ExistingRoleEditor roleName={roleName} />}
    </Screen>
  );
}

/** Keeps the role as first loaded, so that a refetch neither discards typed input nor counts as an edit. */
function ExistingRoleEditor({ roleName }: { roleName: string }): ReactElement {
  const role = useRoles().data?.find(({ name }) => name === roleName);
  const [original, setOriginal] = useState(role);
  if (!original && role) setOriginal(role);

  if (!original) return <RoleView roleName={roleName}>{() => null}</RoleView>;
  if (isManagedRole(original)) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title="Managed by the platform"
        message="This role cannot be edited or dropped."
      />
    );
  }
  return <RoleEditor original={original} />;
}

function RoleEditor({ original }: { original: Role | null }): ReactElement {
  const { hashing } = useServices();
  const { client, ref } = useProject();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(roleFormSchema),
    defaultValues: getRoleFormValues(original ?? DEFAULT_ROLE_SETTINGS),
  });
  const validValues = roleFormSchema.safeParse(useWatch({ control })).data;
  const previewSql =
    validValues && buildSaveRole(original, validValues, validValues.password ? PASSWORD_MASK : null).query;
  const { dialog, leave } = useUnsavedChangesGuard(formState.isDirty);
  const returnToList = (): void => leave(() => router.dismissTo(routes.roles(ref)));

  const save = useWrite({
    async execute({ password, ...settings }: RoleFormOutput) {
      const verifier = password
        ? await computeScramVerifier(password, hashing.createRandomBytes(SALT_BYTE_COUNT))
        : null;
      return client.executeSql(buildSaveRole(original, settings, verifier), z.unknown());
    },
    invalidates: [['catalog']],
    onSuccess: (_, { name }) => (name === original?.name ? leave() : returnToList()),
    requiresPro: true,
  });

  const drop = useWrite({
    execute: (name: string) => dropRole(client, name),
    getConfirmation: (name) => ({
      title: 'Drop this role?',
      subject: name,
      message: 'Whatever logs in as this role stops working at once.',
      sql: buildDropRole(name).query,
      objectName: name,
      actionLabel: 'Drop role',
      level: 'always',
    }),
    invalidates: [['catalog']],
    onSuccess: returnToList,
    requiresPro: true,
  });

  return (
    <ScrollBody
      footer={
        <>
          <WriteStatus write={save} failureTitle="Couldn't save the role" />
          {drop.error && <WriteStatus write={drop} failureTitle="Couldn't drop the role" />}
          <Button
            label={original ? 'Save role' : 'Create role'}
            isLoading={save.isPending}
            isDisabled={save.isDisabled || previewSql === ''}
            onPress={handleSubmit(save.run)}
          />
        </>
      }
    >
      <FormTextField isCode control={control} name="name" label="Name" placeholder="reporting" />
      <FormTextField
        isCode
        secureTextEntry
        control={control}
        name="password"
        label={original ? 'New password' : 'Password'}
        help="Optional. Only its hash leaves this phone."
      />
      <Group title="Attributes">
        {ROLE_ATTRIBUTES.map((attribute) => (
          <Controller
            key={attribute}
            control={control}
            name={attribute}
            render={({ field }) => (
              <SwitchRow title={ATTRIBUTE_LABELS[attribute]} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </Group>
      <FormTextField
        isCode
        control={control}
        name="connectionLimit"
        label="Connection limit"
        placeholder="No limit"
        keyboardType="number-pad"
      />
      {previewSql ? <SqlPreview sql={previewSql} /> : null}
      {original && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Drop role"
          isLoading={drop.isPending}
          isDisabled={drop.isDisabled}
          onPress={() => drop.run(original.name)}
        />
      )}
      {dialog}
    </ScrollBody>
  );
}
