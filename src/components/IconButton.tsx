import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radius, size, space, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Accessibility label. */
  label: string;
  onPress: () => void;
  /** Omits the round background, for use inside fields and rows. */
  isPlain?: boolean;
  isDisabled?: boolean;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, isPlain, isDisabled, color }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.touchArea}>
      <View style={[styles.content, !isPlain && styles.circle]}>
        <Icon name={icon} color={color ?? (isPlain ? 'onSurfaceMuted' : 'onSurface')} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: { width: size.touchTarget, height: size.touchTarget, padding: space.xxs },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderRadius: radius.capsule,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
