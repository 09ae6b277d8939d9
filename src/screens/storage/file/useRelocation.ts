import { useNavigation } from 'expo-router';

import { hasUnknownOutcome } from '../../../api/apiError';
import type { ObjectAddress } from '../../../api/storage';
import { useProject } from '../../../hooks/useProject';
import { useWrite, type Write } from '../../../hooks/useWrite';
import { relocateObject } from '../objectCommands';
import { OBJECTS_QUERY_KEY } from '../storageQueries';

interface FileParams {
  objectKey?: string;
  /** The destination of a move whose outcome is unknown. */
  unconfirmedKey?: string;
}

export function useFileParamsSetter(): (params: FileParams) => void {
  return useNavigation<{ setParams: (params: FileParams) => void }>().setParams;
}

/** Renames or moves the object on screen to the key given to `run`, and points the screen at that key. */
export function useRelocation(source: ObjectAddress, onSuccess: () => void): Write<string> {
  const { client } = useProject();
  const setParams = useFileParamsSetter();

  return useWrite({
    requiresPro: true,
    execute: (destinationKey: string) => relocateObject(client, source, destinationKey),
    invalidates: [OBJECTS_QUERY_KEY],
    onSuccess(_result, destinationKey) {
      onSuccess();
      setParams({ objectKey: destinationKey, unconfirmedKey: undefined });
    },
    // The refetch closes the sheet if the object has moved, so the route keeps its destination.
    onError: (error, destinationKey) => hasUnknownOutcome(error) && setParams({ unconfirmedKey: destinationKey }),
  });
}
