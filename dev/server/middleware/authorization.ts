import type { MiddlewareHandler } from 'hono';
import type { ManagementEnv, StandInContext } from '../context';
import { sendManagementError } from './managementError';
import { describeRequest } from './requestLog';

/** Patterns for "METHOD path?query"; a request needs the permissions of every pattern that it matches. */
const REQUIRED_PERMISSIONS: [RegExp, string][] = [
  [/^GET \/v1\/projects$/, 'projects_read'],
  [/^POST \/v1\/projects$/, 'organization_projects_create'],
  [/^GET \/v1\/organizations$/, 'organizations_read'],
  [/^GET \/v1\/organizations\/[^/]+$/, 'organization_admin_read'],
  [/^GET \/v2\/organizations\/[^/]+\/usage\//, 'billing_read'],
  [/^GET \/v1\/projects\/[a-z]{20}(\/health|$)/, 'project_admin_read'],
  [/\/(pause|restore|restart)$/, 'project_admin_write'],
  [/\/advisors\//, 'advisors_read'],
  [/\/database\/(query|openapi)/, 'database_read'],
  [/\/api-keys/, 'api_gateway_keys_read'],
  [/\/api-keys\?.*reveal=true/, 'api_gateway_keys_secret_read'],
  [/^GET .*\/config\/auth$/, 'auth_config_read'],
  [/^PATCH .*\/config\/auth$/, 'auth_config_write'],
  [/^PATCH .*\/config\/auth$/, 'project_admin_write'],
  [/\/analytics\/(metrics|endpoints\/logs)/, 'analytics_logs_read'],
  [/\/analytics\/endpoints\/usage\./, 'analytics_usage_read'],
  [/\/config\/disk/, 'infra_disk_config_read'],
  [/\/functions(\/|$)/, 'edge_functions_read'],
  [/^GET .*\/secrets$/, 'edge_functions_secrets_read'],
  [/^(POST|DELETE) .*\/secrets$/, 'edge_functions_secrets_write'],
  [/\/storage\/buckets/, 'storage_read'],
  [/\/config\/storage/, 'storage_config_read'],
  [/\/postgrest$/, 'data_api_config_read'],
];

function getRequiredPermissions(requestLine: string, body: string): string[] {
  const isSqlWrite = requestLine.endsWith('/database/query') && !/[{,]\s*"read_only":\s*true/.test(body);
  if (isSqlWrite) return ['database_write'];
  return REQUIRED_PERMISSIONS.filter(([pattern]) => pattern.test(requestLine)).map(([, permission]) => permission);
}

/** Checks the access token of a Management API request, then its permissions. */
export function requireToken({ state }: StandInContext): MiddlewareHandler<ManagementEnv> {
  return async (c, next) => {
    const token = /^Bearer (.+)$/.exec(c.req.header('authorization') ?? '')?.[1];
    if (token === undefined || !state.validTokens.has(token)) return sendManagementError(c, 401, 'Unauthorized');

    const { method, path, body } = await describeRequest(c);
    const missingPermissions = getRequiredPermissions(`${method} ${path}`, body).filter((permission) =>
      state.missingPermissions[token]?.includes(permission),
    );
    if (missingPermissions.length > 0) {
      const message = `Missing required permission(s): ${missingPermissions.join(', ')}`;
      return sendManagementError(c, 403, message, { missing_permissions: missingPermissions });
    }
    c.set('token', token);
    return next();
  };
}
