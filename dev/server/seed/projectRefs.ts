export const PROJECT_REFS = {
  storefront: 'kqzvhtwmxrbdnpljsfga',
  staging: 'wdyrncbsuhgtxoamekvi',
  analytics: 'pfjmzqeolcvidhyrtbsn',
  recipeBox: 'gxtbuewnakdsfmhzyqlc',
  habitTracker: 'nvslrojyfpiwcgkdxeum',
  sandbox: 'bhcwaimtzgeqyvnurodk',
} as const;
