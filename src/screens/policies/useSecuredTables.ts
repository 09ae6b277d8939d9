import type { UseQueryResult } from '@tanstack/react-query';

import { useExposedSchemas } from '../../hooks/useExposedSchemas';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { buildPolicyCatalogQuery, securedTableSchema, type SecuredTable } from '../../sql/policies/policyCatalog';

export function useSecuredTables(schemaName: string): UseQueryResult<SecuredTable[]> {
  return useProjectQuery(['catalog', 'policies', schemaName], (client, signal) =>
    client.executeSql(buildPolicyCatalogQuery(schemaName), securedTableSchema, { signal }),
  );
}

/** While the API settings are unknown, a schema counts as exposed, so that no warning is missed. */
export function useIsSchemaExposed(schemaName: string): boolean {
  return useExposedSchemas().data?.includes(schemaName) ?? true;
}
