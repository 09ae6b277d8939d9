import fc from 'fast-check';

import { insertRow, updateRow } from '../../../api/rowWrites';
import { fetchExportRows, fetchFullValue } from '../../../api/tableRows';
import { formatJson } from '../../../format/json';
import { quoteLiteral } from '../../../sql/quoting';
import { parseArrayLiteral, serializeArrayLiteral } from '../../../sql/rows/arrayLiteral';
import { FIRST_PAGE } from '../../../sql/rows/rowPageQuery';
import { getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { createNewRowFields, getAssignments, invertChanges } from '../form/rowDraft';
import { arbitraryText, INPUTS_BY_TYPE } from './inputArbitraries';
import { ALL_ROWS, setUpTableFixture } from './tableFixture';

const fixture = setUpTableFixture();
const { createTable, executeSql, loadPage, loadRow, saveInputs, typeChanges } = fixture;

let tableCount = 0;

/** A table with row 1, whose column `value` has `type` and holds the SQL expression `initialValue`. */
function createValueTable(type: string, initialValue = 'null') {
  const name = `values_${++tableCount}`;
  return createTable(
    name,
    `create table ${name} (id int primary key, value ${type}, note text); insert into ${name} values (1, ${initialValue})`,
  );
}

async function readStored(table: TableDefinition, expression = 'value::text') {
  const [{ result }] = await executeSql(`select ${expression} as result from ${table.tableName} where id = 1`);
  return result;
}

function exportRows(table: TableDefinition) {
  const range = { columns: table.columns, selection: ALL_ROWS, position: FIRST_PAGE, maxRowCount: 10_000 };
  return fetchExportRows(fixture.client, table, range);
}

describe('typed values', () => {
  it.each([
    ['int8', '9007199254740995', '9007199254740995'],
    ['timestamp', '2026-03-08 02:30:00', '2026-03-08 02:30:00'],
    ['text', "O'Neil \\ $$ ; --", "O'Neil \\ $$ ; --"],
    ['text', '🙂 مرحبا بالعالم', '🙂 مرحبا بالعالم'],
    ['text', '', ''],
    ['text', 'NULL', 'NULL'],
    ['numeric', '12,5', '12.5'],
    ['int4', ' ٤٢ ', '42'],
  ])('%s input %j is stored and shown as %j', async (type, input, expected) => {
    const table = await createValueTable(type);

    await saveInputs(table, await loadRow(table), [['value', input]]);

    expect([await readStored(table), (await loadPage(table)).rows[0][1]]).toEqual([expected, expected]);
  });

  it.each([
    ['null', null],
    ['default', 'fallback'],
  ] as const)('stores %s as distinct from any text', async (mode, expected) => {
    const table = await createValueTable(`text default 'fallback'`, `'NULL'`);

    await saveInputs(table, await loadRow(table), [['value', { mode }]]);

    expect(await readStored(table)).toBe(expected);
  });

  it('stores NULL for a cleared number, which has no empty value', async () => {
    const table = await createValueTable('int4', '5');

    await saveInputs(table, await loadRow(table), [['value', '']]);

    expect(await readStored(table)).toBeNull();
  });

  it('keeps all 20 digits of a jsonb number after Format', async () => {
    const table = await createValueTable('jsonb', `'{"ledger": 12345678901234567891}'`);
    const row = await loadRow(table);

    await saveInputs(table, row, [['value', formatJson(row[1] as string)]]);

    expect(await readStored(table)).toBe('{"ledger": 12345678901234567891}');
  });

  it('refuses a bit string that is too long, and does not truncate it', async () => {
    const table = await createValueTable('bit(3)');

    await expect(saveInputs(table, await loadRow(table), [['value', '10101']])).rejects.toThrow('not a valid bit(3)');
  });
});

describe('stored values', () => {
  it.each([
    ['float8', '0.1::float8 + 0.2', '0.30000000000000004'],
    ['float8', `'NaN'`, 'NaN'],
    ['timestamptz', `'2026-06-01 10:00:00.000417+00'`, '2026-06-01 10:00:00.000417+00'],
    ['char(4)', `'ab'`, 'ab  '],
    ['inet', `'10.0.0.1'`, '10.0.0.1'],
    ['jsonb', `'null'`, 'null'],
  ])('%s value %s is shown as %j, which an equality filter matches', async (type, initialValue, expected) => {
    const table = await createValueTable(type, initialValue);

    const { rows } = await loadPage(table, { filters: [{ columnName: 'value', operator: '=', value: expected }] });

    expect(rows).toEqual([['1', expected, null]]);
  });

  it('leaves an enum array unchanged when another column is saved', async () => {
    await executeSql(`create type mood as enum ('calm', 'very upset')`);
    const table = await createValueTable('mood[]', `'{calm,"very upset"}'`);

    await saveInputs(table, await loadRow(table), [['note', 'edited']]);

    expect(await readStored(table, 'concat(value, note)')).toBe('{calm,"very upset"}edited');
  });
});

describe('large values', () => {
  const OBJECT_ARRAY = `array(select jsonb_build_object('n', n, 'pad', repeat('x', 80)) from generate_series(1, 300) n)`;

  it('keeps 300 elements of a jsonb[] when the first is edited', async () => {
    const table = await createValueTable('jsonb[]', OBJECT_ARRAY);
    const row = await loadRow(table);

    await saveInputs(table, row, [
      ['value', serializeArrayLiteral(parseArrayLiteral(row[1] as string)!.with(0, '{"n": 0}'))],
    ]);

    expect(await readStored(table, `concat(value[1], value[2:] = (${OBJECT_ARRAY})[2:])`)).toBe('{"n": 0}t');
  });

  it('never turns a preview into a change', async () => {
    const table = await createValueTable('jsonb[]', OBJECT_ARRAY);
    const [gridRow] = (await loadPage(table)).rows;

    expect(typeChanges(table, gridRow, [['value', '{}']])).toEqual([]);
  });

  it('holds all of a 40 kB jsonb value in the form and in the export', async () => {
    const table = await createValueTable('jsonb', `to_jsonb(repeat('j', 40000))`);
    const expected = `"${'j'.repeat(40_000)}"`;

    expect([(await loadRow(table))[1], (await exportRows(table))[0][1]]).toEqual([expected, expected]);
  });

  it('does not mistake text that ends in an ellipsis for a preview', async () => {
    const table = await createValueTable('text', `repeat('é', 255) || '…'`);

    expect((await loadPage(table)).rows[0][1]).toBe(`${'é'.repeat(255)}…`);
  });

  it('loads a value of 1 MB on demand', async () => {
    const table = await createValueTable('text', `repeat('k', 1048576)`);

    expect(await fetchFullValue(fixture.client, table, await loadRow(table), table.columns[1])).toHaveLength(1_048_576);
  });

  it('loads the full value of a row in a view', async () => {
    const view = await createTable(
      'long_view',
      `create view long_view as select repeat(n::text, 999) from generate_series(1, 3) n`,
    );
    const { rows } = await loadPage(view);

    expect(await fetchFullValue(fixture.client, view, rows[1], view.columns[0])).toBe('2'.repeat(999));
  });

  describe('a 20 MB cell', () => {
    let table: TableDefinition;
    beforeAll(async () => {
      table = await createValueTable('text', `repeat('k', 20000000)`);
    });

    it('loads as a bounded preview', async () => {
      expect((await loadPage(table)).rows[0][1]).toEqual({ preview: 'k'.repeat(256), byteCount: 20_000_000 });
    });

    it('leaves the other columns editable', async () => {
      await saveInputs(table, await loadRow(table), [['note', 'edited']]);

      expect(await readStored(table, 'concat(length(value), note)')).toBe('20000000edited');
    });

    it('makes an export refuse, and not truncate, once the rows exceed its limit', async () => {
      await executeSql(`insert into ${table.tableName} select 2, value from ${table.tableName}`);

      await expect(exportRows(table)).rejects.toThrow('Hide large columns or add a filter');
    });
  });
});

describe('values of every supported type', () => {
  const types = Object.keys(INPUTS_BY_TYPE);
  const inputs = fc.tuple(...Object.values(INPUTS_BY_TYPE).map((input) => fc.option(input, { freq: 8 })));
  let table: TableDefinition;

  beforeAll(async () => {
    table = await createTable(
      'every_type',
      `create extension citext schema extensions;
      create type label as enum ('a', 'it''s', 'b c', 'NULL');
      create domain label_domain as label;
      create domain short_text as varchar(8);
      create type pair as (first int, second text);
      create table every_type (id int primary key, ${types.map((type) => `"${type}" ${type}`).join(', ')})`,
    );
  });

  /** Compares the binary images of row 1 and of what PostgreSQL itself makes of `values`. */
  async function expectStored(values: (string | null)[]) {
    const [{ actual, expected, isIdentical }] = await executeSql(
      `set extra_float_digits = 3;
      select actual::text, expected::text, record_image_eq(actual, expected) as "isIdentical"
      from every_type actual, (select row(1, ${values.map(quoteLiteral).join(', ')})::every_type as expected offset 0) as reference`,
    );
    expect([actual, isIdentical]).toEqual([expected, true]);
  }

  it('survive read, edit, save, undo and duplication exactly', async () => {
    await fc.assert(
      fc.asyncProperty(inputs, inputs, async (initialValues, typedValues) => {
        await executeSql(
          `truncate every_type; insert into every_type values (1, ${initialValues.map(quoteLiteral).join(', ')})`,
        );
        const row = await loadRow(table);
        const changes = typeChanges(
          table,
          row,
          types.map((type, index) => [type, typedValues[index] ?? { mode: 'null' }]),
        );

        const storedRow = await updateRow(fixture.client, table, getPrimaryKey(table, row), changes);
        await expectStored(typedValues);

        await updateRow(fixture.client, table, getPrimaryKey(table, row), invertChanges(changes, storedRow)!);
        await expectStored(initialValues);

        await executeSql('truncate every_type');
        await insertRow(fixture.client, table, getAssignments(table, createNewRowFields(table, row)));
        await expectStored(initialValues);
      }),
      { seed: 20270111, numRuns: 40, endOnFailure: true },
    );
  });

  it('can each be sorted and searched', async () => {
    for (const columnName of types) {
      const { rows } = await loadPage(table, { sort: { columnName, isDescending: false }, searchText: '1' });

      expect([columnName, rows.length]).toEqual([columnName, 1]);
    }
  });

  it('include array literals that the list editor reads and writes as PostgreSQL does', async () => {
    const lists = fc.sample(fc.array(fc.option(arbitraryText), { maxLength: 5 }), { seed: 7, numRuns: 300 });
    const rows = await executeSql(
      'select array(select json_array_elements_text(list))::text as literal from json_array_elements($1) as list',
      [JSON.stringify(lists)],
    );
    const literals = rows.map(({ literal }) => literal);

    expect([lists.map(serializeArrayLiteral), literals.map(parseArrayLiteral)]).toEqual([literals, lists]);
  });
});
