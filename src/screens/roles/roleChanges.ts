import { z } from 'zod';

import { isApiError, UnverifiedWriteError } from '../../api/apiError';
import type { ProjectClient } from '../../api/projectClient';
import { UserFacingError } from '../../api/userFacingError';
import { formatQuantity } from '../../format/counts';
import {
  buildGrantChange,
  buildGrantObjectQuery,
  findUnchangedObjects,
  getObjectLabel,
  grantObjectSchema,
  type GrantChange,
  type GrantObject,
} from '../../sql/roles/grants';
import { buildRoleListQuery, roleSchema } from '../../sql/roles/roleCatalog';
import { buildDropRole, buildSetMembership } from '../../sql/roles/roleStatements';

const DEPENDENT_OBJECTS_STILL_EXIST = '2BP01';

/** Runs as the owner role, whose search path the argument types in a later GRANT must resolve against. */
export function fetchGrantObjects(
  client: ProjectClient,
  roleName: string,
  schemaName: string | null,
  signal?: AbortSignal,
): Promise<GrantObject[]> {
  return client.executeSql(buildGrantObjectQuery(roleName, schemaName), grantObjectSchema, { signal });
}

function throwUnverifiedWrite(error: Error): never {
  throw new UnverifiedWriteError(error);
}

export async function applyGrantChange(client: ProjectClient, change: GrantChange): Promise<void> {
  await client.executeSql(buildGrantChange(change), z.unknown());
  const [firstObject, ...otherObjects] = findUnchangedObjects(
    change,
    await fetchGrantObjects(client, change.roleName, change.schemaName).catch(throwUnverifiedWrite),
  );
  if (!firstObject) return;

  const others = otherObjects.length > 0 ? ` and ${formatQuantity(otherObjects.length, 'other object')}` : '';
  throw new UserFacingError(
    `The database skipped ${getObjectLabel(firstObject)}${others}. Only the owner, or whoever granted a privilege, can change it.`,
  );
}

export async function setMembership(
  client: ProjectClient,
  roleName: string,
  groupName: string,
  isMember: boolean,
): Promise<void> {
  await client.executeSql(buildSetMembership(roleName, groupName, isMember), z.unknown());
  // From PostgreSQL 16, revoking a membership that another role granted only warns.
  const roles = await client.executeSql(buildRoleListQuery(), roleSchema).catch(throwUnverifiedWrite);
  if (roles.find(({ name }) => name === roleName)?.memberOf.includes(groupName) !== isMember) {
    throw new UserFacingError('Another role granted this membership, and only that role can change it.');
  }
}

export async function dropRole(client: ProjectClient, roleName: string): Promise<void> {
  await client.executeSql(buildDropRole(roleName), z.unknown()).catch((error: unknown) => {
    if (!isApiError(error, 'sql') || error.details.code !== DEPENDENT_OBJECTS_STILL_EXIST) throw error;
    throw new UserFacingError('It still has grants, policies or objects of its own. Remove those first.', error);
  });
}
