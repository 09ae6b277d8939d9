import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchOrganizations, fetchProjects, type Organization, type Project } from '../api/projects';
import { queryKeys } from '../state/queryClient';
import { useSession } from '../state/session';

export function useProjectList(): UseQueryResult<Project[]> {
  const { credentialId, management } = useSession();
  return useQuery({
    queryKey: queryKeys.projectList(credentialId),
    queryFn: ({ signal }) => fetchProjects(management, signal),
  });
}

export function useOrganizationList(): UseQueryResult<Organization[]> {
  const { credentialId, management } = useSession();
  return useQuery({
    queryKey: queryKeys.organizationList(credentialId),
    queryFn: ({ signal }) => fetchOrganizations(management, signal),
  });
}
