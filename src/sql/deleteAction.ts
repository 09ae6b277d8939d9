import { z } from 'zod';

import type { TableName } from './statement';

/** pg_constraint.confdeltype: no action, restrict, cascade, set null or set default. */
export const deleteActionSchema = z.enum(['a', 'r', 'c', 'n', 'd']);

export type DeleteAction = z.infer<typeof deleteActionSchema>;

interface Reference extends TableName {
  deleteAction: DeleteAction;
}

export interface DeleteEffects {
  /** The foreign keys through which rows point, or may point, to the deleted row. */
  references: (Reference & { rowCount: number | null })[];
  /** The foreign keys that point to tables which the delete cascades to. */
  indirectReferences: Reference[];
}

/**
 * The `confdeltype` of the pg_constraint row `alias`, as a delete experiences it: SET NULL on a NOT NULL column fails,
 * and so blocks the delete as RESTRICT does.
 */
export function buildDeleteActionExpression(alias: string): string {
  return `case when ${alias}.confdeltype = 'n' and exists (
      select from pg_catalog.pg_attribute
      where attrelid = ${alias}.conrelid and attnum = any (coalesce(${alias}.confdelsetcols, ${alias}.conkey)) and attnotnull
    ) then 'r' else ${alias}.confdeltype::text end`;
}
