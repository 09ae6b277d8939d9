import { useState, type ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import { Chip, ChipRow } from '../../components/Chip';
import { DataGrid } from '../../components/dataGrid/DataGrid';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { GridSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { formatCount, formatQuantity } from '../../format/counts';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import {
  buildPolicyTestQuery,
  MAX_COUNTED_ROW_COUNT,
  policyTestResultSchema,
  type PolicyTestResult,
  type TestUser,
} from '../../sql/policies/policyTestQuery';
import type { TableName } from '../../sql/statement';
import { TestUserSheet } from './TestUserSheet';

const INSUFFICIENT_PRIVILEGE = '42501';

function describeVisibleRows({ rows, rowCount }: PolicyTestResult): string {
  const quantity =
    rowCount > MAX_COUNTED_ROW_COUNT
      ? `more than ${formatCount(MAX_COUNTED_ROW_COUNT)} rows`
      : formatQuantity(rowCount, 'row');
  return rowCount > rows.length ? `Can read ${quantity}. Here are ${rows.length}.` : `Can read ${quantity}.`;
}

export function PolicyTestScreen(table: TableName): ReactElement {
  const [user, setUser] = useState<TestUser | null>(null);
  const [isPickingUser, setIsPickingUser] = useState(false);
  const testQuery = useProjectQuery(
    ['rows', 'policyTest', table, user?.id],
    (client, signal) =>
      client.executeSql(buildPolicyTestQuery(table, user?.id ?? null), policyTestResultSchema, { signal }),
    // A result from before a policy change must never be shown.
    { gcTime: 0 },
  );
  const { error, refetch } = testQuery;

  function selectUser(selectedUser: TestUser): void {
    setIsPickingUser(false);
    setUser(selectedUser);
  }

  function renderResult([result]: PolicyTestResult[]): ReactElement {
    if (!result?.rowCount)
      return (
        <EmptyState
          icon="eye-off-outline"
          title="No rows visible"
          message="The table is empty, or no policy lets them read a row."
        />
      );
    return (
      <>
        <Toolbar>
          <Text variant="label" color="onSurfaceMuted">
            {describeVisibleRows(result)}
          </Text>
        </Toolbar>
        <DataGrid columns={result.columnNames.map((name) => ({ name }))} rows={result.rows} onRefresh={refetch} />
      </>
    );
  }

  return (
    <Screen isFullWidth title="Test access" subtitle={`${table.schemaName}.${table.tableName} · read-only`}>
      <ChipRow>
        <Chip icon="globe-outline" label="Visitor (anon)" isSelected={!user} onPress={() => setUser(null)} />
        <Chip
          icon="person-outline"
          trailingIcon="chevron-down"
          label={user?.label ?? 'Choose a user'}
          isSelected={user !== null}
          onPress={() => setIsPickingUser(true)}
        />
      </ChipRow>
      {isApiError(error, 'sql') && error.details.code === INSUFFICIENT_PRIVILEGE ? (
        <EmptyState
          icon="lock-closed-outline"
          title="No access"
          message={`The ${user ? 'authenticated' : 'anon'} role lacks a grant that this read needs.`}
        >
          <Text variant="monoSmall" color="onSurfaceMuted" isCentered selectable>
            {error.message}
          </Text>
        </EmptyState>
      ) : (
        <QueryView query={testQuery} skeleton={<GridSkeleton />}>
          {renderResult}
        </QueryView>
      )}
      {isPickingUser && <TestUserSheet onSelect={selectUser} onClose={() => setIsPickingUser(false)} />}
    </Screen>
  );
}
