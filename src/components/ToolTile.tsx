import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsPro } from '../state/entitlement';
import { space } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Marks the entry of a Pro tool. Subscribers see nothing. */
export function ProLabel(): ReactElement | null {
  return useIsPro() ? null : (
    <Text variant="pill" color="accent">
      PRO
    </Text>
  );
}

interface ToolTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  requiresPro?: boolean;
}

/** An entry at the top of a workspace tab. */
export function ToolTile({ label, icon, onPress, requiresPro }: ToolTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.touchArea}>
      <Card style={styles.tile}>
        <View style={styles.iconLine}>
          <Icon name={icon} />
          {requiresPro && <ProLabel />}
        </View>
        <Text variant="labelStrong" numberOfLines={1}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

/** Hidden while the keyboard is open, which leaves the room to the search results below. */
export function ToolTileRow({ children }: { children: ReactNode }): ReactElement | null {
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  return isKeyboardOpen ? null : <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  touchArea: { flex: 1 },
  tile: { gap: space.xs, padding: space.md, paddingRight: space.xs },
  iconLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingRight: space.sm },
});
