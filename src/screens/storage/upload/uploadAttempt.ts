import type { ProjectClient } from '../../../api/projectClient';
import { fetchObjectOrigin, isDuplicateKeyError, uploadObject } from '../../../api/storage';
import { assertWriteAllowed } from '../../../hooks/useWrite';
import type { AppServices } from '../../../services/appServices';
import { getNextNumberedName } from '../objectKey';
import { getUploads, setUploadProgress, updateUploads, type ConflictPolicy, type Upload } from './uploadStore';

function canReplace(services: AppServices, upload: Upload, policy: ConflictPolicy, existingUploadId?: string): boolean {
  if (policy !== 'replace_foreign') return policy === 'replace';
  return !getUploads(services).some(({ id, batchId }) => id === existingUploadId && batchId === upload.batchId);
}

/**
 * Stores `upload` unless its key is taken and its policy does not settle that. The key is looked up first, which finds a
 * conflict before any byte is sent and recognizes an earlier attempt whose response was lost.
 */
export async function attemptUpload(
  services: AppServices,
  client: ProjectClient,
  upload: Upload,
  signal: AbortSignal,
): Promise<'done' | 'conflict'> {
  const { id, projectRef, bucketId, prefix, file } = upload;

  async function sendFile(key: string, shouldReplace: boolean): Promise<void> {
    await uploadObject(client, services.uploader, {
      bucketId,
      key,
      file,
      uploadId: id,
      shouldReplace,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => setUploadProgress(services, id, bytesSent / Math.max(totalBytes, 1)),
    });
  }

  async function storeUnderName(name: string, isKnownTaken: boolean): Promise<'done' | 'conflict'> {
    assertWriteAllowed(services, { projectRef, requiresPro: true });
    const key = `${prefix}${name}`;
    const existingObject = await fetchObjectOrigin(client, { bucketId, key }, signal);
    if (existingObject?.uploadId === id) return 'done';

    // "Apply to all" can change the policy while this attempt runs.
    const policy = getUploads(services).find((current) => current.id === id)?.conflictPolicy ?? 'ask';
    const isTaken = isKnownTaken || existingObject !== null;
    if (isTaken && policy === 'rename') return storeUnderName(getNextNumberedName(name), false);
    if (isTaken && !canReplace(services, upload, policy, existingObject?.uploadId)) return 'conflict';

    // A retry must look under the name that this attempt used.
    updateUploads(services, [upload], { name });
    try {
      await sendFile(key, isTaken);
      return 'done';
    } catch (error) {
      if (isTaken || !isDuplicateKeyError(error)) throw error;
      // The object appeared after the lookup.
      return storeUnderName(name, true);
    }
  }

  return storeUnderName(upload.name, false);
}
