import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatBytes } from '../../../format/bytes';
import { useIsWriteDisabled } from '../../../hooks/useIsWriteDisabled';
import { useServices } from '../../../services/ServicesContext';
import { getFileIcon } from '../fileKind';
import { ProgressBar } from '../ProgressBar';
import { TaskRow } from '../TaskRow';
import { removeUploads, resumeUploads } from './uploadQueue';
import { needsAnswer, updateUploads, useUploadProgress, type Upload } from './uploadStore';

interface UploadRowProps {
  upload: Upload;
  /** For an upload into another directory than the one on screen. */
  showsDestination: boolean;
}

export function UploadRow({ upload, showsDestination }: UploadRowProps): ReactElement {
  const services = useServices();
  const isWriteDisabled = useIsWriteDisabled();
  const { status, file, bucketId, prefix } = upload;
  const name = status === 'invalid_name' ? file.name : upload.name;

  const actions = (
    <>
      {status === 'failed' && (
        <Button
          isCompact
          variant="secondary"
          label="Retry"
          accessibilityLabel={`Retry ${name}`}
          isDisabled={isWriteDisabled}
          onPress={() => resumeUploads(services, [upload])}
        />
      )}
      {needsAnswer(upload) && (
        <Button
          isCompact
          variant="secondary"
          label="Review"
          accessibilityLabel={`Review ${name}`}
          onPress={() => updateUploads(services, [upload], { isPromptDeferred: false })}
        />
      )}
      <IconButton
        isPlain
        icon="close"
        label={status === 'rejected' ? `Dismiss ${name}` : `Cancel ${name}`}
        onPress={() => removeUploads(services, [upload])}
      />
    </>
  );

  return (
    <TaskRow icon={getFileIcon(name, file.mimeType)} actions={actions}>
      <Text variant="monoName" numberOfLines={1}>
        {name}
      </Text>
      {showsDestination && (
        <Text variant="monoSmall" color="onSurfaceMuted" numberOfLines={1}>
          to {bucketId}/{prefix}
        </Text>
      )}
      <UploadStatusLine upload={upload} />
    </TaskRow>
  );
}

function UploadStatusLine({ upload }: { upload: Upload }): ReactElement {
  const { status, file, errorMessage } = upload;
  if (status === 'sending') return <UploadProgress upload={upload} />;
  if (status === 'waiting') {
    return (
      <Text variant="monoSmall" color="onSurfaceMuted">
        Waiting · {formatBytes(file.byteCount)}
      </Text>
    );
  }
  if (needsAnswer(upload)) {
    return (
      <Text variant="label" color="warning">
        {status === 'conflict' ? 'Name already taken' : 'Needs a new name'}
      </Text>
    );
  }
  return (
    <Text role="alert" variant="label" color="error">
      {errorMessage}
    </Text>
  );
}

function UploadProgress({ upload: { id, name, file } }: { upload: Upload }): ReactElement {
  const fraction = useUploadProgress(id);
  return (
    <>
      <ProgressBar fraction={fraction} label={`Uploading ${name}`} />
      <Text variant="monoSmall" color="onSurfaceMuted" numberOfLines={1}>
        {formatBytes(fraction * file.byteCount)} of {formatBytes(file.byteCount)}
      </Text>
    </>
  );
}
