import type { IconName } from '../../components/Icon';

type FileKind = 'image' | 'video' | 'audio' | 'archive' | 'text' | 'document';

const MIME_TYPE_PATTERNS: [FileKind, RegExp][] = [
  ['image', /^image\//i],
  ['video', /^video\//i],
  ['audio', /^audio\//i],
  ['archive', /^application\/(x-)?(zip|gzip|tar|7z|rar|bzip|xz|zstd)/i],
  ['text', /^text\/|^application\/(x-)?(.+\+)?(json|ndjson|xml|yaml|toml|sql|javascript|sh)(;|$)/i],
];

// Clients often store these as application/octet-stream, and Windows labels CSV as an Excel type.
const TEXT_EXTENSION = /\.(txt|md|csv|tsv|log|json|jsonl|xml|ya?ml|toml|sql|ini)$/i;

const ICONS: Record<FileKind, IconName> = {
  image: 'image-outline',
  video: 'videocam-outline',
  audio: 'musical-notes-outline',
  archive: 'archive-outline',
  text: 'document-text-outline',
  document: 'document-outline',
};

export function getFileKind(name: string, mimeType: string): FileKind {
  const match = MIME_TYPE_PATTERNS.find(([, pattern]) => pattern.test(mimeType));
  return match?.[0] ?? (TEXT_EXTENSION.test(name) ? 'text' : 'document');
}

export function getFileIcon(name: string, mimeType: string): IconName {
  return ICONS[getFileKind(name, mimeType)];
}
