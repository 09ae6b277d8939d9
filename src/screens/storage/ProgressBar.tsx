import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, space } from '../../theme';

/** `fraction` is between 0 and 1; `label` is the accessibility label. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: space.xs, marginVertical: space.xs, borderRadius: radius.capsule, backgroundColor: colors.outline },
  fill: { flex: 1, borderRadius: radius.capsule, backgroundColor: colors.accent },
}));
