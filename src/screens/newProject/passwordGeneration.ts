import type { Hashing } from '../../services/hashing';

// 64 characters divide a byte's range evenly, and none of them needs escaping in a connection string.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const PASSWORD_LENGTH = 24;

export function generatePassword(hashing: Pick<Hashing, 'createRandomBytes'>): string {
  return Array.from(hashing.createRandomBytes(PASSWORD_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}
