import { z } from 'zod';

import { deleteActionSchema, type DeleteEffects } from '../sql/deleteAction';
import type { ColumnValues, Row } from '../sql/rows/cells';
import {
  buildIndirectReferenceQuery,
  buildLabelQuery,
  buildReferenceCountQuery,
  findLabelColumnName,
} from '../sql/rows/relationQueries';
import type { Relation, TableDefinition } from '../sql/rows/tableDefinition';
import { isApiError } from './apiError';
import type { ProjectClient } from './projectClient';

/** Null when the referenced table has no column that names its rows, or the row has no name. */
export async function fetchReferencedLabel(
  client: ProjectClient,
  table: TableDefinition,
  foreignKey: Relation,
  relatedValues: ColumnValues,
  signal?: AbortSignal,
): Promise<string | null> {
  const labelColumnName = findLabelColumnName(foreignKey.otherTextColumnNames);
  if (labelColumnName === undefined) return null;
  const statement = buildLabelQuery(table, foreignKey, relatedValues, labelColumnName);
  const [row] = await client.readSql(statement, z.object({ label: z.string().nullable() }), { signal });
  return row?.label || null;
}

export interface CountedReference extends Relation {
  /** Null when the database could not count in time, or may not read a referencing table. */
  rowCount: number | null;
}

export async function fetchReferences(
  client: ProjectClient,
  table: TableDefinition,
  row: Row,
  signal?: AbortSignal,
): Promise<CountedReference[]> {
  if (table.references.length === 0) return [];
  const [result] = await client
    .readSql(buildReferenceCountQuery(table, row), z.object({ counts: z.array(z.number()) }), { signal })
    .catch((error: unknown) => {
      if (isApiError(error, 'sql')) return [];
      throw error;
    });
  return table.references.map((reference, index) => ({ ...reference, rowCount: result?.counts[index] ?? null }));
}

const referenceSchema = z.object({ schemaName: z.string(), tableName: z.string(), deleteAction: deleteActionSchema });

/** Adds to `references` the foreign keys that their cascades reach. */
export async function fetchCascadeEffects(
  client: ProjectClient,
  references: DeleteEffects['references'],
): Promise<DeleteEffects> {
  const cascades = references.filter(({ deleteAction }) => deleteAction === 'c');
  const indirectReferences =
    cascades.length > 0 ? await client.readSql(buildIndirectReferenceQuery(cascades), referenceSchema) : [];
  return { references, indirectReferences };
}

export async function fetchDeleteEffects(
  client: ProjectClient,
  table: TableDefinition,
  row: Row,
): Promise<DeleteEffects> {
  const references = (await fetchReferences(client, table, row)).filter(({ rowCount }) => rowCount !== 0);
  return fetchCascadeEffects(client, references);
}
