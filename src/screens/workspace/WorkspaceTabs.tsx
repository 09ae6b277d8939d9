import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { getProjectStatus } from '../../api/projectStatus';
import { TabBarHeightContext } from '../../hooks/useBottomInset';
import { useProject } from '../../hooks/useProject';
import { TabBar } from '../../navigation/TabBar';
import { size, space } from '../../theme';
import { UnavailableProjectScreen } from './UnavailableProjectScreen';

export function WorkspaceTabs(): ReactElement {
  const status = getProjectStatus(useProject().wireStatus);
  const isAvailable = status === 'ACTIVE_HEALTHY' || status === 'UNKNOWN';

  return (
    <TabBarHeightContext value={isAvailable ? size.tabBar + space.md : 0}>
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (isAvailable ? children : <UnavailableProjectScreen />)}
        tabBar={(props) => isAvailable && <TabBar {...props} />}
      />
    </TabBarHeightContext>
  );
}
