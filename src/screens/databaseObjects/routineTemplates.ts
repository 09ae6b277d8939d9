import type { NewRoutineValues } from './routineForm';

export interface RoutineTemplate {
  id: string;
  label: string;
  description: string;
  values: Omit<NewRoutineValues, 'schemaName'>;
}

// An empty search path keeps a caller from substituting its own objects, so every template qualifies its names.
const DEFAULT_VALUES = {
  kind: 'function',
  arguments: '',
  language: 'plpgsql',
  security: 'invoker',
  volatility: 'volatile',
  searchPath: '""',
} as const;

export const SQL_FUNCTION_TEMPLATE: RoutineTemplate = {
  id: 'sql',
  label: 'SQL function',
  description: 'Returns the result of a query.',
  values: {
    ...DEFAULT_VALUES,
    name: 'get_greeting',
    arguments: 'person_name text',
    returnType: 'text',
    language: 'sql',
    volatility: 'stable',
    body: "select 'Hello, ' || person_name;",
  },
};

export const TRIGGER_FUNCTION_TEMPLATE: RoutineTemplate = {
  id: 'trigger',
  label: 'Trigger function',
  description: 'Sets updated_at whenever a trigger calls it.',
  values: {
    ...DEFAULT_VALUES,
    name: 'refresh_updated_at',
    returnType: 'trigger',
    body: 'begin\n  new.updated_at := now();\n  return new;\nend;',
  },
};

export const ROUTINE_TEMPLATES: RoutineTemplate[] = [
  SQL_FUNCTION_TEMPLATE,
  {
    id: 'plpgsql',
    label: 'PL/pgSQL function',
    description: 'Has variables, conditions and errors.',
    values: {
      ...DEFAULT_VALUES,
      name: 'apply_discount',
      arguments: 'price numeric, rate numeric',
      returnType: 'numeric',
      body: "begin\n  if rate not between 0 and 1 then\n    raise exception 'Invalid rate';\n  end if;\n  return price * (1 - rate);\nend;",
    },
  },
  TRIGGER_FUNCTION_TEMPLATE,
  {
    id: 'policy',
    label: 'Policy helper',
    description: "Answers a question about the signed-in user, with the owner's rights.",
    values: {
      ...DEFAULT_VALUES,
      name: 'has_confirmed_email',
      returnType: 'boolean',
      language: 'sql',
      security: 'definer',
      volatility: 'stable',
      body: 'select email_confirmed_at is not null\nfrom auth.users\nwhere id = auth.uid();',
    },
  },
  {
    id: 'procedure',
    label: 'Procedure',
    description: 'Runs with CALL and returns nothing.',
    values: {
      ...DEFAULT_VALUES,
      kind: 'procedure',
      name: 'run_maintenance',
      returnType: '',
      body: "begin\n  raise log 'Maintenance ran';\nend;",
    },
  },
];
