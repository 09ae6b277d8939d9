import { fetchDeleteEffects } from '../../../api/rowRelations';
import { deleteRow } from '../../../api/rowWrites';
import { UserFacingError } from '../../../api/userFacingError';
import { describeDeleteEffects } from '../../../format/deleteEffects';
import { useProject } from '../../../hooks/useProject';
import { useWrite, type Write } from '../../../hooks/useWrite';
import type { Row } from '../../../sql/rows/cells';
import { buildDeleteSql } from '../../../sql/rows/rowStatements';
import { formatTableName, getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';

export function useRowDelete(table: TableDefinition, onDeleted: () => void): Write<Row> {
  const { client } = useProject();
  return useWrite({
    async getConfirmation(row: Row) {
      const effects = await fetchDeleteEffects(client, table, row).catch((error: unknown) => {
        throw new UserFacingError("Couldn't check which rows depend on it. Nothing was deleted.", error);
      });
      return {
        title: 'Delete this row?',
        subject: formatTableName(table),
        message: `This happens at once on the live database.\n${describeDeleteEffects(effects, table.schemaName)}`,
        sql: `${buildDeleteSql(table, getPrimaryKey(table, row))};`,
        objectName: table.tableName,
        actionLabel: 'Delete row',
        level: 'if_enabled',
      };
    },
    execute: (row) => deleteRow(client, table, getPrimaryKey(table, row)),
    invalidates: [['rows']],
    onSuccess: onDeleted,
  });
}
