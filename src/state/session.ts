import { createManagementClient, type ManagementClient } from '../api/managementClient';
import { createProjectClient, type ProjectClient } from '../api/projectClient';
import { createProjectKeyCache } from '../persistence/projectKeys';
import type { AppServices } from '../services/appServices';
import { getConnectionStore } from './connection';
import { defineStore } from './defineStore';

/** The clients of the active token. */
export interface Session {
  credentialId: string;
  management: ManagementClient;
  getProjectClient(projectRef: string): ProjectClient;
}

interface SessionState {
  session: Session | null;
  isTokenRejected: boolean;
  isTokenPromptOpen: boolean;
}

const SIGNED_OUT_STATE: SessionState = { session: null, isTokenRejected: false, isTokenPromptOpen: false };

const { getStore, useSelector } = defineStore(SIGNED_OUT_STATE);

export const getSessionStore = getStore;
export const useSessionState = useSelector;

export function getSession(services: AppServices): Session | null {
  return getStore(services).getState().session;
}

export function useSession(): Session {
  const session = useSelector((state) => state.session);
  if (!session) throw new Error('useSession requires an active credential');
  return session;
}

export function setTokenPromptOpen(services: AppServices, isTokenPromptOpen: boolean): void {
  getStore(services).setState({ isTokenPromptOpen });
}

export function startSession(services: AppServices, credentialId: string, token: string): void {
  const store = getStore(services);
  const projectClients = new Map<string, ProjectClient>();
  // A response can arrive after its token was replaced or deleted, and must then change nothing.
  const isCurrent = (): boolean => getSession(services)?.management === management;

  const management = createManagementClient(services, token, {
    onReachabilityChange: (isReachable) =>
      // A response proves connectivity, whatever the phone last reported.
      getConnectionStore(services).setState({
        isPlatformReachable: isReachable,
        ...(isReachable && { isDeviceConnected: true }),
      }),
    onUnauthorized() {
      if (isCurrent() && !store.getState().isTokenRejected)
        store.setState({ isTokenRejected: true, isTokenPromptOpen: true });
    },
  });

  function createClient(projectRef: string): ProjectClient {
    const keyCache = createProjectKeyCache(services, credentialId, projectRef);
    return createProjectClient(services, management, projectRef, {
      read: keyCache.read,
      write: async (keys) => (isCurrent() ? keyCache.write(keys) : undefined),
    });
  }

  function getProjectClient(projectRef: string): ProjectClient {
    const client = projectClients.get(projectRef) ?? createClient(projectRef);
    projectClients.set(projectRef, client);
    return client;
  }

  store.setState({ ...SIGNED_OUT_STATE, session: { credentialId, management, getProjectClient } });
}

export function endSession(services: AppServices): void {
  getStore(services).setState(SIGNED_OUT_STATE);
}
