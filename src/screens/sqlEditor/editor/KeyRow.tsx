import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, size, space, type ColorName } from '../../../theme';

interface KeyButtonProps {
  label: string;
  accessibilityLabel: string;
  icon?: IconName;
  color?: ColorName;
  onPress: () => void;
}

export function KeyButton({
  label,
  accessibilityLabel,
  icon,
  color = 'onSurfaceVariant',
  onPress,
}: KeyButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.touchArea}>
      <View style={styles.key}>
        {icon && <Icon name={icon} size="small" color="onSurfaceMuted" />}
        <Text variant="monoCode" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A scrolling line of KeyButtons. A press on one leaves the keyboard open. */
export function KeyRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" style={styles.row}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, height: size.touchTarget },
  touchArea: { minWidth: size.touchTarget, justifyContent: 'center', paddingRight: space.xs + space.xxs },
  key: {
    minHeight: size.chip + space.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
