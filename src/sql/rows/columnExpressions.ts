import { quoteIdentifier, quoteLiteral } from '../quoting';
import { DEFAULT_SEARCH_PATH } from './batches';
import { isPreview, type Cell, type ColumnValues } from './cells';
import { getColumn, type Column, type TableDefinition, type ValueKind } from './tableDefinition';

/** Kinds whose text is always short. */
const BOUNDED_KINDS: ValueKind[] = ['boolean', 'enum', 'integer', 'date', 'time', 'timestamp', 'uuid'];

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

/** A write keeps the role's search path for the sake of triggers, and that path may lack an extension's schema. */
function buildEqualsOperator({ hasOrdering, isArray, scalarTypeName, baseTypeSchemaName }: Column): string {
  const hasOwnOperator = hasOrdering && !isArray && scalarTypeName !== null;
  return hasOwnOperator && !DEFAULT_SEARCH_PATH.includes(baseTypeSchemaName)
    ? `operator(${quoteIdentifier(baseTypeSchemaName)}.=)`
    : '=';
}

export function buildEqualsCondition(table: TableDefinition, columnValues: ColumnValues): string {
  if (columnValues.length === 0) throw new Error('columnValues is empty, which would match every row');
  return columnValues
    .map(([name, value]) => {
      const column = getColumn(table, name);
      return `${buildComparableExpression(column)} ${buildEqualsOperator(column)} ${quoteLiteral(value)}`;
    })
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
  const texts = columns.map((column) => `${buildTextExpression(column)} as text_${column.index}`);
  const cells = columns.map((column) => {
    const text = `text_${column.index}`;
    if (column.isKey || (!column.isArray && BOUNDED_KINDS.includes(column.kind))) return `to_json(${text})`;
    const maxLength = getMaxLength(column);
    // substr and octet_length read only the start and the header of a large text value.
    return `case when length(substr(${text}, ${maxLength + 1}, 1)) = 1
      then json_build_object('preview', substr(${text}, 1, ${maxLength}), 'byteCount', octet_length(${text}))
      else to_json(${text}) end`;
  });
  // `offset 0` keeps the planner from inlining, which would convert a value to text once for each mention.
  return `(select to_json(array[${cells.join(', ')}]::json[]) from (select ${texts.join(', ')} offset 0) as texts)`;
}
