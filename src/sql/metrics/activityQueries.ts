import type { SqlStatement } from '../statement';
import { MONITORING_COMMENT } from './monitoringComment';

export type BackendSignal = 'cancel' | 'terminate';

/** Epoch seconds as exact text. A pid alone is not enough: pooled connections move on to other clients' work. */
export interface BackendIdentity {
  pid: number;
  transactionStart: string;
  queryStart: string;
}

/** Lists the client sessions of this database that are in a transaction, oldest first. */
export function buildActivityQuery(): SqlStatement {
  return {
    query: `${MONITORING_COMMENT}
      select activity.pid, activity.state, activity.query,
        coalesce(activity.usename::text, '') as "roleName",
        activity.application_name as "applicationName",
        coalesce(role.rolsuper, false) as "isSuperuser",
        extract(epoch from activity.xact_start)::text as "transactionStart",
        extract(epoch from activity.query_start)::text as "queryStart",
        greatest(0, 1000 * extract(epoch from clock_timestamp() - activity.state_change))::float8 as "durationMs",
        case when activity.wait_event_type = 'Lock' then pg_catalog.pg_blocking_pids(activity.pid) else '{}' end
          as "blockingPids"
      from pg_catalog.pg_stat_activity activity
      left join pg_catalog.pg_roles role on role.oid = activity.usesysid
      where activity.datname = current_database() and activity.backend_type = 'client backend'
        and activity.xact_start is not null and activity.query_start is not null
        and not starts_with(activity.query, $1)
      order by activity.xact_start, activity.pid`,
    parameters: [MONITORING_COMMENT],
  };
}

/** Returns one row if the backend still runs the statement (cancel) or the transaction (terminate) that was listed. */
export function buildSignalStatement(signal: BackendSignal, backend: BackendIdentity): SqlStatement {
  return signal === 'cancel'
    ? {
        query: `select pg_catalog.pg_cancel_backend(pid) as "isSignalled" from pg_catalog.pg_stat_activity
          where pid = $1 and state = 'active' and extract(epoch from query_start)::text = $2`,
        parameters: [String(backend.pid), backend.queryStart],
      }
    : {
        query: `select pg_catalog.pg_terminate_backend(pid) as "isSignalled" from pg_catalog.pg_stat_activity
          where pid = $1 and extract(epoch from xact_start)::text = $2`,
        parameters: [String(backend.pid), backend.transactionStart],
      };
}
