import type { FilterOperator, RowFilter } from '../../../sql/rows/rowFilters';
import type { Column } from '../../../sql/rows/tableDefinition';
import type { ValueType } from '../inputs/valueType';

const MAX_CHIP_VALUE_LENGTH = 20;
const TEXT_TYPE: ValueType = {
  kind: 'text',
  isArray: false,
  scalarTypeName: 'text',
  typeModifier: -1,
  enumLabels: null,
};

export const OPERATOR_LABELS: Record<FilterOperator, string> = {
  '=': '=',
  '<>': '≠',
  '>': '>',
  '>=': '≥',
  '<': '<',
  '<=': '≤',
  contains: 'contains',
  starts_with: 'starts with',
  has_element: 'has item',
  contains_json: 'contains JSON',
  is_null: 'is NULL',
  is_not_null: 'is not NULL',
};

function hasOperand(operator: FilterOperator): boolean {
  return operator !== 'is_null' && operator !== 'is_not_null';
}

/** The type of the value that `operator` takes, or null when it takes none. A column's length limits do not apply. */
export function getOperandType(column: Column, operator: FilterOperator): ValueType | null {
  if (!hasOperand(operator)) return null;
  if (operator === 'contains' || operator === 'starts_with') return TEXT_TYPE;
  return { ...column, isArray: false, typeModifier: -1 };
}

/** `total > 20`. */
export function formatFilter({ columnName, operator, value }: RowFilter): string {
  const characters = [...value];
  const shortValue =
    characters.length > MAX_CHIP_VALUE_LENGTH ? `${characters.slice(0, MAX_CHIP_VALUE_LENGTH).join('')}…` : value;
  return [columnName, OPERATOR_LABELS[operator], ...(hasOperand(operator) ? [shortValue || '""'] : [])].join(' ');
}
