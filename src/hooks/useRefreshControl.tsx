import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

/** Pull-to-refresh whose spinner follows the user's pull and not background refetches. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.onSurfaceMuted}
      colors={[colors.onSurface]}
      progressBackgroundColor={colors.surfaceVariant}
    />
  );
}
