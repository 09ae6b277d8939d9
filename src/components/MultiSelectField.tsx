import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipField } from './ChipField';
import type { FieldProps } from './Field';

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
    <ChipField {...fieldProps}>
      {options.map((option) => (
        <Chip key={option} label={option} isSelected={values.includes(option)} onPress={() => toggleOption(option)} />
      ))}
    </ChipField>
  );
}
