import { z } from 'zod';

import {
  buildVaultCreateStatement,
  buildVaultDeleteStatement,
  buildVaultListQuery,
  buildVaultUpdateStatement,
  buildVaultValueQuery,
  type VaultSecretFields,
} from '../sql/secrets/vaultStatements';
import type { SqlStatement } from '../sql/statement';
import { ApiError, isApiError } from './apiError';
import type { ProjectClient } from './projectClient';
import { UserFacingError } from './userFacingError';

const UNDEFINED_TABLE = '42P01';
const MISSING_SECRET_MESSAGE = 'This secret no longer exists.';
const MESSAGES_BY_SQL_STATE: Record<string, string> = {
  '23505': 'Another secret already uses this name.',
  '42501': "This project's database role may not change Vault secrets.",
};

const idRowSchema = z.object({ id: z.string() });
const vaultSecretSchema = idRowSchema.extend({
  name: z.string().nullable(),
  description: z.string(),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
});

export type VaultSecret = z.infer<typeof vaultSecretSchema>;

/** Resolves with null when the Vault extension is not installed. */
export function fetchVaultSecrets(client: ProjectClient, signal?: AbortSignal): Promise<VaultSecret[] | null> {
  return client.readSql(buildVaultListQuery(), vaultSecretSchema, { signal }).catch((error: unknown) => {
    if (isApiError(error, 'sql') && error.details.code === UNDEFINED_TABLE) return null;
    throw error;
  });
}

export async function fetchVaultValue(client: ProjectClient, secretId: string): Promise<string> {
  // The read-only role may not execute the decrypt function.
  const [row] = await client.executeSql(buildVaultValueQuery(secretId), z.object({ value: z.string().nullable() }));
  if (!row) throw new UserFacingError(MISSING_SECRET_MESSAGE);
  if (row.value === null) throw new UserFacingError('Vault could not decrypt this secret.');
  return row.value;
}

/** PostgreSQL and the platform can quote parameters, whole or in part, so none of their text is kept. */
function redactError(error: unknown): unknown {
  if (!isApiError(error)) return error;
  const { status, code, missingPermissions, retryAt } = error.details;
  const redactedError = new ApiError(error.kind, 'Request failed', { status, code, missingPermissions, retryAt });
  const message = MESSAGES_BY_SQL_STATE[code ?? ''];
  return message ? new UserFacingError(message) : redactedError;
}

async function saveSecret(client: ProjectClient, statement: SqlStatement): Promise<void> {
  const rows = await client.executeSql(statement, idRowSchema).catch((error: unknown) => {
    throw redactError(error);
  });
  if (rows.length === 0) throw new UserFacingError(MISSING_SECRET_MESSAGE);
}

export function createVaultSecret(client: ProjectClient, fields: VaultSecretFields): Promise<void> {
  return saveSecret(client, buildVaultCreateStatement(fields));
}

export function updateVaultSecret(
  client: ProjectClient,
  secretId: string,
  changes: Partial<VaultSecretFields>,
): Promise<void> {
  return saveSecret(client, buildVaultUpdateStatement(secretId, changes));
}

export async function deleteVaultSecret(client: ProjectClient, secretId: string): Promise<void> {
  await client.executeSql(buildVaultDeleteStatement(secretId), idRowSchema);
}
