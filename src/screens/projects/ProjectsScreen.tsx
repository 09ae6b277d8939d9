import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useProjectList } from '../../hooks/useProjectList';
import { useProjectStatusPolling } from '../../hooks/useProjectStatusPolling';
import { ExitPrompt } from '../../navigation/ExitPrompt';
import { useIsOffline } from '../../state/connection';
import { useSession } from '../../state/session';
import { ProjectList } from './ProjectList';
import { useReopenLastProject } from './useReopenLastProject';

export function ProjectsScreen(): ReactElement {
  const { credentialId } = useSession();
  const isOffline = useIsOffline();
  const projectsQuery = useProjectList();
  useProjectStatusPolling();
  useReopenLastProject(projectsQuery.data);

  return (
    <Screen
      isRoot
      title="Projects"
      actions={
        <>
          <IconButton icon="key-outline" label="Tokens" onPress={() => router.navigate('/tokens')} />
          <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
        </>
      }
    >
      <QueryView query={projectsQuery}>
        {(projects) => (
          <ProjectList
            key={credentialId}
            projects={projects}
            fetchedAtMs={projectsQuery.dataUpdatedAt}
            onRefresh={projectsQuery.refetch}
          />
        )}
      </QueryView>
      <FloatingButton
        label="New project"
        icon="add"
        isDisabled={isOffline}
        onPress={() => router.navigate('/new-project')}
      />
      <ExitPrompt />
    </Screen>
  );
}
