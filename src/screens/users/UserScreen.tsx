import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { fetchUser, fetchUserReferences, type User } from '../../api/users';
import { EmptyState } from '../../components/EmptyState';
import { JsonViewer } from '../../components/JsonViewer';
import { QueryView } from '../../components/QueryView';
import { goBack, Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { DeleteUserButton } from './DeleteUserButton';
import { UserActions } from './UserActions';
import { UserFactors } from './UserFactors';
import { getUserLabel } from './userLabels';
import { UserAccountDetails, UserSummaryCard } from './UserProfile';
import { UserReferences } from './UserReferences';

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
    return (
      <ScrollBody onRefresh={refresh}>
        <UserSummaryCard user={user} />
        <UserActions user={user} />
        <UserReferences query={referencesQuery} />
        <UserFactors user={user} />
        <UserAccountDetails user={user} />
        <Section title="User metadata">
          <JsonViewer text={user.userMetadata} />
        </Section>
        <Section title="App metadata">
          <JsonViewer text={user.appMetadata} />
        </Section>
        <DeleteUserButton user={user} references={referencesQuery.data} />
      </ScrollBody>
    );
  }

  return (
    <Screen title={userQuery.data ? getUserLabel(userQuery.data) : 'User'} subtitle={project.name}>
      <QueryView query={userQuery}>{renderUser}</QueryView>
    </Screen>
  );
}
