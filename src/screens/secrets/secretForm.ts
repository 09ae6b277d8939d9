import { z } from 'zod';

import type { VaultSecret } from '../../api/vault';
import type { VaultSecretFields } from '../../sql/secrets/vaultStatements';

export function getInitialFields(secret?: VaultSecret): VaultSecretFields {
  return { name: secret?.name ?? '', description: secret?.description ?? '', value: '' };
}

/** `secret` is absent for a new one. Vault cannot remove a name, so only a secret without one may stay unnamed. */
export function createSecretSchema(secret?: VaultSecret): z.ZodType<VaultSecretFields, VaultSecretFields> {
  const isUnnamed = secret !== undefined && !secret.name;
  return z.object({
    name: z.string().refine((name) => isUnnamed || name.trim() !== '', 'Enter a name.'),
    description: z.string(),
    value: secret ? z.string() : z.string().min(1, 'Enter a value.'),
  });
}

/** The edited fields. Name and description are trimmed; the value is kept exactly, and an empty one is no change. */
export function getSecretChanges(
  initialFields: VaultSecretFields,
  fields: VaultSecretFields,
): Partial<VaultSecretFields> {
  const changes: Partial<VaultSecretFields> = {};
  for (const fieldName of ['name', 'description'] as const) {
    const text = fields[fieldName].trim();
    if (text !== initialFields[fieldName].trim()) changes[fieldName] = text;
  }
  return fields.value === '' ? changes : { ...changes, value: fields.value };
}
