import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

export function BrandMark({ width = 60 }: { width?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={width * 0.9} viewBox="0 0 60 54" fill={colors.onSurface}>
      <Rect width={60} height={14} rx={7} />
      <Rect y={20} width={39} height={14} rx={7} />
      <Circle cx={53} cy={27} r={7} fill={colors.success} />
      <Rect y={40} width={60} height={14} rx={7} />
    </Svg>
  );
}
