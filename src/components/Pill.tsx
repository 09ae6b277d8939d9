import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, MAX_COMPACT_FONT_SCALE, radius, space, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. For a pressable filter, use Chip. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { colors } = useTheme();
  const color = tone === 'neutral' ? 'onSurfaceVariant' : tone;

  return (
    <View style={[styles.pill, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text variant="pill" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.capsule,
  },
});
