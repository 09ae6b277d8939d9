import { hmac } from '@noble/hashes/hmac';
import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';

const ITERATION_COUNT = 4096;

const encodeBase64 = (bytes: Uint8Array): string => btoa(String.fromCharCode(...bytes));

/**
 * Returns the SCRAM-SHA-256 verifier (RFC 7677) that PostgreSQL stores. The platform logs DDL, so a statement carries this
 * and never the password. `password` must be printable ASCII, which SASLprep leaves unchanged.
 */
export async function computeScramVerifier(password: string, salt: Uint8Array): Promise<string> {
  const saltedPassword = await pbkdf2Async(sha256, password, salt, { c: ITERATION_COUNT, dkLen: sha256.outputLen });
  const storedKey = sha256(hmac(sha256, saltedPassword, 'Client Key'));
  const serverKey = hmac(sha256, saltedPassword, 'Server Key');
  return `SCRAM-SHA-256$${ITERATION_COUNT}:${encodeBase64(salt)}$${encodeBase64(storedKey)}:${encodeBase64(serverKey)}`;
}
