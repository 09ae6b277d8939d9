import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { goBack, Screen } from '../../../components/Screen';
import { FormSkeleton } from '../../../components/Skeleton';
import type { Row } from '../../../sql/rows/cells';
import { formatTableName, type TableDefinition } from '../../../sql/rows/tableDefinition';

interface RowPlaceholderProps {
  title: string;
  table: TableDefinition;
  rowQuery: { data: Row | null | undefined; error: Error | null; refetch: () => unknown };
}

/** The screen of a row that is loading, failed to load or does not exist. */
export function RowPlaceholder({ title, table, rowQuery }: RowPlaceholderProps): ReactElement {
  return (
    <Screen title={title} subtitle={formatTableName(table)}>
      <QueryView query={rowQuery} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title="Row not found"
            message="It was deleted, or its key was changed."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
