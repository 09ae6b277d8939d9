import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionSheet } from '../../../components/ActionSheet';
import { Banner } from '../../../components/Banner';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { WriteStatus } from '../../../components/WriteStatus';
import { formatQuantity } from '../../../format/counts';
import { useProject } from '../../../hooks/useProject';
import { routes } from '../../../navigation/routes';
import { useUnsavedChangesGuard } from '../../../navigation/useUnsavedChangesGuard';
import type { Row } from '../../../sql/rows/cells';
import { buildUpdateSql } from '../../../sql/rows/rowStatements';
import { formatTableName, getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { getReadOnlyReason } from '../tableKinds';
import { useTableRefresh } from '../tableQueries';
import { buildNewRowRoute } from '../tableRoutes';
import { ConflictSheet } from './ConflictSheet';
import { ReferencedBy } from './ReferencedBy';
import { createFieldDraft, getChanges, getLoadedRow, isEdited } from './rowDraft';
import { RowFields } from './RowFields';
import { getFields, loadRow, useRowForm } from './rowForm';
import { getRowTitle } from './rowTitle';
import { SavedBanner } from './SavedBanner';
import { SubmitStatus } from './SubmitStatus';
import { useRowDelete } from './useRowDelete';
import { useRowUpdate } from './useRowUpdate';

interface RowEditorProps {
  table: TableDefinition;
  /** The newest known state of the row. */
  row: Row;
  isGone: boolean;
  refreshError: Error | null;
  onStored: (row: Row) => void;
}

export function RowEditor({ table, row, isGone, refreshError, onStored }: RowEditorProps): ReactElement {
  const { ref } = useProject();
  const refreshTable = useTableRefresh(table);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const form = useRowForm(row.map(createFieldDraft));
  const changeCount = useWatch({ control: form.control, compute: ({ fields }) => fields.filter(isEdited).length });
  const guard = useUnsavedChangesGuard(changeCount > 0);
  const update = useRowUpdate(table, form, onStored);
  const deletion = useRowDelete(table, () => guard.leave());
  const readOnlyReason = getReadOnlyReason(table);
  const subject = formatTableName(table);

  // An edited field keeps the value that it was loaded with, which is what the conflict check compares.
  useEffect(() => loadRow(form, row, (draft, index) => !isEdited(draft) && draft.cell !== row[index]), [form, row]);

  function discardChanges(): void {
    loadRow(form, row, isEdited);
    update.write.clearError();
  }

  function saveChanges(): void {
    deletion.clearError();
    update.save();
  }

  function buildSql(): string {
    const fields = getFields(form);
    return buildUpdateSql(table, getPrimaryKey(table, getLoadedRow(fields)), getChanges(table, fields));
  }

  const isBusy = update.write.isPending || deletion.isPending;
  const footer = (
    <>
      {deletion.error && <WriteStatus write={deletion} failureTitle="Couldn't delete" />}
      {changeCount > 0 ? (
        <SubmitStatus table={table} form={form} write={update.write} failureTitle="Couldn't save" buildSql={buildSql} />
      ) : (
        <WriteStatus write={update.write} failureTitle="Couldn't save" />
      )}
      {changeCount === 0 && update.saved ? (
        <SavedBanner saved={update.saved} update={update} />
      ) : (
        <ButtonRow
          secondary={{ label: 'Discard', isDisabled: changeCount === 0 || isBusy, onPress: discardChanges }}
          primary={{
            label: changeCount > 0 ? `Save ${formatQuantity(changeCount, 'change')}` : 'Save',
            isDisabled: changeCount === 0 || update.write.isDisabled,
            isLoading: isBusy,
            onPress: saveChanges,
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={getRowTitle(table, row)}
      subtitle={subject}
      actions={
        !readOnlyReason && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Row actions"
            isDisabled={isBusy}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <ScrollBody onRefresh={refreshTable} footer={readOnlyReason ? undefined : footer}>
        {readOnlyReason && <ReadOnlyBanner reason={readOnlyReason} />}
        {isGone && (
          <Banner icon="trash-outline" title="This row is gone" message="It was deleted, or its key was changed." />
        )}
        {refreshError && <ErrorBanner error={refreshError} onRetry={refreshTable} />}
        <RowFields table={table} form={form} />
        <ReferencedBy table={table} row={row} />
      </ScrollBody>
      {isMenuOpen && (
        <ActionSheet
          title={getRowTitle(table, row)}
          subtitle={subject}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            { icon: 'grid-outline', title: 'Open the table', onPress: () => router.push(routes.tableRows(ref, table)) },
            {
              icon: 'duplicate-outline',
              title: 'Duplicate row',
              isDisabled: deletion.isDisabled,
              onPress: () => router.push(buildNewRowRoute(ref, table, getPrimaryKey(table, row))),
            },
            {
              icon: 'trash-outline',
              title: 'Delete row',
              isDestructive: true,
              isDisabled: deletion.isDisabled,
              onPress: () => void deletion.run(row),
            },
          ]}
        />
      )}
      {update.conflict && (
        <ConflictSheet
          subject={subject}
          conflict={update.conflict}
          onResolve={update.resolveConflict}
          onClose={update.write.clearError}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
