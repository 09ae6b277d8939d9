import type { Finding } from '../../../api/advisors';
import { routes } from '../../../navigation/routes';
import { getFindingLink, getGuideUrl } from '../findingLinks';

const table = { schemaName: 'public', tableName: 'Ship Log' };
const tableMetadata = { schema: 'public', name: 'Ship Log', type: 'table' };

function createFinding(name: string, metadata?: Finding['metadata'], remediation = ''): Finding {
  return { name, metadata, remediation, title: name, level: 'WARN', description: '', detail: '' };
}

describe('the link of a finding', () => {
  it.each([
    'rls_disabled_in_public',
    'rls_enabled_no_policy',
    'policy_exists_rls_disabled',
    'rls_references_user_metadata',
    'auth_rls_initplan',
    'multiple_permissive_policies',
  ])("leads from %s to the table's policies", (name) => {
    expect(getFindingLink('shop', createFinding(name, tableMetadata))).toMatchObject({
      href: routes.tablePolicies('shop', table),
    });
  });

  it.each([
    ['no_primary_key', tableMetadata, routes.tableStructure('shop', table)],
    ['function_search_path_mutable', { schema: 'billing', type: 'function' }, routes.functions('shop', 'billing')],
    ['extension_in_public', { type: 'extension' }, routes.extensions('shop')],
    ['security_definer_view', { ...tableMetadata, type: 'view' }, routes.sqlEditor('shop')],
    ['auth_otp_long_expiry', { type: 'auth' }, routes.providers('shop')],
    ['log_auth_error_rate_high', null, routes.logs('shop', 'auth')],
    ['db_not_reachable', null, routes.overview('shop')],
  ])('leads from %s to the screen that fixes it', (name, metadata, href) => {
    expect(getFindingLink('shop', createFinding(name, metadata))).toMatchObject({ href });
  });

  it.each(['auth_password_policy_missing', 'future_check'])('leads from %s to the dashboard', (name) => {
    expect(getFindingLink('shop', createFinding(name))).toMatchObject({
      url: expect.stringContaining('/project/shop/'),
    });
  });
});

it.each(['Upgrade the database.', 'tel:555'])('offers no guide for the remediation %j', (remediation) => {
  expect(getGuideUrl(createFinding('check', null, remediation))).toBeNull();
});
