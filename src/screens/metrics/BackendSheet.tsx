import { useState, type ReactElement } from 'react';

import { signalBackend, type Backend } from '../../api/databaseActivity';
import { ButtonRow } from '../../components/ButtonRow';
import { CodeBox } from '../../components/CodeBox';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { formatDuration } from '../../format/dates';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import type { BackendSignal } from '../../sql/metrics/activityQueries';
import type { Confirmation } from '../../state/confirmation';

function getExplanation({ isSuperuser, state }: Backend): string {
  if (isSuperuser) return 'This session belongs to the platform and cannot be stopped from here.';
  return state === 'active'
    ? 'Cancel stops this query and keeps its connection. Terminate closes the connection. Either undoes its uncommitted changes.'
    : 'The query has finished, but its transaction is still open and holds its locks. Terminate closes the connection and undoes its uncommitted changes.';
}

export function BackendSheet({ backend, onClose }: { backend: Backend; onClose: () => void }): ReactElement {
  const { client, name: projectName } = useProject();
  const [lastSignal, setLastSignal] = useState<BackendSignal>('cancel');
  const isActive = backend.state === 'active';

  const terminateConfirmation: Confirmation = {
    title: 'Terminate this session?',
    subject: `pid ${backend.pid}`,
    message: 'Its connection closes at once and its uncommitted changes are undone.',
    sql: `select pg_terminate_backend(${backend.pid})`,
    objectName: String(backend.pid),
    actionLabel: 'Terminate session',
    level: 'if_enabled',
  };
  const write = useWrite({
    execute: (signal: BackendSignal) => signalBackend(client, signal, backend),
    getConfirmation: (signal) => (signal === 'terminate' ? terminateConfirmation : null),
    invalidates: [['metrics', 'backends']],
    onSuccess: onClose,
  });

  function sendSignal(signal: BackendSignal): void {
    setLastSignal(signal);
    void write.run(signal);
  }

  const footer = (
    <>
      <WriteStatus write={write} failureTitle={`Couldn't ${lastSignal}`} />
      <ButtonRow
        secondary={{
          label: 'Cancel query',
          isDisabled: write.isDisabled || write.isPending || !isActive,
          isLoading: write.isPending && lastSignal === 'cancel',
          onPress: () => sendSignal('cancel'),
        }}
        primary={{
          label: 'Terminate',
          variant: 'destructive',
          isDisabled: write.isDisabled || write.isPending,
          isLoading: write.isPending && lastSignal === 'terminate',
          onPress: () => sendSignal('terminate'),
        }}
      />
    </>
  );

  return (
    <Sheet
      title={`${isActive ? 'Running' : 'Idle in transaction'} for ${formatDuration(backend.durationMs)}`}
      subtitle={`${projectName} · pid ${backend.pid}`}
      onClose={onClose}
      footer={backend.isSuperuser ? undefined : footer}
    >
      <CodeBox code={backend.query} copyLabel="Copy query" />
      <Group>
        <DetailRow label="Role" value={backend.roleName} />
        {backend.applicationName !== '' && <DetailRow label="Application" value={backend.applicationName} />}
        {backend.blockingPids.length > 0 && (
          <DetailRow label="Blocked by pid" value={backend.blockingPids.join(', ')} />
        )}
      </Group>
      <Text variant="label" color="onSurfaceMuted">
        {getExplanation(backend)}
      </Text>
    </Sheet>
  );
}
