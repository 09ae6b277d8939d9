import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasUnknownOutcome, isApiError } from '../../../api/apiError';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { describeError } from '../../../components/errorDescription';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Toolbar } from '../../../components/Toolbar';
import { formatCount, formatQuantity } from '../../../format/counts';
import { ProgressBar } from '../ProgressBar';
import { TaskRow } from '../TaskRow';
import { countFiles, describeObjects } from './objectDeletion';
import { useDeletion, type Deletion } from './useDeletion';

/** The running deletion, or what an interrupted one left. Every screen of the Storage tab shows it. */
export function DeletionStatus(): ReactElement | null {
  const deletion = useDeletion();
  const { progress, error } = deletion;
  if (!progress && !error) return null;

  return (
    <Toolbar>
      <Card>
        {error ? <InterruptedDeletion deletion={deletion} error={error} /> : <RunningDeletion deletion={deletion} />}
      </Card>
    </Toolbar>
  );
}

function RunningDeletion({ deletion: { progress, stop } }: { deletion: Deletion }): ReactElement | null {
  if (!progress) return null;
  const stopButton = <IconButton isPlain icon="close" label="Stop deleting" onPress={stop} />;

  if (progress.phase === 'counting') {
    return (
      <TaskRow icon="trash-outline" actions={stopButton}>
        <Text variant="labelStrong">Counting files</Text>
        <Text variant="monoSmall" color="onSurfaceMuted">
          {formatCount(progress.objectCount)} so far
        </Text>
      </TaskRow>
    );
  }

  const deletedCount = progress.fileCount - countFiles(progress.remainingObjects);
  return (
    <TaskRow icon="trash-outline" actions={stopButton}>
      <Text variant="labelStrong">Deleting</Text>
      <ProgressBar fraction={deletedCount / Math.max(progress.fileCount, 1)} label="Deleting files" />
      <Text variant="monoSmall" color="onSurfaceMuted">
        {formatCount(deletedCount)} of {formatQuantity(progress.fileCount, 'file')}
      </Text>
    </TaskRow>
  );
}

function InterruptedDeletion({ deletion, error }: { deletion: Deletion; error: Error }): ReactElement {
  const { progress, retry, dismiss, isDisabled } = deletion;
  const remainingObjects = progress?.phase === 'deleting' ? progress.remainingObjects : null;
  const isStopped = isApiError(error, 'aborted');
  // The batch that got no answer may have been deleted.
  const outcome = hasUnknownOutcome(error) && !isStopped ? 'may still be there' : 'not deleted';
  const { title, detail } = describeError(error);

  return (
    <TaskRow icon="trash-outline" actions={<IconButton isPlain icon="close" label="Dismiss" onPress={dismiss} />}>
      <Text role="alert" variant="labelStrong">
        {remainingObjects ? `${describeObjects(remainingObjects)} ${outcome}` : 'Nothing was deleted'}
      </Text>
      <Text variant="label" color={isStopped ? 'onSurfaceMuted' : 'error'}>
        {isStopped ? 'You stopped the deletion' : title}
      </Text>
      {detail !== undefined && (
        <Text variant="monoSmall" color="onSurfaceMuted" selectable numberOfLines={3}>
          {detail}
        </Text>
      )}
      {remainingObjects && (
        <Button
          isCompact
          variant="secondary"
          label={isStopped ? 'Resume' : 'Retry'}
          isDisabled={isDisabled}
          onPress={retry}
          style={styles.retryButton}
        />
      )}
    </TaskRow>
  );
}

const styles = StyleSheet.create({ retryButton: { alignSelf: 'flex-start' } });
