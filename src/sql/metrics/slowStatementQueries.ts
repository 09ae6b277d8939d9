import { quoteQualifiedName } from '../quoting';
import type { SqlStatement } from '../statement';
import { MONITORING_COMMENT } from './monitoringComment';

const STATEMENT_COUNT = 10;
const MAX_QUERY_LENGTH = 10_000;

export type StatementOrder = 'mean' | 'total';

const ORDER_COLUMNS: Record<StatementOrder, string> = { mean: 'mean_exec_time', total: 'total_exec_time' };

/** The extension can be installed in any schema. Returns no row when it is not installed. */
export function buildStatisticsSchemaQuery(): SqlStatement {
  return {
    query: `${MONITORING_COMMENT}
      select namespace.nspname as "schemaName"
      from pg_catalog.pg_class class
      join pg_catalog.pg_namespace namespace on namespace.oid = class.relnamespace
      where class.relname = 'pg_stat_statements' and class.relkind = 'v'
      order by namespace.nspname <> 'extensions'
      limit 1`,
  };
}

export function buildSlowStatementsQuery(schemaName: string, order: StatementOrder): SqlStatement {
  return {
    query: `${MONITORING_COMMENT}
      select coalesce(left(statement.query, ${MAX_QUERY_LENGTH}), '') as query,
        coalesce(role.rolname::text, '') as "roleName",
        statement.calls::float8 as "callCount",
        statement.rows::float8 as "rowCount",
        statement.mean_exec_time as "meanMs",
        statement.max_exec_time as "maxMs",
        statement.total_exec_time as "totalMs"
      from ${quoteQualifiedName(schemaName, 'pg_stat_statements')} statement
      join pg_catalog.pg_database database on database.oid = statement.dbid
      left join pg_catalog.pg_roles role on role.oid = statement.userid
      where database.datname = current_database() and not starts_with(statement.query, $1)
      order by statement.${ORDER_COLUMNS[order]} desc
      limit ${STATEMENT_COUNT}`,
    parameters: [MONITORING_COMMENT],
  };
}
