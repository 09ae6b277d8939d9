import type { AppServices } from '../services/appServices';
import { defineStore } from './defineStore';
import { getPreferences } from './preferences';

export interface Confirmation {
  /** A question, such as "Delete this row?". */
  title: string;
  /** The affected object, shown after the project name. */
  subject?: string;
  message: string;
  sql?: string;
  /** The user types this or "confirm". */
  objectName?: string;
  actionLabel: string;
  /** `always` is for DROP and TRUNCATE, which the confirmDestructive preference cannot skip. */
  level: 'always' | 'if_enabled';
}

export interface PendingConfirmation extends Confirmation {
  projectName?: string;
  settle: (isConfirmed: boolean) => void;
}

const { getStore, useSelector } = defineStore<{ pending: PendingConfirmation | null }>({ pending: null });

export function usePendingConfirmation(): PendingConfirmation | null {
  return useSelector((state) => state.pending);
}

/** Shows the typed confirmation when it applies, and resolves with whether the action may run. */
export function requestConfirmation(
  services: AppServices,
  confirmation: Confirmation,
  projectName?: string,
): Promise<boolean> {
  if (confirmation.level === 'if_enabled' && !getPreferences(services).confirmDestructive) return Promise.resolve(true);

  const store = getStore(services);
  // Text typed for the open confirmation must never confirm a different action.
  if (store.getState().pending) return Promise.resolve(false);

  return new Promise((resolve) => {
    function settle(isConfirmed: boolean): void {
      store.setState({ pending: null });
      resolve(isConfirmed);
    }
    store.setState({ pending: { ...confirmation, projectName, settle } });
  });
}
