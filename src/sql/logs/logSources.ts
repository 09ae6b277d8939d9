export const LOG_SOURCES = ['api', 'postgres', 'auth', 'storage', 'functions'] as const;
export const LOG_LEVELS = ['info', 'warn', 'error'] as const;

export type LogSource = (typeof LOG_SOURCES)[number];
export type LogLevel = (typeof LOG_LEVELS)[number];

export interface LogFilter {
  level: LogLevel | null;
  searchText: string;
}

export interface SourceDefinition {
  /** Values of the `source` column. */
  wireSources: string[];
  /** The keys of `log_attributes` that hold each field of a row. */
  attributeKeys: Partial<Record<'status' | 'method' | 'path' | 'severity' | 'summary', string>>;
}

export const SOURCE_DEFINITIONS: Record<LogSource, SourceDefinition> = {
  api: {
    wireSources: ['edge_logs'],
    attributeKeys: { status: 'response.status_code', method: 'request.method', path: 'request.path' },
  },
  postgres: { wireSources: ['postgres_logs'], attributeKeys: { severity: 'parsed.error_severity' } },
  auth: {
    wireSources: ['auth_logs'],
    // Auth's event_message is a JSON document; `msg` is its readable part.
    attributeKeys: { status: 'status', method: 'method', path: 'path', severity: 'level', summary: 'msg' },
  },
  storage: {
    wireSources: ['storage_logs'],
    attributeKeys: { status: 'res.statusCode', method: 'req.method', path: 'req.url', severity: 'level' },
  },
  functions: {
    // Invocations, and the console output of the functions.
    wireSources: ['function_edge_logs', 'function_logs'],
    attributeKeys: {
      status: 'response.status_code',
      method: 'request.method',
      path: 'request.pathname',
      severity: 'level',
    },
  },
};
