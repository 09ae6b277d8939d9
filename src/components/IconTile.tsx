import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, getTint, radius, size, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Pill';
import { Text } from './Text';

interface IconTileProps {
  icon?: IconName;
  /** Shown when there is no `icon`. */
  initials?: string;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, initials, tone = 'neutral', isLarge }: IconTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = tone === 'neutral' ? 'onSurfaceVariant' : tone;
  const backgroundColor = tone === 'neutral' ? colors.surfaceVariant : getTint(colors[tone]);

  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={isLarge ? 'hero' : 'inline'} color={color} />
      ) : (
        <Text variant="pill" color={color} allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: size.tile * 2, height: size.tile * 2, borderRadius: radius.card },
}));
