import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { DeletionContext, useDeletionController } from './deletion/useDeletion';
import { UploadPrompt } from './upload/UploadPrompt';

export function StorageLayout(): ReactElement {
  const deletion = useDeletionController();
  const isFocused = useIsFocused();
  return (
    <DeletionContext value={deletion}>
      <Stack screenOptions={{ headerShown: false }} />
      {isFocused && <UploadPrompt />}
    </DeletionContext>
  );
}
