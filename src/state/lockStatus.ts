import { createContext } from 'react';

import type { AppServices } from '../services/appServices';
import { defineStore } from './defineStore';

export const { getStore: getLockStatusStore, useSelector: useLockStatus } = defineStore({
  isLocked: false,
  systemPromptCount: 0,
});

/** True for the screens and sheets that the lock screen or a PIN prompt covers. */
export const IsBehindLockContext = createContext(false);

/** Wraps a file picker, share sheet or biometric prompt, which takes the app out of the foreground without the user leaving. */
export async function runSystemPrompt<Result>(
  services: AppServices,
  showPrompt: () => Promise<Result>,
): Promise<Result> {
  const store = getLockStatusStore(services);
  store.setState(({ systemPromptCount }) => ({ systemPromptCount: systemPromptCount + 1 }));
  try {
    return await showPrompt();
  } finally {
    store.setState(({ systemPromptCount }) => ({ systemPromptCount: systemPromptCount - 1 }));
  }
}
