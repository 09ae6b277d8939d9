import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme';

/** Height that the floating tab bar covers above the safe area; 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** Distance from the bottom edge at which content is clear of the home indicator and the tab bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg) + use(TabBarHeightContext);
}
