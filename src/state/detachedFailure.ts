import type { AppServices } from '../services/appServices';
import { defineStore } from './defineStore';

/** The failure of a write whose screen or sheet closed before the write ended. */
interface DetachedFailure {
  error: Error;
  projectName?: string;
}

const { getStore, useSelector } = defineStore<{ failures: DetachedFailure[] }>({ failures: [] });

export function reportDetachedFailure(services: AppServices, error: Error, projectName?: string): void {
  getStore(services).setState(({ failures }) => ({ failures: [...failures, { error, projectName }] }));
}

export function useOldestDetachedFailure(): DetachedFailure | undefined {
  return useSelector(({ failures }) => failures[0]);
}

export function dismissOldestDetachedFailure(services: AppServices): void {
  getStore(services).setState(({ failures }) => ({ failures: failures.slice(1) }));
}
