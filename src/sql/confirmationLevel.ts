import { findDestructiveStatements } from './editor/destructiveStatements';

export type ConfirmationLevel = 'none' | 'if_enabled' | 'always';

/** `always` when DROP or TRUNCATE would run; `if_enabled` for other destructive or unreadable statements. */
export function getConfirmationLevel(sql: string): ConfirmationLevel {
  const statements = findDestructiveStatements(sql);
  if (statements.length === 0) return 'none';
  return statements.some(({ effect }) => effect === 'drop') ? 'always' : 'if_enabled';
}
