/** From here on, Unicode holds CJK and emoji, which the fallback font draws about two cells wide. */
const FIRST_WIDE_CODE_POINT = 0x2e80;

/** The width of `text` in cells of the mono face. SVG text neither measures nor truncates itself. */
export function getCellCount(text: string): number {
  let cellCount = 0;
  for (const character of text) cellCount += (character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT ? 2 : 1;
  return cellCount;
}

function takeCells(text: string, maxCellCount: number): string {
  let prefix = '';
  let cellCount = 0;
  for (const character of text) {
    cellCount += getCellCount(character);
    if (cellCount > maxCellCount) break;
    prefix += character;
  }
  return prefix;
}

export function truncateToCells(text: string, maxCellCount: number): string {
  return getCellCount(text) <= maxCellCount ? text : `${takeCells(text, maxCellCount - 1)}…`;
}

/** Breaks `name` into lines, after a separator where there is one, and truncates the last line. */
export function wrapName(name: string, maxCellCount: number, maxLineCount: number): string[] {
  if (maxLineCount <= 1 || getCellCount(name) <= maxCellCount) return [truncateToCells(name, maxCellCount)];
  const prefix = takeCells(name, maxCellCount);
  const line = /^.+[_. -]/.exec(prefix)?.[0] ?? prefix;
  return [line, ...wrapName(name.slice(line.length), maxCellCount, maxLineCount - 1)];
}

/** Fits a name and a type into one row with a cell between them. The type gives way first, down to a third of the row. */
export function fitColumnRow(name: string, type: string, cellCount: number): { name: string; type: string } {
  const typeCellCount = Math.max(Math.floor(cellCount / 3), cellCount - 1 - getCellCount(name));
  const nullableMark = type.endsWith('?') ? '?' : '';
  const fittedType =
    truncateToCells(type.slice(0, type.length - nullableMark.length), typeCellCount - nullableMark.length) +
    nullableMark;
  return { name: truncateToCells(name, cellCount - 1 - getCellCount(fittedType)), type: fittedType };
}

/** Android and iOS disagree on `alignmentBaseline`, so text is centered by moving its baseline. */
export function getBaselineY(centerY: number, fontSize: number): number {
  return centerY + fontSize * 0.35;
}
