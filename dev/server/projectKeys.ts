import { createHmac } from 'node:crypto';
import { signJwt } from './jwt';

export interface ProjectKeys {
  /** Null when the project has no such key. */
  publishable: string | null;
  secret: string | null;
  anon: string;
  serviceRole: string;
  /** The legacy keys, `anon` and `serviceRole`, are disabled together. */
  isLegacyEnabled: boolean;
  jwtSecret: string;
}

export function createProjectKeys(ref: string, keySecret: string): ProjectKeys {
  const deriveKey = (purpose: string): string =>
    createHmac('sha256', keySecret).update(`${ref}:${purpose}`).digest('base64url').slice(0, 31);
  const jwtSecret = deriveKey('jwt');
  const claims = { iss: 'supabase', ref, iat: 1_750_000_000, exp: 2_065_000_000 };
  return {
    publishable: `sb_publishable_${deriveKey('publishable')}`,
    secret: `sb_secret_${deriveKey('secret')}`,
    anon: signJwt({ ...claims, role: 'anon' }, jwtSecret),
    serviceRole: signJwt({ ...claims, role: 'service_role' }, jwtSecret),
    isLegacyEnabled: true,
    jwtSecret,
  };
}

/** Returns new values for the keys that `keys` has. */
export function rotateProjectKeys(ref: string, keys: ProjectKeys): ProjectKeys {
  const newKeys = createProjectKeys(ref, keys.jwtSecret);
  return {
    ...newKeys,
    publishable: keys.publishable && newKeys.publishable,
    secret: keys.secret && newKeys.secret,
    isLegacyEnabled: keys.isLegacyEnabled,
  };
}
