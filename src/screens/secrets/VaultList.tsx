import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { VaultSecret } from '../../api/vault';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format/counts';
import { formatAge } from '../../format/dates';
import { matchesSearch } from '../../format/text';
import { useIsWriteDisabled } from '../../hooks/useIsWriteDisabled';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import { getSecretTitle, useVaultSecrets, vaultRoutes } from './vaultSecrets';

export function VaultList({
  searchText,
  onClearSearch,
}: {
  searchText: string;
  onClearSearch: () => void;
}): ReactElement {
  const { ref } = useProject();
  const isWriteDisabled = useIsWriteDisabled();
  const nowMs = useNow();
  const secretsQuery = useVaultSecrets();
  const addAction = {
    label: 'Add secret',
    isDisabled: isWriteDisabled,
    onPress: () => router.push(vaultRoutes.form(ref)),
  };

  function renderSecret(secret: VaultSecret): ReactElement {
    return (
      <ListRow
        isTitleMono
        icon="lock-closed-outline"
        title={getSecretTitle(secret)}
        metadata={`updated ${formatAge(secret.updatedAtMs, nowMs)}`}
        onPress={() => router.push(vaultRoutes.detail(ref, secret.id))}
      />
    );
  }

  function renderSecrets(secrets: VaultSecret[] | null): ReactElement {
    if (!secrets) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title="Vault is not enabled"
          message="Enable the supabase_vault extension to keep secrets in the database."
          action={{ label: 'Open extensions', onPress: () => router.push(routes.extensions(ref)) }}
        />
      );
    }

    const items = secrets.filter((secret) => matchesSearch(searchText, getSecretTitle(secret), secret.description));
    return (
      <>
        <GroupedList
          sections={[{ key: 'vault', title: `Vault secrets · ${formatCount(items.length)}`, items }]}
          getKey={({ id }) => id}
          renderItem={renderSecret}
          onRefresh={secretsQuery.refetch}
          extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
          empty={
            secrets.length > 0 ? (
              <NoMatchState noun="secrets" onClear={onClearSearch} />
            ) : (
              <EmptyState
                icon="lock-closed-outline"
                title="No secrets yet"
                message="Vault keeps keys and passwords encrypted in the database, for your SQL to use."
                action={addAction}
              />
            )
          }
        />
        {secrets.length > 0 && <FloatingButton icon="add" {...addAction} />}
      </>
    );
  }

  return <QueryView query={secretsQuery}>{renderSecrets}</QueryView>;
}
