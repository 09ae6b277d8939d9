import type { ProjectClient } from '../../api/projectClient';
import {
  createEmptyObject,
  fetchListPage,
  isDuplicateKeyError,
  moveObject,
  type ObjectAddress,
} from '../../api/storage';
import { UserFacingError } from '../../api/userFacingError';
import { getBaseName, PLACEHOLDER_NAME } from './objectKey';

export async function createDirectory(client: ProjectClient, bucketId: string, prefix: string): Promise<void> {
  const { entries } = await fetchListPage(client, { bucketId, prefix, limit: 1, isRecursive: true });
  if (entries.length > 0) throw new UserFacingError(`A folder named ${getBaseName(prefix)} is already here.`);
  await createEmptyObject(client, { bucketId, key: `${prefix}${PLACEHOLDER_NAME}` });
}

export async function relocateObject(
  client: ProjectClient,
  source: ObjectAddress,
  destinationKey: string,
): Promise<void> {
  if (destinationKey === source.key) return;
  try {
    await moveObject(client, source, destinationKey);
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    throw new UserFacingError(`A file named ${getBaseName(destinationKey)} is already there. Nothing was changed.`);
  }
}
