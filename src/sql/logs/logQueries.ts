import { SOURCE_DEFINITIONS, type LogFilter, type LogSource } from './logSources';

/** The platform's maximum. It bills the bytes scanned, which depend on the window and not on this limit. */
export const LOG_PAGE_SIZE = 1000;
/** Characters that a page holds of each text field. A Postgres message can have 100,000. */
export const MAX_FIELD_LENGTH = 1000;

/** Doubles quotes and backslashes, as the Supabase CLI does. ClickHouse treats a backslash as an escape character. */
function quoteClickHouseLiteral(value: string): string {
  return `'${value.replace(/[\\']/g, '$&$&')}'`;
}

function buildAttributeExpression(key: string | undefined): string {
  return key === undefined ? "''" : `log_attributes[${quoteClickHouseLiteral(key)}]`;
}

function buildSourceCondition(source: LogSource): string {
  return `source in (${SOURCE_DEFINITIONS[source].wireSources.map(quoteClickHouseLiteral).join(', ')})`;
}

/** Selects the newest page of `source` that matches `filter`. The time window travels beside the SQL. */
export function buildLogPageQuery(source: LogSource, filter?: LogFilter): string {
  const { attributeKeys } = SOURCE_DEFINITIONS[source];
  const status = buildAttributeExpression(attributeKeys.status);
  const method = buildAttributeExpression(attributeKeys.method);
  const path = buildAttributeExpression(attributeKeys.path);
  const severity = `upper(${buildAttributeExpression(attributeKeys.severity)})`;
  const level = `multiIf(
    toInt32OrZero(${status}) >= 500 or ${severity} in ('ERROR', 'FATAL', 'PANIC'), 'error',
    toInt32OrZero(${status}) >= 400 or ${severity} in ('WARN', 'WARNING'), 'warn',
    'info')`;
  const searchedText = `concat(${severity}, ' ', ${status}, ' ', ${method}, ' ', ${path}, ' ', event_message)`;
  const searchText = filter?.searchText.trim();

  const conditions = [
    buildSourceCondition(source),
    filter?.level && `${level} = ${quoteClickHouseLiteral(filter.level)}`,
    // position() has no wildcards, so `%` and `_` need no escaping.
    searchText && `positionCaseInsensitiveUTF8(${searchedText}, ${quoteClickHouseLiteral(searchText)}) > 0`,
  ];

  return `select id, toUnixTimestamp64Milli(timestamp) as timestamp_ms, ${level} as level,
    ${severity} as severity, ${status} as status, ${method} as method,
    substringUTF8(${path}, 1, ${MAX_FIELD_LENGTH}) as path,
    substringUTF8(${buildAttributeExpression(attributeKeys.summary)}, 1, ${MAX_FIELD_LENGTH}) as summary,
    substringUTF8(event_message, 1, ${MAX_FIELD_LENGTH}) as message
  from logs where ${conditions.filter(Boolean).join(' and ')}
  order by timestamp desc limit ${LOG_PAGE_SIZE}`;
}

export function buildLogDetailQuery(source: LogSource, entryId: string): string {
  return `select event_message, log_attributes from logs
  where ${buildSourceCondition(source)} and id = ${quoteClickHouseLiteral(entryId)} limit 1`;
}
