import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { MeterId } from '../../api/usage';
import { Chip, ChipRow } from '../../components/Chip';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { formatBytes } from '../../format/bytes';
import { formatCompactCount, formatCount } from '../../format/counts';
import { useProject } from '../../hooks/useProject';
import { MonitorScreen } from '../../navigation/MonitorScreen';
import type { SqlStatement } from '../../sql/statement';
import { buildDatabaseSizeQuery, buildStorageSizeQuery } from '../../sql/usage/currentSizeQueries';
import { UsageCard } from './UsageCard';
import { MAX_DAY_COUNT } from './usageSeries';
import { useCurrentSize, useMeterSeries, useRequestSeries } from './useUsageQueries';

const DAY_COUNTS = [7, MAX_DAY_COUNT];

export function UsageScreen(): ReactElement {
  const queryClient = useQueryClient();
  const { getQueryKey } = useProject();
  const [dayCount, setDayCount] = useState(7);
  const requestsQuery = useRequestSeries();
  const egressQuery = useMeterSeries('egress');

  return (
    <MonitorScreen section="usage">
      <ChipRow>
        {DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={`${count} days`}
            isSelected={count === dayCount}
            onPress={() => setDayCount(count)}
          />
        ))}
      </ChipRow>
      <ScrollBody onRefresh={() => queryClient.invalidateQueries({ queryKey: getQueryKey(['usage']) })}>
        <UsageCard
          title="Requests"
          kind="counter"
          shape="bars"
          query={requestsQuery}
          dayCount={dayCount}
          formatValue={formatCompactCount}
          formatDayValue={formatCount}
          gapExplanation="The platform keeps at most 7 days. This phone saves each day it sees."
        />
        <SizeCard
          title="Database size"
          meterId="database_size"
          statement={buildDatabaseSizeQuery()}
          dayCount={dayCount}
        />
        <UsageCard
          title="Egress"
          kind="counter"
          shape="line"
          query={egressQuery}
          dayCount={dayCount}
          formatValue={formatBytes}
        />
        <SizeCard title="Storage" meterId="storage_size" statement={buildStorageSizeQuery()} dayCount={dayCount} />
        <Text variant="label" color="onSurfaceMuted" isCentered>
          Days are in UTC, and today is still counting.
        </Text>
      </ScrollBody>
    </MonitorScreen>
  );
}

interface SizeCardProps {
  title: string;
  meterId: MeterId;
  /** Measures the current size. */
  statement: SqlStatement;
  dayCount: number;
}

function SizeCard({ title, meterId, statement, dayCount }: SizeCardProps): ReactElement {
  const query = useMeterSeries(meterId);
  const hasNoHistory = query.data ? query.data.slice(-dayCount).every(({ value }) => value === null) : query.isError;
  const currentValue = useCurrentSize(meterId, statement, hasNoHistory);

  return (
    <UsageCard
      title={title}
      kind="gauge"
      shape="line"
      query={query}
      dayCount={dayCount}
      formatValue={formatBytes}
      currentValue={currentValue}
    />
  );
}
