/** Two letters for an icon tile: `storefront-prod` becomes `SP`, `analytics` becomes `AN`. */
export function getInitials(name: string): string {
  const [firstWord = [], secondWord = []] = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => [...word]);
  return `${firstWord[0] ?? '?'}${secondWord[0] ?? firstWord[1] ?? ''}`.toUpperCase();
}

/** True when any of `values` contains the trimmed `searchText` literally, in any letter case. */
export function matchesSearch(searchText: string, ...values: (string | null | undefined)[]): boolean {
  const normalizedSearch = searchText.trim().toLowerCase();
  return values.some((value) => (value ?? '').toLowerCase().includes(normalizedSearch));
}

/** `ACTIVE_UNHEALTHY` becomes `Active unhealthy`. */
export function formatEnumValue(value: string): string {
  const words = value.replaceAll('_', ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
