import { useNavigation } from 'expo-router';

import type { ObjectAddress } from '../../../api/storage';
import { useProject } from '../../../hooks/useProject';
import { useWrite, type Write } from '../../../hooks/useWrite';
import { relocateObject } from '../objectCommands';
import { OBJECTS_QUERY_KEY } from '../storageQueries';

/** Renames or moves the object on screen to the key given to `run`, and points the screen at that key. */
export function useRelocation(source: ObjectAddress, onSuccess: () => void): Write<string> {
  const { client } = useProject();
  const navigation = useNavigation<{ setParams: (params: { objectKey: string }) => void }>();

  return useWrite({
    requiresPro: true,
    execute: (destinationKey: string) => relocateObject(client, source, destinationKey),
    invalidates: [OBJECTS_QUERY_KEY],
    onSuccess(_result, destinationKey) {
      onSuccess();
      navigation.setParams({ objectKey: destinationKey });
    },
  });
}
