import type { DatabaseError } from 'pg';

function formatPosition(sql: string, errorIndex: number): string {
  const precedingLines = sql.slice(0, errorIndex).split('\n');
  const label = `LINE ${precedingLines.length}: `;
  const line = sql.split('\n')[precedingLines.length - 1];
  const columnIndex = precedingLines.at(-1)?.length ?? 0;
  return `${label}${line}\n${' '.repeat(label.length + columnIndex)}^`;
}

/** Formats an error as postgres-meta does. `errorIndex` is the zero-based index of the error in `sql`. */
export function formatSqlError(error: DatabaseError, sql: string, errorIndex: number | null): string {
  const lines = [
    `${error.severity}:  ${error.code}: ${error.message}`,
    errorIndex !== null && formatPosition(sql, errorIndex),
    error.detail && `DETAIL:  ${error.detail}`,
    error.hint && `HINT:  ${error.hint}`,
    error.internalQuery && `QUERY:  ${error.internalQuery}`,
    error.where && `CONTEXT:  ${error.where}`,
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}
