import type { Href } from 'expo-router';

import type { Finding } from '../../api/advisors';
import { buildProjectRoute, routes } from '../../navigation/routes';
import type { LogSource } from '../../sql/logs/logSources';

/** A screen of this app, or a page of the dashboard for a setting that the app does not have. */
export type FindingLink = { label: string; href: Href } | { label: string; url: string };

const POLICY_CHECK = /(^|_)(rls|polic(y|ies))(_|$)/;
const STRUCTURE_CHECKS = ['unindexed_foreign_keys', 'no_primary_key', 'unused_index', 'duplicate_index'];
const PROVIDER_CHECKS = ['auth_otp_long_expiry', 'auth_otp_short_length', 'password_requirements_min_length'];
const HEALTH_CHECK = /^(db_|instance_|project_not_active)/;
const SQL_OBJECT_TYPES = ['table', 'view', 'materialized view', 'foreign table'];

const LOG_SOURCES_BY_CHECK = new Map<string, LogSource>([
  ['log_data_api_error_rate_high', 'api'],
  ['log_auth_error_rate_high', 'auth'],
  ['log_storage_error_rate_high', 'storage'],
  ['log_edge_function_error_rate_high', 'functions'],
]);

export function getFindingLink(projectRef: string, { name: checkName, metadata }: Finding): FindingLink {
  const schemaName = metadata?.schema ?? undefined;
  const table = schemaName && metadata?.name ? { schemaName, tableName: metadata.name } : null;
  const logSource = LOG_SOURCES_BY_CHECK.get(checkName);

  if (table && POLICY_CHECK.test(checkName)) {
    return { label: 'Open policies', href: routes.tablePolicies(projectRef, table) };
  }
  if (table && STRUCTURE_CHECKS.includes(checkName)) {
    return { label: 'Open table structure', href: routes.tableStructure(projectRef, table) };
  }
  if (metadata?.type === 'function') return { label: 'Open functions', href: routes.functions(projectRef, schemaName) };
  if (metadata?.type === 'extension' || checkName.startsWith('extension_')) {
    return { label: 'Open extensions', href: routes.extensions(projectRef) };
  }
  if (SQL_OBJECT_TYPES.includes(metadata?.type ?? '')) {
    return { label: 'Open SQL editor', href: routes.sqlEditor(projectRef) };
  }
  if (PROVIDER_CHECKS.includes(checkName)) return { label: 'Open providers', href: routes.providers(projectRef) };
  if (logSource) return { label: 'Open logs', href: routes.logs(projectRef, logSource) };
  if (checkName === 'db_connection_limit_reached')
    return { label: 'Open metrics', href: buildProjectRoute(projectRef, 'monitor/metrics') };
  if (HEALTH_CHECK.test(checkName)) return { label: 'Open overview', href: routes.overview(projectRef) };
  return { label: 'Open in dashboard', url: `https://supabase.com/dashboard/project/${projectRef}/advisors` };
}

/** The platform's text is opened only when it is a web address. */
export function getGuideUrl({ remediation }: Finding): string | null {
  return /^https:\/\/\S+$/.test(remediation) ? remediation : null;
}
