import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Field, type FieldProps } from './Field';

/** A form field whose input is a set of Chips. They wrap, so that every choice is visible. */
export function ChipField({ children, ...fieldProps }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
