import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

// expo-router compares a dynamic parameter only when it is a route of its own. Without this layout, a link to another
// project would open inside the current one.
export default function ProjectsLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
