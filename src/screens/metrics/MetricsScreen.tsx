import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ScrollBody } from '../../components/ScrollBody';
import { useProject } from '../../hooks/useProject';
import { MonitorScreen } from '../../navigation/MonitorScreen';
import { MetricGrid } from './MetricGrid';
import { RunningQueries } from './RunningQueries';
import { SlowStatements } from './SlowStatements';

export function MetricsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const { getQueryKey } = useProject();

  return (
    <MonitorScreen section="metrics">
      <ScrollBody onRefresh={() => queryClient.invalidateQueries({ queryKey: getQueryKey(['metrics']) })}>
        <MetricGrid />
        <RunningQueries />
        <SlowStatements />
      </ScrollBody>
    </MonitorScreen>
  );
}
