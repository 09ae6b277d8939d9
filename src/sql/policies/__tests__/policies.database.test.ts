import { z } from 'zod';

import { PROJECT_REFS } from '../../../../dev/server/seed/projectRefs';
import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { buildPolicyCatalogQuery, securedTableSchema, type Policy } from '../policyCatalog';
import { buildCreatePolicy, buildDropPolicy, buildEditPolicy, buildSetRowSecurity } from '../policyStatements';
import { buildPolicyTestQuery, policyTestResultSchema } from '../policyTestQuery';

const table = { schemaName: 'public', tableName: 'Stock "A"' };
const readAll: Policy = {
  name: 'p',
  command: 'SELECT',
  isPermissive: true,
  roles: ['anon'],
  using: 'true',
  check: null,
  comment: null,
};

let project: TestProject;

beforeAll(async () => {
  project = await startTestProject(PROJECT_REFS.storefront);
});
afterAll(() => project.standIn.close());
beforeEach(() =>
  project.executeSql(`
    drop table if exists "Stock ""A""";
    create table "Stock ""A""" (id int8, qty int, source uuid);
    insert into "Stock ""A""" values (9007199254740995, 1, (select id from auth.users where email = 'mara@example.com')), (2, 0, null);
    alter table "Stock ""A""" enable row level security;
    grant select on "Stock ""A""" to anon, authenticated`),
);

const execute = (statement) => project.client.executeSql(statement, z.unknown());

async function fetchTable({ schemaName, tableName } = table) {
  const tables = await project.client.executeSql(buildPolicyCatalogQuery(schemaName), securedTableSchema);
  return tables.find(({ name }) => name === tableName)!;
}

async function testAccess(userId: string | null = null) {
  return (await project.client.executeSql(buildPolicyTestQuery(table, userId), policyTestResultSchema))[0];
}

async function createAndEdit(policy: Partial<Policy>, changes: Partial<Policy>) {
  await execute(buildCreatePolicy(table, { ...readAll, ...policy }));
  const [original] = (await fetchTable()).policies;
  await execute(buildEditPolicy(table, original, { ...original, ...changes }));
  return (await fetchTable()).policies;
}

it('reads a CASE expression without the line break that PostgreSQL puts before it', async () => {
  await execute(buildCreatePolicy(table, { ...readAll, using: 'case when qty > 0 then true else false end' }));

  expect((await fetchTable()).policies[0].using).toMatch(/^CASE/);
});

describe('what a role can read', () => {
  it('is nothing without a policy', async () => {
    expect(await testAccess()).toEqual({ columnNames: ['id', 'qty', 'source'], rows: [], rowCount: 0 });
  });

  it('is the rows that a new policy matches, with exact values', async () => {
    await execute(buildCreatePolicy(table, { ...readAll, using: 'qty > 0 -- in stock' }));

    expect((await testAccess()).rows).toEqual([['9007199254740995', '1', expect.any(String)]]);
  });

  it("follows the chosen user's id", async () => {
    const [{ id }] = await project.executeSql("select id from auth.users where email = 'mara@example.com'");
    await execute(buildCreatePolicy(table, { ...readAll, roles: [], using: 'source = auth.uid()' }));

    expect([(await testAccess(id)).rowCount, (await testAccess()).rowCount]).toEqual([1, 0]);
  });

  it('is nothing again after the policy is dropped', async () => {
    await execute(buildCreatePolicy(table, readAll));
    await execute(buildDropPolicy(table, 'p'));

    expect((await testAccess()).rowCount).toBe(0);
  });

  it('is every row with row level security off', async () => {
    await execute(buildSetRowSecurity(table, false));

    expect((await testAccess()).rowCount).toBe(2);
  });

  it('is tested without running a write that a policy hides', async () => {
    await project.executeSql(
      `create function clear_coupons() returns bool language sql security definer as 'update coupons set code = code returning true'`,
    );
    await execute(buildCreatePolicy(table, { ...readAll, using: 'clear_coupons()' }));

    await expect(testAccess()).rejects.toMatchObject({ details: { code: '25006' } });
  });
});

describe('editing a policy', () => {
  it('keeps both expressions through a rename', async () => {
    const policies = await createAndEdit({ command: 'UPDATE', check: 'qty > 0' }, { name: 'q' });

    expect(policies).toMatchObject([{ name: 'q', using: 'true', check: 'qty > 0' }]);
  });

  it('makes an INSERT policy public when its roles are cleared', async () => {
    const policies = await createAndEdit({ command: 'INSERT', using: null, check: 'true' }, { roles: [] });

    expect(policies).toMatchObject([{ roles: [], using: null, check: 'true' }]);
  });

  it('keeps the comment and the kind when the command changes', async () => {
    const policies = await createAndEdit({ isPermissive: false, comment: "Why it's here" }, { command: 'DELETE' });

    expect(policies).toEqual([{ ...readAll, command: 'DELETE', isPermissive: false, comment: "Why it's here" }]);
  });

  it('removes a cleared WITH CHECK', async () => {
    expect(await createAndEdit({ command: 'UPDATE', check: 'qty > 0' }, { check: null })).toMatchObject([
      { check: null },
    ]);
  });

  it('leaves the policy as it was when its replacement fails', async () => {
    await expect(createAndEdit({}, { command: 'DELETE', using: 'missing_column' })).rejects.toMatchObject({
      kind: 'sql',
    });

    expect((await fetchTable()).policies).toEqual([readAll]);
  });
});

it('creates a policy on storage.objects, which the owner role does not own', async () => {
  const objects = { schemaName: 'storage', tableName: 'objects' };

  await execute(buildCreatePolicy(objects, readAll));

  expect(await fetchTable(objects)).toMatchObject({ isOwned: false, policies: expect.arrayContaining([readAll]) });
});

it('builds no statement from text that is more than one expression', () => {
  expect(() => buildCreatePolicy(table, { ...readAll, using: 'true); drop table t; --' })).toThrow(
    'not a single expression',
  );
});
