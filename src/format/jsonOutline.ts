import { findJsonError, formatJson } from './json';

const INDENT_WIDTH = 2;
const MEMBER_KEY = /^("[^"\\]*(?:\\.[^"\\]*)*"): /;

interface Container {
  closingIndex: number;
  childCount: number;
}

/** Indented JSON text. Working on its lines, not on parsed objects, preserves numbers, key order and duplicate keys. */
export interface JsonOutline {
  lines: string[];
  /** Non-empty objects and arrays, by the index of their opening line. */
  containers: Map<number, Container>;
}

export interface JsonLine {
  index: number;
  depth: number;
  /** With its quotes. Null for an array element and for the root. */
  key: string | null;
  /** The source text after the key, without the trailing comma. A collapsed container is `{…}` or `[…]`. */
  value: string;
  hasComma: boolean;
  /** Null unless the line opens a container. */
  childCount: number | null;
}

/** Returns null when `text` is not valid JSON. */
export function buildJsonOutline(text: string): JsonOutline | null {
  if (findJsonError(text) !== null) return null;

  const lines = formatJson(text).split('\n');
  const containers = new Map<number, Container>();
  const openContainers: Container[] = [];
  lines.forEach((line, index) => {
    const parent = openContainers.at(-1);
    const firstCharacter = line.charAt((openContainers.length - 1) * INDENT_WIDTH);
    if (parent && (firstCharacter === '}' || firstCharacter === ']')) {
      parent.closingIndex = index;
      openContainers.pop();
      return;
    }
    if (parent) parent.childCount += 1;
    if (line.endsWith('{') || line.endsWith('[')) {
      const container = { closingIndex: index, childCount: 0 };
      containers.set(index, container);
      openContainers.push(container);
    }
  });
  return { lines, containers };
}

/** Returns the first `maxLineCount` lines that are outside the containers at `collapsedIndexes`. */
export function listVisibleLines(
  { lines, containers }: JsonOutline,
  collapsedIndexes: ReadonlySet<number>,
  maxLineCount: number,
): { visibleLines: JsonLine[]; hasMore: boolean } {
  const visibleLines: JsonLine[] = [];
  let index = 0;
  while (index < lines.length && visibleLines.length < maxLineCount) {
    const line = lines[index] ?? '';
    const content = line.trimStart();
    const [keyPrefix = '', key = null] = MEMBER_KEY.exec(content) ?? [];
    const container = containers.get(index);
    const lastIndex = container && collapsedIndexes.has(index) ? container.closingIndex : index;
    const collapsedSuffix = lastIndex === index ? '' : `…${lines[lastIndex]?.trimStart()}`;
    const source = content.slice(keyPrefix.length) + collapsedSuffix;
    const hasComma = source.endsWith(',');

    visibleLines.push({
      index,
      depth: (line.length - content.length) / INDENT_WIDTH,
      key,
      value: hasComma ? source.slice(0, -1) : source,
      hasComma,
      childCount: container?.childCount ?? null,
    });
    index = lastIndex + 1;
  }
  return { visibleLines, hasMore: index < lines.length };
}
