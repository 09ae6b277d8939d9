import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles, radius, size, space, useTheme, type ColorName } from '../theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Replaces the visible label. `label` remains the accessibility label. */
  labelContent?: ReactNode;
  help?: string;
  error?: string;
}

/** The label above an input, and its help or error below. */
export function Field({
  label,
  labelContent,
  help,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.caption}>
        {labelContent ?? (
          <Text variant="label" color="onSurfaceMuted">
            {label}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" color="error" style={styles.caption}>
          {error}
        </Text>
      )}
      {error === undefined && help !== undefined && (
        <Text variant="label" color="onSurfaceMuted" style={styles.caption}>
          {help}
        </Text>
      )}
    </View>
  );
}

/** The filled box around an input. */
export function FieldBox({
  borderColor = 'surfaceVariant',
  style,
  ...props
}: ViewProps & { borderColor?: ColorName }): ReactElement {
  const boxStyles = useBoxStyles();
  const { colors } = useTheme();
  return <View {...props} style={[boxStyles.box, { borderColor: colors[borderColor] }, style]} />;
}

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
  caption: { paddingHorizontal: space.xxs },
});

const useBoxStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
