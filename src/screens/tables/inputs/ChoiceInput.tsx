import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Field, FieldBox } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/OptionSheet';
import { Text } from '../../../components/Text';
import type { TextFieldProps } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { fontFamily, size, space } from '../../../theme';

interface ChoiceInputProps extends TextFieldProps {
  choices: string[];
  value: string;
  onChangeText: (text: string) => void;
}

/** A select with the props of a TextField, including `trailing` controls that can be pressed separately. */
export function ChoiceInput(props: ChoiceInputProps): ReactElement {
  const { choices, value, onChangeText, placeholder = 'Choose', label, labelContent, help, error, trailing } = props;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} labelContent={labelContent} help={help} error={error}>
      <FieldBox borderColor={error === undefined ? props.borderColor : 'error'}>
        <Touchable
          aria-label={`${label}: ${value || placeholder}`}
          onPress={() => setIsOpen(true)}
          style={styles.choice}
        >
          <Text
            variant="monoInput"
            color={value ? 'onSurface' : 'onSurfaceMuted'}
            numberOfLines={1}
            style={[styles.value, !value && styles.placeholder]}
          >
            {value || placeholder}
          </Text>
          <Icon name="chevron-expand" size="inline" color="onSurfaceMuted" />
        </Touchable>
        {trailing}
      </FieldBox>
      {isOpen && (
        <OptionSheet
          isMono
          title={label}
          options={choices.map((choice) => ({ value: choice, label: choice }))}
          value={value}
          onChange={onChangeText}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, minHeight: size.field, flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  value: { flex: 1 },
  placeholder: { fontFamily: fontFamily.monoItalic },
});
