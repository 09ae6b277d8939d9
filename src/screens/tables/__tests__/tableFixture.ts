import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { updateRow } from '../../../api/rowWrites';
import { fetchTableDefinition } from '../../../api/tableCatalog';
import { fetchRow, fetchRowPage } from '../../../api/tableRows';
import type { ColumnValues, Row } from '../../../sql/rows/cells';
import { FIRST_PAGE, type PagePosition, type RowSelection } from '../../../sql/rows/rowPageQuery';
import { getColumn, getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { applyTypedText, createFieldDraft, findFieldError, getChanges } from '../form/rowDraft';

export const ALL_ROWS: RowSelection = { filters: [], searchText: '', sort: null };

/** Typed text, or a mode without text. */
type FieldInput = string | { mode: 'null' | 'default' };

/** Starts one stand-in for the calling test file. */
export function setUpTableFixture() {
  let project: TestProject;
  beforeAll(async () => {
    project = await startTestProject();
  });
  afterAll(() => project.standIn.close());

  async function loadTable(tableName: string, schemaName = 'public') {
    return (await fetchTableDefinition(project.client, { schemaName, tableName }))!;
  }

  /** Builds the changes as the form does, and fails where the form would show an error. */
  function typeChanges(table: TableDefinition, row: Row, inputs: [columnName: string, input: FieldInput][]) {
    const fields = row.map(createFieldDraft);
    for (const [columnName, input] of inputs) {
      const column = getColumn(table, columnName);
      const loadedDraft = fields[column.index];
      const draft =
        typeof input === 'string' ? applyTypedText(column, loadedDraft, input, false) : { ...loadedDraft, ...input };
      expect([input, findFieldError(column, draft)]).toEqual([input, undefined]);
      fields[column.index] = draft;
    }
    return getChanges(table, fields);
  }

  return {
    get project() {
      return project;
    },
    get client() {
      return project.client;
    },
    executeSql: (sql: string, parameters?: string[]) => project.executeSql(sql, parameters),
    loadTable,
    typeChanges,
    /** Runs `sql`, which creates `tableName`, and returns that table's definition. */
    async createTable(tableName: string, sql: string) {
      await project.executeSql(sql);
      return loadTable(tableName);
    },
    loadRow: async (table: TableDefinition, key: ColumnValues = [['id', '1']]) =>
      (await fetchRow(project.client, table, key))!,
    loadPage: (table: TableDefinition, selection: Partial<RowSelection> = {}) =>
      fetchRowPage(project.client, table, { ...ALL_ROWS, ...selection }, FIRST_PAGE),
    saveInputs: (table: TableDefinition, row: Row, inputs: [columnName: string, input: FieldInput][]) =>
      updateRow(project.client, table, getPrimaryKey(table, row), typeChanges(table, row, inputs)),
    /** Pages from one end to the other, and returns the rows in display order. */
    async loadAllRows(table: TableDefinition, selection: RowSelection, isFromEnd: boolean) {
      const pages: Row[][] = [];
      let position: PagePosition | null = { ...FIRST_PAGE, isFromEnd };
      while (position) {
        const page = await fetchRowPage(project.client, table, selection, position);
        pages.push(page.rows);
        position = page.followingPosition;
      }
      return (isFromEnd ? pages.reverse() : pages).flat();
    },
  };
}
