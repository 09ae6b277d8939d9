import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, size, space } from '../../../theme';

interface NullToggleProps {
  /** The name of the field. */
  label: string;
  isNull: boolean;
  onChange: (isNull: boolean) => void;
}

export function NullToggle({ label, isNull, onChange }: NullToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isNull}
      aria-label={`${label} is NULL`}
      onPress={() => onChange(!isNull)}
      style={styles.touchArea}
    >
      <View style={[styles.badge, isNull && styles.selected]}>
        <Text
          variant="monoSmallStrong"
          color={isNull ? 'onPrimary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          NULL
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: { minHeight: size.touchTarget, justifyContent: 'center' },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.outlineVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
