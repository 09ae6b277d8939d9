import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space, type ColorName } from '../theme';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isMono?: boolean;
  isDisabled?: boolean;
  borderColor?: ColorName;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isMono,
  isDisabled,
  borderColor,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${selectedLabel ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
      >
        <FieldBox borderColor={fieldProps.error === undefined ? borderColor : 'error'} style={styles.box}>
          <Text
            variant={isMono ? 'monoInput' : 'body'}
            color={selectedLabel === undefined ? 'onSurfaceMuted' : 'onSurface'}
            numberOfLines={1}
            style={styles.value}
          >
            {selectedLabel ?? placeholder}
          </Text>
          <Icon name="chevron-expand" size="inline" color="onSurfaceMuted" />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          isMono={isMono}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingRight: space.md, paddingVertical: space.md - 1 },
  value: { flex: 1 },
});
