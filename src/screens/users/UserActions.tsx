import { useState, type ReactElement } from 'react';

import { deleteUserSessions } from '../../api/authAdmin';
import type { User } from '../../api/users';
import { Banner } from '../../components/Banner';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { WriteStatus } from '../../components/WriteStatus';
import { formatQuantity } from '../../format/counts';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { buildSignOutStatement } from '../../sql/users/userDetailQuery';
import { BanSheet } from './BanSheet';
import { createConfirmEmailCommand, createRecoveryCommand, createUnbanCommand } from './userCommands';
import { UserCommandSheet, type UserCommand } from './UserCommandSheet';
import { getUserLabel } from './userLabels';

function getRecoveryRestriction({ email, isSsoUser }: User): string | undefined {
  if (email === null) return 'This user has no email address.';
  return isSsoUser ? "Their company's identity provider holds the password." : undefined;
}

export function UserActions({ user }: { user: User }): ReactElement {
  const { id, email, isEmailConfirmed, isBanned, sessionCount } = user;
  const { client } = useProject();
  const [openCommand, setOpenCommand] = useState<UserCommand | 'ban' | null>(null);
  const [successTitle, setSuccessTitle] = useState<string | null>(null);
  const signOut = useWrite({
    execute: () => deleteUserSessions(client, id),
    getConfirmation: () => ({
      title: 'Sign out everywhere?',
      subject: getUserLabel(user),
      message: 'They must sign in again on each device once its access token expires, usually within an hour.',
      sql: buildSignOutStatement(id).query,
      objectName: getUserLabel(user),
      actionLabel: 'Sign out',
      level: 'if_enabled',
    }),
    invalidates: [['users'], ['rows']],
    onSuccess: () => setSuccessTitle('Signed out everywhere'),
  });

  function clearOutcome(): void {
    setSuccessTitle(null);
    signOut.clearError();
  }

  function openSheet(command: UserCommand | 'ban'): void {
    clearOutcome();
    setOpenCommand(command);
  }

  const recoveryRestriction = getRecoveryRestriction(user);
  const rowProps = { hasChevron: false, isDisabled: signOut.isDisabled || signOut.isPending };
  const sheetProps = { user, onSuccess: setSuccessTitle, onClose: () => setOpenCommand(null) };

  return (
    <>
      {successTitle !== null && <Banner icon="checkmark-circle-outline" tone="success" title={successTitle} />}
      <WriteStatus write={signOut} failureTitle="Couldn't sign out" />
      <Group hasIcons>
        {email !== null && !isEmailConfirmed && (
          <ListRow
            {...rowProps}
            icon="checkmark-done-outline"
            title="Confirm email"
            onPress={() => openSheet(createConfirmEmailCommand(id, email))}
          />
        )}
        <ListRow
          {...rowProps}
          icon="mail-outline"
          title="Send recovery link"
          description={recoveryRestriction}
          isDisabled={rowProps.isDisabled || recoveryRestriction !== undefined}
          onPress={() => email !== null && openSheet(createRecoveryCommand(email))}
        />
        <ListRow
          {...rowProps}
          icon="log-out-outline"
          title="Sign out everywhere"
          metadata={signOut.isPending ? 'Signing out…' : formatQuantity(sessionCount, 'session')}
          onPress={() => {
            clearOutcome();
            void signOut.run();
          }}
        />
        <ListRow
          {...rowProps}
          icon={isBanned ? 'lock-open-outline' : 'ban-outline'}
          title={isBanned ? 'Unban user' : 'Ban user'}
          isDestructive={!isBanned}
          onPress={() => openSheet(isBanned ? createUnbanCommand(id) : 'ban')}
        />
      </Group>
      {openCommand === 'ban' && <BanSheet {...sheetProps} />}
      {openCommand !== null && openCommand !== 'ban' && <UserCommandSheet {...sheetProps} command={openCommand} />}
    </>
  );
}
