import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatQuantity } from '../../format/counts';
import { useServices } from '../../services/ServicesContext';
import { createStyles, fontFamily, MAX_COMPACT_FONT_SCALE, radius, space } from '../../theme';
import { useIsShortWindow } from './useIsShortWindow';

const KEY_SIZE = 76;
const SHORT_KEY_SIZE = 64;
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface KeyProps {
  /** Shown on the key, or its accessibility label when there is an `icon`. */
  label: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

interface PinPadProps {
  pin: string;
  onChange: (pin: string) => void;
  dotCount: number;
  hint?: string;
  /** Replaces `hint`. */
  warning?: string;
  isDisabled?: boolean;
  /** The key left of 0. */
  actionKey?: KeyProps;
}

export function PinPad({ pin, onChange, dotCount, hint, warning, isDisabled, actionKey }: PinPadProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isShortWindow = useIsShortWindow();

  function renderDigitKey(digit: string): ReactElement {
    function appendDigit(): void {
      haptics.play('selection');
      onChange(pin + digit);
    }
    return <Key key={digit} label={digit} isDisabled={isDisabled} onPress={appendDigit} />;
  }

  return (
    <>
      <View style={styles.status}>
        <View accessible role="img" aria-label={`${formatQuantity(pin.length, 'digit')} entered`} style={styles.dots}>
          {Array.from({ length: dotCount }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </View>
        <Text variant="label" color={warning ? 'warning' : 'onSurfaceMuted'} isCentered style={styles.warning}>
          {warning ?? hint}
        </Text>
      </View>
      <View style={isShortWindow ? styles.shortKeypad : styles.keypad}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.keyRow}>
            {digits.map(renderDigitKey)}
          </View>
        ))}
        <View style={styles.keyRow}>
          {actionKey && <Key {...actionKey} />}
          {renderDigitKey('0')}
          <Key
            label="Delete digit"
            icon="backspace-outline"
            isDisabled={isDisabled}
            onPress={() => onChange(pin.slice(0, -1))}
          />
        </View>
      </View>
    </>
  );
}

function Key({ label, icon, onPress, isDisabled }: KeyProps): ReactElement {
  const styles = useStyles();
  const keySize = useIsShortWindow() ? SHORT_KEY_SIZE : KEY_SIZE;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.key, !icon && styles.digitKey, { width: keySize, height: keySize }]}
    >
      {icon ? (
        <Icon name={icon} size="hero" color="onSurface" />
      ) : (
        <Text variant="hero" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.digit}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: { alignItems: 'center', gap: space.lg },
  dots: { flexDirection: 'row', gap: space.lg },
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.onSurfaceMuted,
  },
  filledDot: { borderColor: colors.onSurface, backgroundColor: colors.onSurface },
  // Reserves two lines, so that the keys do not move when a warning appears.
  warning: { minHeight: space.xxxl + space.xs },
  keypad: { gap: space.lg },
  shortKeypad: { gap: space.sm },
  keyRow: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.xxl },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.capsule },
  digitKey: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.outline, backgroundColor: colors.surface },
  digit: { fontFamily: fontFamily.regular },
}));
