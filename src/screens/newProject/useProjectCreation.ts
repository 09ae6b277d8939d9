import { useQueryClient } from '@tanstack/react-query';

import { createProject, type NewProject } from '../../api/projectCreation';
import { fetchProjects, type Project } from '../../api/projects';
import { UserFacingError } from '../../api/userFacingError';
import { useWrite, type Write } from '../../hooks/useWrite';
import { queryKeys } from '../../state/queryClient';
import { useSession } from '../../state/session';
import { DuplicateNameError } from './newProjectForm';

interface CreationListeners {
  onSuccess: () => void;
  onError: (error: Error) => void;
}

export function useProjectCreation({ onSuccess, onError }: CreationListeners): Write<NewProject> {
  const { credentialId, management } = useSession();
  const queryClient = useQueryClient();
  const listKey = queryKeys.projectList(credentialId);

  /** An earlier attempt whose response was lost may have created the project, so the current list decides. */
  async function createUnlessListed(newProject: NewProject): Promise<Project> {
    const projects = await fetchProjects(management).catch((error: unknown) => {
      throw new UserFacingError("Couldn't check your existing projects. Nothing was created.", error);
    });
    if (projects.some(({ orgId, name }) => orgId === newProject.organizationSlug && name === newProject.name)) {
      void queryClient.invalidateQueries({ queryKey: listKey });
      throw new DuplicateNameError(newProject.name);
    }
    return createProject(management, newProject);
  }

  function addToList(project: Project): void {
    queryClient.setQueryData<Project[]>(listKey, (projects) =>
      projects?.filter(({ ref }) => ref !== project.ref).concat({ ...project, wireStatus: 'COMING_UP' }),
    );
  }

  return useWrite({
    execute: createUnlessListed,
    invalidates: [listKey],
    onError,
    onSuccess(project) {
      addToList(project);
      onSuccess();
    },
  });
}
