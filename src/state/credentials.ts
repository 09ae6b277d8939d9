import { createManagementClient } from '../api/managementClient';
import { fetchProjects } from '../api/projects';
import {
  getCredentialKeyPrefix,
  readCredentials,
  readToken,
  writeCredentials,
  writeToken,
  type Credential,
} from '../persistence/credentials';
import { deleteOrphanedRows } from '../persistence/credentialRows';
import { deleteProjectKeys } from '../persistence/projectKeys';
import { getSecureRecords } from '../persistence/secureRecords';
import type { AppServices } from '../services/appServices';
import { defineStore } from './defineStore';
import { getPreferences, setPreference } from './preferences';
import { getQueryClient, matchCredentialQueries, queryKeys } from './queryClient';
import { endSession, getSession, startSession } from './session';

const { getStore, useSelector } = defineStore<{ credentials: Credential[] }>({ credentials: [] });

export function useCredentials(): Credential[] {
  return useSelector((state) => state.credentials);
}

export function getCredentials(services: AppServices): Credential[] {
  return getStore(services).getState().credentials;
}

async function saveCredentials(services: AppServices, credentials: Credential[]): Promise<void> {
  await writeCredentials(services, credentials);
  getStore(services).setState({ credentials });
}

export async function activateCredential(services: AppServices, credential: Credential): Promise<void> {
  // A missing token is sent as an empty one, so that the platform's 401 opens the replacement prompt.
  const token = (await readToken(services, credential)) ?? '';
  await setPreference(services, 'activeCredentialId', credential.id);
  startSession(services, credential.id, token);
}

export async function loadCredentials(services: AppServices): Promise<void> {
  const credentials = await readCredentials(services);
  getStore(services).setState({ credentials });
  // A query or a draft save that was in flight during a deletion can leave a row behind.
  await deleteOrphanedRows(services.database, credentials);

  const { activeCredentialId } = getPreferences(services);
  const activeCredential = credentials.find(({ id }) => id === activeCredentialId) ?? credentials[0];
  if (activeCredential) await activateCredential(services, activeCredential);
  else endSession(services);
}

/** Validates `token` by listing its projects, and stores nothing when that fails. */
async function validateAndSaveToken(services: AppServices, credential: Credential, token: string): Promise<void> {
  const projects = await fetchProjects(createManagementClient(services, token));
  const validatedCredential = { ...credential, lastValidatedAt: new Date(services.clock.now()).toISOString() };
  const credentials = getCredentials(services);
  const index = credentials.findIndex(({ id }) => id === credential.id);

  await writeToken(services, credential, token);
  await saveCredentials(
    services,
    index === -1 ? [...credentials, validatedCredential] : credentials.with(index, validatedCredential),
  );
  getQueryClient(services).setQueryData(queryKeys.projectList(credential.id), projects);
}

export async function addCredential(services: AppServices, nickname: string, token: string): Promise<void> {
  const id = services.hashing.createUuid();
  const createdAt = new Date(services.clock.now()).toISOString();
  const credential = {
    id,
    nickname,
    tokenCipher: `${getCredentialKeyPrefix(id)}token`,
    createdAt,
    lastValidatedAt: null,
  };

  await validateAndSaveToken(services, credential, token);
  await activateCredential(services, credential);
}

export async function replaceToken(services: AppServices, credential: Credential, token: string): Promise<void> {
  await validateAndSaveToken(services, credential, token);

  // The new token may belong to another account. RootStack refetches the queries that are on screen.
  const queryClient = getQueryClient(services);
  const credentialQueries = matchCredentialQueries(credential.id);
  await queryClient.cancelQueries(credentialQueries);
  queryClient.removeQueries({
    queryKey: ['project', credential.id],
    predicate: (query) => query.getObserversCount() === 0,
  });
  void queryClient.invalidateQueries({ ...credentialQueries, refetchType: 'none' });

  if (getSession(services)?.credentialId === credential.id) startSession(services, credential.id, token);
  // The new token may have fewer permissions, so it does not inherit the keys that the old one revealed.
  await deleteProjectKeys(services, credential.id);
}

export function renameCredential(services: AppServices, credentialId: string, nickname: string): Promise<void> {
  const credentials = getCredentials(services).map((credential) =>
    credential.id === credentialId ? { ...credential, nickname } : credential,
  );
  return saveCredentials(services, credentials);
}

/** Deletes the tokens with everything stored for them. The first remaining token replaces a deleted active one. */
export async function deleteCredentials(services: AppServices, credentialIds: string[]): Promise<void> {
  const remainingCredentials = getCredentials(services).filter(({ id }) => !credentialIds.includes(id));
  const [nextCredential] = remainingCredentials;

  // The session ends first, so that a late response cannot store a key after the deletion.
  if (credentialIds.some((id) => id === getSession(services)?.credentialId)) {
    if (nextCredential) await activateCredential(services, nextCredential);
    else endSession(services);
    await setPreference(services, 'lastProjectRef', null);
  }

  for (const credentialId of credentialIds) {
    await getSecureRecords(services).deleteByPrefix(getCredentialKeyPrefix(credentialId));
    getQueryClient(services).removeQueries(matchCredentialQueries(credentialId));
  }
  await deleteOrphanedRows(services.database, remainingCredentials);
  await saveCredentials(services, remainingCredentials);
}
