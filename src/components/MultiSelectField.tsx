import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

interface MultiSelectFieldProps extends FieldProps {
  options: readonly string[];
  values: readonly string[];
  onChange: (values: string[]) => void;
}

export function MultiSelectField({ options, values, onChange, ...fieldProps }: MultiSelectFieldProps): ReactElement {
  function toggleOption(option: string): void {
    onChange(values.includes(option) ? values.filter((value) => value !== option) : [...values, option]);
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip key={option} label={option} isSelected={values.includes(option)} onPress={() => toggleOption(option)} />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
