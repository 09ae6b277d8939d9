import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../services/ServicesContext';
import { getQueryClient } from '../../state/queryClient';
import { useSessionState } from '../../state/session';

/** The token guard: every route but token setup needs a stored token. */
export function RootStack(): ReactElement {
  const services = useServices();
  const session = useSessionState((state) => state.session);

  // This effect runs after those of the screens, whose queries then hold the clients of a replaced token.
  useEffect(() => {
    if (!session) return;
    void getQueryClient(services).refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' || state.isInvalidated },
      { cancelRefetch: false },
    );
  }, [services, session]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={session !== null}>
        <Stack.Screen name="index" />
        <Stack.Screen name="projects" />
        <Stack.Screen name="new-project" />
        <Stack.Screen name="paywall" />
        <Stack.Screen name="settings/index" />
        <Stack.Screen name="settings/licenses" />
        <Stack.Screen name="settings/privacy" />
        <Stack.Screen name="tokens/index" />
        <Stack.Screen name="tokens/new" />
      </Stack.Protected>
      <Stack.Protected guard={session === null}>
        <Stack.Screen name="token-setup" />
      </Stack.Protected>
    </Stack>
  );
}
