import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { deleteVaultSecret, fetchVaultValue, type VaultSecret } from '../../api/vault';
import { ButtonRow } from '../../components/ButtonRow';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { WriteStatus } from '../../components/WriteStatus';
import { formatDateTime } from '../../format/dates';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { MissingSecretState } from './MissingSecretState';
import { SecretValue } from './SecretValue';
import { useSecretReveal } from './useSecretReveal';
import { getSecretTitle, useVaultSecrets, VAULT_QUERY_KEY, vaultRoutes } from './vaultSecrets';

export function VaultSecretScreen({ secretId }: { secretId: string }): ReactElement {
  const { name: projectName } = useProject();
  const secretsQuery = useVaultSecrets();
  const secret = secretsQuery.data?.find(({ id }) => id === secretId);

  return (
    <Screen title={secret ? getSecretTitle(secret) : 'Secret'} subtitle={`${projectName} · Vault`}>
      <QueryView query={secretsQuery}>
        {() => (secret ? <SecretDetails secret={secret} onRefresh={secretsQuery.refetch} /> : <MissingSecretState />)}
      </QueryView>
    </Screen>
  );
}

function SecretDetails({ secret, onRefresh }: { secret: VaultSecret; onRefresh: () => unknown }): ReactElement {
  const { ref, client } = useProject();
  const closeScreen = useCloseScreen();
  const secretReveal = useSecretReveal();
  const { id, name, description, createdAtMs, updatedAtMs } = secret;
  const title = getSecretTitle(secret);

  const deletion = useWrite({
    getConfirmation: () => ({
      title: 'Delete this secret?',
      subject: title,
      message: "Its value can't be recovered. Anything that reads it stops working at once.",
      objectName: name || undefined,
      actionLabel: 'Delete secret',
      level: 'if_enabled',
    }),
    execute: () => deleteVaultSecret(client, id),
    invalidates: [VAULT_QUERY_KEY],
    onSuccess: closeScreen,
  });

  const footer = (
    <>
      <WriteStatus write={deletion} failureTitle="Couldn't delete" />
      <ButtonRow
        secondary={{
          label: 'Delete',
          variant: 'destructive',
          isDisabled: deletion.isDisabled,
          isLoading: deletion.isPending,
          onPress: () => void deletion.run(),
        }}
        primary={{
          label: 'Edit',
          isDisabled: deletion.isDisabled,
          onPress: () => router.push(vaultRoutes.form(ref, id)),
        }}
      />
    </>
  );

  return (
    <ScrollBody footer={footer} onRefresh={onRefresh}>
      <Section title="Value">
        <SecretValue
          target={{ id, label: title, fetchValue: () => fetchVaultValue(client, id) }}
          secretReveal={secretReveal}
        />
      </Section>
      <Group title="Details">
        {name ? <DetailRow label="Name" value={name} isCopyable /> : null}
        {description !== '' && <DetailRow label="Description" value={description} />}
        <DetailRow label="Updated" value={formatDateTime(updatedAtMs)} />
        <DetailRow label="Created" value={formatDateTime(createdAtMs)} />
        <DetailRow label="ID" value={id} isCopyable />
      </Group>
    </ScrollBody>
  );
}
