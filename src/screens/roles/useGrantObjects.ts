import type { UseQueryResult } from '@tanstack/react-query';

import { useProjectQuery } from '../../hooks/useProjectQuery';
import type { GrantObject } from '../../sql/roles/grants';
import { API_ROLE_NAMES, isManagedRole, type Role } from '../../sql/roles/roleCatalog';
import { fetchGrantObjects } from './roleChanges';

export function useGrantObjects(roleName: string, schemaName: string | null): UseQueryResult<GrantObject[]> {
  return useProjectQuery(['catalog', 'grants', roleName, schemaName], (client, signal) =>
    fetchGrantObjects(client, roleName, schemaName, signal),
  );
}

/** Among the managed roles, only the API roles take grants from a project's owner. */
export function canEditGrants(role: Role): boolean {
  return !isManagedRole(role) || API_ROLE_NAMES.includes(role.name);
}
