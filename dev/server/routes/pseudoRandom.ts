/** A value in [0, 1) that depends only on the integers `index` and `salt`, so that every request sees the same data. */
export function getPseudoRandom(index: number, salt: number): number {
  let hash = Math.imul(index ^ Math.imul(salt + 1, 0x9e3779b9), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}
