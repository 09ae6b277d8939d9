import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, size, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Rendered after the label, such as a count. */
  children?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  children,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="inline" color={color} />}
        <Text variant="labelStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
        {children}
        {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips. It spans the screen and applies the page margin itself. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md,
    borderRadius: radius.capsule,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: space.sm, paddingHorizontal: space.lg },
}));
