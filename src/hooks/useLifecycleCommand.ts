import { useQueryClient } from '@tanstack/react-query';

import { sendLifecycleCommand, type LifecycleCommand } from '../api/projects';
import type { Confirmation } from '../state/confirmation';
import { queryKeys } from '../state/queryClient';
import { useProject } from './useProject';
import { useWrite, type Write } from './useWrite';

/** Pauses, resumes or restarts the open project, and then refetches its status whatever the outcome. */
export function useLifecycleCommand(command: LifecycleCommand, confirmation: Confirmation | null = null): Write<void> {
  const { client, credentialId } = useProject();
  const queryClient = useQueryClient();
  const refetchStatus = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: queryKeys.projectList(credentialId) });

  return useWrite({
    execute: () => sendLifecycleCommand(client, command).finally(refetchStatus),
    getConfirmation: () => confirmation,
  });
}
