import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { LifecycleStatus } from '../../src/services/device';
import type { Hashing } from '../../src/services/hashing';

function createListenerList<Value>() {
  const listeners: ((value: Value) => void)[] = [];
  function subscribe(listener: (value: Value) => void) {
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }
  return { listeners, subscribe, emit: (value: Value) => [...listeners].forEach((listener) => listener(value)) };
}

export function createFakeConnectivity() {
  const { subscribe, emit } = createListenerList<boolean>();
  const connectivity = {
    isConnected: true,
    subscribe(listener: (isConnected: boolean) => void) {
      listener(connectivity.isConnected);
      return subscribe(listener);
    },
    setConnected(isConnected: boolean) {
      connectivity.isConnected = isConnected;
      emit(isConnected);
    },
  };
  return connectivity;
}

export function createFakeLifecycle() {
  const { subscribe, emit } = createListenerList<LifecycleStatus>();
  let currentStatus: LifecycleStatus = 'active';
  function setStatus(status: LifecycleStatus) {
    currentStatus = status;
    emit(status);
  }
  return { subscribe, setStatus, getStatus: () => currentStatus };
}

export function createFakeBackButton() {
  const { listeners, subscribe } = createListenerList<void>();
  return { subscribe, exitApp: jest.fn(), getNewestListener: () => listeners.at(-1) };
}

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    readText: async (): Promise<string> => clipboard.text,
    writeText: async (text: string) => void (clipboard.text = text),
  };
  return clipboard;
}

export const nodeHashing: Hashing = {
  createUuid: randomUUID,
  createRandomBytes: (byteCount) => randomBytes(byteCount),
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};
