import type { ReactElement } from 'react';

import { getProjectStatus, type ProjectStatus } from '../api/projectStatus';
import { formatEnumValue } from '../format/text';
import { Pill, type PillProps } from './Pill';

const APPEARANCES: Record<ProjectStatus, Omit<PillProps, 'label'> & { label?: string }> = {
  ACTIVE_HEALTHY: { label: 'Healthy', tone: 'success', icon: 'checkmark-circle' },
  COMING_UP: { label: 'Coming up', tone: 'warning', icon: 'time' },
  PAUSED: { label: 'Paused', tone: 'neutral', icon: 'pause-circle' },
  INACTIVE: { tone: 'error', icon: 'close-circle' },
  UNKNOWN: { tone: 'warning', icon: 'help-circle' },
};

export function getProjectStatusAppearance(wireStatus: string): PillProps {
  return { label: formatEnumValue(wireStatus.replace(/^ACTIVE_/, '')), ...APPEARANCES[getProjectStatus(wireStatus)] };
}

export function ProjectStatusPill({ wireStatus }: { wireStatus: string }): ReactElement {
  return <Pill {...getProjectStatusAppearance(wireStatus)} />;
}
