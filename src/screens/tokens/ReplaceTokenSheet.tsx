import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Credential } from '../../persistence/credentials';
import { useServices } from '../../services/ServicesContext';
import { replaceToken, useCredentials } from '../../state/credentials';
import { setTokenPromptOpen, useSessionState } from '../../state/session';
import { TokenField } from './TokenField';
import { useTokenForm } from './useTokenForm';

interface ReplaceTokenSheetProps {
  credential: Credential;
  message: string;
  onClose: () => void;
}

export function ReplaceTokenSheet({ credential, message, onClose }: ReplaceTokenSheetProps): ReactElement {
  const services = useServices();
  const form = useTokenForm(({ token }) => replaceToken(services, credential, token).then(onClose));

  return (
    <Sheet
      title="Replace your token"
      subtitle={credential.nickname}
      icon="key-outline"
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={{ label: 'Not now', onPress: onClose }}
          primary={{ label: 'Replace token', isLoading: form.isPending, onPress: form.submit }}
        />
      }
    >
      <Text variant="detail" color="onSurfaceVariant">
        {message}
      </Text>
      <TokenField form={form} />
      {form.error && <ErrorBanner error={form.error} />}
    </Sheet>
  );
}

/** Opens over the current screen after a 401. Mounted once, at the root. */
export function RejectedTokenPrompt(): ReactElement | null {
  const services = useServices();
  const credentialId = useSessionState((state) => state.isTokenPromptOpen && state.session?.credentialId);
  const credential = useCredentials().find(({ id }) => id === credentialId);
  if (!credential) return null;

  return (
    <ReplaceTokenSheet
      credential={credential}
      message="Supabase no longer accepts this token. Paste a new one to carry on where you were."
      onClose={() => setTokenPromptOpen(services, false)}
    />
  );
}
