import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bucket, StorageObject } from '../../../api/storage';
import { IconTile } from '../../../components/IconTile';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { radius } from '../../../theme';
import { getFileIcon, getFileKind } from '../fileKind';
import { usePreviewImage } from '../usePreviewImage';

// A thumbnail downloads the whole image, and the owner pays for that egress.
const MAX_THUMBNAIL_BYTE_COUNT = 256 * 1024;

interface ObjectTileProps {
  bucket: Bucket;
  object: StorageObject;
}

/** The type icon, covered by a thumbnail for a small image. */
export function ObjectTile({ bucket, object }: ObjectTileProps): ReactElement {
  const { key, mimeType, byteCount } = object;
  // A recycled row changes its key faster than this during a fling, so rows that only pass by download nothing.
  const isSettled = useDebouncedValue(key) === key;
  const isSmallImage = getFileKind(key, mimeType) === 'image' && byteCount <= MAX_THUMBNAIL_BYTE_COUNT;

  return (
    <View aria-hidden>
      <IconTile icon={getFileIcon(key, mimeType)} />
      {isSmallImage && isSettled && <Thumbnail key={key} bucket={bucket} object={object} />}
    </View>
  );
}

function Thumbnail({ bucket, object }: ObjectTileProps): ReactElement | null {
  const { imageProps } = usePreviewImage(bucket, object);
  return imageProps ? <Image {...imageProps} alt="" style={[StyleSheet.absoluteFill, styles.thumbnail]} /> : null;
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radius.tile } });
