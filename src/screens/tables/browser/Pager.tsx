import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { createStyles, iconSize, MAX_COMPACT_FONT_SCALE, radius, size, space } from '../../../theme';
import type { PageMoves } from './useRowPages';

/** Extra bottom padding that keeps the last row clear of the Pager. */
export const PAGER_CLEARANCE = size.button + space.sm;

interface PagerProps {
  label: string;
  isLoading: boolean;
  moves: PageMoves;
}

function renderMove(icon: IconName, label: string, move: (() => void) | undefined): ReactElement {
  return <IconButton isPlain color="onSurface" icon={icon} label={label} isDisabled={!move} onPress={() => move?.()} />;
}

export function Pager({ label, isLoading, moves }: PagerProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset();

  return (
    <View style={[styles.overlay, { bottom }]}>
      <View style={styles.capsule}>
        {renderMove('play-skip-back-outline', 'First page', moves.first)}
        {renderMove('chevron-back', 'Previous page', moves.previous)}
        <View style={styles.status}>
          {isLoading ? (
            <ActivityIndicator aria-label="Loading rows" size={iconSize.inline} />
          ) : (
            <Text variant="monoSmall" isCentered numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          )}
        </View>
        {renderMove('chevron-forward', 'Next page', moves.next)}
        {renderMove('play-skip-forward-outline', 'Last page', moves.last)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    // A fixed width keeps the buttons under the finger while the label changes.
    width: '100%',
    maxWidth: 8 * size.touchTarget,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.capsule,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  status: { flex: 1 },
}));
