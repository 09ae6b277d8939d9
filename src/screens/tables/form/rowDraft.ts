import { isPreview, type Cell, type Row } from '../../../sql/rows/cells';
import { DEFAULT_VALUE, type Assignment, type ColumnChange, type WriteValue } from '../../../sql/rows/rowStatements';
import type { Column, TableDefinition } from '../../../sql/rows/tableDefinition';
import { parseInput } from '../inputs/parseInput';

/** The state of one field. */
export interface FieldDraft {
  /** What the database held when the field was loaded; null in a new row. */
  cell: Cell;
  mode: 'text' | 'null' | 'default';
  /** Kept in the other modes, so that switching back restores it. */
  text: string;
}

/** The values of the row form. Fields are positional, because a column name is not a safe form path. */
export interface RowDraft {
  fields: FieldDraft[];
}

const DEFAULT_DRAFT: FieldDraft = { cell: null, mode: 'default', text: '' };

export function createFieldDraft(cell: Cell): FieldDraft {
  return typeof cell === 'string' ? { cell, mode: 'text', text: cell } : { cell, mode: 'null', text: '' };
}

/** Where the type has no empty value, clearing the input means DEFAULT in a new row and otherwise NULL, if allowed. */
export function applyTypedText(column: Column, draft: FieldDraft, text: string, isNewRow: boolean): FieldDraft {
  const isValueless = text === '' && parseInput(column, text).error !== undefined;
  if (isValueless && isNewRow) return { ...draft, mode: 'default', text };
  return { ...draft, mode: isValueless && column.isNullable ? 'null' : 'text', text };
}

export function hasSameInput(first: FieldDraft, second: FieldDraft): boolean {
  return first.mode === second.mode && (first.mode !== 'text' || first.text === second.text);
}

/** A field that holds a preview has no input, and so is never edited. */
export function isEdited(draft: FieldDraft): boolean {
  return !isPreview(draft.cell) && !hasSameInput(draft, createFieldDraft(draft.cell));
}

export function getLoadedRow(fields: FieldDraft[]): Row {
  return fields.map(({ cell }) => cell);
}

/** The row as the form shows it, for following its foreign keys. */
export function getShownRow(fields: FieldDraft[]): Row {
  return fields.map(({ mode, text }) => (mode === 'text' && text !== '' ? text : null));
}

/** Starts as a copy of `sourceRow`, except for generated values, unique values that have a default, and previews. */
export function createNewRowFields(table: TableDefinition, sourceRow: Row | null): FieldDraft[] {
  const uniqueNames = table.constraints.flatMap(({ type, columnNames }) =>
    type === 'p' || type === 'u' ? columnNames : [],
  );
  return table.columns.map(({ index, name, generation, defaultExpression }) => {
    const cell = sourceRow?.[index];
    const isRegenerated = generation !== null || (defaultExpression !== null && uniqueNames.includes(name));
    return cell === undefined || isPreview(cell) || isRegenerated
      ? DEFAULT_DRAFT
      : { ...createFieldDraft(cell), cell: null };
  });
}

/** Text that the database itself produced is not judged again. */
export function findFieldError(column: Column, { cell, mode, text }: FieldDraft): string | undefined {
  return mode === 'text' && text !== cell ? parseInput(column, text).error : undefined;
}

function getWriteValue(column: Column, { mode, text }: FieldDraft): WriteValue {
  if (mode !== 'text') return mode === 'null' ? null : DEFAULT_VALUE;
  const parsed = parseInput(column, text);
  return parsed.error === undefined ? parsed.value : text;
}

export function getChanges(table: TableDefinition, fields: FieldDraft[]): ColumnChange[] {
  return table.columns.flatMap((column) => {
    const draft = fields[column.index];
    if (!draft || isPreview(draft.cell) || !isEdited(draft)) return [];
    return [{ column, value: getWriteValue(column, draft), previousValue: draft.cell }];
  });
}

/** A field that is left at DEFAULT is omitted from the insert. */
export function getAssignments(table: TableDefinition, fields: FieldDraft[]): Assignment[] {
  return table.columns.flatMap((column) => {
    const draft = fields[column.index];
    return draft && draft.mode !== 'default' ? [{ column, value: getWriteValue(column, draft) }] : [];
  });
}

/** The changes that restore the previous values, each checked against what was stored. Null if one was cut to a preview. */
export function invertChanges(changes: ColumnChange[], storedRow: Row): ColumnChange[] | null {
  const inverseChanges = changes.flatMap(({ column, previousValue }) => {
    const storedCell = storedRow[column.index] ?? null;
    return isPreview(storedCell) ? [] : [{ column, value: previousValue, previousValue: storedCell }];
  });
  return inverseChanges.length === changes.length ? inverseChanges : null;
}
