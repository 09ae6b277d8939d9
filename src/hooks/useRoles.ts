import type { UseQueryResult } from '@tanstack/react-query';

import { buildRoleListQuery, roleSchema, type Role } from '../sql/roles/roleCatalog';
import { useProjectQuery } from './useProjectQuery';

export function useRoles(): UseQueryResult<Role[]> {
  return useProjectQuery(['catalog', 'roles'], (client, signal) =>
    client.executeSql(buildRoleListQuery(), roleSchema, { signal }),
  );
}
