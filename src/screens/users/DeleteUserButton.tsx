import type { ReactElement } from 'react';

import type { User, UserReference } from '../../api/users';
import { Button } from '../../components/Button';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { deleteUserOrExplain, describeUserDeletion } from './userDeletion';
import { getUserLabel } from './userLabels';

interface DeleteUserButtonProps {
  user: User;
  references: UserReference[] | undefined;
}

export function DeleteUserButton({ user, references }: DeleteUserButtonProps): ReactElement {
  const { client } = useProject();
  const closeScreen = useCloseScreen();
  const deletion = useWrite({
    execute: () => deleteUserOrExplain(client, user.id),
    getConfirmation: () => ({
      title: 'Delete this user?',
      subject: getUserLabel(user),
      message: describeUserDeletion(references),
      objectName: getUserLabel(user),
      actionLabel: 'Delete for good',
      level: 'if_enabled',
    }),
    invalidates: [['users'], ['rows']],
    onSuccess: closeScreen,
  });

  return (
    <>
      {deletion.error && <WriteStatus write={deletion} failureTitle="Couldn't delete" />}
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete user"
        isLoading={deletion.isPending}
        isDisabled={deletion.isDisabled}
        onPress={() => deletion.run()}
      />
    </>
  );
}
