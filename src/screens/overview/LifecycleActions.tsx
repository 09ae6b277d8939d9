import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInTransition } from '../../api/projectStatus';
import { Button } from '../../components/Button';
import { ResumeProjectButton } from '../../components/ResumeProjectButton';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useLifecycleCommand } from '../../hooks/useLifecycleCommand';
import { useProject } from '../../hooks/useProject';
import { space } from '../../theme';

const RUNNING_WIRE_STATUSES = ['ACTIVE_HEALTHY', 'ACTIVE_UNHEALTHY', 'PAUSE_FAILED', 'UNKNOWN'];

/** The commands that the project's status allows. */
export function LifecycleActions(): ReactElement {
  const { wireStatus } = useProject();
  if (wireStatus === 'INACTIVE') return <ResumeProjectButton />;
  if (RUNNING_WIRE_STATUSES.includes(wireStatus)) return <RestartAndPauseButtons />;

  return (
    <Text variant="label" color="onSurfaceMuted" isCentered>
      {isInTransition(wireStatus)
        ? 'This can take a few minutes. The status updates by itself.'
        : 'The Supabase dashboard has the next step for this project.'}
    </Text>
  );
}

function RestartAndPauseButtons(): ReactElement {
  const { name } = useProject();
  const restart = useLifecycleCommand('restart', {
    title: 'Restart this project?',
    message: 'Every connection drops, and the database and APIs are down for a few minutes.',
    objectName: name,
    actionLabel: 'Restart project',
    level: 'if_enabled',
  });
  const pause = useLifecycleCommand('pause', {
    title: 'Pause this project?',
    message: 'The database and APIs stop until you resume it. Its data is kept.',
    objectName: name,
    actionLabel: 'Pause project',
    level: 'if_enabled',
  });
  const isDisabled = restart.isDisabled || restart.isPending || pause.isPending;

  function runCommand(command: typeof restart): void {
    restart.clearError();
    pause.clearError();
    void command.run();
  }

  return (
    <>
      {pause.error ? (
        <WriteStatus write={pause} failureTitle="Couldn't pause" />
      ) : (
        <WriteStatus write={restart} failureTitle="Couldn't restart" />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="refresh"
          label="Restart"
          isLoading={restart.isPending}
          isDisabled={isDisabled}
          onPress={() => runCommand(restart)}
          style={styles.button}
        />
        <Button
          variant="destructive"
          icon="pause"
          label="Pause"
          isLoading={pause.isPending}
          isDisabled={isDisabled}
          onPress={() => runCommand(pause)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
