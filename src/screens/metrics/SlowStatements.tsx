import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fetchSlowStatements, type SlowStatement } from '../../api/databaseActivity';
import { Chip } from '../../components/Chip';
import { CodeBox } from '../../components/CodeBox';
import { DetailRow } from '../../components/DetailRow';
import { Group, SectionTitle } from '../../components/Group';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { formatCompactCount, formatCount, formatQuantity } from '../../format/counts';
import { formatDuration } from '../../format/dates';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { routes } from '../../navigation/routes';
import type { StatementOrder } from '../../sql/metrics/slowStatementQueries';
import { space } from '../../theme';
import { StatementRow, StatementRowSkeleton } from './StatementRow';

/** A typical call takes less than the millisecond to which formatDuration rounds. */
function formatCallDuration(durationMs: number): string {
  return durationMs < 10 ? `${durationMs.toFixed(2)} ms` : formatDuration(durationMs);
}

export function SlowStatements(): ReactElement {
  const { ref } = useProject();
  const [order, setOrder] = useState<StatementOrder>('mean');
  const [selectedStatement, setSelectedStatement] = useState<SlowStatement | null>(null);
  const query = useProjectQuery(
    ['metrics', 'slowStatements', order],
    (client, signal) => fetchSlowStatements(client, order, signal),
    // Keeping the previous rows keeps the scroll position while the order changes.
    { enabled: useIsScreenVisible(), staleTime: 0, placeholderData: (previousData) => previousData },
  );

  function renderRows(): ReactNode {
    if (query.data === undefined) return query.isLoading ? <StatementRowSkeleton /> : <ListRow title="Unavailable" />;
    if (query.data === null) {
      return (
        <ListRow
          icon="extension-puzzle-outline"
          title="Statistics are off"
          description="Turn on pg_stat_statements in Extensions."
          onPress={() => router.push(routes.extensions(ref))}
        />
      );
    }
    if (query.data.length === 0) {
      return (
        <ListRow icon="timer-outline" title="No statements yet" description="They show up here once they have run." />
      );
    }
    return query.data.map((statement, index) => (
      <StatementRow
        key={index}
        sql={statement.query}
        pill={{ label: formatCallDuration(order === 'mean' ? statement.meanMs : statement.totalMs), tone: 'accent' }}
        metadata={`${formatCompactCount(statement.callCount)} ${statement.callCount === 1 ? 'call' : 'calls'} · ${statement.roleName}`}
        onPress={() => setSelectedStatement(statement)}
      />
    ));
  }

  return (
    <>
      <View>
        <View style={styles.header}>
          <SectionTitle>Slowest statements</SectionTitle>
          <View style={styles.chips}>
            <Chip label="Per call" isSelected={order === 'mean'} onPress={() => setOrder('mean')} />
            <Chip label="In total" isSelected={order === 'total'} onPress={() => setOrder('total')} />
          </View>
        </View>
        <Group>{renderRows()}</Group>
      </View>
      <InlineError query={query} />
      {selectedStatement && <StatementSheet statement={selectedStatement} onClose={() => setSelectedStatement(null)} />}
    </>
  );
}

function StatementSheet({ statement, onClose }: { statement: SlowStatement; onClose: () => void }): ReactElement {
  return (
    <Sheet
      title="Statement"
      subtitle={`${formatQuantity(statement.callCount, 'call')} · ${statement.roleName}`}
      onClose={onClose}
    >
      <CodeBox code={statement.query} copyLabel="Copy statement" />
      <Group>
        <DetailRow label="Average call" value={formatCallDuration(statement.meanMs)} />
        <DetailRow label="Slowest call" value={formatCallDuration(statement.maxMs)} />
        <DetailRow label="Total time" value={formatCallDuration(statement.totalMs)} />
        <DetailRow label="Rows" value={formatCount(statement.rowCount)} />
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  chips: { flexDirection: 'row', gap: space.sm },
});
