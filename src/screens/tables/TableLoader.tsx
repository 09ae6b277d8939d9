import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { goBack, Screen } from '../../components/Screen';
import type { TableDefinition } from '../../sql/rows/tableDefinition';
import type { TableName } from '../../sql/statement';
import { useTableDefinition } from './tableQueries';

interface TableLoaderProps extends TableName {
  skeleton?: ReactElement;
  /** Renders the whole screen. */
  children: (table: TableDefinition) => ReactElement;
}

/** The screen of a table until its definition is known. */
export function TableLoader({ schemaName, tableName, skeleton, children }: TableLoaderProps): ReactElement {
  const definitionQuery = useTableDefinition({ schemaName, tableName });
  if (definitionQuery.data) return children(definitionQuery.data);

  return (
    <Screen title={tableName} subtitle={schemaName}>
      <QueryView query={definitionQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title="Table not found"
            message="It was dropped or renamed."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
