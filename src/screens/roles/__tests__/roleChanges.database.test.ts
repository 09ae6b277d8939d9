import { randomBytes } from 'node:crypto';
import { z } from 'zod';

import { PROJECT_REFS } from '../../../../dev/server/seed/projectRefs';
import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { getObjectLabel, type GrantChange } from '../../../sql/roles/grants';
import { buildRoleListQuery, isManagedRole, roleSchema } from '../../../sql/roles/roleCatalog';
import { buildSaveRole, DEFAULT_ROLE_SETTINGS } from '../../../sql/roles/roleStatements';
import { computeScramVerifier } from '../../../sql/roles/scramVerifier';
import { applyGrantChange, dropRole, fetchGrantObjects, setMembership } from '../roleChanges';

let project: TestProject;
let roleName: string;

const executeAdminSql = (sql: string, parameters?: string[]) =>
  project.standIn.executeAdminSql(PROJECT_REFS.storefront, sql, parameters);
const fetchRoles = () => project.client.executeSql(buildRoleListQuery(), roleSchema);
const fetchRole = async () => (await fetchRoles()).find(({ name }) => name === roleName)!;
const countCoupons = () => executeAdminSql(`set role "${roleName}"; select count(*)::int from public.coupons`);

async function changeGrant(label: string | null, change: Partial<GrantChange>) {
  const { schemaName = 'public', type = 'table' } = change;
  const objects = await fetchGrantObjects(project.client, roleName, schemaName);
  const object = objects.find((candidate) => getObjectLabel(candidate) === label) ?? null;
  await applyGrantChange(project.client, { roleName, type, schemaName, object, granted: [], revoked: [], ...change });
}

beforeAll(async () => {
  project = await startTestProject(PROJECT_REFS.storefront);
});
afterAll(() => project.standIn.close());

beforeEach(async () => {
  roleName = `rowdeck_test_Role ${randomBytes(6).toString('hex')}`;
  await project.client.executeSql(
    buildSaveRole(null, { ...DEFAULT_ROLE_SETTINGS, name: roleName, connectionLimit: 3 }, null),
    z.unknown(),
  );
});
afterEach(async () => {
  if (await fetchRole()) await executeAdminSql(`drop owned by "${roleName}"; drop role "${roleName}"`);
});

describe('grants', () => {
  it('lets the role read a table', async () => {
    await changeGrant('coupons', { granted: ['SELECT'] });

    expect(await countCoupons()).toEqual([{ count: 36 }]);
  });

  it('stops the role from reading after a revoke', async () => {
    await changeGrant(null, { granted: ['SELECT'] });
    await changeGrant('coupons', { revoked: ['SELECT'] });

    await expect(countCoupons()).rejects.toMatchObject({ code: '42501' });
  });

  it('reaches exactly the chosen overload', async () => {
    await changeGrant('customer_lifetime_value(text)', { type: 'routine', granted: ['EXECUTE'] });

    expect((await fetchGrantObjects(project.client, roleName, null)).map(getObjectLabel)).toEqual([
      'customer_lifetime_value(text)',
    ]);
  });

  it.each([
    ['schema', 'public'],
    ['sequence', 'orders_id_seq'],
  ] as const)('applies to a %s', async (type, name) => {
    await changeGrant(name, { type, granted: ['USAGE'] });

    expect(await fetchGrantObjects(project.client, roleName, null)).toMatchObject([
      { type, name, privileges: ['USAGE'] },
    ]);
  });

  it('reports a grant that PostgreSQL skipped with only a warning', async () => {
    await expect(changeGrant('users', { schemaName: 'auth', granted: ['TRUNCATE'] })).rejects.toThrow(
      'The database skipped users.',
    );
  });
});

describe('roles', () => {
  it('keeps the attributes that an edit does not change', async () => {
    const original = await fetchRole();

    await project.client.executeSql(buildSaveRole(original, { ...original, canLogin: true }, null), z.unknown());

    expect(await fetchRole()).toEqual({ ...original, canLogin: true, connectionLimit: 3 });
  });

  it('computes the password verifier that PostgreSQL computes', async () => {
    await executeAdminSql(
      `set password_encryption = 'scram-sha-256'; alter role "${roleName}" password 'it''s a long one'`,
    );
    const [{ rolpassword }] = await executeAdminSql('select rolpassword from pg_authid where rolname = $1', [roleName]);
    const salt = Buffer.from(rolpassword.split(/[:$]/)[2], 'base64');

    expect(await computeScramVerifier("it's a long one", salt)).toBe(rolpassword);
  });

  it('adds a membership', async () => {
    await setMembership(project.client, roleName, 'anon', true);

    expect(await countCoupons()).toEqual([{ count: 36 }]);
  });

  it('drops a role', async () => {
    await dropRole(project.client, roleName);

    expect(await fetchRole()).toBeUndefined();
  });

  it('explains why a role with grants cannot be dropped', async () => {
    await changeGrant('coupons', { granted: ['SELECT'] });

    await expect(dropRole(project.client, roleName)).rejects.toThrow('It still has grants');
  });

  it("marks the API roles and the app's own role as managed, and not a custom one", async () => {
    const roles = (await fetchRoles()).filter(
      ({ name, isCurrentUser }) => isCurrentUser || name === 'anon' || name === roleName,
    );

    expect(roles.filter((role) => !isManagedRole(role)).map(({ name }) => name)).toEqual([roleName]);
  });
});
