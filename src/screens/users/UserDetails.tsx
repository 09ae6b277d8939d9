import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { User, UserReference } from '../../api/users';
import { Button } from '../../components/Button';
import { JsonViewer } from '../../components/JsonViewer';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { UserActions } from './UserActions';
import { deleteUserOrExplain, fetchUserDeletionMessage } from './userDeletion';
import { UserFactors } from './UserFactors';
import { getUserLabel } from './userLabels';
import { UserAccountDetails, UserSummaryCard } from './UserProfile';
import { UserReferences } from './UserReferences';

interface UserDetailsProps {
  user: User;
  referencesQuery: UseQueryResult<UserReference[]>;
  onRefresh: () => unknown;
}

export function UserDetails({ user, referencesQuery, onRefresh }: UserDetailsProps): ReactElement {
  const { client } = useProject();
  const closeScreen = useCloseScreen();
  const deletion = useWrite({
    execute: () => deleteUserOrExplain(client, user.id),
    getConfirmation: async () => ({
      title: 'Delete this user?',
      subject: getUserLabel(user),
      message: await fetchUserDeletionMessage(client, user.id),
      objectName: getUserLabel(user),
      actionLabel: 'Delete for good',
      level: 'if_enabled',
    }),
    invalidates: [['users'], ['rows']],
    onSuccess: closeScreen,
  });

  // The button ends the scroll view, so a failure inserted above it would be partly off screen.
  const deletionFailure = deletion.error && (
    <>
      <WriteStatus write={deletion} failureTitle="Couldn't delete" />
      <Button variant="secondary" label="Dismiss" onPress={deletion.clearError} />
    </>
  );

  return (
    <ScrollBody onRefresh={onRefresh} footer={deletionFailure}>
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
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete user"
        isLoading={deletion.isPending}
        isDisabled={deletion.isDisabled}
        onPress={() => deletion.run()}
      />
    </ScrollBody>
  );
}
