import fc from 'fast-check';

import { PROJECT_REFS } from '../../../../dev/server/seed/projectRefs';
import { fetchTableStorage } from '../../../api/tableCatalog';
import { fetchExportRows, fetchRowCount, fetchRowPage } from '../../../api/tableRows';
import type { RowFilter } from '../../../sql/rows/rowFilters';
import { FIRST_PAGE } from '../../../sql/rows/rowPageQuery';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { getReadOnlyReason } from '../tableKinds';
import { ALL_ROWS, setUpTableFixture } from './tableFixture';

const fixture = setUpTableFixture();
const { createTable, executeSql, loadAllRows, loadPage, loadTable } = fixture;

describe('paging', () => {
  let table: TableDefinition;
  beforeAll(async () => {
    table = await createTable(
      'parcels',
      `create table parcels (id int primary key, size text);
      insert into parcels select n, (array['S', 'M', 'L', null])[1 + n % 4] from generate_series(1, 1000) n`,
    );
  });

  it.each([false, true])('returns 1,000 rows with ties and NULLs once each (from the end: %s)', async (isFromEnd) => {
    const rows = await loadAllRows(
      table,
      { ...ALL_ROWS, sort: { columnName: 'size', isDescending: false } },
      isFromEnd,
    );

    const expectedRows = await executeSql('select id::text as key, size from parcels order by size, id');
    expect(rows).toEqual(expectedRows.map(({ key, size }) => [key, size]));
  });

  it('skips no row when an earlier one is deleted between pages', async () => {
    const { followingPosition } = await loadPage(table);
    await executeSql('delete from parcels where id = 1');

    const { rows } = await fetchRowPage(fixture.client, table, ALL_ROWS, followingPosition!);

    expect(rows[0][0]).toBe('51');
  });
});

describe('paging under any sort and filter', () => {
  // Each filter is paired with SQL that was written independently of the builder.
  const FILTERS: [RowFilter['columnName'], RowFilter['operator'], string, string][] = [
    ['amount', '>', '0.1', 'amount > 0.1'],
    ['amount', '<=', '0.30000000000000004', 'amount <= 0.1::float8 + 0.2'],
    ['amount', 'is_null', '', 'amount is null'],
    ['price', '=', '1.0', 'price = 1'],
    ['level', '<>', 'low', `level::text <> 'low' or level is null`],
    ['name', 'contains', '%', `strpos(name, '%') > 0`],
    ['name', 'starts_with', 'a', `lower(name) like 'a%'`],
    ['seen_at', '>=', '2026-01-01 00:00:00.000002+00', `seen_at > '2026-01-01 00:00:00.000001+00'`],
    ['tags', 'has_element', 'x y', `'x y' = any (tags)`],
    ['body', 'contains_json', '{"n": 1}', `body ->> 'n' = '1'`],
    ['is_open', '=', 'true', 'is_open'],
    ['essay', 'is_not_null', '', 'essay is not null'],
  ];
  let tables: TableDefinition[];

  beforeAll(async () => {
    await executeSql(`
      create schema addons;
      create extension citext schema addons;
      create extension hstore schema addons;
      create type base_level as enum ('low', 'high', 'extreme');
      create domain level as base_level;
      select setseed(0.42);
      create table items as
      select n as serial, (1 + n % 3)::int2 as shop, (case when n % 2 = 0 then 'K' else 'k' end || n)::addons.citext as sku,
        (array[0.1::float8 + 0.2, 0.3, 0.1, 'NaN', null])[1 + floor(random() * 5)] as amount,
        (array[1.0, 1.00, 2, null])[1 + floor(random() * 4)] as price,
        (array['low', 'high', 'extreme', null])[1 + floor(random() * 4)]::level as level,
        (array['', 'a', 'A', 'O''Neil \\', '50%', 'é', null])[1 + floor(random() * 7)] as name,
        '2026-01-01'::timestamptz + nullif(floor(random() * 5), 4) * interval '1 microsecond' as seen_at,
        (array['{}', '{"x y"}', '{z,"x y",NULL}', null])[1 + floor(random() * 4)]::text[] as tags,
        (array['{"n": 1}', '{"n": 2}', 'null', null])[1 + floor(random() * 4)]::json as body,
        (array[true, false, null])[1 + floor(random() * 3)] as is_open,
        addons.hstore('n', (n % 7)::text) as attributes,
        repeat('long ', 60) || nullif(floor(random() * 4), 3) as essay
      from generate_series(1, 230) n order by random();
      alter table items add primary key (shop, sku);
      create table keyless_items as table items;
      create view item_view as table items`);
    tables = [await loadTable('items'), await loadTable('keyless_items'), await loadTable('item_view')];
  });

  it('orders by text where the ordering of a type has no > operator', async () => {
    const sort = { columnName: 'attributes', isDescending: false };

    expect(await loadAllRows(tables[0], { ...ALL_ROWS, sort }, false)).toHaveLength(230);
  });

  it('returns each row once in both directions', async () => {
    const [keyedTable] = tables;
    const sorts = fc.option(
      fc.record({
        columnName: fc.constantFrom(...keyedTable.columns.map(({ name }) => name)),
        isDescending: fc.boolean(),
      }),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(keyedTable, keyedTable, ...tables),
        sorts,
        fc.subarray(FILTERS, { maxLength: 2 }),
        async (table, sort, filterCases) => {
          const filters = filterCases.map(([columnName, operator, value]) => ({ columnName, operator, value }));
          const condition = ['true', ...filterCases.map(([, , , sql]) => `(${sql})`)].join(' and ');
          const expectedRows = await executeSql(`select serial from items where ${condition} order by serial`);

          const forwardRows = await loadAllRows(table, { filters, sort, searchText: '' }, false);
          const backwardRows = await loadAllRows(table, { filters, sort, searchText: '' }, true);

          expect(forwardRows.map(([serial]) => Number(serial)).sort((a, b) => a - b)).toEqual(
            expectedRows.map(({ serial }) => serial),
          );
          expect(backwardRows).toEqual(forwardRows);
        },
      ),
      { seed: 20270111, numRuns: 80, endOnFailure: true },
    );
  });
});

describe('quick search', () => {
  it.each([
    ['MARA', ['1']],
    ['_', ['2']],
    ["'", ['3']],
    ['O’Neil', ['3']],
    ['4312', ['3']],
  ])('finds %j literally, in any column and letter case', async (searchText, expectedIds) => {
    const view = await createTable(
      'people',
      `create or replace view people (id, name, code) as values (1, 'Mara', 1), (2, 'a_b', 2), (3, 'O''Neil', 4312)`,
    );

    expect((await loadPage(view, { searchText })).rows.map(([id]) => id)).toEqual(expectedIds);
  });
});

describe('a date without a time in a timestamp filter', () => {
  it.each([
    ['=', ['2', '3']],
    ['<>', ['1', '4', '5']],
    ['<', ['1']],
    ['<=', ['1', '2', '3']],
    ['>', ['4']],
    ['>=', ['2', '3', '4']],
  ] as const)('stands for the whole day with %s', async (operator, expectedIds) => {
    const view = await createTable(
      'events',
      `create or replace view events (id, time) as values (1, '2026-05-31 23:59'::timestamptz), (2, '2026-06-01 00:00'),
        (3, '2026-06-01 23:59:59.999999'), (4, '2026-06-02 00:00'), (5, null)`,
    );

    const { rows } = await loadPage(view, { filters: [{ columnName: 'time', operator, value: '2026-06-01' }] });

    expect(rows.map(([id]) => id)).toEqual(expectedIds);
  });
});

describe('counts', () => {
  it('are exact when counting is cheap', async () => {
    const table = await createTable('few', 'create table few as select generate_series(1, 777) as n');

    expect(await fetchRowCount(fixture.client, table, ALL_ROWS)).toEqual({ count: 777, isEstimate: false });
  });

  it('are marked as estimates when it is not', async () => {
    const view = await createTable('many', 'create view many as select generate_series(1, 900000000) as n');

    expect(await fetchRowCount(fixture.client, view, ALL_ROWS)).toEqual({ count: 900_000_000, isEstimate: true });
  });
});

describe('an export', () => {
  it('holds the filtered rows in their order, up to its limit', async () => {
    const table = await createTable('numbers', 'create table numbers as select generate_series(1, 30000) as n');
    const filters: RowFilter[] = [{ columnName: 'n', operator: '<=', value: '20000' }];
    const selection = { filters, searchText: '', sort: { columnName: 'n', isDescending: true } };

    const rows = await fetchExportRows(fixture.client, table, {
      columns: table.columns,
      selection,
      position: FIRST_PAGE,
      maxRowCount: 10_000,
    });

    expect([rows.length, rows[0], rows.at(-1)]).toEqual([10_000, ['20000'], ['10001']]);
  });
});

describe('kinds of relations', () => {
  beforeAll(async () => {
    await executeSql(`
      create view a_view as select 1 as id;
      create materialized view a_snapshot as select 1 as id;
      create table partitioned (id int primary key) partition by range (id);
      create table partition_one partition of partitioned default;
      create table keyless (id int);
      create table inherited (id int primary key);
      create table heir () inherits (inherited);
      insert into partitioned values (1); insert into keyless values (1); insert into heir values (1)`);
    await fixture.project.standIn.executeAdminSql(
      PROJECT_REFS.sandbox,
      `create extension file_fdw;
      create server files foreign data wrapper file_fdw;
      create foreign table remote (id int) server files options (filename 'PG_VERSION');
      grant select on remote to public`,
    );
  });

  it.each([
    ['a_view', 'This is a view'],
    ['a_snapshot', 'This is a materialized view'],
    ['remote', 'foreign table has no primary key'],
    ['keyless', 'table has no primary key'],
    ['inherited', 'inherit from this one'],
  ])('%s opens read-only, with the reason', async (tableName, expectedReason) => {
    const table = await loadTable(tableName);

    expect([(await loadPage(table)).rows, getReadOnlyReason(table)]).toEqual([
      [[expect.any(String)]],
      expect.stringContaining(expectedReason),
    ]);
  });

  it('a partitioned table opens for editing', async () => {
    const table = await loadTable('partitioned');

    expect([(await loadPage(table)).rows, getReadOnlyReason(table)]).toEqual([[['1']], null]);
  });

  it('a partitioned table has the size of its partitions', async () => {
    const [whole, part] = await Promise.all(
      ['partitioned', 'partition_one'].map((tableName) =>
        fetchTableStorage(fixture.client, { schemaName: 'public', tableName }),
      ),
    );

    expect([whole!.tableByteCount, whole!.indexes[0].byteCount]).toEqual([part!.tableByteCount, part!.indexByteCount]);
  });

  it('a table without columns opens', async () => {
    expect((await loadPage(await createTable('blank', 'create table blank ()'), { searchText: 'x' })).rows).toEqual([]);
  });

  it('a table in a managed schema is read-only', async () => {
    expect(getReadOnlyReason(await loadTable('users', 'auth'))).toContain('The platform manages the auth schema');
  });

  it.each([
    ['auth', 'users', /encrypted_password|_token/],
    ['auth', 'refresh_tokens', /"(token|parent)"/],
    ['vault', 'decrypted_secrets', /"(decrypted_)?secret"/],
  ])('secret columns of %s.%s are neither selected nor searched', async (schemaName, tableName, secretPattern) => {
    const table = await loadTable(tableName, schemaName);

    await loadPage(table, { searchText: 'a' });

    expect(JSON.parse(fixture.project.standIn.requests.at(-1)!.body).query).not.toMatch(secretPattern);
  });
});
