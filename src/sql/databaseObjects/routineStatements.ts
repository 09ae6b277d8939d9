import { quoteIdentifier, quoteQualifiedName } from '../quoting';
import { findExpressionError, wrapExpression } from '../sqlFragment';
import type { SqlStatement } from '../statement';
import { quoteRoutineBody, replaceRoutineBody } from './routineBody';

export const ROUTINE_KINDS = ['function', 'procedure'] as const;
export const SECURITY_MODES = ['invoker', 'definer'] as const;
export const VOLATILITIES = ['volatile', 'stable', 'immutable'] as const;

/** The `searchPath` of a routine that sets none. */
export const CALLER_SEARCH_PATH = '';

/** Maps each search path that a form can set, spelled as in pg_proc.proconfig, to its SQL. */
const SEARCH_PATH_CLAUSES = new Map([
  [CALLER_SEARCH_PATH, 'reset search_path'],
  ['""', "set search_path = ''"],
  ['public', 'set search_path = public'],
  ['public, extensions', 'set search_path = public, extensions'],
]);

export const SEARCH_PATHS = [...SEARCH_PATH_CLAUSES.keys()];

interface RoutineName {
  kind: (typeof ROUTINE_KINDS)[number];
  schemaName: string;
  name: string;
}

interface RoutineIdentity extends RoutineName {
  /** As pg_get_function_identity_arguments prints them: quoted and schema-qualified. */
  identityArguments: string;
}

export interface RoutineAttributes {
  body: string;
  security: (typeof SECURITY_MODES)[number];
  volatility: (typeof VOLATILITIES)[number];
  searchPath: string;
}

interface NewRoutine extends RoutineName, RoutineAttributes {
  arguments: string;
  returnType: string;
  language: string;
}

interface StoredRoutine extends RoutineIdentity, RoutineAttributes {
  definition: string;
  hasStandardBody: boolean;
}

function getSearchPathClause(searchPath: string): string {
  const clause = SEARCH_PATH_CLAUSES.get(searchPath);
  if (clause === undefined) throw new Error(`Parameter searchPath "${searchPath}" is not one of SEARCH_PATHS`);
  return clause;
}

function buildRoutineReference({ kind, schemaName, name, identityArguments }: RoutineIdentity): string {
  return `${kind} ${quoteQualifiedName(schemaName, name)}(${identityArguments})`;
}

function buildReturnsClause(returnType: string): string {
  const error = findExpressionError(returnType);
  if (error !== null) throw new Error(`Parameter returnType is not self-contained: ${error}`);
  return `returns ${returnType}`;
}

/** Has no OR REPLACE, so that it cannot overwrite an existing routine. */
export function buildCreateRoutineStatement(routine: NewRoutine): SqlStatement {
  const { kind, schemaName, name, returnType, language, volatility, security, searchPath, body } = routine;
  const argumentList = routine.arguments === '' ? '()' : wrapExpression(routine.arguments);
  const lines = [
    `create ${kind} ${quoteQualifiedName(schemaName, name)}${argumentList}`,
    kind === 'function' && buildReturnsClause(returnType),
    `language ${quoteIdentifier(language)}`,
    kind === 'function' && volatility,
    `security ${security}`,
    searchPath !== CALLER_SEARCH_PATH && getSearchPathClause(searchPath),
    `as ${quoteRoutineBody(`\n${body}\n`)};`,
  ];
  return { query: lines.filter(Boolean).join('\n') };
}

/** Returns one batch, which is atomic, or null when `edited` equals `routine`. */
export function buildEditRoutineStatement(routine: StoredRoutine, edited: RoutineAttributes): SqlStatement | null {
  const actions = [
    edited.volatility !== routine.volatility && edited.volatility,
    edited.security !== routine.security && `security ${edited.security}`,
    edited.searchPath !== routine.searchPath && getSearchPathClause(edited.searchPath),
  ].filter(Boolean);
  // The replacement restates the stored attributes, so the ALTER must follow it.
  const statements = [
    edited.body !== routine.body && `${replaceRoutineBody(routine, edited.body)};`,
    actions.length > 0 && `alter ${buildRoutineReference(routine)}\n${actions.join('\n')};`,
  ].filter(Boolean);
  return statements.length > 0 ? { query: statements.join('\n\n') } : null;
}

export function buildDropRoutineStatement(routine: RoutineIdentity): SqlStatement {
  return { query: `drop ${buildRoutineReference(routine)};` };
}
