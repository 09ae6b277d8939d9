import type { ProjectClient } from '../../../api/projectClient';
import { fetchObjectText, type StorageObject } from '../../../api/storage';
import { formatBytes } from '../../../format/bytes';

const MAX_PREVIEW_BYTE_COUNT = 32 * 1024;
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface TextPreview {
  /** Null when there is nothing readable to show. */
  text: string | null;
  /** How the preview differs from the file, in users' words. */
  notice: string | null;
}

export async function fetchTextPreview(
  client: ProjectClient,
  bucketId: string,
  { key, byteCount }: StorageObject,
  signal?: AbortSignal,
): Promise<TextPreview> {
  // A range request on an empty object fails with 416.
  if (byteCount === 0) return { text: null, notice: 'This file is empty.' };

  const decodedText = await fetchObjectText(client, { bucketId, key }, MAX_PREVIEW_BYTE_COUNT, signal);
  if (decodedText.includes('\0')) return { text: null, notice: "No preview: this file isn't UTF-8 text." };

  const isTruncated = byteCount > MAX_PREVIEW_BYTE_COUNT;
  // A proxy may ignore the range, and the range can end inside a multi-byte character.
  const text = isTruncated ? decodedText.slice(0, MAX_PREVIEW_BYTE_COUNT).replace(/\uFFFD+$/, '') : decodedText;
  const notices = [
    isTruncated && `Showing the first ${formatBytes(MAX_PREVIEW_BYTE_COUNT)}.`,
    text.includes(REPLACEMENT_CHARACTER) &&
      `This file isn't UTF-8, so some characters show as ${REPLACEMENT_CHARACTER}.`,
  ];
  return { text: text.replace(/\r\n?/g, '\n'), notice: notices.filter(Boolean).join(' ') || null };
}
