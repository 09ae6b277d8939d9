import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { size, space } from '../theme';
import { Button, type ButtonProps } from './Button';

/** Extra bottom padding that keeps a list's last row clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = size.button + space.md;

export function FloatingButton(props: ButtonProps): ReactElement {
  const bottomInset = useBottomInset();
  return <Button {...props} style={[styles.button, { bottom: bottomInset }]} />;
}

const styles = StyleSheet.create({ button: { position: 'absolute', right: space.lg } });
