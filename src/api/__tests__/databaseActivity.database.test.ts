import { startTestProject, type TestProject } from '../../../test/projectClient';
import { fetchBackends, fetchSlowStatements, signalBackend, type Backend } from '../databaseActivity';
import { fetchDatabaseSample } from '../metrics';

let project: TestProject;

beforeAll(async () => {
  project = await startTestProject();
  await project.executeSql('create table stock (id int primary key, quantity int); insert into stock values (1, 10)');
});

afterAll(() => project.standIn.close());

/** Starts `sql` and resolves once it is listed. `outcome` resolves with its SQLSTATE, or with "completed". */
async function startStatement(sql: string, isExpected: (backend: Backend) => boolean = () => true) {
  const outcome = project.executeSql(sql).then(
    () => 'completed',
    (error) => error.code,
  );
  let backend: Backend | undefined;
  while (!backend) backend = (await fetchBackends(project.client)).find((row) => row.query === sql && isExpected(row));
  return { backend, outcome };
}

describe('running queries', () => {
  it("leaves out the app's own monitoring queries", async () => {
    const [backends] = await Promise.all([fetchBackends(project.client), fetchDatabaseSample(project.client)]);

    expect(backends).toEqual([]);
  });

  it.each([
    ['cancel', '57014'],
    ['terminate', '57P01'],
  ] as const)('stops a statement with %s', async (signal, sqlState) => {
    const { backend, outcome } = await startStatement('select pg_sleep(50)');

    await signalBackend(project.client, signal, backend);

    expect(await outcome).toBe(sqlState);
  });

  it.each(['cancel', 'terminate'] as const)('does not %s other work that has the same pid', async (signal) => {
    const { backend, outcome } = await startStatement('select pg_sleep(50)');
    const earlierWork = { ...backend, queryStart: '1.000000', transactionStart: '1.000000' };

    await expect(signalBackend(project.client, signal, earlierWork)).rejects.toThrow('It had already finished');

    await signalBackend(project.client, 'cancel', backend);
    await outcome;
  });

  it('names the backend that blocks a statement', async () => {
    const blocker = await startStatement('lock table stock; select pg_sleep(50)');

    const blocked = await startStatement(
      'update stock set quantity = 9',
      ({ blockingPids }) => blockingPids.length > 0,
    );

    expect(blocked.backend.blockingPids).toEqual([blocker.backend.pid]);
    await signalBackend(project.client, 'cancel', blocker.backend);
    await blocked.outcome;
  });
});

describe('slow statements', () => {
  const executeAdminSql = (sql: string) => project.standIn.executeAdminSql(project.client.ref, sql);

  beforeAll(() =>
    executeAdminSql(`
      insert into extensions.statement_statistics (userid, queryid, query, calls, mean_exec_time, total_exec_time)
      values (10, 1, 'frequent', 9000, 1, 9000), (10, 2, 'rare', 1, 800, 800)`),
  );

  it.each([
    ['mean', ['rare', 'frequent']],
    ['total', ['frequent', 'rare']],
  ] as const)('orders by %s time', async (order, expectedQueries) => {
    expect((await fetchSlowStatements(project.client, order))?.map(({ query }) => query)).toEqual(expectedQueries);
  });

  it('finds the statistics in a schema whose name needs quoting', async () => {
    await executeAdminSql(
      'create schema "Query Stats"; alter view extensions.pg_stat_statements set schema "Query Stats"',
    );

    const statements = await fetchSlowStatements(project.client, 'mean');

    await executeAdminSql('alter view "Query Stats".pg_stat_statements set schema extensions');
    expect(statements).toHaveLength(2);
  });

  it('reports that the extension is not installed', async () => {
    await executeAdminSql('alter view extensions.pg_stat_statements rename to hidden_statements');

    const statements = await fetchSlowStatements(project.client, 'mean');

    await executeAdminSql('alter view extensions.hidden_statements rename to pg_stat_statements');
    expect(statements).toBeNull();
  });
});
