/** A zero-byte object of this name keeps an otherwise empty directory in existence. */
export const PLACEHOLDER_NAME = '.emptyFolderPlaceholder';
export const MAX_NAME_LENGTH = 255;
/** Matches the slash and what the platform rejects in a key. A combining accent is matched with its letter. */
export const INVALID_NAME_CHARACTER = /.\p{M}+|[^A-Za-z0-9 _!.*'()&$=@;:+,?-]/gu;

const MAX_LISTED_CHARACTER_COUNT = 6;

/** `a/b/c.png` and `a/b/c/` both become `a/b/`. */
export function getParentPrefix(key: string): string {
  const path = key.replace(/\/$/, '');
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** The last segment of an object key or a directory prefix. */
export function getBaseName(key: string): string {
  return key.slice(getParentPrefix(key).length).replace(/\/$/, '');
}

/** A leading or doubled slash gives a directory an empty name. */
export function getDisplayName(key: string): string {
  return getBaseName(key) || '(no name)';
}

/** `a/b/` becomes `['', 'a/', 'a/b/']`. */
export function listAncestorPrefixes(prefix: string): string[] {
  return prefix === '' ? [''] : [...listAncestorPrefixes(getParentPrefix(prefix)), prefix];
}

/** True for an object that only marks a directory. S3 clients use the directory's own key for that. */
export function isDirectoryMarker({ key, byteCount }: { key: string; byteCount: number }): boolean {
  return byteCount === 0 && (key.endsWith('/') || getBaseName(key) === PLACEHOLDER_NAME);
}

/** `extension` includes its dot. A leading dot starts no extension, and `.tar.gz` is one. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const [, stem = name, extension = ''] = /^(.+?)((?:\.tar)?\.[^.\s]{1,16})$/su.exec(name) ?? [];
  return { stem, extension };
}

/** `a.png` becomes `a (1).png`, which becomes `a (2).png`. */
export function getNextNumberedName(name: string): string {
  const { stem, extension } = splitExtension(name);
  const [, baseStem = stem, copyNumber = '0'] = /^(.*) \((\d{1,3})\)$/.exec(stem) ?? [];
  return `${baseStem} (${Number(copyNumber) + 1})${extension}`;
}

/** Says, in users' words, why `name` cannot be one segment of a key. Returns null for a valid name. */
export function findNameError(name: string): string | null {
  if (name === '') return 'Enter a name.';
  if (name === '.' || name === '..' || name === PLACEHOLDER_NAME) return `"${name}" is reserved. Choose another name.`;

  const invalidCharacters = [...new Set(name.match(INVALID_NAME_CHARACTER))];
  if (invalidCharacters.length > 0) {
    const labels = invalidCharacters.map((character) =>
      /[\s\p{C}]/u.test(character) ? '(hidden character)' : character,
    );
    return `Storage doesn't allow these in a name: ${labels.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ')}`;
  }
  return name.length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : null;
}
