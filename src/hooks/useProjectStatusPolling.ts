import { useEffect } from 'react';

import { isInTransition } from '../api/projectStatus';
import { useServices } from '../services/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useProjectList } from './useProjectList';

const POLL_INTERVAL_MS = 5000;

/** Refetches the project list while the screen is visible and `projectRef`, or any project, is in transition. */
export function useProjectStatusPolling(projectRef?: string): void {
  const { clock } = useServices();
  const { data: projects = [], dataUpdatedAt, errorUpdatedAt, refetch } = useProjectList();
  const hasTransition = projects.some(
    (project) => project.ref === (projectRef ?? project.ref) && isInTransition(project.wireStatus),
  );
  const shouldPoll = useIsScreenVisible() && hasTransition;

  useEffect(() => {
    if (shouldPoll) return clock.schedule(() => void refetch(), POLL_INTERVAL_MS);
  }, [clock, shouldPoll, refetch, dataUpdatedAt, errorUpdatedAt]);
}
