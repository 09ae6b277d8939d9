import { quoteIdentifier, quoteLiteral } from '../quoting';
import { isPreview, type Cell, type ColumnValues } from './cells';
import { getColumn, type Column, type TableDefinition } from './tableDefinition';

/**
 * The text form of `operand`, which has the type of `column`. A cast to text is the cheaper form, but it strips the
 * padding of char(n), adds a mask to inet and can be redefined for a user's type; concat calls the output function.
 */
export function buildTextExpression(column: Column, operand = quoteIdentifier(column.name)): string {
  const isCastExact = column.kind !== 'other' && column.kind !== 'enum' && column.scalarTypeName !== 'bpchar';
  // `is null` is also true for a composite value whose fields are all NULL.
  return isCastExact ? `${operand}::text` : `(case when num_nulls(${operand}) = 0 then concat(${operand}) end)`;
}

/** What `column` is sorted and compared by. An untyped literal on the other side of an operator takes its type. */
export function buildComparableExpression(column: Column): string {
  if (!column.hasOrdering) return buildTextExpression(column);
  // Enum operators do not accept a domain over an enum.
  return column.isDomain ? `${quoteIdentifier(column.name)}::${column.baseType}` : quoteIdentifier(column.name);
}

export function buildEqualsCondition(table: TableDefinition, columnValues: ColumnValues): string {
  if (columnValues.length === 0) throw new Error('columnValues is empty, which would match every row');
  return columnValues
    .map(([name, value]) => `${buildComparableExpression(getColumn(table, name))} = ${quoteLiteral(value)}`)
    .join(' and ');
}

/** True while `column` still holds `cell`. It compares text, because `=` equates 1.0 with 1.00 and json has none. */
export function buildUnchangedCondition(column: Column, cell: Cell): string {
  const text = buildTextExpression(column);
  if (cell === null) return `${text} is null`;
  if (isPreview(cell)) {
    return `octet_length(${text}) = ${cell.byteCount} and starts_with(${text} collate "C", ${quoteLiteral(cell.preview)})`;
  }
  // The cast respells `cell` in this session's time zone, which can differ from that of the role that read it.
  return `${text} collate "C" = ${buildTextExpression(column, `${quoteLiteral(cell)}::${column.baseType}`)}`;
}

/** A JSON array with one Cell for each column. `getMaxLength` gives the character count above which a value is cut. */
export function buildCellsExpression(columns: Column[], getMaxLength: (column: Column) => number): string {
  if (columns.length === 0) return `'[]'::json`;
  const values = columns.map(
    (column, index) =>
      `(${index}, ${buildTextExpression(column)}, ${column.isKey ? 'null::int' : getMaxLength(column)})`,
  );
  // substr and octet_length read only the start and the header of a large text value.
  return `(
  select json_agg(case when length(substr(cell.value, cell.max_length + 1, 1)) = 1
    then json_build_object('preview', substr(cell.value, 1, cell.max_length), 'byteCount', octet_length(cell.value))
    else to_json(cell.value) end order by cell.index)
  from (values ${values.join(', ')}) as cell (index, value, max_length)
)`;
}
