import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { getProjectStatus } from '../../api/projectStatus';
import type { Project } from '../../api/projects';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { goBack, Screen } from '../../components/Screen';
import { SheetHost } from '../../components/SheetHost';
import { ProjectContext, type OpenProject } from '../../hooks/useProject';
import { useProjectList } from '../../hooks/useProjectList';
import { useProjectStatusPolling } from '../../hooks/useProjectStatusPolling';
import { useServices } from '../../services/ServicesContext';
import { setPreference, usePreference } from '../../state/preferences';
import { queryKeys } from '../../state/queryClient';
import { useSession } from '../../state/session';

/** Provides the open project to every route under /projects/[projectRef]. */
export function ProjectLayout({ projectRef }: { projectRef: string }): ReactElement {
  const projectsQuery = useProjectList();
  const project = projectsQuery.data?.find(({ ref }) => ref === projectRef);
  useProjectStatusPolling(projectRef);

  if (project) return <ProjectStack key={projectRef} project={project} />;
  return (
    <Screen title="Project">
      <QueryView query={projectsQuery}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title="Project not found"
            message="It was deleted, or this token has no access to it."
            action={{ label: 'Back to projects', onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ProjectStack({ project }: { project: Project }): ReactElement {
  const services = useServices();
  const { credentialId, getProjectClient } = useSession();
  const isReadOnly = usePreference('readOnlyProjectRefs').includes(project.ref);
  const client = getProjectClient(project.ref);
  const isHealthy = getProjectStatus(project.wireStatus) === 'ACTIVE_HEALTHY';

  useEffect(() => void setPreference(services, 'lastProjectRef', project.ref), [services, project.ref]);

  useEffect(() => {
    // A token that may not read keys still opens the workspace; the screens that need a key report the error.
    if (isHealthy) client.keys.getKey('privileged').catch(() => undefined);
  }, [client, isHealthy]);

  const openProject: OpenProject = {
    ...project,
    credentialId,
    client,
    isReadOnly,
    getQueryKey: (key) => queryKeys.project(credentialId, project.ref, key),
  };

  return (
    <ProjectContext value={openProject}>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetHost>
    </ProjectContext>
  );
}
