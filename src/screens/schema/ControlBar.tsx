import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { size, space, useTheme } from '../../theme';

interface ControlBarProps {
  /** One row of controls. */
  children: ReactNode;
  /** Shown below the row. */
  panel?: ReactNode;
}

/** The height that a ControlBar without a panel covers. */
export function useControlBarHeight(): number {
  return useBottomInset() + size.touchTarget;
}

/** Floats over the bottom of the diagram, which stays touchable between the controls. */
export function ControlBar({ children, panel }: ControlBarProps): ReactElement {
  const { background } = useTheme().colors;
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.overlay, { paddingBottom }]}>
      {/* The controls have the color of cards, so the diagram fades out behind them. */}
      <LinearGradient
        colors={[`${background}00`, `${background}E6`, background]}
        locations={[0, 0.45, 1]}
        style={styles.fade}
      />
      <View style={styles.bar}>
        <View style={styles.row}>{children}</View>
        {panel}
      </View>
    </View>
  );
}

export function ControlSpacer(): ReactElement {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingTop: space.xxl, pointerEvents: 'box-none' },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
});
