import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { unmountLockedScreens } from '../../state/autoLock';
import { usePendingConfirmation } from '../../state/confirmation';
import { eraseLocalData } from '../../state/eraseLocalData';

export function EraseDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const confirmation = usePendingConfirmation();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn() {
      // A confirmation left open behind the lock would otherwise reappear, and run with the erased token.
      confirmation?.settle(false);
      unmountLockedScreens(services);
      return eraseLocalData(services);
    },
  });

  return (
    <Sheet
      title="Erase Rowdeck's data?"
      icon="trash-outline"
      tone="error"
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={{ label: 'Cancel', onPress: onClose }}
          primary={{ label: 'Erase everything', variant: 'destructive', isLoading: isPending, onPress: () => mutate() }}
        />
      }
    >
      <Text variant="detail" color="onSurfaceVariant">
        The only other way in is to start over. This erases your tokens, project keys, snippets, query history and
        settings from this phone. It cannot be undone.
      </Text>
      <Text variant="detail" color="onSurfaceVariant">
        Your Supabase projects and your subscription are not affected.
      </Text>
      {error && <ErrorBanner error={error} />}
    </Sheet>
  );
}
