import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles, radius, space } from '../theme';

export function Card({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { padding: space.lg, gap: space.sm },
}));
