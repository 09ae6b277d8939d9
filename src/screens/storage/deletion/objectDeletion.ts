import type { ProjectClient } from '../../../api/projectClient';
import { deleteObjects, type StorageEntry, type StorageObject } from '../../../api/storage';
import { formatBytes } from '../../../format/bytes';
import { formatQuantity } from '../../../format/counts';
import type { Confirmation } from '../../../state/confirmation';
import { fetchAllObjects } from '../directoryListing';
import { getBaseName, getParentPrefix, isDirectoryMarker } from '../objectKey';

// Half of the platform's maximum, so that progress moves and a request ends well within its timeout.
const BATCH_SIZE = 500;

/** What the user chose to delete: entries of one directory. */
export interface DeletionTarget {
  bucketId: string;
  entries: StorageEntry[];
}

/** Expands each directory of `target` into the objects under it. */
export async function expandTarget(
  client: ProjectClient,
  { bucketId, entries }: DeletionTarget,
  signal?: AbortSignal,
  onProgress?: (objectCount: number) => void,
): Promise<StorageObject[]> {
  let objects = entries.filter((entry) => entry.type === 'object');
  for (const { key: prefix } of entries.filter(({ type }) => type === 'directory')) {
    const previousCount = objects.length;
    const options = { bucketId, prefix, isRecursive: true, signal };
    objects = objects.concat(await fetchAllObjects(client, options, (count) => onProgress?.(previousCount + count)));
  }
  return objects;
}

/** Those of `objects` that are still stored unchanged. A retry must spare an object that has since taken their key. */
export async function findUnchangedObjects(
  client: ProjectClient,
  { bucketId, entries }: DeletionTarget,
  objects: StorageObject[],
): Promise<StorageObject[]> {
  const objectEntry = entries.find(({ type }) => type === 'object');
  const siblings = objectEntry
    ? await fetchAllObjects(client, { bucketId, prefix: getParentPrefix(objectEntry.key) })
    : [];
  const directories = entries.filter(({ type }) => type === 'directory');
  const descendants = await expandTarget(client, { bucketId, entries: directories });

  const updateTimesByKey = new Map([...siblings, ...descendants].map(({ key, updatedAt }) => [key, updatedAt]));
  return objects.filter(({ key, updatedAt }) => updateTimesByKey.get(key) === updatedAt);
}

/** Stops at the first failure. `beforeBatch` receives the objects that remain, and stops the deletion by throwing. */
export async function deleteInBatches(
  client: ProjectClient,
  bucketId: string,
  objects: StorageObject[],
  beforeBatch: (remainingObjects: StorageObject[]) => void,
): Promise<void> {
  for (let offset = 0; offset < objects.length; offset += BATCH_SIZE) {
    beforeBatch(objects.slice(offset));
    const keys = objects.slice(offset, offset + BATCH_SIZE).map(({ key }) => key);
    await deleteObjects(client, bucketId, keys);
  }
}

export function countFiles(objects: StorageObject[]): number {
  return objects.filter((object) => !isDirectoryMarker(object)).length;
}

/** `3 files (1.2 MB)`. */
export function describeObjects(objects: StorageObject[]): string {
  const byteCount = objects.reduce((sum, object) => sum + object.byteCount, 0);
  return `${formatQuantity(countFiles(objects), 'file')} (${formatBytes(byteCount)})`;
}

export function buildConfirmation({ bucketId, entries }: DeletionTarget, objects: StorageObject[]): Confirmation {
  const [firstEntry] = entries;
  const scope = entries.some(({ type }) => type === 'directory') ? ', including everything in subfolders' : '';
  const message = `This deletes ${describeObjects(objects)} at once${scope}. It cannot be undone.`;

  if (firstEntry && entries.length === 1) {
    const noun = firstEntry.type === 'directory' ? 'folder' : 'file';
    return {
      level: 'if_enabled',
      title: `Delete this ${noun}?`,
      subject: `${bucketId}/${firstEntry.key}`,
      message,
      objectName: getBaseName(firstEntry.key) || undefined,
      actionLabel: `Delete ${noun}`,
    };
  }
  const quantity = formatQuantity(entries.length, 'item');
  return {
    level: 'if_enabled',
    title: `Delete ${quantity}?`,
    subject: `${bucketId}/${getParentPrefix(firstEntry?.key ?? '')}`,
    message,
    actionLabel: `Delete ${quantity}`,
  };
}
