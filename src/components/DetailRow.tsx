import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../theme';
import { CopyButton } from './CopyButton';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isCopyable?: boolean;
  trailing?: ReactNode;
}

/** A labelled, selectable machine fact inside a Group. */
export function DetailRow({ label, value, isCopyable, trailing }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="label" color="onSurfaceMuted">
          {label}
        </Text>
        <Text variant="monoCode" selectable>
          {value}
        </Text>
      </View>
      {trailing}
      {isCopyable && <CopyButton label={`Copy ${label}`} text={value} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
