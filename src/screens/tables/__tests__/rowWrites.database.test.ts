import { fetchDeleteEffects, fetchReferencedLabel } from '../../../api/rowRelations';
import { RowWriteError } from '../../../api/rowWriteError';
import { deleteRow, insertRow, RowConflictError, updateRow } from '../../../api/rowWrites';
import { describeDeleteEffects } from '../../../format/deleteEffects';
import type { ColumnValues } from '../../../sql/rows/cells';
import { getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { createNewRowFields, getAssignments, invertChanges } from '../form/rowDraft';
import { setUpTableFixture } from './tableFixture';

const fixture = setUpTableFixture();
const { createTable, executeSql, loadPage, loadRow, loadTable, saveInputs, typeChanges } = fixture;

describe('a composite key', () => {
  const key: ColumnValues = [
    ['shop', '7'],
    ['sku', 'b'],
  ];
  let table: TableDefinition;
  beforeEach(async () => {
    table = await createTable(
      'stock',
      `drop table if exists stock;
      create table stock (shop int, sku text, quantity int default 0, primary key (shop, sku));
      insert into stock values (7, 'a'), (7, 'b')`,
    );
  });

  it('limits an edit to exactly one row', async () => {
    await saveInputs(table, await loadRow(table, key), [['quantity', '5']]);

    expect(await executeSql('select sku, quantity from stock order by sku')).toEqual([
      { sku: 'a', quantity: 0 },
      { sku: 'b', quantity: 5 },
    ]);
  });

  it('limits a delete to exactly one row', async () => {
    await deleteRow(fixture.client, table, getPrimaryKey(table, await loadRow(table, key)));

    expect(await executeSql('select sku from stock')).toEqual([{ sku: 'a' }]);
  });
});

describe('a key of an extension type outside the search path', () => {
  it('identifies the row to edit', async () => {
    const table = await createTable(
      'nodes',
      `create schema addons; create extension ltree schema addons;
      create table nodes (path addons.ltree primary key, note text); insert into nodes values ('a.b')`,
    );

    const storedRow = await saveInputs(table, await loadRow(table, [['path', 'a.b']]), [['note', 'edited']]);

    expect(storedRow).toEqual(['a.b', 'edited']);
  });
});

describe('generated and identity columns', () => {
  let table: TableDefinition;
  beforeAll(async () => {
    table = await createTable(
      'panels',
      `create table panels (
        id int generated always as identity primary key, w int, h int, area int generated always as (w * h) stored,
        code uuid unique default gen_random_uuid());
      insert into panels (w, h) values (2, 3)`,
    );
  });

  it('are recomputed by an edit', async () => {
    expect((await saveInputs(table, await loadRow(table), [['w', '10']])).slice(0, 4)).toEqual(['1', '10', '3', '30']);
  });

  it('are left to the database in a duplicate, like unique columns with a default', async () => {
    const sourceRow = await loadRow(table);

    const row = await insertRow(fixture.client, table, getAssignments(table, createNewRowFields(table, sourceRow)));

    expect(row).toEqual(['2', ...sourceRow.slice(1, 4), expect.not.stringContaining(sourceRow[4] as string)]);
  });

  it('are left to the database in an insert without input', async () => {
    const row = await insertRow(fixture.client, table, getAssignments(table, createNewRowFields(table, null)));

    expect(row).toEqual([expect.any(String), null, null, null, expect.any(String)]);
  });
});

describe('unusual names', () => {
  it('work for inserting, filtering, sorting, editing and deleting', async () => {
    const table = await createTable(
      'Ship Log',
      `create table "Ship Log" ("dockNo" int primary key default 1, "say ""hi""" text, "__proto__" text, cell text, value text, scan text)`,
    );
    const insertedRow = await insertRow(fixture.client, table, []);
    await saveInputs(table, insertedRow, [
      ['say "hi"', 'a'],
      ['__proto__', 'b'],
      ['value', 'c'],
    ]);

    const { rows } = await loadPage(table, {
      filters: [{ columnName: 'say "hi"', operator: '=', value: 'a' }],
      sort: { columnName: '__proto__', isDescending: true },
    });
    await deleteRow(fixture.client, table, getPrimaryKey(table, rows[0]));

    expect([rows, await executeSql('table "Ship Log"')]).toEqual([[['1', 'a', 'b', null, 'c', null]], []]);
  });
});

describe('concurrent changes', () => {
  let table: TableDefinition;
  const readOrder = async () => (await executeSql('select status, note from orders'))[0];
  beforeEach(async () => {
    table = await createTable(
      'orders',
      `drop table if exists orders;
      create table orders (id int primary key, status text, note text, total numeric);
      insert into orders values (1, 'paid', null, 1.0)`,
    );
  });

  it('leave a column that another client changed untouched', async () => {
    const row = await loadRow(table);
    await executeSql(`update orders set note = 'gift'`);

    await saveInputs(table, row, [['status', 'refunded']]);

    expect(await readOrder()).toEqual({ status: 'refunded', note: 'gift' });
  });

  it('to the same column stop the whole save and report the current value', async () => {
    const row = await loadRow(table);
    await executeSql(`update orders set status = 'shipped'`);

    const conflict: RowConflictError = await saveInputs(table, row, [
      ['status', 'refunded'],
      ['note', 'mine'],
    ]).catch((error) => error);

    expect(conflict.conflictingChanges.map(({ column }) => conflict.currentRow[column.index])).toEqual(['shipped']);
    expect(await readOrder()).toEqual({ status: 'shipped', note: null });
  });

  it('are detected between values that compare as equal', async () => {
    const row = await loadRow(table);
    await executeSql('update orders set total = 1.00');

    await expect(saveInputs(table, row, [['total', '2']])).rejects.toThrow(RowConflictError);
  });

  it('stop an undo', async () => {
    const row = await loadRow(table);
    const changes = typeChanges(table, row, [['status', 'refunded']]);
    const storedRow = await updateRow(fixture.client, table, [['id', '1']], changes);
    await executeSql(`update orders set status = 'shipped'`);

    await expect(updateRow(fixture.client, table, [['id', '1']], invertChanges(changes, storedRow)!)).rejects.toThrow(
      RowConflictError,
    );
  });

  it('that delete the row are reported as such', async () => {
    const row = await loadRow(table);
    await executeSql('delete from orders');

    await expect(saveInputs(table, row, [['status', 'refunded']])).rejects.toThrow('This row no longer exists');
  });

  it('are not assumed when a trigger skips the update', async () => {
    await executeSql(`
      create function skip_row() returns trigger language plpgsql as 'begin return null; end';
      create trigger skip_row before update on orders for each row execute function skip_row()`);

    await expect(saveInputs(table, await loadRow(table), [['status', 'refunded']])).rejects.toThrow(
      'skipped this change',
    );
  });
});

describe('a constraint violation', () => {
  let table: TableDefinition;
  beforeAll(async () => {
    table = await createTable(
      'members',
      `create domain zip as text check (value ~ '^[0-9]{5}$');
      create table teams (id int primary key, name text);
      create table members (
        id int primary key, email text unique, "Nick" text, age int not null check (age >= 0), team_id int references teams,
        zip zip, born_on date, note text);
      create unique index on members (lower("Nick"));
      create table badges (member_id int references members);
      insert into teams values (1, 'Support');
      insert into members (id, email, "Nick", age) values (1, 'a@example.com', 'a', 30), (2, 'b@example.com', 'b', 40);
      insert into badges values (1)`,
    );
  });

  it.each([
    ['email', 'b@example.com', 'Another row already uses this email.'],
    ['Nick', 'B', 'Another row already uses this Nick.'],
    ['age', '-1', 'This must meet the rule age >= 0.'],
    ['age', { mode: 'null' }, 'age needs a value.'],
    ['team_id', '9', 'No row in teams has this value.'],
    ['id', '3', 'Rows in badges still depend on this row. Change or delete them first.'],
    ['zip', 'abc', 'This is not a valid zip value.'],
    ['born_on', '2026-02-30', 'This is not a valid date value.'],
  ] as const)('by %s = %j is reported on that field in plain words', async (columnName, input, expectedMessage) => {
    const error: RowWriteError = await saveInputs(table, await loadRow(table), [
      [columnName, input],
      ['note', 'valid'],
    ]).catch((error) => error);

    expect([error.message, error.columns.map(({ name }) => name)]).toEqual([expectedMessage, [columnName]]);
  });

  it('by a delete names the table that blocks it', async () => {
    await expect(deleteRow(fixture.client, table, [['id', '1']])).rejects.toThrow(
      'Rows in badges still depend on this row',
    );
  });
});

describe('relations', () => {
  beforeAll(() =>
    executeSql(`
      create table authors (id int8 primary key, full_name text);
      create table books (id int primary key, author_id int references authors on delete cascade);
      create table chapters (book_id int references books on delete cascade);
      create table contracts (author_id int references authors) partition by list (author_id);
      create table all_contracts partition of contracts default;
      create table quotes (author_id int references authors on delete set null);
      create table awards (author_id int not null references authors on delete set null);
      insert into authors values (1, 'Selma Lagerlöf'), (2, null), (9007199254740995, null); insert into awards values (2);
      insert into books values (1, 1), (2, 1); insert into contracts values (1); insert into quotes values (1)`),
  );

  async function loadDeleteMessage(id: string) {
    const table = await loadTable('authors');
    return describeDeleteEffects(
      await fetchDeleteEffects(fixture.client, table, await loadRow(table, [['id', id]])),
      'public',
    );
  }

  it('tell the delete confirmation which tables block, cascade or lose their link', async () => {
    expect((await loadDeleteMessage('1')).split('\n')).toEqual([
      'Blocks the delete: 1 row in contracts.',
      'Deleted too: 2 rows in books, any rows in chapters that point to a deleted row.',
      'Kept, with the link cleared: 1 row in quotes.',
    ]);
  });

  it('tell the delete confirmation that SET NULL on a NOT NULL column blocks', async () => {
    expect(await loadDeleteMessage('2')).toBe('Blocks the delete: 1 row in awards.');
  });

  it('tell the delete confirmation when no row depends on this one', async () => {
    expect(await loadDeleteMessage('9007199254740995')).toContain('No other rows point to it.');
  });

  it('name the row that a foreign key points to', async () => {
    const table = await loadTable('books');

    expect(await fetchReferencedLabel(fixture.client, table, table.foreignKeys[0], [['id', '1']])).toBe(
      'Selma Lagerlöf',
    );
  });
});
