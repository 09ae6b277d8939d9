import { hasUnknownOutcome, isApiError } from '../../../api/apiError';
import type { ProjectClient } from '../../../api/projectClient';
import type { Bucket } from '../../../api/storage';
import { describeError } from '../../../components/errorDescription';
import type { AppServices } from '../../../services/appServices';
import type { PickedFile } from '../../../services/fileTransfer';
import { memoizeByServices } from '../../../services/memoizeByServices';
import { getQueryClient, queryKeys } from '../../../state/queryClient';
import { getSession, getSessionStore } from '../../../state/session';
import { findNameError } from '../objectKey';
import { OBJECTS_QUERY_KEY } from '../storageQueries';
import { attemptUpload } from './uploadAttempt';
import {
  getDestinationPath,
  getUploads,
  setUploadProgress,
  setUploads,
  updateUploads,
  type Upload,
  type UploadDestination,
} from './uploadStore';
import { findUploadError } from './uploadValidation';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;

const getAbortControllers = memoizeByServices(() => new Map<string, AbortController>());

/** Subscribes on its first call only. */
const watchSession = memoizeByServices((services) =>
  getSessionStore(services).subscribe(() => startWaitingUploads(services)),
);

function describeFailure(error: Error): string {
  if (isApiError(error, 'network', 'timeout')) return 'Connection lost. It may have arrived.';
  if (hasUnknownOutcome(error)) return `${describeError(error).title}. It may have arrived.`;
  // A refusal's own message names the limit or rule, which the generic title does not.
  return isApiError(error, 'rejected', 'not_found') ? error.message : describeError(error).title;
}

async function runUpload(services: AppServices, client: ProjectClient, upload: Upload): Promise<void> {
  const abortController = new AbortController();
  getAbortControllers(services).set(upload.id, abortController);
  setUploadProgress(services, upload.id, 0);
  updateUploads(services, [upload], { status: 'sending' });

  try {
    const status = await attemptUpload(services, client, upload, abortController.signal);
    updateUploads(services, [upload], { status });
    if (status === 'done') services.filePicker.deleteCopy(upload.file);
  } catch (error) {
    updateUploads(services, [upload], { status: 'failed', errorMessage: describeFailure(error as Error) });
  }

  getAbortControllers(services).delete(upload.id);
  // A failed or cancelled upload may have been stored too.
  const queryKey = queryKeys.project(upload.credentialId, upload.projectRef, OBJECTS_QUERY_KEY);
  void getQueryClient(services).invalidateQueries({ queryKey });
  startWaitingUploads(services);
}

function findStartableUpload(uploads: Upload[]): Upload | undefined {
  const activePaths = uploads.filter(({ status }) => status === 'sending').map(getDestinationPath);
  if (activePaths.length >= MAX_CONCURRENT_UPLOAD_COUNT) return undefined;
  // Uploads to one key run in turn, so that the second one sees the first one's object.
  return uploads.find((upload) => upload.status === 'waiting' && !activePaths.includes(getDestinationPath(upload)));
}

function discardUploads(services: AppServices, targets: Upload[]): void {
  const targetIds = new Set(targets.map(({ id }) => id));
  setUploads(
    services,
    getUploads(services).filter(({ id }) => !targetIds.has(id)),
  );
  for (const { id, file } of targets) {
    getAbortControllers(services).get(id)?.abort();
    services.filePicker.deleteCopy(file);
  }
}

/** Discards the uploads of a deleted or switched token, and fills the free slots with the others. */
function startWaitingUploads(services: AppServices): void {
  const session = getSession(services);
  discardUploads(
    services,
    getUploads(services).filter(({ credentialId }) => credentialId !== session?.credentialId),
  );

  const upload = findStartableUpload(getUploads(services));
  if (!session || !upload) return;
  void runUpload(services, session.getProjectClient(upload.projectRef), upload);
  startWaitingUploads(services);
}

interface EnqueueOptions extends Omit<UploadDestination, 'bucketId'> {
  bucket: Bucket;
  projectMaxByteCount?: number;
}

async function validateFile(
  file: PickedFile,
  { bucket, projectMaxByteCount }: EnqueueOptions,
): Promise<Pick<Upload, 'status' | 'name' | 'errorMessage'>> {
  const errorMessage = findUploadError(file, bucket, projectMaxByteCount);
  if (errorMessage !== null) return { status: 'rejected', name: file.name, errorMessage };
  if (findNameError(file.name) === null) return { status: 'waiting', name: file.name };

  const { sanitizeObjectName } = await import('../objectName');
  return { status: 'invalid_name', name: sanitizeObjectName(file.name) };
}

/** Takes ownership of the temporary copies in `files`, and deletes each when its upload ends. */
export async function enqueueFiles(services: AppServices, files: PickedFile[], options: EnqueueOptions): Promise<void> {
  const { credentialId, projectRef, bucket, prefix } = options;
  const batch = { credentialId, projectRef, bucketId: bucket.id, prefix, batchId: services.hashing.createUuid() };
  const uploads = await Promise.all(
    files.map(async (file): Promise<Upload> => {
      const validation = await validateFile(file, options);
      return { ...batch, ...validation, id: services.hashing.createUuid(), file, conflictPolicy: 'ask' };
    }),
  );

  for (const { status, file } of uploads) if (status === 'rejected') services.filePicker.deleteCopy(file);
  watchSession(services);
  setUploads(services, [...getUploads(services), ...uploads]);
  startWaitingUploads(services);
}

/** Cancels `targets`, or dismisses them when they have ended. */
export function removeUploads(services: AppServices, targets: Upload[]): void {
  discardUploads(services, targets);
  startWaitingUploads(services);
}

/** Queues `targets` again, after a failure or with the user's answer in `changes`. */
export function resumeUploads(services: AppServices, targets: Upload[], changes: Partial<Upload> = {}): void {
  const resumableUploads = getUploads(services).filter(
    ({ id, status }) =>
      ['failed', 'conflict', 'invalid_name'].includes(status) && targets.some((target) => target.id === id),
  );
  updateUploads(services, resumableUploads, { ...changes, status: 'waiting', isPromptDeferred: false });
  startWaitingUploads(services);
}

/** With `appliesToBatch`, `action` also answers the conflicts of the other files of the same pick, present and future. */
export function resolveConflict(
  services: AppServices,
  upload: Upload,
  action: 'replace' | 'rename',
  appliesToBatch: boolean,
): void {
  const otherUploads = getUploads(services).filter(
    ({ id, batchId, conflictPolicy }) =>
      appliesToBatch && batchId === upload.batchId && id !== upload.id && conflictPolicy === 'ask',
  );
  if (action === 'rename') {
    updateUploads(services, otherUploads, { conflictPolicy: 'rename' });
  } else {
    // A name that the user has yet to choose could belong to an unrelated object.
    const namedUploads = otherUploads.filter(({ status }) => status !== 'invalid_name');
    updateUploads(services, namedUploads, { conflictPolicy: 'replace_foreign' });
  }
  resumeUploads(services, [upload], { conflictPolicy: action });
  resumeUploads(
    services,
    otherUploads.filter(({ status }) => status === 'conflict'),
  );
}
