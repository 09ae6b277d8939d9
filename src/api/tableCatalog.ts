import { z } from 'zod';

import { catalogTableSchema, createTableDefinition, type TableDefinition } from '../sql/rows/tableDefinition';
import { buildTableDefinitionQuery } from '../sql/rows/tableDefinitionQuery';
import { buildTableStorageQuery } from '../sql/rows/tableStorageQuery';
import type { TableName } from '../sql/statement';
import type { ProjectClient } from './projectClient';

/** Null when the table does not exist. */
export async function fetchTableDefinition(
  client: ProjectClient,
  tableName: TableName,
  signal?: AbortSignal,
): Promise<TableDefinition | null> {
  const [table] = await client.readSql(buildTableDefinitionQuery(tableName), catalogTableSchema, { signal });
  return table ? createTableDefinition(table) : null;
}

const tableStorageSchema = z.object({
  tableByteCount: z.number(),
  indexByteCount: z.number(),
  indexes: z.array(z.object({ name: z.string(), definition: z.string(), isValid: z.boolean(), byteCount: z.number() })),
});

export type TableStorage = z.infer<typeof tableStorageSchema>;

export async function fetchTableStorage(
  client: ProjectClient,
  tableName: TableName,
  signal?: AbortSignal,
): Promise<TableStorage | null> {
  const [storage] = await client.readSql(buildTableStorageQuery(tableName), tableStorageSchema, { signal });
  return storage ?? null;
}
