import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { fetchSchemaGraph } from '../fetchSchemaGraph';
import { listRelations, type SchemaGraph } from '../schemaGraph';
import { describeColumn, formatRelationEnds } from '../schemaText';

let project: TestProject;

beforeAll(async () => {
  project = await startTestProject();
});
afterAll(() => project.standIn.close());
beforeEach(() =>
  project.executeSql('drop schema if exists app, other cascade; create schema app; create schema other'),
);

async function createGraph(sql: string, schemaName = 'app') {
  await project.executeSql(sql);
  return fetchSchemaGraph(project.client, schemaName);
}

function listLabels({ tables }: SchemaGraph) {
  return tables.map(({ label }) => label);
}

function listColumns({ tables }: SchemaGraph) {
  return tables[0].columns.map((column) => `${column.name}: ${describeColumn(column)}`);
}

function listKeys(graph: SchemaGraph) {
  return listRelations(graph)
    .map(formatRelationEnds)
    .map(({ sourceText, targetText }) => `${sourceText} -> ${targetText}`);
}

describe('tables', () => {
  it('returns nothing for a schema that does not exist', async () => {
    expect(await fetchSchemaGraph(project.client, 'missing')).toEqual({ tables: [], foreignKeys: [] });
  });

  it('returns tables and views by name, without indexes, sequences or composite types', async () => {
    const { tables } = await createGraph(`
      create table app.c (id serial primary key);
      create view app.b as select 1 as n;
      create materialized view app.a as select 1 as n;
      create type app.pair as (x int, y int)`);

    expect(tables.map(({ label, kind }) => `${label}: ${kind}`)).toEqual([
      'a: materialized view',
      'b: view',
      'c: table',
    ]);
  });

  it('returns a table without columns', async () => {
    expect((await createGraph('create table app.t ()')).tables[0].columns).toEqual([]);
  });

  it('returns a partitioned table once, whatever the depth and schema of its partitions', async () => {
    const graph = await createGraph(`
      create table app.events (a int, b int) partition by list (a);
      create table app.events_1 partition of app.events for values in (1) partition by list (b);
      create table other.events_1_1 partition of app.events_1 for values in (1)`);

    expect(graph.tables).toMatchObject([{ label: 'events', kind: 'partitioned table' }]);
  });

  it('keeps names with quotes, commas and braces as they are', async () => {
    const graph = await createGraph(
      `create schema "it's"; create table "it's"."Ship ""Log""" ("a,{b}" int primary key, "__proto__" int references "it's"."Ship ""Log""")`,
      "it's",
    );

    expect(listKeys(graph)).toEqual(['Ship "Log".__proto__ -> Ship "Log".a,{b}']);
  });

  it('loads the graph in one request', async () => {
    project.standIn.requests.length = 0;

    await createGraph('create table app.t (user_id uuid references auth.users)');

    expect(project.standIn.requests).toHaveLength(1);
  });
});

describe('columns', () => {
  it('marks primary key, foreign key, unique and nullable columns', async () => {
    const graph = await createGraph(
      'create table app.t (id bigint primary key, parent_id bigint references app.t, code text not null unique)',
    );

    expect(listColumns(graph)).toEqual([
      'id: int8 · primary key',
      'parent_id: int8 · foreign key · nullable',
      'code: text · unique',
    ]);
  });

  it('shortens type names', async () => {
    const { tables } = await createGraph(`
      create type other.mood as enum ('calm');
      create table app.t (a timestamp(3) with time zone, b character varying(9)[], c other.mood, d double precision)`);

    expect(tables[0].columns.map(({ typeName }) => typeName)).toEqual(['timestamptz', 'varchar[]', 'mood', 'float8']);
  });

  it('does not call a column unique for a composite, partial or expression index', async () => {
    const { tables } = await createGraph(`
      create table app.t (a int, b int, c int, d text, unique (a, b));
      create unique index on app.t (c) where c > 0;
      create unique index on app.t (lower(d))`);

    expect(tables[0].columns.filter(({ isUnique }) => isUnique)).toEqual([]);
  });

  it('does not count an included column as part of the primary key', async () => {
    const graph = await createGraph(
      'create table app.t (a int, b int, c int not null, primary key (a, b) include (c))',
    );

    expect(listColumns(graph)).toEqual(['a: int4 · primary key', 'b: int4 · primary key', 'c: int4']);
  });

  it('keeps marks on the right columns after an earlier column is dropped', async () => {
    const graph = await createGraph('create table app.t (a int, b int primary key); alter table app.t drop a');

    expect(listColumns(graph)).toEqual(['b: int4 · primary key']);
  });

  it('does not call the columns of a view nullable', async () => {
    expect(listColumns(await createGraph('create view app.v as select 1 as n'))).toEqual(['n: int4']);
  });
});

describe('foreign keys', () => {
  it('pairs the columns of a composite key in key order', async () => {
    const graph = await createGraph(`
      create table app.ports (code text, country text, primary key (code, country));
      create table app.stops (a text, b text, foreign key (b, a) references app.ports (country, code))`);

    expect(listKeys(graph)).toEqual(['stops (b, a) -> ports (country, code)']);
  });

  it('returns both keys of a cycle', async () => {
    const graph = await createGraph(`
      create table app.a (id int primary key, b_id int);
      create table app.b (id int primary key, a_id int references app.a);
      alter table app.a add foreign key (b_id) references app.b`);

    expect(listKeys(graph)).toEqual(['a.b_id -> b.id', 'b.a_id -> a.id']);
  });

  it('returns each of several keys between two tables', async () => {
    const graph = await createGraph(`
      create table app.people (id int primary key);
      create table app.notes (author int references app.people, reader int references app.people)`);

    expect(listKeys(graph)).toEqual(['notes.author -> people.id', 'notes.reader -> people.id']);
  });

  it('keeps apart keys of the same name on different tables', async () => {
    const graph = await createGraph(`
      create table app.p (id int primary key);
      create table app.a (x int constraint fk references app.p);
      create table app.b (y int constraint fk references app.p)`);

    expect(listKeys(graph)).toEqual(['a.x -> p.id', 'b.y -> p.id']);
  });

  it('returns the delete action', async () => {
    const { foreignKeys } = await createGraph(
      'create table app.t (id int primary key references app.t on delete cascade)',
    );

    expect(foreignKeys[0].deleteAction).toBe('cascade');
  });

  it('ends a key to another schema at an external table, beside a local table of the same name', async () => {
    const graph = await createGraph('create table app.users (id uuid references auth.users)');

    expect(listKeys(graph)).toEqual(['users.id -> auth.users.id']);
  });

  it('includes a table of another schema that points into this one, but not its other keys', async () => {
    const graph = await createGraph(`
      create table app.t (id int primary key);
      create table other.u (t_id int references app.t, user_id uuid references auth.users)`);

    expect(listLabels(graph)).toEqual(['t', 'other.u']);
  });

  it('returns a key between partitioned tables once', async () => {
    const graph = await createGraph(`
      create table app.p (id int primary key) partition by list (id);
      create table app.p_1 partition of app.p for values in (1);
      create table app.c (p_id int references app.p) partition by list (p_id);
      create table app.c_1 partition of app.c for values in (1)`);

    expect(listKeys(graph)).toEqual(['c.p_id -> p.id']);
  });

  it('moves keys declared on each partition to the root, as one, although their columns are numbered differently', async () => {
    const graph = await createGraph(`
      create table app.p (id int primary key);
      create table app.c (shard int, p_id int) partition by list (shard);
      create table app.c_1 (p_id int references app.p, shard int);
      create table app.c_2 (shard int, p_id int references app.p);
      alter table app.c attach partition app.c_1 for values in (1);
      alter table app.c attach partition app.c_2 for values in (2)`);

    expect(listKeys(graph)).toEqual(['c.p_id -> p.id']);
  });
});
