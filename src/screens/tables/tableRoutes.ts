import type { Href } from 'expo-router';
import { z } from 'zod';

import { buildProjectRoute, routes } from '../../navigation/routes';
import type { ColumnValues } from '../../sql/rows/cells';
import type { Relation } from '../../sql/rows/tableDefinition';
import type { TableName } from '../../sql/statement';

const columnValuesSchema = z
  .string()
  .transform((text): unknown => JSON.parse(text))
  .pipe(z.array(z.tuple([z.string(), z.string()])));

export const tableParamsSchema = z.object({ schemaName: z.string(), tableName: z.string() });
export const rowsParamsSchema = tableParamsSchema.extend({ equals: columnValuesSchema.optional() });
export const rowParamsSchema = tableParamsSchema.extend({ equals: columnValuesSchema });

/** `equals` holds the primary key or another unique key. */
export function buildRowRoute(projectRef: string, { schemaName, tableName }: TableName, equals: ColumnValues): Href {
  return buildProjectRoute(projectRef, 'table/row', { schemaName, tableName, equals: JSON.stringify(equals) });
}

/** With `sourceKey`, the form starts as a copy of that row. */
export function buildNewRowRoute(
  projectRef: string,
  { schemaName, tableName }: TableName,
  sourceKey?: ColumnValues,
): Href {
  const equals = sourceKey && JSON.stringify(sourceKey);
  return buildProjectRoute(projectRef, 'table/new-row', { schemaName, tableName, equals });
}

/** A row of auth.users opens as a user, where the actions for it are. */
export function buildReferencedRowRoute(projectRef: string, foreignKey: Relation, relatedValues: ColumnValues): Href {
  const isUser = foreignKey.schemaName === 'auth' && foreignKey.tableName === 'users';
  const userId = isUser ? relatedValues.find(([columnName]) => columnName === 'id')?.[1] : undefined;
  return userId === undefined ? buildRowRoute(projectRef, foreignKey, relatedValues) : routes.user(projectRef, userId);
}
