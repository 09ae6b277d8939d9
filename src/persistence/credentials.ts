import { z } from 'zod';

import type { AppServices } from '../services/appServices';
import { getSecureRecords } from './secureRecords';

const CREDENTIAL_LIST_KEY = 'credentials';

const credentialSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  /** The secure store key of the token. */
  tokenCipher: z.string(),
  createdAt: z.string(),
  lastValidatedAt: z.string().nullable(),
});

export type Credential = z.infer<typeof credentialSchema>;

/** Every secure record that belongs to a credential has a key with this prefix. */
export function getCredentialKeyPrefix(credentialId: string): string {
  return `credential.${credentialId}.`;
}

export async function readCredentials(services: AppServices): Promise<Credential[]> {
  return (await getSecureRecords(services).read(CREDENTIAL_LIST_KEY, z.array(credentialSchema))) ?? [];
}

export function writeCredentials(services: AppServices, credentials: Credential[]): Promise<void> {
  return getSecureRecords(services).write(CREDENTIAL_LIST_KEY, credentials);
}

export function readToken(services: AppServices, credential: Credential): Promise<string | null> {
  return getSecureRecords(services).read(credential.tokenCipher, z.string());
}

export function writeToken(services: AppServices, credential: Credential, token: string): Promise<void> {
  return getSecureRecords(services).write(credential.tokenCipher, token);
}
