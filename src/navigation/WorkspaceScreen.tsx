import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '../components/Screen';
import { ProjectSwitcher } from './ProjectSwitcher';

/** The first screen of a workspace tab. Its header names the project and switches to another. */
export function WorkspaceScreen(props: Omit<ScreenProps, 'subtitle'>): ReactElement {
  return <Screen {...props} subtitle={<ProjectSwitcher />} />;
}
