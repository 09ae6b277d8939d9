import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { use, useEffect, useRef, useState } from 'react';

import { hasUnknownOutcome } from '../api/apiError';
import { UserFacingError } from '../api/userFacingError';
import type { AppServices } from '../services/appServices';
import { useServices } from '../services/ServicesContext';
import { requestConfirmation, type Confirmation } from '../state/confirmation';
import { getIsOffline, useIsOffline } from '../state/connection';
import { getIsPro } from '../state/entitlement';
import { getPreferences } from '../state/preferences';
import { reportDetachedFailure } from '../state/detachedFailure';
import { ProjectContext } from './useProject';

interface WriteOptions<Input, Result> {
  execute: (input: Input) => Promise<Result>;
  /** Returns the typed confirmation that `input` needs, if any. */
  getConfirmation?: (input: Input) => Confirmation | null | Promise<Confirmation | null>;
  /** Key prefixes to refetch, relative to the open project if there is one. `[[]]` is the whole project. */
  invalidates?: QueryKey[];
  /** For an `execute` that resolves with a refusal. It selects the failure haptic; `onSuccess` still runs. */
  isFailureResult?: (result: Result) => boolean;
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: Error, input: Input) => void;
  requiresPro?: boolean;
  /** For a caller that sends the request in the platform's read-only mode, or that only reads. */
  isAllowedWhenReadOnly?: boolean;
}

export interface WriteState {
  isPending: boolean;
  /** True while offline or read-only. Controls that start the write are disabled. */
  isDisabled: boolean;
  isBlockedByReadOnly: boolean;
  error: Error | null;
  clearError: () => void;
}

export interface Write<Input> extends WriteState {
  /** Never rejects: a failure becomes `error`. */
  run: (input: Input) => Promise<void>;
}

/** Throws when the current state forbids a write. `projectRef` selects the read-only switch to check. */
export function assertWriteAllowed(
  services: AppServices,
  { projectRef, requiresPro }: { projectRef?: string; requiresPro?: boolean },
): void {
  if (getIsOffline(services)) throw new UserFacingError('You are offline. Nothing was sent.');
  if (requiresPro && !getIsPro(services)) throw new UserFacingError('This needs Rowdeck Pro. Nothing was sent.');
  if (projectRef && getPreferences(services).readOnlyProjectRefs.includes(projectRef)) {
    throw new UserFacingError('This project is in read-only mode. Nothing was sent.');
  }
}

/** The one write path: offline, read-only and Pro checks, typed confirmation, double-tap protection and invalidation. */
export function useWrite<Input = void, Result = unknown>(options: WriteOptions<Input, Result>): Write<Input> {
  const {
    execute,
    getConfirmation,
    invalidates = [],
    isFailureResult,
    onSuccess,
    onError,
    requiresPro,
    isAllowedWhenReadOnly,
  } = options;
  const services = useServices();
  const queryClient = useQueryClient();
  const project = use(ProjectContext);
  const isOffline = useIsOffline();
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(true);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const conditions = { projectRef: isAllowedWhenReadOnly ? undefined : project?.ref, requiresPro };
  const isBlockedByReadOnly = !isAllowedWhenReadOnly && project?.isReadOnly === true;

  function invalidateQueries(): void {
    for (const key of invalidates) void queryClient.invalidateQueries({ queryKey: project?.getQueryKey(key) ?? key });
  }

  async function confirmAndExecute(input: Input): Promise<void> {
    assertWriteAllowed(services, conditions);
    const confirmation = await getConfirmation?.(input);
    if (confirmation && !(await requestConfirmation(services, confirmation, project?.name))) return;
    // The state can change while the confirmation is open.
    assertWriteAllowed(services, conditions);

    const result = await execute(input);
    services.haptics.play(isFailureResult?.(result) ? 'failure' : 'success');
    onSuccess?.(result, input);
    invalidateQueries();
  }

  async function run(input: Input): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);

    await confirmAndExecute(input).catch((writeError: Error) => {
      services.haptics.play('failure');
      setError(writeError);
      // The callers that read-only mode allows either only read, or record their outcome in History.
      if (!isMountedRef.current && !isAllowedWhenReadOnly) reportDetachedFailure(services, writeError, project?.name);
      onError?.(writeError, input);
      if (hasUnknownOutcome(writeError)) invalidateQueries();
    });

    isRunningRef.current = false;
    setIsPending(false);
  }

  return {
    run,
    isPending,
    isDisabled: isOffline || isBlockedByReadOnly,
    isBlockedByReadOnly,
    error,
    clearError: () => setError(null),
  };
}
