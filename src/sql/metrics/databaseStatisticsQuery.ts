import type { SqlStatement } from '../statement';
import { MONITORING_COMMENT } from './monitoringComment';

/** Connections are counted over the whole server, because that is what max_connections limits. */
export function buildDatabaseStatisticsQuery(): SqlStatement {
  return {
    query: `${MONITORING_COMMENT}
      select (select count(*) from pg_catalog.pg_stat_activity where backend_type = 'client backend')::int
          as "connectionCount",
        current_setting('max_connections')::int as "maxConnectionCount",
        (sum(blks_hit) / nullif(sum(blks_hit + blks_read), 0))::float8 as "cacheHitRatio"
      from pg_catalog.pg_stat_database`,
  };
}
