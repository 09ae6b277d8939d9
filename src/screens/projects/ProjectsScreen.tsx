import type { ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useProjectList } from '../../hooks/useProjectList';
import { useProjectStatusPolling } from '../../hooks/useProjectStatusPolling';
import { ExitPrompt } from '../../navigation/ExitPrompt';
import { ProjectList } from './ProjectList';
import { useReopenLastProject } from './useReopenLastProject';

export function ProjectsScreen(): ReactElement {
  const projectsQuery = useProjectList();
  useProjectStatusPolling();
  useReopenLastProject(projectsQuery.data);

  return (
    <Screen isRoot title="Projects">
      <QueryView query={projectsQuery}>
        {(projects) => (
          <ProjectList
            projects={projects}
            fetchedAtMs={projectsQuery.dataUpdatedAt}
            onRefresh={projectsQuery.refetch}
          />
        )}
      </QueryView>
      <ExitPrompt />
    </Screen>
  );
}
