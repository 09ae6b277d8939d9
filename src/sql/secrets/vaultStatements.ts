import { quoteLiteral } from '../quoting';
import type { SqlStatement } from '../statement';

export interface VaultSecretFields {
  name: string;
  description: string;
  value: string;
}

/** Reads the table and not the decrypting view, so that listing never touches a value. */
export function buildVaultListQuery(): SqlStatement {
  return {
    query: `
      select id, name, coalesce(description, '') as description,
        (extract(epoch from created_at) * 1000)::float8 as "createdAtMs",
        (extract(epoch from updated_at) * 1000)::float8 as "updatedAtMs"
      from vault.secrets
      order by name, created_at`,
  };
}

export function buildVaultValueQuery(secretId: string): SqlStatement {
  return {
    query: 'select decrypted_secret as value from vault.decrypted_secrets where id = $1',
    parameters: [secretId],
  };
}

export function buildVaultCreateStatement({ name, description, value }: VaultSecretFields): SqlStatement {
  return { query: 'select vault.create_secret($1, $2, $3) as id', parameters: [value, name, description] };
}

/** Fields that are absent from `changes` are kept. The statement returns no row when the secret no longer exists. */
export function buildVaultUpdateStatement(secretId: string, changes: Partial<VaultSecretFields>): SqlStatement {
  return {
    query: 'select id, vault.update_secret(id, $2, $3, $4) from vault.secrets where id = $1',
    parameters: [secretId, changes.value ?? null, changes.name ?? null, changes.description ?? null],
  };
}

export function buildVaultDeleteStatement(secretId: string): SqlStatement {
  return { query: 'delete from vault.secrets where id = $1 returning id', parameters: [secretId] };
}

/** For display only: the call that saves `changes`, with a mask for the value. Without `secretId`, it creates a secret. */
export function buildVaultPreview({ name, description, value }: Partial<VaultSecretFields>, secretId?: string): string {
  const argumentLines = [
    secretId !== undefined && quoteLiteral(secretId),
    value !== undefined && `new_secret => '********'`,
    name !== undefined && `new_name => ${quoteLiteral(name)}`,
    description !== undefined && `new_description => ${quoteLiteral(description)}`,
  ].filter(Boolean);
  return `select vault.${secretId === undefined ? 'create' : 'update'}_secret(\n  ${argumentLines.join(',\n  ')}\n);`;
}
