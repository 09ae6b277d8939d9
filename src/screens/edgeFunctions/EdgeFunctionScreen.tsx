import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { fetchEdgeFunction, type EdgeFunction } from '../../api/edgeFunctions';
import { DetailRow } from '../../components/DetailRow';
import { EdgeFunctionStatusPill } from '../../components/EdgeFunctionStatusPill';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ProLabel } from '../../components/ToolTile';
import { formatDateTime } from '../../format/dates';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { buildProjectRoute, routes } from '../../navigation/routes';

export function EdgeFunctionScreen({ slug }: { slug: string }): ReactElement {
  const project = useProject();
  const functionQuery = useProjectQuery(['edgeFunctions', 'detail', slug], (client, signal) =>
    fetchEdgeFunction(client, slug, signal),
  );

  function renderFunction(edgeFunction: EdgeFunction): ReactElement {
    const { id, name, status, version, created_at, updated_at, verify_jwt, entrypoint_path } = edgeFunction;
    return (
      <ScrollBody onRefresh={functionQuery.refetch}>
        <Group hasIcons>
          <ListRow
            icon="play-outline"
            title="Invoke"
            description="Send a request and see the response"
            trailing={<ProLabel />}
            onPress={() => router.push(buildProjectRoute(project.ref, 'edge-function/invoke', { slug }))}
          />
          <ListRow
            icon="reader-outline"
            title="Logs"
            description="Recent output of all edge functions"
            onPress={() => router.push(routes.logs(project.ref, 'functions'))}
          />
        </Group>
        <Group title="Deployment">
          <DetailRow label="Version" value={`v${version}`} trailing={<EdgeFunctionStatusPill status={status} />} />
          <DetailRow label="URL" value={`${project.client.host.url}/functions/v1/${slug}`} isCopyable />
          {name !== slug && <DetailRow label="Name" value={name} />}
          {typeof verify_jwt === 'boolean' && (
            <DetailRow label="JWT verification" value={verify_jwt ? 'On' : 'Off: anyone can call it'} />
          )}
          {entrypoint_path ? <DetailRow label="Entry point" value={entrypoint_path} /> : null}
          <DetailRow label="Last deployed" value={formatDateTime(updated_at)} />
          <DetailRow label="Created" value={formatDateTime(created_at)} />
          <DetailRow label="ID" value={id} isCopyable />
        </Group>
      </ScrollBody>
    );
  }

  return (
    <Screen title={slug} subtitle={`${project.name} · edge function`}>
      <QueryView query={functionQuery}>{renderFunction}</QueryView>
    </Screen>
  );
}
