import { quoteLiteral } from '../quoting';
import { findMainIndex, MODIFYING_COMMANDS, type StatementKind } from './statementKinds';
import { hasKeyword, hasUnicodeEscapes, type ParsedStatement, type SyntaxToken } from './statementSplitting';
import { getIdentifierName, isNameToken } from './tokenValues';

export const MAX_ROW_COUNT = 1000;
const MAX_RESULT_BYTE_COUNT = 16 * 1024 * 1024;

/** Text that the app adds to the user's SQL, before the character at `offset`. */
export interface Insertion {
  offset: number;
  text: string;
}

/**
 * Builds a condition that is true unless the catalog shows that evaluating a row of the query has no side effect.
 * Every name in the query is looked up, whatever its schema or position, so a wrong match only costs time.
 * A function outside pg_catalog always counts, because a STABLE function may call a VOLATILE one.
 */
function buildSideEffectCondition(tokens: SyntaxToken[]): string {
  if (hasUnicodeEscapes(tokens) || hasKeyword(tokens, ...MODIFYING_COMMANDS)) return 'true';
  const names = new Set(tokens.filter(isNameToken).map(getIdentifierName));
  return `(
    select exists (
      select from pg_catalog.pg_proc
      where proname = any (names) and (provolatile = 'v' or pronamespace <> 'pg_catalog'::regnamespace)
    ) or exists (
      select from pg_catalog.pg_class
      where relname = any (names) and (relkind in ('v', 'f') or pg_catalog.row_security_active(oid))
    ) or exists (
      select from pg_catalog.pg_type where typname = any (names) and typtype = 'd'
    ) or exists (
      select from (select oprcode::oid from pg_catalog.pg_operator union select castfunc from pg_catalog.pg_cast) used (oid)
      join pg_catalog.pg_proc using (oid)
      where provolatile = 'v'
    )
    from (select array[${[...names].map(quoteLiteral).join(', ')}]::name[]) query (names)
  )`;
}

/**
 * One row that describes `rowdeck_result`. The endpoint's JSON would round numbers and merge equal column names, so rows
 * travel as record literals. The column names come from an all-NULL row, which exists even for an empty result.
 */
const RESULT_SUMMARY = `
  select
    (select count(*) from rowdeck_result) as "rowCount",
    (select value from rowdeck_side_effects) as "mayHaveSideEffects",
    array(
      select json_object_keys(to_json(null_row.*))
      from (select result.* from (select) one_row left join rowdeck_result result on false) null_row
    ) as "columnNames",
    array(
      select literal
      from (
        select literal, sum(octet_length(literal)) over (rows between unbounded preceding and 1 preceding) as byte_offset
        from (select row(result.*)::text as literal from rowdeck_result result limit ${MAX_ROW_COUNT}) literals
      ) measured
      where coalesce(byte_offset, 0) < ${MAX_RESULT_BYTE_COUNT}
    ) as "recordLiterals"`;

const COUNT_SUMMARY = 'select count(*) as "changedRowCount" from rowdeck_result';

/**
 * Turns the main part of `statement` into the last query of its WITH clause, so that data-modifying queries stay at the
 * top level. `count(*)` evaluates that query to its end; only a query without side effects has a LIMIT.
 */
export function buildResultWrapper(statement: ParsedStatement, kind: Exclude<StatementKind, 'utility'>): Insertion[] {
  const { tokens, start, end } = statement;
  const mainIndex = findMainIndex(tokens);
  const wrap = (opening: string, closing: string): Insertion[] => [
    { offset: tokens[mainIndex]?.start ?? start, text: `${mainIndex === 0 ? 'with' : ','} ${opening}` },
    { offset: end, text: `\n${closing}` },
  ];

  if (kind === 'modification') return wrap('rowdeck_result as (', `returning 1) ${COUNT_SUMMARY}`);
  if (kind === 'returning') {
    return wrap('rowdeck_side_effects (value) as (select true), rowdeck_result as (', `) ${RESULT_SUMMARY}`);
  }
  const limit = `(select case when not value then ${MAX_ROW_COUNT + 1} end from rowdeck_side_effects)`;
  return wrap(
    `rowdeck_side_effects (value) as materialized (select ${buildSideEffectCondition(tokens)}),
    rowdeck_result as materialized (select * from (`,
    `) rowdeck_query limit ${limit}) ${RESULT_SUMMARY}`,
  );
}
