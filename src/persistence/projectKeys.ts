import { z } from 'zod';

import type { ProjectKeyCache } from '../api/projectKeys';
import type { AppServices } from '../services/appServices';
import { getCredentialKeyPrefix } from './credentials';
import { getSecureRecords } from './secureRecords';

/** Each `Cipher` field is the secure store key of one project key. */
const recordSchema = z.object({
  ref: z.string(),
  serviceKeyCipher: z.string(),
  anonKeyCipher: z.string(),
  fetchedAt: z.string(),
});
const keySchema = z.string().nullable();

function getKeyPrefix(credentialId: string): string {
  return `${getCredentialKeyPrefix(credentialId)}keys.`;
}

export function createProjectKeyCache(
  services: AppServices,
  credentialId: string,
  projectRef: string,
): ProjectKeyCache {
  const records = getSecureRecords(services);
  const recordKey = `${getKeyPrefix(credentialId)}${projectRef}`;

  return {
    async read() {
      const record = await records.read(recordKey, recordSchema);
      if (!record) return null;
      return {
        privileged: await records.read(record.serviceKeyCipher, keySchema),
        public: await records.read(record.anonKeyCipher, keySchema),
      };
    },
    async write(keys) {
      const record: z.infer<typeof recordSchema> = {
        ref: projectRef,
        serviceKeyCipher: `${recordKey}.service`,
        anonKeyCipher: `${recordKey}.anon`,
        fetchedAt: new Date(services.clock.now()).toISOString(),
      };
      await Promise.all([
        records.write(record.serviceKeyCipher, keys.privileged),
        records.write(record.anonKeyCipher, keys.public),
        records.write(recordKey, record),
      ]);
    },
  };
}

export function deleteProjectKeys(services: AppServices, credentialId: string): Promise<void> {
  return getSecureRecords(services).deleteByPrefix(getKeyPrefix(credentialId));
}
