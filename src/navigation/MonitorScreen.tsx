import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { SegmentedControl } from '../components/SegmentedControl';
import { Toolbar } from '../components/Toolbar';
import { useProject } from '../hooks/useProject';
import { buildProjectRoute } from './routes';
import { WorkspaceScreen } from './WorkspaceScreen';

const SECTIONS = [
  { value: 'logs', label: 'Logs' },
  { value: 'usage', label: 'Usage' },
  { value: 'metrics', label: 'Metrics' },
  { value: 'advisors', label: 'Advisors' },
] as const;

interface MonitorScreenProps {
  section: (typeof SECTIONS)[number]['value'];
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of each section of the Monitor tab. */
export function MonitorScreen({ section, actions, children }: MonitorScreenProps): ReactElement {
  const project = useProject();
  return (
    <WorkspaceScreen title="Monitor" actions={actions}>
      <Toolbar>
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={(value) => router.navigate(buildProjectRoute(project.ref, `monitor/${value}`))}
        />
      </Toolbar>
      {children}
    </WorkspaceScreen>
  );
}
