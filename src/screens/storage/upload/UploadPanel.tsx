import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Text } from '../../../components/Text';
import { formatCount, formatQuantity } from '../../../format/counts';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useIsWriteDisabled } from '../../../hooks/useIsWriteDisabled';
import { useServices } from '../../../services/ServicesContext';
import { space } from '../../../theme';
import { removeUploads, resumeUploads } from './uploadQueue';
import { UploadRow } from './UploadRow';
import type { Upload } from './uploadStore';

const MAX_ROW_COUNT = 12;
const MIN_COUNT_FOR_BULK_ACTIONS = 3;
const SUMMARY_DURATION_MS = 4000;

interface UploadPanelProps {
  uploads: Upload[];
  /** The directory on screen, as `bucket/prefix`. */
  directoryPath?: string;
}

function isInProgress({ status }: Upload): boolean {
  return status === 'sending' || status === 'waiting';
}

function getTitle(uploads: Upload[], doneCount: number): string {
  const totalCount = formatCount(uploads.length);
  return uploads.some(isInProgress)
    ? `Uploading · ${formatCount(doneCount + 1)} of ${totalCount}`
    : `Uploaded · ${formatCount(doneCount)} of ${totalCount}`;
}

export function UploadPanel({ uploads, directoryPath }: UploadPanelProps): ReactElement {
  const openUploads = uploads.filter(({ status }) => status !== 'done');
  if (openUploads.length === 0) return <UploadSummary uploads={uploads} />;

  // Running transfers stay visible however many others have failed.
  const sendingUploads = openUploads.filter(({ status }) => status === 'sending');
  const otherUploads = openUploads.filter(({ status }) => status !== 'sending');
  const visibleUploads =
    openUploads.length > MAX_ROW_COUNT ? [...sendingUploads, ...otherUploads].slice(0, MAX_ROW_COUNT) : openUploads;

  return (
    <Group hasIcons title={getTitle(uploads, uploads.length - openUploads.length)}>
      {visibleUploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          showsDestination={`${upload.bucketId}/${upload.prefix}` !== directoryPath}
        />
      ))}
      {openUploads.length >= MIN_COUNT_FOR_BULK_ACTIONS && (
        <BulkActions uploads={openUploads} hiddenCount={openUploads.length - visibleUploads.length} />
      )}
    </Group>
  );
}

function BulkActions({ uploads, hiddenCount }: { uploads: Upload[]; hiddenCount: number }): ReactElement {
  const services = useServices();
  const isWriteDisabled = useIsWriteDisabled();
  const failedUploads = uploads.filter(({ status }) => status === 'failed');

  return (
    <View style={styles.bulkActions}>
      {hiddenCount > 0 && (
        <Text variant="label" color="onSurfaceMuted" style={styles.hiddenCount}>
          and {formatCount(hiddenCount)} more
        </Text>
      )}
      {failedUploads.length > 1 && (
        <Button
          isCompact
          variant="link"
          label="Retry all"
          isDisabled={isWriteDisabled}
          onPress={() => resumeUploads(services, failedUploads)}
        />
      )}
      <Button isCompact variant="link" label="Cancel all" onPress={() => removeUploads(services, uploads)} />
    </View>
  );
}

/** Confirms a finished queue, which may have ended while the user was on another screen, and then empties it. */
function UploadSummary({ uploads }: { uploads: Upload[] }): ReactElement {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const dismissSummary = useEffectEvent(() => removeUploads(services, uploads));

  useEffect(() => {
    if (!isVisible) return;
    services.haptics.play('success');
    return services.clock.schedule(() => dismissSummary(), SUMMARY_DURATION_MS);
  }, [services, isVisible]);

  return <Banner icon="checkmark-circle" tone="success" title={`${formatQuantity(uploads.length, 'file')} uploaded`} />;
}

const styles = StyleSheet.create({
  bulkActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.lg,
    paddingHorizontal: space.md,
  },
  hiddenCount: { flexGrow: 1 },
});
