import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Bucket, StorageObject } from '../../../api/storage';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconTile } from '../../../components/IconTile';
import { SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatBytes } from '../../../format/bytes';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { space } from '../../../theme';
import { getFileIcon, getFileKind } from '../fileKind';
import { getBaseName } from '../objectKey';
import { usePreviewImage } from '../usePreviewImage';
import { fetchTextPreview } from './textPreview';

const MAX_AUTOMATIC_IMAGE_BYTE_COUNT = 5 * 1024 * 1024;
const PREVIEW_HEIGHT = 260;

interface FilePreviewProps {
  bucket: Bucket;
  object: StorageObject;
}

export function FilePreview({ bucket, object }: FilePreviewProps): ReactElement {
  const [isRequested, setIsRequested] = useState(false);
  const kind = getFileKind(object.key, object.mimeType);

  if (kind === 'text') return <TextFilePreview bucket={bucket} object={object} />;
  if (kind !== 'image') return <PreviewPlaceholder object={object} message="No preview for this type of file." />;
  if (isRequested || object.byteCount <= MAX_AUTOMATIC_IMAGE_BYTE_COUNT) {
    return <ImagePreview bucket={bucket} object={object} />;
  }
  return (
    <PreviewPlaceholder object={object} message={`The preview downloads all ${formatBytes(object.byteCount)}.`}>
      <Button isCompact variant="secondary" label="Load preview" onPress={() => setIsRequested(true)} />
    </PreviewPlaceholder>
  );
}

interface PreviewPlaceholderProps {
  object: StorageObject;
  message: string;
  children?: ReactNode;
}

function PreviewPlaceholder({ object, message, children }: PreviewPlaceholderProps): ReactElement {
  return (
    <Card style={styles.placeholder}>
      <IconTile isLarge icon={getFileIcon(object.key, object.mimeType)} />
      <Text variant="detail" color="onSurfaceMuted" isCentered>
        {message}
      </Text>
      {children}
    </Card>
  );
}

function ImagePreview({ bucket, object }: FilePreviewProps): ReactElement {
  const { imageProps, error, refetch } = usePreviewImage(bucket, object);
  // A cached signed URL may have expired, and its failure says nothing about the URL that replaces it.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  function retryPreview(): void {
    setFailedUrl(null);
    refetch();
  }

  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (failedUrl === imageProps?.source.uri) {
    return (
      <PreviewPlaceholder object={object} message="Couldn't show this image.">
        <Button isCompact variant="secondary" label="Try again" onPress={retryPreview} />
      </PreviewPlaceholder>
    );
  }
  return (
    <Card style={styles.imageFrame}>
      {imageProps && (
        <Image
          {...imageProps}
          accessibilityLabel={`Preview of ${getBaseName(object.key)}`}
          contentFit="contain"
          onError={() => setFailedUrl(imageProps.source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Card>
  );
}

function TextFilePreview({ bucket, object }: FilePreviewProps): ReactElement {
  const { data, error, refetch } = useProjectQuery(
    ['storage', 'textPreview', bucket.id, object.key, object.updatedAt],
    (client, signal) => fetchTextPreview(client, bucket.id, object, signal),
    { staleTime: Infinity },
  );

  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (!data) return <SkeletonBlock height={PREVIEW_HEIGHT} />;
  if (data.text === null) return <PreviewPlaceholder object={object} message={data.notice ?? ''} />;
  return (
    <View style={styles.textPreview}>
      <Card>
        <ScrollView nestedScrollEnabled style={styles.textFrame} contentContainerStyle={styles.textContent}>
          <Text variant="monoCode" selectable>
            {data.text}
          </Text>
        </ScrollView>
      </Card>
      {data.notice !== null && (
        <Text variant="label" color="warning">
          {data.notice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: space.md, padding: space.xxl },
  imageFrame: { height: PREVIEW_HEIGHT },
  textPreview: { gap: space.sm },
  textFrame: { maxHeight: PREVIEW_HEIGHT },
  textContent: { padding: space.lg },
});
