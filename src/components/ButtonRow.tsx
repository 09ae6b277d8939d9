import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** The pair of buttons that ends a form, a sheet or a dialog. They wrap to two lines at large font scales. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 2, flexShrink: 1 },
});
