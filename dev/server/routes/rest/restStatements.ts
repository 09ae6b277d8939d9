import { escapeIdentifier, type Client } from 'pg';
import { translateQueryParameters, type BindValue, type QueryClauses } from './queryParameters';
import { RestError } from './RestError';

export interface RestOperation {
  method: string;
  schemaName: string;
  objectName: string;
  parameters: URLSearchParams;
  body: string;
  returnsRows: boolean;
}

export interface RestResult {
  /** JSON written by PostgreSQL, so that numbers stay exact. Null for a function that returns void. */
  body: string | null;
  rowCount: number;
  offset: number;
}

interface FunctionSignature {
  argumentNames: string[];
  argumentTypes: string[];
  requiredCount: number;
  returnsSet: boolean;
  returnsRow: boolean;
  returnsVoid: boolean;
}

const COLUMN_NAMES_QUERY = `
  select array(select attname::text from pg_attribute where attrelid = class.oid and attnum > 0) as "columnNames"
  from pg_class class join pg_namespace namespace on namespace.oid = relnamespace
  where nspname = $1 and relname = $2 and relkind in ('r', 'p', 'v', 'm', 'f') and not relispartition`;

const SIGNATURES_QUERY = `
  select coalesce(proargnames[1:pronargs], '{}') as "argumentNames",
    array(select format_type(type_oid, null) from unnest(proargtypes) type_oid) as "argumentTypes",
    pronargs - pronargdefaults as "requiredCount", proretset as "returnsSet",
    (typtype = 'c' or proallargtypes is not null) as "returnsRow", typname = 'void' as "returnsVoid"
  from pg_proc join pg_namespace namespace on namespace.oid = pronamespace join pg_type on pg_type.oid = prorettype
  where nspname = $1 and proname = $2 and prokind = 'f' and typname <> 'trigger'`;

function getQualifiedName({ schemaName, objectName }: RestOperation): string {
  return `${escapeIdentifier(schemaName)}.${escapeIdentifier(objectName)}`;
}

function parseBodyKeys(body: string): string[] {
  try {
    return Object.keys([JSON.parse(body)].flat()[0] ?? {});
  } catch {
    throw new RestError(400, 'PGRST102', 'Empty or invalid json');
  }
}

function buildSelect(source: string, { selectList, where, orderBy, limit, offset }: QueryClauses): string {
  return `select ${selectList} from ${source} ${where} ${orderBy} limit ${limit} offset ${offset}`;
}

/** Runs the statement from `buildStatement`; `bodyExpression` aggregates its rows, which are named `result`. */
async function executeStatement(
  client: Client,
  parameters: URLSearchParams,
  bodyExpression: string,
  buildStatement: (clauses: QueryClauses, bindValue: BindValue) => string,
): Promise<RestResult> {
  const values: unknown[] = [];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const clauses = translateQueryParameters(parameters, bindValue);
  const { rows } = await client.query(
    `with result as (${buildStatement(clauses, bindValue)})
     select (${bodyExpression})::text as body, count(*)::int as "rowCount" from result`,
    values,
  );
  return { ...rows[0], offset: clauses.offset };
}

function buildMutation(operation: RestOperation, columnNames: string[], where: string, bindValue: BindValue): string {
  const { method, objectName, body } = operation;
  const table = getQualifiedName(operation);
  if (method !== 'POST' && where === '') {
    throw new RestError(400, '21000', `${method === 'DELETE' ? 'DELETE' : 'UPDATE'} requires a WHERE clause`);
  }
  if (method === 'DELETE') return `delete from ${table} ${where}`;

  const bodyKeys = parseBodyKeys(body);
  const unknownKey = bodyKeys.find((key) => !columnNames.includes(key));
  if (unknownKey !== undefined) {
    const message = `Could not find the '${unknownKey}' column of '${objectName}' in the schema cache`;
    throw new RestError(400, 'PGRST204', message);
  }
  const columnList = bodyKeys.map(escapeIdentifier).join(', ');
  const records = bindValue(body.trimStart().startsWith('[') ? body : `[${body}]`);
  const source = `select ${columnList} from json_populate_recordset(null::${table}, ${records})`;
  return method === 'POST'
    ? `insert into ${table} ${columnList && `(${columnList})`} ${source}`
    : `update ${table} set (${columnList}) = (${source}) ${where}`;
}

export async function executeTableOperation(client: Client, operation: RestOperation): Promise<RestResult> {
  const { method, schemaName, objectName, parameters, returnsRows } = operation;
  const [table] = (await client.query<{ columnNames: string[] }>(COLUMN_NAMES_QUERY, [schemaName, objectName])).rows;
  if (!table) {
    throw new RestError(404, 'PGRST205', `Could not find the table '${schemaName}.${objectName}' in the schema cache`);
  }

  return executeStatement(client, parameters, `coalesce(json_agg(result.*), '[]')`, (clauses, bindValue) => {
    if (method === 'GET') return buildSelect(getQualifiedName(operation), clauses);
    const mutation = buildMutation(operation, table.columnNames, clauses.where, bindValue);
    return `${mutation} returning ${returnsRows ? clauses.selectList : '1'}`;
  });
}

function getBodyExpression({ returnsSet, returnsRow, returnsVoid }: FunctionSignature): string {
  if (returnsVoid) return 'null';
  const elements = `json_agg(${returnsRow ? 'result.*' : 'result.value'})`;
  return returnsSet ? `coalesce(${elements}, '[]')` : `coalesce(${elements} -> 0, 'null')`;
}

export async function executeFunctionCall(client: Client, operation: RestOperation): Promise<RestResult> {
  const { schemaName, objectName, parameters, body } = operation;
  const bodyKeys = parseBodyKeys(body);
  const { rows: signatures } = await client.query<FunctionSignature>(SIGNATURES_QUERY, [schemaName, objectName]);
  const signature = signatures.find(
    ({ argumentNames, requiredCount }) =>
      bodyKeys.every((key) => argumentNames.includes(key)) &&
      argumentNames.slice(0, requiredCount).every((name) => bodyKeys.includes(name)),
  );
  if (!signature) {
    const message = `Could not find the function ${schemaName}.${objectName}(${bodyKeys.join(', ')}) in the schema cache`;
    throw new RestError(404, 'PGRST202', message);
  }

  return executeStatement(client, parameters, getBodyExpression(signature), (clauses, bindValue) => {
    const argumentList = bodyKeys.map((key) => {
      const name = escapeIdentifier(key);
      const type = signature.argumentTypes[signature.argumentNames.indexOf(key)];
      return `${name} => (select ${name} from json_to_record(${bindValue(body)}) as body (${name} ${type}))`;
    });
    return buildSelect(`${getQualifiedName(operation)}(${argumentList.join(', ')}) as value`, clauses);
  });
}
