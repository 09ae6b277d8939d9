import type { ProjectClient } from '../../api/projectClient';
import { UserFacingError } from '../../api/userFacingError';
import { buildPolicyCatalogQuery, securedTableSchema, type Policy } from '../../sql/policies/policyCatalog';
import type { TableName } from '../../sql/statement';

/** A replacement restates all of `original`, so it would revert a change made since the form loaded it. */
export async function assertPolicyUnchanged(client: ProjectClient, table: TableName, original: Policy): Promise<void> {
  const tables = await client
    .executeSql(buildPolicyCatalogQuery(table.schemaName), securedTableSchema)
    .catch((error: unknown) => {
      throw new UserFacingError("Couldn't check the policy for newer changes. Nothing was saved.", error);
    });
  const policies = tables.find(({ name }) => name === table.tableName)?.policies;
  const currentPolicy = policies?.find(({ name }) => name === original.name);
  if (JSON.stringify(currentPolicy) !== JSON.stringify(original)) {
    throw new UserFacingError('Someone changed this policy after you opened it. Nothing was saved. Open it again.');
  }
}
