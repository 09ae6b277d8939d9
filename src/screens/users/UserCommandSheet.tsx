import type { ReactElement, ReactNode } from 'react';

import type { ProjectClient } from '../../api/projectClient';
import type { User } from '../../api/users';
import { ButtonRow } from '../../components/ButtonRow';
import type { IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { throwAuthRefusal } from './authRefusals';
import { getUserLabel } from './userLabels';

/** A change to one user that needs a question but no typed confirmation. */
export interface UserCommand {
  title: string;
  icon: IconName;
  message: string;
  actionLabel: string;
  failureTitle: string;
  successTitle: string;
  isDestructive?: boolean;
  execute: (client: ProjectClient) => Promise<void>;
}

export interface UserCommandSheetProps {
  user: User;
  command: UserCommand;
  onSuccess: (successTitle: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function UserCommandSheet({ user, command, onSuccess, onClose, children }: UserCommandSheetProps): ReactElement {
  const { client, name: projectName } = useProject();
  const write = useWrite({
    execute: () => command.execute(client).catch(throwAuthRefusal),
    invalidates: [['users'], ['rows']],
    onSuccess() {
      onClose();
      onSuccess(command.successTitle);
    },
  });

  function closeUnlessPending(): void {
    // The sheet is where a failure is reported.
    if (!write.isPending) onClose();
  }

  return (
    <Sheet
      title={command.title}
      subtitle={`${projectName} · ${getUserLabel(user)}`}
      icon={command.icon}
      tone={command.isDestructive ? 'error' : 'neutral'}
      onClose={closeUnlessPending}
      footer={
        <>
          <WriteStatus write={write} failureTitle={command.failureTitle} />
          <ButtonRow
            secondary={{ label: 'Cancel', isDisabled: write.isPending, onPress: onClose }}
            primary={{
              label: command.actionLabel,
              variant: command.isDestructive ? 'destructive' : 'primary',
              isLoading: write.isPending,
              isDisabled: write.isDisabled,
              onPress: () => write.run(),
            }}
          />
        </>
      }
    >
      <Text variant="detail" color="onSurfaceVariant">
        {command.message}
      </Text>
      {children}
    </Sheet>
  );
}
