import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import type { SecuredTable } from '../../sql/policies/policyCatalog';
import type { TableName } from '../../sql/statement';
import { useSecuredTables } from './useSecuredTables';

interface SecuredTableViewProps extends TableName {
  children: (table: SecuredTable, refetch: () => unknown) => ReactNode;
}

/** Loads one table with its policies. */
export function SecuredTableView({ schemaName, tableName, children }: SecuredTableViewProps): ReactElement {
  const tablesQuery = useSecuredTables(schemaName);
  return (
    <QueryView query={tablesQuery}>
      {(tables) => {
        const table = tables.find(({ name }) => name === tableName);
        return table ? (
          children(table, tablesQuery.refetch)
        ) : (
          <EmptyState
            icon="help-circle-outline"
            title="Table not found"
            message="It was dropped or renamed, or it is a view."
          />
        );
      }}
    </QueryView>
  );
}
