import { fireEvent, screen } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';

import { confirmAction, getProjectUrl, pressLabel, pressText, PROJECT_REFS, typeText } from '../../../test/renderApp';
import { arrangeSql, countRemoval, countRows, matchSql, type App, type WriteCase } from './writeCase';

// Roles belong to the PostgreSQL server, which concurrent test runs share.
const ROLE_NAME = `rowdeck_test_${randomBytes(6).toString('hex')}`;
const NEW_ROLE_NAME = `${ROLE_NAME}_renamed`;
const POLICY_NAME = 'Anyone reads reviews';
const POLICY_URL = getProjectUrl(
  `policies/edit?schemaName=public&tableName=reviews&policyName=${encodeURIComponent(POLICY_NAME)}`,
);
const arrangeRole = arrangeSql(`create role ${ROLE_NAME}`);

export async function dropTestRoles({ standIn }: App) {
  const executeSql = (sql: string) => standIn.executeAdminSql(PROJECT_REFS.storefront, sql);
  const roles = await executeSql(`select rolname from pg_roles where starts_with(rolname, '${ROLE_NAME}')`);
  for (const { rolname } of roles) await executeSql(`drop owned by ${rolname}; drop role ${rolname}`);
}

export const GRANT_CASE: WriteCase = {
  name: 'a grant',
  url: getProjectUrl(`roles/grant?roleName=${ROLE_NAME}&objectLabel=coupons`),
  arrange: arrangeRole,
  request: matchSql('grant select'),
  async submit() {
    await pressText('SELECT');
    await pressLabel('Apply');
  },
  countEffects: countRows(`pg_class where relname = 'coupons' and relacl::text like '%${ROLE_NAME}=r/%'`),
};

export const MEMBERSHIP_CASE: WriteCase = {
  name: 'a membership',
  url: getProjectUrl(`roles/detail?roleName=${ROLE_NAME}`),
  arrange: arrangeRole,
  request: matchSql('grant \\"anon\\"'),
  async submit() {
    await pressText('Add to a role');
    await pressText('anon');
    await confirmAction('Add membership');
  },
  countEffects: countRows(`pg_auth_members where member = '${ROLE_NAME}'::regrole`),
};

export const ACCESS_CASES: WriteCase[] = [
  {
    name: 'a new policy',
    url: getProjectUrl('policies/edit?schemaName=public&tableName=coupons'),
    request: matchSql('create policy'),
    async submit() {
      await typeText('Name', 'Percent coupons');
      await typeText('USING', "kind = 'percent'");
      await pressLabel('Create policy');
    },
    countEffects: countRows("pg_policies where tablename = 'coupons'"),
    typedText: "kind = 'percent'",
  },
  {
    name: 'a policy rename',
    url: POLICY_URL,
    request: matchSql('alter policy'),
    async submit() {
      await typeText('Name', 'Public reviews');
      await pressLabel('Save policy');
    },
    countEffects: countRows("pg_policies where policyname = 'Public reviews'"),
    typedText: 'Public reviews',
  },
  {
    name: 'a policy drop',
    url: POLICY_URL,
    request: matchSql('drop policy'),
    async submit() {
      await pressLabel('Drop policy');
      await confirmAction('Drop policy');
    },
    countEffects: countRemoval(`pg_policies where policyname = '${POLICY_NAME}'`),
  },
  {
    name: 'turning off row level security',
    url: getProjectUrl('policies/table?schemaName=public&tableName=orders'),
    request: matchSql('disable row level security'),
    async submit() {
      fireEvent(await screen.findByLabelText('Row level security'), 'valueChange', false);
      await confirmAction('Turn off');
    },
    countEffects: countRows("pg_class where relname = 'orders' and not relrowsecurity"),
  },
  {
    name: 'a new role',
    url: getProjectUrl('roles/edit'),
    request: matchSql('create role'),
    async submit() {
      await typeText('Name', ROLE_NAME);
      await pressLabel('Create role');
    },
    countEffects: countRows(`pg_roles where rolname = '${ROLE_NAME}'`),
    typedText: ROLE_NAME,
  },
  {
    name: 'a role rename',
    url: getProjectUrl(`roles/edit?roleName=${ROLE_NAME}`),
    arrange: arrangeRole,
    request: matchSql('alter role'),
    async submit() {
      await typeText('Name', NEW_ROLE_NAME);
      await pressLabel('Save role');
    },
    countEffects: countRows(`pg_roles where rolname = '${NEW_ROLE_NAME}'`),
    typedText: NEW_ROLE_NAME,
  },
  {
    name: 'a role drop',
    url: getProjectUrl(`roles/edit?roleName=${ROLE_NAME}`),
    arrange: arrangeRole,
    request: matchSql('drop role'),
    async submit() {
      await pressLabel('Drop role');
      await confirmAction('Drop role');
    },
    countEffects: countRemoval(`pg_roles where rolname = '${ROLE_NAME}'`),
  },
  MEMBERSHIP_CASE,
  GRANT_CASE,
];
