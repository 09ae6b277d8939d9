import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';

/** Stacks fixed controls and banners above a list, inside the page margin. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
