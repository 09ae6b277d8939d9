import { DEFAULT_PREFERENCES, readPreferences, writePreference, type Preferences } from '../persistence/preferences';
import type { AppServices } from '../services/appServices';
import { defineStore } from './defineStore';

const { getStore, useSelector } = defineStore(DEFAULT_PREFERENCES);

export async function loadPreferences(services: AppServices): Promise<void> {
  getStore(services).setState(await readPreferences(services.database));
}

export function getPreferences(services: AppServices): Preferences {
  return getStore(services).getState();
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useSelector((preferences) => preferences[key]);
}

export function setPreference<Key extends keyof Preferences>(
  services: AppServices,
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  getStore(services).setState({ [key]: value });
  return writePreference(services.database, key, value);
}

export function setProjectReadOnly(services: AppServices, projectRef: string, isReadOnly: boolean): Promise<void> {
  const otherRefs = getPreferences(services).readOnlyProjectRefs.filter((ref) => ref !== projectRef);
  return setPreference(services, 'readOnlyProjectRefs', isReadOnly ? [...otherRefs, projectRef] : otherRefs);
}
