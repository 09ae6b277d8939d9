import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldBox } from '../../components/Field';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_COMPACT_FONT_SCALE, space, type ColorName } from '../../theme';
import type { LookBackRange } from './logText';

export type StreamStatus = 'live' | 'paused' | 'stopped';

interface Appearance {
  label: string;
  color: ColorName;
  actionIcon: IconName;
  actionLabel: string;
}

const APPEARANCES: Record<StreamStatus, Appearance> = {
  live: { label: 'Live', color: 'success', actionIcon: 'pause', actionLabel: 'Pause' },
  paused: { label: 'Paused', color: 'warning', actionIcon: 'play', actionLabel: 'Go live' },
  stopped: { label: 'Stopped', color: 'onSurfaceMuted', actionIcon: 'play', actionLabel: 'Go live' },
};

interface StreamButtonProps {
  status: StreamStatus;
  /** Replaces `status` while looking back. */
  range?: LookBackRange;
  onPress: () => void;
}

export function StreamButton({ status, range, onPress }: StreamButtonProps): ReactElement {
  const { label, color, actionIcon, actionLabel }: Appearance = range
    ? { label: range.shortLabel, color: 'accent', actionIcon: 'close', actionLabel: 'Go live' }
    : APPEARANCES[status];

  return (
    <Touchable aria-label={`${label}. ${actionLabel}`} onPress={onPress}>
      <FieldBox style={styles.box}>
        <Icon name={range ? 'time-outline' : 'ellipse'} size={range ? 'inline' : 'dot'} color={color} />
        <Text variant="labelStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
        <Icon name={actionIcon} size="inline" />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 1, gap: space.xs + space.xxs, paddingRight: space.md } });
