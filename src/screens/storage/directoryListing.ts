import type { ProjectClient } from '../../api/projectClient';
import {
  fetchListPage,
  MAX_LIST_PAGE_SIZE,
  type ListOptions,
  type ListPage,
  type StorageObject,
} from '../../api/storage';
import { isDirectoryMarker } from './objectKey';

// A short first page shows quickly; full later pages keep scrolling and searching to few requests.
const FIRST_PAGE_SIZE = 50;

/** One page of what the user sees in a directory. */
export async function fetchDirectoryPage(
  client: ProjectClient,
  options: Omit<ListOptions, 'limit' | 'isRecursive'>,
): Promise<ListPage> {
  const limit = options.cursor === undefined ? FIRST_PAGE_SIZE : MAX_LIST_PAGE_SIZE;
  const { entries, nextCursor } = await fetchListPage(client, { ...options, limit });
  return { entries: entries.filter((entry) => entry.type === 'directory' || !isDirectoryMarker(entry)), nextCursor };
}

/** Every object under `prefix`, directory markers included. `onProgress` receives the count so far. */
export async function fetchAllObjects(
  client: ProjectClient,
  options: Omit<ListOptions, 'limit' | 'cursor'>,
  onProgress?: (objectCount: number) => void,
): Promise<StorageObject[]> {
  const objects: StorageObject[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchListPage(client, { ...options, cursor, limit: MAX_LIST_PAGE_SIZE });
    objects.push(...page.entries.filter((entry) => entry.type === 'object'));
    onProgress?.(objects.length);
    cursor = page.nextCursor;
  } while (cursor !== undefined);
  return objects;
}
