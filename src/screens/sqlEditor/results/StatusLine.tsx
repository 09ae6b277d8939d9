import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { size, space, type ColorName } from '../../../theme';

interface StatusLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
  /** A control at the end of the line. */
  children?: ReactNode;
}

export function StatusLine({ icon, color, text, children }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size="inline" color={color} />
      <Text aria-live="polite" variant="monoSmall" color="onSurfaceMuted" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  text: { flex: 1 },
});
