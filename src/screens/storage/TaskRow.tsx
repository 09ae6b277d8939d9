import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { size, space } from '../../theme';

interface TaskRowProps {
  icon: IconName;
  actions: ReactNode;
  children: ReactNode;
}

/** The layout of a running upload or deletion: a list row whose text can hold a progress bar. */
export function TaskRow({ icon, actions, children }: TaskRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.listRow, flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  text: { flex: 1, paddingVertical: space.sm, paddingLeft: space.md, paddingRight: space.xs },
});
