import { UserFacingError } from '../../../api/userFacingError';
import { formatQuantity } from '../../../format/counts';
import { findDestructiveStatements, type DestructiveEffect } from '../../../sql/editor/destructiveStatements';
import { getConfirmationLevel } from '../../../sql/confirmationLevel';
import { findReadOnlyViolation, type ReadOnlyViolation } from '../../../sql/editor/readOnlyMode';
import { SECRET_PLACEHOLDER } from '../../../sql/editor/secretRedaction';
import { getCommand, MODIFYING_COMMANDS, QUERY_COMMANDS } from '../../../sql/editor/statementKinds';
import { splitStatements, type TextRange } from '../../../sql/editor/statementSplitting';
import type { Confirmation } from '../../../state/confirmation';

const MAX_SQL_BYTE_COUNT = 1024 * 1024;
const EXPLAINABLE_COMMANDS = [...QUERY_COMMANDS, ...MODIFYING_COMMANDS, 'with'];
const EXPLAIN_PREFIXES = { explain: 'explain (format json) ', analyze: 'explain (analyze, format json) ' };

const READ_ONLY_MESSAGES: Record<ReadOnlyViolation, string> = {
  transaction_control: "Read-only mode doesn't allow BEGIN, COMMIT or other transaction control.",
  read_only_setting: "Read-only mode doesn't allow changing the read-only setting.",
  code_block: "Read-only mode doesn't allow DO or CALL, which can end the read-only transaction.",
};

const EFFECT_SENTENCES: Record<DestructiveEffect, string> = {
  drop: "DROP and TRUNCATE can't be undone.",
  delete: 'DELETE removes rows for good.',
  update_all: 'An UPDATE without WHERE changes every row.',
  alter: 'ALTER can break apps that use this database.',
  opaque: "Rowdeck can't tell what this code changes.",
};

export type RunMode = 'run' | keyof typeof EXPLAIN_PREFIXES;

export interface RunInput {
  text: string;
  selection: TextRange;
  mode: RunMode;
}

export interface Submission {
  sql: string;
  /** Added to an offset in `sql`, it gives the offset in the editor's text. */
  textOffset: number;
}

/** Returns the selection, or else the whole text. Throws a UserFacingError when that must not be sent. */
export function createSubmission({ text, selection, mode }: RunInput, isReadOnly: boolean): Submission {
  const { start, end } = selection.start < selection.end ? selection : { start: 0, end: text.length };
  const sql = text.slice(start, end);
  if (new TextEncoder().encode(sql).length > MAX_SQL_BYTE_COUNT) {
    throw new UserFacingError('This SQL is over the 1 MB limit. Select a part of it to run.');
  }
  if (sql.includes(SECRET_PLACEHOLDER)) {
    throw new UserFacingError(`History doesn't keep secrets. Replace ${SECRET_PLACEHOLDER} with the real value first.`);
  }

  const statements = splitStatements(sql);
  const [statement] = statements;
  if (!statement) throw new UserFacingError('There is no statement to run.');
  const violation = isReadOnly ? statements.map(findReadOnlyViolation).find(Boolean) : null;
  if (violation) throw new UserFacingError(READ_ONLY_MESSAGES[violation]);
  if (mode === 'run') return { sql, textOffset: start };

  if (statements.length > 1 || !EXPLAINABLE_COMMANDS.includes(getCommand(statement))) {
    throw new UserFacingError('Explain needs one SELECT, INSERT, UPDATE or DELETE. Select the one to explain.');
  }
  const prefix = EXPLAIN_PREFIXES[mode];
  return {
    sql: prefix + sql.slice(statement.start, statement.end),
    textOffset: start + statement.start - prefix.length,
  };
}

export function createConfirmation(sql: string): Confirmation | null {
  const level = getConfirmationLevel(sql);
  if (level === 'none') return null;

  const statements = findDestructiveStatements(sql);
  const sentences = new Set(statements.map(({ effect }) => EFFECT_SENTENCES[effect]));
  return {
    level,
    title: 'Run destructive SQL?',
    subject: formatQuantity(statements.length, 'statement'),
    message: ['This happens at once on the live database.', ...sentences].join(' '),
    sql: statements.map(({ start, end }) => `${sql.slice(start, end)};`).join('\n'),
    actionLabel: 'Run SQL',
  };
}
