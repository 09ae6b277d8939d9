import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { createStyles, radius, size, space } from '../theme';
import { Group } from './Group';

const LINE_WIDTHS: DimensionValue[] = ['55%', '40%', '65%', '45%', '60%', '35%'];

export function SkeletonBlock({
  width = '100%',
  height = space.md,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

export function ListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.page}>
      <Group hasIcons>
        {LINE_WIDTHS.map((width, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={size.tile} height={size.tile} />
            <View style={styles.lines}>
              <SkeletonBlock width={width} />
              <SkeletonBlock width="25%" height={space.sm} />
            </View>
          </View>
        ))}
      </Group>
    </View>
  );
}

export function FormSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.page}>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width={width} />
          <SkeletonBlock height={size.field} />
        </View>
      ))}
    </View>
  );
}

export function GridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.page}>
      {[...LINE_WIDTHS, ...LINE_WIDTHS].map((width, index) => (
        <View key={index} style={styles.gridRow}>
          <SkeletonBlock width="20%" />
          <SkeletonBlock width={width} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  block: { borderRadius: radius.tile, backgroundColor: colors.surfaceVariant },
  row: { height: size.listRow, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
  lines: { flex: 1, gap: space.sm },
  field: { gap: space.sm },
  gridRow: { height: size.gridRow - space.lg, flexDirection: 'row', alignItems: 'center', gap: space.xxl },
}));
