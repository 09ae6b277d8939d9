import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SERVICE_NAMES, type ServiceHealth, type ServiceName } from '../../api/projectHealth';
import { Group } from '../../components/Group';
import type { IconName } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { getProjectStatusAppearance } from '../../components/ProjectStatusPill';
import { SkeletonBlock } from '../../components/Skeleton';
import { useIsOffline } from '../../state/connection';
import { size, space } from '../../theme';

const SERVICES: Record<ServiceName, { title: string; icon: IconName }> = {
  db: { title: 'Database', icon: 'server-outline' },
  rest: { title: 'Data API', icon: 'code-slash-outline' },
  auth: { title: 'Auth', icon: 'people-outline' },
  storage: { title: 'Storage', icon: 'folder-outline' },
  realtime: { title: 'Realtime', icon: 'radio-outline' },
};

function getHealthAppearance(health: ServiceHealth | undefined): PillProps {
  if (!health) return { label: 'Unknown', icon: 'help-circle' };
  if (health.status === 'UNHEALTHY') return { label: 'Unhealthy', tone: 'error', icon: 'close-circle' };
  return getProjectStatusAppearance(health.status);
}

export function ServiceHealthGroup({ query }: { query: UseQueryResult<ServiceHealth[]> }): ReactElement {
  const { data, error, isPending } = query;
  const isOffline = useIsOffline();
  // A "Healthy" from an earlier check would mislead during an outage.
  const currentHealth = error || isOffline ? undefined : data;

  function renderService(serviceName: ServiceName): ReactElement {
    const health = currentHealth?.find(({ name }) => name === serviceName);
    return (
      <ListRow
        key={serviceName}
        {...SERVICES[serviceName]}
        description={health?.error || undefined}
        trailing={
          isPending ? (
            <SkeletonBlock width={size.listRow} height={space.xl} />
          ) : (
            <Pill {...getHealthAppearance(health)} />
          )
        }
      />
    );
  }

  return (
    <>
      <InlineError query={query} />
      <Group hasIcons title="Services">
        {SERVICE_NAMES.map(renderService)}
      </Group>
    </>
  );
}
