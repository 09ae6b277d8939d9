import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

/** Keeps each section of the Monitor tab mounted. MonitorScreen draws the control that switches between them. */
export function MonitorTabs(): ReactElement {
  return <Tabs backBehavior="none" screenOptions={{ headerShown: false }} tabBar={() => null} />;
}
