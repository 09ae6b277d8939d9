import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useRef, useState } from 'react';

import { ApiError, isApiError } from '../../../api/apiError';
import type { StorageObject } from '../../../api/storage';
import { useProject } from '../../../hooks/useProject';
import { assertWriteAllowed, useWrite } from '../../../hooks/useWrite';
import { useProAction } from '../../../navigation/proAction';
import { useServices } from '../../../services/ServicesContext';
import { getSession } from '../../../state/session';
import { OBJECTS_QUERY_KEY } from '../storageQueries';
import {
  buildConfirmation,
  countFiles,
  deleteInBatches,
  expandTarget,
  findUnchangedObjects,
  type DeletionTarget,
} from './objectDeletion';

interface DeletionJob {
  target: DeletionTarget;
  objects: StorageObject[];
  isRetry: boolean;
  onDeleted?: () => void;
}

type DeletionProgress =
  | { phase: 'counting'; objectCount: number }
  | { phase: 'deleting'; job: DeletionJob; fileCount: number; remainingObjects: StorageObject[] };

export interface Deletion {
  /** Counts the objects, asks for the typed confirmation and deletes them. A free user sees the Paywall first. */
  start: (target: DeletionTarget, onDeleted?: () => void) => void;
  /** Deletes what an interrupted deletion left. */
  retry: () => void;
  /** Ends the count at once, or the deletion after the current batch. */
  stop: () => void;
  dismiss: () => void;
  progress: DeletionProgress | null;
  error: Error | null;
  isRunning: boolean;
  isDisabled: boolean;
}

export const DeletionContext = createContext<Deletion | null>(null);

export function useDeletion(): Deletion {
  const deletion = use(DeletionContext);
  if (!deletion) throw new Error('useDeletion requires StorageLayout');
  return deletion;
}

/** The Storage tab holds one of these, so that progress and failures outlive the screen that started the deletion. */
export function useDeletionController(): Deletion {
  const services = useServices();
  const queryClient = useQueryClient();
  const runProAction = useProAction();
  const { client, ref: projectRef, credentialId, getQueryKey } = useProject();
  const [progress, setProgress] = useState<DeletionProgress | null>(null);
  const [countError, setCountError] = useState<Error | null>(null);
  const countControllerRef = useRef<AbortController | null>(null);
  const isStoppedRef = useRef(false);

  // A confirmation must not open after the user has left the project.
  useEffect(() => () => countControllerRef.current?.abort(), []);

  async function executeJob(job: DeletionJob): Promise<void> {
    const { target, objects, isRetry } = job;
    isStoppedRef.current = false;
    const storedObjects = isRetry ? await findUnchangedObjects(client, target, objects) : objects;
    const fileCount = countFiles(storedObjects);

    await deleteInBatches(client, target.bucketId, storedObjects, (remainingObjects) => {
      setProgress({ phase: 'deleting', job, fileCount, remainingObjects });
      if (isStoppedRef.current || getSession(services)?.credentialId !== credentialId) {
        throw new ApiError('aborted', 'Deletion was stopped between batches');
      }
      assertWriteAllowed(services, { projectRef, requiresPro: true });
    });
  }

  const write = useWrite<DeletionJob, void>({
    requiresPro: true,
    getConfirmation: ({ target, objects, isRetry }) => (isRetry ? null : buildConfirmation(target, objects)),
    execute: executeJob,
    invalidates: [OBJECTS_QUERY_KEY],
    onSuccess(_result, { onDeleted }) {
      setProgress(null);
      onDeleted?.();
    },
    // The batches before the failure are gone.
    onError: () => void queryClient.invalidateQueries({ queryKey: getQueryKey(OBJECTS_QUERY_KEY) }),
  });

  function dismiss(): void {
    setProgress(null);
    setCountError(null);
    write.clearError();
  }

  async function countAndDelete(target: DeletionTarget, onDeleted?: () => void): Promise<void> {
    // The controller stays set until the deletion ends, which also blocks a double tap.
    if (countControllerRef.current) return;
    countControllerRef.current = new AbortController();
    dismiss();
    if (target.entries.some(({ type }) => type === 'directory')) setProgress({ phase: 'counting', objectCount: 0 });

    const objects = await expandTarget(client, target, countControllerRef.current.signal, (objectCount) =>
      setProgress({ phase: 'counting', objectCount }),
    ).catch((error: Error) => setCountError(isApiError(error, 'aborted') ? null : error));
    setProgress(null);
    if (objects) await write.run({ target, objects, isRetry: false, onDeleted });
    countControllerRef.current = null;
  }

  function retry(): void {
    if (progress?.phase !== 'deleting') return;
    runProAction(() => write.run({ ...progress.job, objects: progress.remainingObjects, isRetry: true }));
  }

  function stop(): void {
    isStoppedRef.current = true;
    countControllerRef.current?.abort();
  }

  const isRunning = write.isPending || progress?.phase === 'counting';
  return {
    start: (target, onDeleted) => runProAction(() => countAndDelete(target, onDeleted)),
    retry,
    stop,
    dismiss,
    progress,
    error: countError ?? write.error,
    isRunning,
    isDisabled: write.isDisabled || isRunning,
  };
}
