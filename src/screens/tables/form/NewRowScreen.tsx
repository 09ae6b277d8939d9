import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { insertRow } from '../../../api/rowWrites';
import { fetchRow } from '../../../api/tableRows';
import { Banner } from '../../../components/Banner';
import { ButtonRow } from '../../../components/ButtonRow';
import { goBack, Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { FormSkeleton } from '../../../components/Skeleton';
import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { useWrite } from '../../../hooks/useWrite';
import { useUnsavedChangesGuard } from '../../../navigation/useUnsavedChangesGuard';
import { isPreview, type ColumnValues, type Row } from '../../../sql/rows/cells';
import { buildInsertSql, type Assignment } from '../../../sql/rows/rowStatements';
import { formatTableName, getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';
import type { TableName } from '../../../sql/statement';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { getReadOnlyReason } from '../tableKinds';
import { TableLoader } from '../TableLoader';
import { getRowsKey } from '../tableQueries';
import { buildRowRoute } from '../tableRoutes';
import { createNewRowFields, getAssignments, hasSameInput } from './rowDraft';
import { RowFields } from './RowFields';
import { getFields, showWriteError, useRowForm } from './rowForm';
import { RowPlaceholder } from './RowPlaceholder';
import { SubmitStatus } from './SubmitStatus';

/** With `equals`, the form starts as a copy of the row with that key. */
export function NewRowScreen({ equals, ...tableName }: TableName & { equals?: ColumnValues }): ReactElement {
  return (
    <TableLoader {...tableName} skeleton={<FormSkeleton />}>
      {(table) =>
        equals ? <DuplicateLoader table={table} sourceKey={equals} /> : <NewRowForm table={table} sourceRow={null} />
      }
    </TableLoader>
  );
}

function DuplicateLoader(props: { table: TableDefinition; sourceKey: ColumnValues }): ReactElement {
  const [{ table, sourceKey }] = useState(props);
  const rowQuery = useProjectQuery(
    getRowsKey(table, 'copy', sourceKey),
    (client, signal) => fetchRow(client, table, sourceKey, { fullColumns: table.columns, signal }),
    { staleTime: 'static', gcTime: 0 },
  );
  if (!rowQuery.data) return <RowPlaceholder title="Duplicate row" table={table} rowQuery={rowQuery} />;
  return <NewRowForm table={table} sourceRow={rowQuery.data} />;
}

function NewRowForm(props: { table: TableDefinition; sourceRow: Row | null }): ReactElement {
  // Fields are positional, so the form keeps the definition that it started with.
  const [{ table, sourceRow }] = useState(props);
  const { ref, client } = useProject();
  const initialFields = createNewRowFields(table, sourceRow);
  const form = useRowForm(initialFields);
  const hasInput = useWatch({
    control: form.control,
    compute: ({ fields }) => fields.some((draft, index) => !hasSameInput(draft, initialFields[index] ?? draft)),
  });
  const guard = useUnsavedChangesGuard(hasInput);
  const write = useWrite({
    execute: (assignments: Assignment[]) => insertRow(client, table, assignments),
    invalidates: [['rows']],
    onSuccess: (row) => guard.leave(() => router.replace(buildRowRoute(ref, table, getPrimaryKey(table, row)))),
    onError: (error) => showWriteError(form, error),
  });
  const readOnlyReason = getReadOnlyReason(table);
  const omittedNames = table.columns.filter(({ index }) => isPreview(sourceRow?.[index])).map(({ name }) => name);

  const footer = (
    <>
      <SubmitStatus
        write={write}
        failureTitle="Couldn't insert"
        table={table}
        form={form}
        buildSql={() => buildInsertSql(table, getAssignments(table, getFields(form)))}
      />
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: goBack }}
        primary={{
          label: 'Insert',
          isDisabled: write.isDisabled,
          isLoading: write.isPending,
          onPress: () => void form.handleSubmit(({ fields }) => write.run(getAssignments(table, fields)))(),
        }}
      />
    </>
  );

  return (
    <Screen title={sourceRow ? 'Duplicate row' : 'New row'} subtitle={formatTableName(table)}>
      <ScrollBody footer={readOnlyReason ? undefined : footer}>
        {omittedNames.length > 0 && (
          <Banner icon="cut-outline" title="Values over 1 MB are not copied" detail={omittedNames.join(', ')} />
        )}
        {readOnlyReason ? <ReadOnlyBanner reason={readOnlyReason} /> : <RowFields isNewRow table={table} form={form} />}
      </ScrollBody>
      {guard.dialog}
    </Screen>
  );
}
