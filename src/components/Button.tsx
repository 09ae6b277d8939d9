import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { createStyles, getTint, iconSize, radius, size, space, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'error',
  link: 'accent',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled && !isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.touchArea, style]}
    >
      <View style={[styles.capsule, isCompact && styles.compact, styles[variant]]}>
        {isLoading && <ActivityIndicator aria-hidden size={iconSize.inline} color={colors[labelColor]} />}
        {!isLoading && icon && <Icon name={icon} size={isCompact ? 'inline' : 'regular'} color={labelColor} />}
        <Text variant={isCompact ? 'detailStrong' : 'bodyStrong'} color={labelColor} isCentered style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: { minHeight: size.touchTarget, justifyContent: 'center' },
  capsule: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.capsule,
  },
  compact: { minHeight: size.chip + space.xxs, paddingHorizontal: space.lg, gap: space.xs + space.xxs },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  destructive: { backgroundColor: getTint(colors.error) },
  link: { paddingHorizontal: space.xxs },
}));
