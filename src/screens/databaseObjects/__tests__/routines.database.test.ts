import fc from 'fast-check';

import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { fetchRoutine, fetchRoutines, type Routine } from '../../../api/databaseObjects';
import { quoteRoutineBody } from '../../../sql/databaseObjects/routineBody';
import {
  buildCreateRoutineStatement,
  buildDropRoutineStatement,
  buildEditRoutineStatement,
  type RoutineAttributes,
} from '../../../sql/databaseObjects/routineStatements';
import { executeDdl, executeRoutineEdit } from '../executeDdl';
import { createEditRoutineSchema, newRoutineSchema, type NewRoutineValues } from '../routineForm';
import { ROUTINE_TEMPLATES, SQL_FUNCTION_TEMPLATE } from '../routineTemplates';

const schemaName = 'Ship "Log"';
const SCHEMA = '"Ship ""Log"""';

let project: TestProject;

beforeAll(async () => {
  project = await startTestProject();
  await project.executeSql(`create type public.mood as enum ('calm')`);
});

beforeEach(() => project.executeSql(`drop schema if exists ${SCHEMA} cascade; create schema ${SCHEMA}`));

afterAll(() => project.standIn.close());

const listRoutines = () => fetchRoutines(project.client, schemaName);

/** Runs `sql` and returns the first routine of the test schema. */
async function defineRoutine(sql: string) {
  await project.executeSql(sql);
  const [{ oid }] = await listRoutines();
  return (await fetchRoutine(project.client, oid))!;
}

function parseNewRoutine(values: Partial<NewRoutineValues>) {
  return newRoutineSchema.safeParse({ ...SQL_FUNCTION_TEMPLATE.values, schemaName, ...values });
}

function createRoutine(values: Partial<NewRoutineValues>) {
  return executeDdl(project.client, buildCreateRoutineStatement(parseNewRoutine(values).data!));
}

function editRoutine(routine: Routine, edits: Partial<RoutineAttributes>) {
  const values = createEditRoutineSchema(routine).parse({ ...routine, ...edits });
  return executeRoutineEdit(project.client, routine, buildEditRoutineStatement(routine, values)!, jest.fn());
}

async function evaluateCall(call: string) {
  const [{ result }] = await project.executeSql(`select ${SCHEMA}.${call} as result`);
  return result;
}

async function fetchCatalogRow({ oid }: Routine) {
  const [{ row }] = await project.executeSql(
    `select to_jsonb(pg_proc) - 'proargdefaults'
       || jsonb_build_object('arguments', pg_get_function_arguments(oid), 'comment', obj_description(oid)) as row
     from pg_proc where oid = ${oid}`,
  );
  return row;
}

describe('the list', () => {
  it('has the signature, language and security mode', async () => {
    await project.executeSql(`create procedure ${SCHEMA}.p(a mood) language plpgsql security definer as 'begin end'`);

    expect(await listRoutines()).toMatchObject([
      { kind: 'procedure', identityArguments: 'IN a public.mood', language: 'plpgsql', security: 'definer' },
    ]);
  });

  it('omits extension members and aggregates', async () => {
    await project.executeSql(`
      create extension citext with schema ${SCHEMA};
      create aggregate ${SCHEMA}.total(int) (sfunc = int4pl, stype = int);`);

    expect(await listRoutines()).toEqual([]);
  });
});

describe('creating', () => {
  it.each(ROUTINE_TEMPLATES)('works with the unedited template "$label"', async ({ values }) => {
    await createRoutine(values);

    expect(await listRoutines()).toMatchObject([{ name: values.name, kind: values.kind, security: values.security }]);
  });

  it('does not overwrite a function with the same signature', async () => {
    await createRoutine({});

    await expect(createRoutine({ body: "select 'other'" })).rejects.toThrow('already exists');
  });

  it('accepts quotes in the name and line comments after the arguments and the return type', async () => {
    await createRoutine({
      name: 'a"; b',
      arguments: "x text default ');' -- note",
      returnType: 'text -- note',
      body: 'select x',
    });

    expect(await evaluateCall('"a""; b"()')).toBe(');');
  });

  it.each([
    { arguments: ") returns int language sql as 'select 1'; drop table t; create function g(" },
    { arguments: 'a int /*' },
    { returnType: "int language sql as 'select 1'; drop table t; create function g() returns int" },
    { returnType: 'int as $body$' },
    { name: 'ö'.repeat(32) },
  ])('refuses %j', (values) => {
    expect(parseNewRoutine(values).error?.issues.map(({ path }) => path[0])).toEqual(Object.keys(values));
  });

  it('quotes any body so that PostgreSQL reads it back unchanged', async () => {
    const fragment = fc.constantFrom('$', '$$', 'body', '$body', '$body$', '$body1', '$body1$', "'", '\\', ';', '--');
    const bodies = fc.sample(fc.string({ unit: fragment, maxLength: 6 }), { seed: 7, numRuns: 500 });

    const [row] = await project.executeSql(`select array[${bodies.map(quoteRoutineBody).join(', ')}] as bodies`);

    expect(row.bodies).toEqual(bodies);
  });
});

describe('editing', () => {
  const DETAILED_FUNCTION = `
    create function ${SCHEMA}.f(a mood default 'calm', variadic b int[] default '{}') returns table (n int)
    language sql stable strict security definer parallel safe cost 7 rows 3
    set search_path = pg_temp, "Other $x$" set work_mem = '8MB'
    as 'select 1';
    comment on function ${SCHEMA}.f is 'Kept';
    revoke execute on function ${SCHEMA}.f from public;`;

  it('changes nothing but the body when only the body was edited', async () => {
    const routine = await defineRoutine(DETAILED_FUNCTION);
    const originalRow = await fetchCatalogRow(routine);

    await editRoutine(routine, { body: 'select length($body$;$body$)' });

    expect(await fetchCatalogRow(routine)).toEqual({ ...originalRow, prosrc: 'select length($body$;$body$)' });
  });

  it('changes the body and the edited attributes together', async () => {
    const routine = await defineRoutine(DETAILED_FUNCTION);
    const originalRow = await fetchCatalogRow(routine);

    await editRoutine(routine, { body: 'select 2', security: 'invoker', volatility: 'immutable', searchPath: '""' });

    expect(await fetchCatalogRow(routine)).toEqual({
      ...originalRow,
      prosrc: 'select 2',
      prosecdef: false,
      provolatile: 'i',
      proconfig: ['search_path=""', 'work_mem=8MB'],
    });
  });

  it.each([
    ['return 1', 'return 2; -- note'],
    ['begin atomic select 1; end', "BEGIN ATOMIC select '; end'; select case when true then 2 end; END;"],
  ])('replaces the SQL-standard body "%s"', async (originalBody, body) => {
    const routine = await defineRoutine(`create function ${SCHEMA}.f() returns int language sql ${originalBody}`);

    await editRoutine(routine, { body });

    expect(await evaluateCall('f()')).toBe(2);
  });

  it.each([
    'return 1; drop table t',
    'begin atomic select 1; end; drop table t',
    'begin atomic end; drop table t; select case when true then 1 end',
    'begin atomic select 1; /* a */ END; drop table t; end',
    "begin atomic select 1; end; '",
    "as 'select 1'; drop table t",
  ])('refuses the SQL-standard body "%s"', async (body) => {
    const routine = await defineRoutine(`create function ${SCHEMA}.f() returns int language sql return 1`);

    expect(createEditRoutineSchema(routine).safeParse({ ...routine, body }).success).toBe(false);
  });

  it('does not revert an attribute that another client changed', async () => {
    const routine = await defineRoutine(DETAILED_FUNCTION);
    await project.executeSql(`alter function ${SCHEMA}.f security invoker`);

    await expect(editRoutine(routine, { body: 'select 2' })).rejects.toThrow('Someone changed this function');
  });

  it('does not recreate a function that another client dropped', async () => {
    const routine = await defineRoutine(DETAILED_FUNCTION);
    await project.executeSql(`drop function ${SCHEMA}.f`);

    await expect(editRoutine(routine, { body: 'select 2' })).rejects.toThrow('has been dropped');
  });
});

describe('dropping', () => {
  it('removes exactly the chosen overload', async () => {
    const routine = await defineRoutine(`
      create function ${SCHEMA}.f(a mood default 'calm') returns int return 1;
      create function ${SCHEMA}.f(a text) returns int return 2;`);

    await executeDdl(project.client, buildDropRoutineStatement(routine));

    expect(await listRoutines()).toMatchObject([{ identityArguments: 'a text' }]);
  });

  it('removes a procedure with an output argument', async () => {
    const routine = await defineRoutine(`create procedure ${SCHEMA}.p(a int, out b int) language sql as 'select a'`);

    await executeDdl(project.client, buildDropRoutineStatement(routine));

    expect(await listRoutines()).toEqual([]);
  });

  it('names the view that depends on the function', async () => {
    const routine = await defineRoutine(`
      create function ${SCHEMA}.f() returns int return 1;
      create view totals as select ${SCHEMA}.f();`);

    await expect(executeDdl(project.client, buildDropRoutineStatement(routine))).rejects.toThrow(
      'used by view totals.',
    );
  });
});
