import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';
import type { ColumnMark } from './cardContent';

export const MARK_SIZE = 12;

/** Outlines in a MARK_SIZE square: a key, a chain link and a diamond. */
const MARKS: Record<ColumnMark, { path: string; color: ColorName }> = {
  primaryKey: {
    path: 'M5.6 4a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0 -4.8 0M6.2 5.8L1.6 10.4M2.8 9.2L4.2 10.6M4.4 7.6L5.4 8.6',
    color: 'warning',
  },
  foreignKey: {
    path: 'M4.6 3.6H3.4a2.4 2.4 0 0 0 0 4.8H4.6M7.4 3.6H8.6a2.4 2.4 0 0 1 0 4.8H7.4M4 6H8',
    color: 'accent',
  },
  unique: { path: 'M6 2.4L9.6 6L6 9.6L2.4 6Z', color: 'syntaxFunction' },
};

interface ColumnMarkIconProps {
  mark: ColumnMark;
  x: number;
  centerY: number;
}

/** An SVG element, for use inside an Svg. */
export function ColumnMarkIcon({ mark, x, centerY }: ColumnMarkIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={MARKS[mark].path}
      transform={`translate(${x} ${centerY - MARK_SIZE / 2})`}
      fill="none"
      stroke={colors[MARKS[mark].color]}
      strokeWidth={1.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
