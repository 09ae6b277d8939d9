import type { AppServices } from '../../../services/appServices';
import type { PickedFile } from '../../../services/fileTransfer';
import { defineStore } from '../../../state/defineStore';

export interface UploadDestination {
  credentialId: string;
  projectRef: string;
  bucketId: string;
  prefix: string;
}

/** `replace_foreign` is Replace under "apply to all": it spares objects that the same batch stored. */
export type ConflictPolicy = 'ask' | 'rename' | 'replace' | 'replace_foreign';

export type UploadStatus =
  | 'waiting'
  | 'sending'
  /** `name` is a suggestion that the user has not accepted yet. */
  | 'invalid_name'
  | 'conflict'
  | 'failed'
  /** Too large or of a disallowed type, so a retry cannot succeed. */
  | 'rejected'
  | 'done';

export interface Upload extends UploadDestination {
  id: string;
  /** Shared by the files of one pick. */
  batchId: string;
  file: PickedFile;
  /** The last segment of the object key. */
  name: string;
  status: UploadStatus;
  conflictPolicy: ConflictPolicy;
  errorMessage?: string;
  /** The user closed the question about the name or the conflict without answering. */
  isPromptDeferred?: boolean;
}

const queue = defineStore<{ uploads: Upload[] }>({ uploads: [] });
// Progress has a store of its own, so that an update reaches one row and not the list.
const progress = defineStore<Record<string, number>>({});

export function getUploads(services: AppServices): Upload[] {
  return queue.getStore(services).getState().uploads;
}

export function setUploads(services: AppServices, uploads: Upload[]): void {
  queue.getStore(services).setState({ uploads });
  if (uploads.length === 0) progress.getStore(services).setState({}, true);
}

export function updateUploads(services: AppServices, targets: Upload[], changes: Partial<Upload>): void {
  const targetIds = new Set(targets.map(({ id }) => id));
  setUploads(
    services,
    getUploads(services).map((upload) => (targetIds.has(upload.id) ? { ...upload, ...changes } : upload)),
  );
}

export function useProjectUploads(projectRef: string): Upload[] {
  return queue.useSelector((state) => state.uploads).filter((upload) => upload.projectRef === projectRef);
}

/** `fraction` is between 0 and 1. */
export function setUploadProgress(services: AppServices, uploadId: string, fraction: number): void {
  progress.getStore(services).setState({ [uploadId]: fraction });
}

export function useUploadProgress(uploadId: string): number {
  return progress.useSelector((fractionsById) => fractionsById[uploadId] ?? 0);
}

export function needsAnswer({ status }: Upload): boolean {
  return status === 'invalid_name' || status === 'conflict';
}

export function getDestinationPath({ projectRef, bucketId, prefix, name }: Upload): string {
  return `${projectRef}/${bucketId}/${prefix}${name}`;
}
