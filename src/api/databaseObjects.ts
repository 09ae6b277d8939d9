import { z } from 'zod';

import {
  buildExtensionListQuery,
  buildRoutineDetailQuery,
  buildRoutineListQuery,
  buildTriggerFunctionQuery,
  buildTriggerListQuery,
} from '../sql/databaseObjects/catalogQueries';
import {
  CALLER_SEARCH_PATH,
  ROUTINE_KINDS,
  SECURITY_MODES,
  VOLATILITIES,
} from '../sql/databaseObjects/routineStatements';
import { TRIGGER_EVENTS, TRIGGER_MODES, TRIGGER_TIMINGS } from '../sql/databaseObjects/triggerStatements';
import type { ProjectClient } from './projectClient';

const schemaObjectSchema = z.object({ oid: z.number(), schemaName: z.string(), name: z.string() });

const routineSummarySchema = schemaObjectSchema.extend({
  kind: z.enum(ROUTINE_KINDS),
  identityArguments: z.string(),
  /** Null for a procedure. */
  returnType: z.string().nullable(),
  language: z.string(),
  security: z.enum(SECURITY_MODES),
});

const routineSchema = routineSummarySchema.extend({
  /** Unlike `identityArguments`, this includes default values. */
  arguments: z.string(),
  definition: z.string(),
  body: z.string(),
  /** True for a RETURN or BEGIN ATOMIC body, which is SQL text and not a string. */
  hasStandardBody: z.boolean(),
  volatility: z.enum(VOLATILITIES),
  searchPath: z
    .string()
    .nullable()
    .transform((searchPath) => searchPath ?? CALLER_SEARCH_PATH),
  comment: z.string().nullable(),
  isExtensionMember: z.boolean(),
});

const triggerSchema = schemaObjectSchema.extend({
  tableName: z.string(),
  isOnView: z.boolean(),
  /** `replica` fires only in replication sessions, and `always` in those too. */
  mode: z.enum(TRIGGER_MODES),
  timing: z.enum(TRIGGER_TIMINGS),
  events: z.array(z.enum(TRIGGER_EVENTS)),
  functionOid: z.number(),
  functionSchemaName: z.string(),
  functionName: z.string(),
  definition: z.string(),
});

const extensionSchema = z.object({
  name: z.string(),
  version: z.string().nullable(),
  description: z.string().nullable(),
  /** Null when the extension is not installed. */
  installedSchemaName: z.string().nullable(),
  fixedSchemaName: z.string().nullable(),
  missingRequirements: z.array(z.string()),
});

export type RoutineSummary = z.infer<typeof routineSummarySchema>;
export type Routine = z.infer<typeof routineSchema>;
export type TriggerFunction = z.infer<typeof schemaObjectSchema>;
export type Trigger = z.infer<typeof triggerSchema>;
export type Extension = z.infer<typeof extensionSchema>;

export function fetchRoutines(
  client: ProjectClient,
  schemaName: string,
  signal?: AbortSignal,
): Promise<RoutineSummary[]> {
  return client.readSql(buildRoutineListQuery(schemaName), routineSummarySchema, { signal });
}

/** Resolves with null when no function or procedure has `oid`. */
export async function fetchRoutine(client: ProjectClient, oid: number, signal?: AbortSignal): Promise<Routine | null> {
  const [routine] = await client.readSql(buildRoutineDetailQuery(oid), routineSchema, { signal });
  return routine ?? null;
}

export function fetchTriggerFunctions(client: ProjectClient, signal?: AbortSignal): Promise<TriggerFunction[]> {
  return client.readSql(buildTriggerFunctionQuery(), schemaObjectSchema, { signal });
}

export function fetchTriggers(client: ProjectClient, schemaName: string, signal?: AbortSignal): Promise<Trigger[]> {
  return client.readSql(buildTriggerListQuery(schemaName), triggerSchema, { signal });
}

export function fetchExtensions(client: ProjectClient, signal?: AbortSignal): Promise<Extension[]> {
  return client.readSql(buildExtensionListQuery(), extensionSchema, { signal });
}
