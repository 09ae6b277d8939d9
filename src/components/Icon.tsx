import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { iconSize, useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 'regular', color = 'onSurfaceVariant' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={iconSize[size]} color={colors[color]} />;
}
