import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedList } from '../../../components/GroupedList';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatCount, formatQuantity } from '../../../format/counts';
import { createStyles, space } from '../../../theme';
import type { PlanStep, QueryPlan } from '../execution/queryPlan';

/** Deeper steps are not indented further, which would leave no width for their text. */
const MAX_INDENT_COUNT = 8;
const NOTABLE_COST_SHARE = 0.1;
const DOMINANT_COST_SHARE = 0.4;

function formatFigures({ cost, estimatedRowCount, actual }: PlanStep): string {
  const estimates = [
    estimatedRowCount !== undefined && `~${formatQuantity(estimatedRowCount, 'row')}`,
    cost !== undefined && `cost ${formatCount(Math.round(cost))}`,
  ];
  const measurements = [
    actual && `actual ${formatQuantity(actual.rowCount, 'row')}`,
    actual?.durationMs !== undefined && `${actual.durationMs.toFixed(1)} ms`,
  ];
  return [estimates, measurements]
    .map((figures) => figures.filter(Boolean).join(' · '))
    .join('\n')
    .trim();
}

function PlanStepRow({ step }: { step: PlanStep }): ReactElement {
  const styles = useStyles();
  const { depth, title, target, details, costShare } = step;

  return (
    <View accessible style={styles.row}>
      {Array.from({ length: Math.min(depth, MAX_INDENT_COUNT) }, (_value, index) => (
        <View key={index} style={styles.indent} />
      ))}
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="detailStrong" style={styles.title}>
            {title}
            {target !== undefined && <Text variant="monoCode" color="accent">{` ${target}`}</Text>}
          </Text>
          {costShare >= NOTABLE_COST_SHARE && (
            <Pill
              label={`${Math.round(costShare * 100)}% of cost`}
              tone={costShare >= DOMINANT_COST_SHARE ? 'warning' : 'neutral'}
            />
          )}
        </View>
        <Text variant="monoSmall" color="onSurfaceMuted">
          {formatFigures(step)}
        </Text>
        {details.length > 0 && (
          <Text variant="monoSmall" color="onSurfaceVariant">
            {details.join('\n')}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PlanTree({ plan }: { plan: QueryPlan }): ReactElement {
  const { steps, executionTimeMs } = plan;
  const title = executionTimeMs === undefined ? 'Estimated, not run' : `Ran in ${executionTimeMs.toFixed(1)} ms`;
  return (
    <GroupedList
      hasIcons={false}
      sections={[{ key: 'plan', title, items: [...steps.entries()] }]}
      getKey={([index]) => String(index)}
      renderItem={([, step]) => <PlanStepRow step={step} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingHorizontal: space.md },
  indent: { width: space.md, borderLeftWidth: 1, borderColor: colors.outline },
  content: { flex: 1, paddingVertical: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
