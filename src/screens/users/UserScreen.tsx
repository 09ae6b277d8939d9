import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { fetchUser, fetchUserReferences, type User } from '../../api/users';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { goBack, Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { UserDetails } from './UserDetails';
import { getUserLabel } from './userLabels';

export function UserScreen({ userId }: { userId: string }): ReactElement {
  const project = useProject();
  const userQuery = useProjectQuery(['users', 'detail', userId], (client, signal) => fetchUser(client, userId, signal));
  const referencesQuery = useProjectQuery(
    ['users', 'references', userId],
    (client, signal) => fetchUserReferences(client, userId, signal),
    // Counts again on return from a referencing table, whose rows may have been edited there.
    { staleTime: 0, subscribed: useIsFocused() },
  );

  function refresh(): Promise<unknown> {
    void referencesQuery.refetch();
    return userQuery.refetch();
  }

  function renderUser(user: User | null): ReactElement {
    if (!user) {
      return (
        <EmptyState
          icon="person-outline"
          title="User not found"
          message="This account has been deleted."
          action={{ label: 'Go back', onPress: goBack }}
        />
      );
    }
    return <UserDetails user={user} referencesQuery={referencesQuery} onRefresh={refresh} />;
  }

  return (
    <Screen title={userQuery.data ? getUserLabel(userQuery.data) : 'User'} subtitle={project.name}>
      <QueryView query={userQuery}>{renderUser}</QueryView>
    </Screen>
  );
}
