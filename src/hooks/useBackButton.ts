import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** Takes over the system back button while `isEnabled`. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isEnabled) return backButton.subscribe(() => handlePress());
  }, [backButton, isEnabled]);
}
