import { useState, type ReactElement, type ReactNode } from 'react';

import type { ColorName } from '../theme';
import { Field, FieldBox, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, InputProps {
  trailing?: ReactNode;
  /** Border color while the field is neither focused nor invalid. */
  borderColor?: ColorName;
}

export function TextField({
  label,
  labelContent,
  help,
  error,
  trailing,
  borderColor,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : borderColor;

  return (
    <Field label={label} labelContent={labelContent} help={help} error={error}>
      <FieldBox borderColor={error === undefined ? validBorderColor : 'error'}>
        <Input
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}
