import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchOrganizations,
  fetchProjects,
  resolveNewProjectStatus,
  type Organization,
  type Project,
} from '../api/projects';
import { useServices } from '../services/ServicesContext';
import { queryKeys } from '../state/queryClient';
import { useSession } from '../state/session';

export function useProjectList(): UseQueryResult<Project[]> {
  const { clock } = useServices();
  const { credentialId, management } = useSession();
  return useQuery({
    queryKey: queryKeys.projectList(credentialId),
    queryFn: async ({ signal }) =>
      (await fetchProjects(management, signal)).map((project) => resolveNewProjectStatus(project, clock.now())),
  });
}

export function useOrganizationList(): UseQueryResult<Organization[]> {
  const { credentialId, management } = useSession();
  return useQuery({
    queryKey: queryKeys.organizationList(credentialId),
    queryFn: ({ signal }) => fetchOrganizations(management, signal),
  });
}
