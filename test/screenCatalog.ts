import { PROJECT_REFS } from '../dev/server/seed/projectRefs';
import type { StandIn } from '../dev/server/standIn';

export interface CatalogScreen {
  /** The route's path, relative to the project for a project screen. */
  path: string;
  /** A value that starts with a colon is a key of `ScreenIds`. */
  params?: Record<string, string>;
  /** Text or a field's value that shows once the screen has loaded the seeded shop. */
  content: string | RegExp;
  /** True when the screen reads nothing from the platform. */
  isLocal?: boolean;
}

const orders = { schemaName: 'public', tableName: 'orders' };

export const ACCOUNT_SCREENS: CatalogScreen[] = [
  { path: '', content: 'storefront-prod' },
  { path: 'new-project', content: 'Organization' },
  { path: 'paywall', content: 'Subscribe', isLocal: true },
  { path: 'settings', content: 'Settings', isLocal: true },
  { path: 'settings/licenses', content: /^@expo/, isLocal: true },
  { path: 'settings/privacy', content: 'Privacy', isLocal: true },
  { path: 'tokens', content: 'Tokens', isLocal: true },
  { path: 'tokens/new', content: 'Personal access token', isLocal: true },
];

export const PROJECT_SCREENS: CatalogScreen[] = [
  { path: 'overview', content: 'Database' },
  { path: 'database', content: 'addresses' },
  { path: 'table/rows', params: orders, content: /^(paid|shipped|pending)$/ },
  { path: 'table/row', params: { ...orders, equals: '[["id","1"]]' }, content: /^placed_at/ },
  { path: 'table/new-row', params: orders, content: /^placed_at/ },
  { path: 'table/structure', params: orders, content: 'placed_at' },
  { path: 'schema', content: /\d+ links/ },
  { path: 'sql', content: 'Run', isLocal: true },
  { path: 'functions', content: 'current_customer_id' },
  { path: 'functions/detail', params: { oid: ':functionOid' }, content: /ilike/ },
  { path: 'functions/edit', params: { oid: ':functionOid' }, content: 'Body' },
  { path: 'functions/new', params: { schemaName: 'public', templateId: 'sql' }, content: 'Body', isLocal: true },
  { path: 'triggers', content: 'carts_set_updated_at' },
  { path: 'triggers/new', params: { schemaName: 'public', templateId: 'timestamp' }, content: 'Table' },
  { path: 'extensions', content: 'pgcrypto' },
  { path: 'auth', content: 'mara@example.com' },
  { path: 'user', params: { userId: ':userId' }, content: 'mara@example.com' },
  { path: 'new-user', content: 'Email', isLocal: true },
  { path: 'policies', content: 'coupons' },
  { path: 'policies/table', params: orders, content: 'Customers place orders' },
  { path: 'policies/edit', params: orders, content: 'USING' },
  { path: 'policies/access', params: { ...orders, tableName: 'categories' }, content: /^Can read/ },
  { path: 'providers', content: 'Apple' },
  { path: 'providers/settings', params: { pageId: 'github' }, content: /^Client ID/i },
  { path: 'roles', content: 'anon' },
  { path: 'roles/detail', params: { roleName: 'anon' }, content: /^Grants on schemas/ },
  { path: 'roles/edit', content: 'Connection limit', isLocal: true },
  { path: 'roles/grant', params: { roleName: 'anon', objectLabel: 'orders' }, content: 'TRUNCATE' },
  { path: 'storage', content: 'product-images' },
  { path: 'storage/browse', params: { bucketId: 'product-images' }, content: 'storefront-hero.png' },
  { path: 'storage/file', params: { bucketId: 'exports', objectKey: 'README.md' }, content: /The nightly job/ },
  { path: 'api', content: 'checkout' },
  { path: 'api-explorer', content: 'Table or function' },
  { path: 'api-keys', content: 'service_role' },
  { path: 'edge-function', params: { slug: 'echo' }, content: 'Version' },
  { path: 'edge-function/invoke', params: { slug: 'echo' }, content: 'POST', isLocal: true },
  { path: 'secrets', content: 'payment_api_key' },
  { path: 'secrets/detail', params: { secretId: ':secretId' }, content: /^Reveal/ },
  { path: 'secrets/form', content: 'Value', isLocal: true },
  { path: 'monitor', content: /\/rest\/v1\// },
  { path: 'monitor/logs', content: /\/rest\/v1\// },
  { path: 'monitor/usage', content: /^peak/ },
  { path: 'monitor/metrics', content: /\d%/ },
  { path: 'monitor/advisors', content: /coupons/ },
];

export const ALL_SCREENS = [...ACCOUNT_SCREENS, ...PROJECT_SCREENS];

export type ScreenIds = Record<':userId' | ':functionOid' | ':secretId', string>;

export async function fetchScreenIds(standIn: StandIn): Promise<ScreenIds> {
  const [ids] = await standIn.executeSql<ScreenIds>(
    PROJECT_REFS.storefront,
    `select (select id from auth.users where email = 'mara@example.com') as ":userId",
       'search_products'::regproc::oid::text as ":functionOid",
       (select id from vault.secrets order by name limit 1) as ":secretId"`,
  );
  return ids!;
}

export function getScreenUrl(screen: CatalogScreen, ids: ScreenIds) {
  const prefix = PROJECT_SCREENS.includes(screen) ? `/projects/${PROJECT_REFS.storefront}` : '';
  const params = Object.entries(screen.params ?? {}).map(([name, value]) => [
    name,
    ids[value as keyof ScreenIds] ?? value,
  ]);
  return `${prefix}/${screen.path}${params.length > 0 ? `?${new URLSearchParams(params)}` : ''}`;
}
