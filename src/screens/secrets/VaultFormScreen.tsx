import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { createVaultSecret, updateVaultSecret, type VaultSecret } from '../../api/vault';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SqlPreview } from '../../components/SqlPreview';
import { WriteStatus } from '../../components/WriteStatus';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { buildVaultPreview, type VaultSecretFields } from '../../sql/secrets/vaultStatements';
import { MissingSecretState } from './MissingSecretState';
import { createSecretSchema, getInitialFields, getSecretChanges } from './secretForm';
import { useScreenCaptureBlock } from './useScreenCaptureBlock';
import { useVaultSecrets, VAULT_QUERY_KEY } from './vaultSecrets';

/** Adds a secret when `secretId` is absent. */
export function VaultFormScreen({ secretId }: { secretId?: string }): ReactElement {
  const { name: projectName } = useProject();
  const secretsQuery = useVaultSecrets();
  const secret = secretsQuery.data?.find(({ id }) => id === secretId);
  useScreenCaptureBlock();

  return (
    <Screen title={secretId === undefined ? 'New secret' : 'Edit secret'} subtitle={`${projectName} · Vault`}>
      {secretId === undefined ? (
        <SecretForm />
      ) : (
        <QueryView query={secretsQuery}>
          {() => (secret ? <SecretForm secret={secret} /> : <MissingSecretState />)}
        </QueryView>
      )}
    </Screen>
  );
}

function getValueHelp(value: string, isNew: boolean): string {
  if (value !== value.trim()) return 'It starts or ends with a space or line break, which is saved too.';
  return isNew ? 'Saved exactly as typed, and encrypted in the database.' : 'Leave empty to keep the current value.';
}

function SecretForm({ secret }: { secret?: VaultSecret }): ReactElement {
  const { client } = useProject();
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  // A refetch must not turn another client's change into an edit that this form sends back.
  const [initialFields] = useState(() => getInitialFields(secret));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSecretSchema(secret)),
    defaultValues: initialFields,
  });
  const [name, description, value] = useWatch({ control, name: ['name', 'description', 'value'] });
  const changes = getSecretChanges(initialFields, { name, description, value });
  const hasChanges = Object.keys(changes).length > 0;
  const guard = useUnsavedChangesGuard(hasChanges);

  const save = useWrite({
    execute(fields: VaultSecretFields) {
      const savedChanges = getSecretChanges(initialFields, fields);
      return secret
        ? updateVaultSecret(client, secret.id, savedChanges)
        : createVaultSecret(client, { ...initialFields, ...savedChanges });
    },
    invalidates: [VAULT_QUERY_KEY],
    onSuccess: () => navigation.isFocused() && guard.leave(),
  });

  const footer = (
    <>
      <WriteStatus write={save} failureTitle="Couldn't save" />
      <Button
        label="Save secret"
        isLoading={save.isPending}
        isDisabled={save.isDisabled || (secret !== undefined && !hasChanges)}
        onPress={() => void handleSubmit(save.run)()}
      />
    </>
  );

  return (
    <>
      <ScrollBody footer={footer}>
        <FormTextField isCode control={control} name="name" label="Name" placeholder="stripe_api_key" />
        {/* A password field would drop the line breaks of a pasted private key. */}
        <FormTextField
          isCode
          multiline
          control={control}
          name="value"
          label={secret ? 'New value' : 'Value'}
          help={getValueHelp(value, !secret)}
          importantForAutofill="no"
          style={!isVisible && styles.concealed}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="Optional"
          autoCapitalize="sentences"
        />
        {hasChanges && <SqlPreview sql={buildVaultPreview(changes, secret?.id)} />}
      </ScrollBody>
      {guard.dialog}
    </>
  );
}

const styles = StyleSheet.create({ concealed: { opacity: 0 } });
