import type { Column } from '../../../sql/rows/tableDefinition';

/** The part of a column that decides how its values are entered. */
export type ValueType = Pick<Column, 'kind' | 'isArray' | 'scalarTypeName' | 'typeModifier' | 'enumLabels'>;

/** `value` is the text to send; `error` is a message for the user. */
export type ParsedInput = { value: string; error?: undefined } | { error: string };

export function getElementType(type: ValueType): ValueType {
  return { ...type, isArray: false };
}

/** The values to choose from, or null for a type whose values are typed. */
export function getChoices({ kind, isArray, enumLabels }: ValueType): string[] | null {
  if (isArray) return null;
  return kind === 'boolean' ? ['true', 'false'] : enumLabels;
}

/** The props of a sheet that edits the text of one field. */
export interface ValueEditorProps {
  title: string;
  type: ValueType;
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}
