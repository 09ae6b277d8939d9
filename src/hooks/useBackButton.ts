import { use, useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';
import { IsBehindLockContext } from '../state/lockStatus';

/** Takes over the system back button while `isEnabled`. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { backButton } = useServices();
  const isBehindLock = use(IsBehindLockContext);
  const handlePress = useEffectEvent(() => isBehindLock || onPress());
  useEffect(() => {
    if (isEnabled) return backButton.subscribe(() => handlePress());
  }, [backButton, isEnabled]);
}
