import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

export interface Hashing {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
}

export const expoHashing: Hashing = {
  createUuid: () => randomUUID(),
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
