import { quoteIdentifier } from '../sql/quoting';
import type { Assignment } from '../sql/rows/rowStatements';
import type { Column, TableDefinition } from '../sql/rows/tableDefinition';
import { tokenizeSql } from '../sql/tokenizer';
import { isApiError, type SqlErrorFields } from './apiError';
import { UserFacingError } from './userFacingError';

/** A refused write. `message` belongs on the fields of `columns`, which is empty when no field is at fault. */
export class RowWriteError extends UserFacingError {
  constructor(
    message: string,
    readonly columns: Column[],
    cause: unknown,
  ) {
    super(message, cause);
  }
}

export function isFieldError(error: Error | null): error is RowWriteError {
  return error instanceof RowWriteError && error.columns.length > 0;
}

interface Explanation {
  message: string;
  columnNames: string[];
}

/** Reads `Key (lower(email))=(...)`, which also covers unique indexes and the constraints of partitions. */
function findKeyColumnNames({ detail = '' }: SqlErrorFields, table: TableDefinition): string[] {
  const tokenTexts = tokenizeSql(/^Key \((.*?)\)=\(/.exec(detail)?.[1] ?? '').map(({ text }) => text);
  return table.columns
    .map(({ name }) => name)
    .filter((name) => tokenTexts.includes(name) || tokenTexts.includes(quoteIdentifier(name)));
}

function explainForeignKeyError({ message, detail = '' }: SqlErrorFields, table: TableDefinition): Explanation {
  const isNamed = ({ name }: { name: string }): boolean => message.includes(`constraint "${name}"`);
  const otherTableName = /table "(.*)"\.$/.exec(detail)?.[1] ?? 'another table';
  if (message.startsWith('insert or update')) {
    const foreignKey = table.foreignKeys.find(isNamed);
    return { message: `No row in ${otherTableName} has this value.`, columnNames: foreignKey?.columnNames ?? [] };
  }
  return {
    message: `Rows in ${otherTableName} still depend on this row. Change or delete them first.`,
    columnNames: table.references.find(isNamed)?.columnNames ?? [],
  };
}

function explainInvalidValue({ message }: SqlErrorFields, assignments: Assignment[]): Explanation | null {
  const suspects = assignments.filter(
    ({ column, value }) =>
      message.includes(`"${String(value)}"`) || (column.isDomain && message.includes(`${column.typeLabel} `)),
  );
  const [assignment, ...others] = suspects.length > 0 ? suspects : assignments;
  if (!assignment || others.length > 0) return null;
  const { name, typeLabel } = assignment.column;
  return { message: `This is not a valid ${typeLabel} value.`, columnNames: [name] };
}

function explainSqlError(error: SqlErrorFields, table: TableDefinition, assignments: Assignment[]): Explanation | null {
  const constraint = table.constraints.find(({ name }) => error.message.endsWith(`constraint "${name}"`));
  const columnNames = constraint?.columnNames ?? findKeyColumnNames(error, table);

  switch (error.sqlState) {
    case '23505':
      return { message: `Another row already uses this ${columnNames.join(' and ') || 'value'}.`, columnNames };
    case '23P01':
      return { message: 'This overlaps with another row.', columnNames };
    case '23001':
    case '23503':
      return explainForeignKeyError(error, table);
    case '23502': {
      const column = table.columns.find(({ name }) => error.message.startsWith(`null value in column "${name}" of`));
      return column
        ? { message: `${column.name} needs a value.`, columnNames: [column.name] }
        : explainInvalidValue(error, assignments);
    }
    case '23514':
      if (constraint) return { message: `This must meet the rule ${formatCheck(constraint.definition)}.`, columnNames };
      return error.message.includes('domain') ? explainInvalidValue(error, assignments) : null;
    case '55P03':
      return { message: 'Another transaction is using this row. Try again in a moment.', columnNames: [] };
    default:
      return error.sqlState.startsWith('22') ? explainInvalidValue(error, assignments) : null;
  }
}

/** `CHECK (total >= 0::numeric)` becomes `total >= 0`. For display only. */
export function formatCheck(definition: string): string {
  const expression = /^CHECK \((.*)\)/s.exec(definition)?.[1] ?? definition;
  const isStringPart = (index: number): boolean => index % 2 === 1;
  return expression
    .split("'")
    .map((part, index) =>
      isStringPart(index)
        ? part
        : part.replace(/::(?:numeric|text|bigint|integer)\b(?!\[)/g, '').replace(/ ~~ /g, ' like '),
    )
    .join("'");
}

/** Puts a refusal of the database in plain words. Any other `error` is returned as it is. */
export function explainRowWriteError(error: Error, table: TableDefinition, assignments: Assignment[]): Error {
  const sqlError = isApiError(error) ? error.details.sqlError : undefined;
  // An error inside a trigger concerns that trigger's statement, whose columns are not on the form.
  if (!sqlError || /SQL statement|function/.test(sqlError.context ?? '')) return error;

  const explanation = explainSqlError(sqlError, table, assignments);
  if (!explanation) return error;
  const columns = table.columns.filter(({ name, generation }) => !generation && explanation.columnNames.includes(name));
  return new RowWriteError(explanation.message, columns, error);
}
