import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { formatDate } from '../../format/dates';
import { useNow } from '../../hooks/useNow';
import type { Credential } from '../../persistence/credentials';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../state/confirmation';
import { activateCredential, deleteCredentials, useCredentials } from '../../state/credentials';
import { useSessionState } from '../../state/session';
import { RenameTokenSheet } from './RenameTokenSheet';
import { ReplaceTokenSheet } from './ReplaceTokenSheet';

interface OpenSheet {
  kind: 'menu' | 'rename' | 'replace';
  credential: Credential;
}

export function TokensScreen(): ReactElement {
  const services = useServices();
  const credentials = useCredentials();
  const activeId = useSessionState((state) => state.session?.credentialId);
  const isTokenRejected = useSessionState((state) => state.isTokenRejected);
  const nowMs = useNow();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  // These change the phone alone, so they bypass useWrite and work offline.
  const { mutate: runAction, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (action: () => Promise<void>) => action(),
  });

  async function switchToken(credential: Credential): Promise<void> {
    await activateCredential(services, credential);
    router.dismissTo('/');
  }

  async function deleteToken({ id, nickname }: Credential): Promise<void> {
    const isConfirmed = await requestConfirmation(services, {
      title: 'Delete this token?',
      subject: nickname,
      message:
        'Its project keys, snippets, query history and drafts are deleted from this phone too. The token stays valid until you revoke it in the Supabase dashboard.',
      objectName: nickname,
      actionLabel: 'Delete token',
      level: 'if_enabled',
    });
    if (isConfirmed) await deleteCredentials(services, [id]);
  }

  function getActions(credential: Credential): SheetAction[] {
    const switchAction: SheetAction = {
      icon: 'swap-horizontal-outline',
      title: 'Use this token',
      onPress: () => runAction(() => switchToken(credential)),
    };
    return [
      ...(credential.id === activeId ? [] : [switchAction]),
      { icon: 'pencil-outline', title: 'Rename', onPress: () => setSheet({ kind: 'rename', credential }) },
      { icon: 'refresh-outline', title: 'Replace', onPress: () => setSheet({ kind: 'replace', credential }) },
      {
        icon: 'trash-outline',
        title: 'Delete',
        isDestructive: true,
        onPress: () => runAction(() => deleteToken(credential)),
      },
    ];
  }

  const activePill = isTokenRejected ? (
    <Pill label="Rejected" tone="error" icon="close-circle" />
  ) : (
    <Pill label="In use" tone="success" icon="checkmark-circle" />
  );

  return (
    <Screen title="Tokens">
      <ScrollBody
        footer={
          <>
            {error && <ErrorBanner error={error} />}
            <Button label="Add token" icon="add" onPress={() => router.navigate('/tokens/new')} />
          </>
        }
      >
        <Group hasIcons footer="Tokens stay encrypted on this phone. Each has its own projects, snippets and history.">
          {credentials.map((credential) => (
            <ListRow
              key={credential.id}
              icon="key-outline"
              title={credential.nickname}
              metadata={`added ${formatDate(Date.parse(credential.createdAt), nowMs)}`}
              trailing={credential.id === activeId && activePill}
              onPress={() => setSheet({ kind: 'menu', credential })}
            />
          ))}
        </Group>
      </ScrollBody>
      {sheet?.kind === 'menu' && (
        <ActionSheet title={sheet.credential.nickname} actions={getActions(sheet.credential)} onClose={closeSheet} />
      )}
      {sheet?.kind === 'rename' && <RenameTokenSheet credential={sheet.credential} onClose={closeSheet} />}
      {sheet?.kind === 'replace' && (
        <ReplaceTokenSheet
          credential={sheet.credential}
          message="Paste a new token. Your snippets and history are kept."
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
