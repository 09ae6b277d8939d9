import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import { fetchServiceHealth } from '../../api/projectHealth';
import { getProjectStatus } from '../../api/projectStatus';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ProjectStatusPill } from '../../components/ProjectStatusPill';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { formatDateTime, SECOND_MS } from '../../format/dates';
import { getInitials } from '../../format/text';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProject } from '../../hooks/useProject';
import { useProjectList } from '../../hooks/useProjectList';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { useServices } from '../../services/ServicesContext';
import { LifecycleActions } from './LifecycleActions';
import { ServiceHealthGroup } from './ServiceHealthGroup';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** It sends no SQL, so that it works when the database does not. */
export function OverviewScreen(): ReactElement {
  const { clock } = useServices();
  const { name, ref, region, wireStatus, postgresVersion, createdAt, client } = useProject();
  const hasServices = !['PAUSED', 'INACTIVE'].includes(getProjectStatus(wireStatus));
  const { refetch: refetchProjects } = useProjectList();
  const healthQuery = useProjectQuery(['health', wireStatus], fetchServiceHealth, {
    enabled: hasServices,
    staleTime: 0,
    gcTime: 0,
  });

  // The platform can report a project as healthy while one of its services is down.
  const isDegraded = wireStatus === 'ACTIVE_HEALTHY' && healthQuery.data?.some(({ status }) => status === 'UNHEALTHY');

  function refreshOverview(): Promise<unknown> {
    return Promise.all([refetchProjects(), hasServices && healthQuery.refetch({ cancelRefetch: false })]);
  }

  const isVisible = useIsScreenVisible();
  const pollOverview = useEffectEvent(() =>
    isApiError(healthQuery.error, 'forbidden') ? refetchProjects() : refreshOverview(),
  );
  useEffect(() => {
    if (!isVisible) return;
    let cancelPoll = clock.schedule(function poll() {
      void pollOverview();
      cancelPoll = clock.schedule(poll, POLL_INTERVAL_MS);
    }, POLL_INTERVAL_MS);
    return () => cancelPoll();
  }, [clock, isVisible]);

  return (
    <Screen title="Overview" subtitle={name}>
      <ScrollBody onRefresh={refreshOverview} footer={<LifecycleActions />}>
        <Group>
          <ListRow
            leading={<IconTile initials={getInitials(name)} />}
            title={name}
            metadata={region}
            trailing={
              isDegraded ? (
                <Pill label="Degraded" tone="warning" icon="alert-circle" />
              ) : (
                <ProjectStatusPill wireStatus={wireStatus} />
              )
            }
          />
        </Group>
        {hasServices && <ServiceHealthGroup query={healthQuery} />}
        <Group title="Details">
          <DetailRow isCopyable label="URL" value={client.host.url} />
          <DetailRow isCopyable label="Project ID" value={ref} />
          <DetailRow label="PostgreSQL version" value={postgresVersion ?? 'Not reported yet'} />
          <DetailRow label="Created" value={formatDateTime(Date.parse(createdAt))} />
        </Group>
      </ScrollBody>
    </Screen>
  );
}
