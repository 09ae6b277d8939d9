import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type TextInputProps } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { formatJson } from '../../../format/json';
import { fontFamily, size } from '../../../theme';
import { ChoiceInput } from './ChoiceInput';
import { DateTimeSheet } from './DateTimeSheet';
import { undoSmartPunctuation } from './smartPunctuation';
import { getChoices, type ValueType } from './valueType';

const MAX_LINE_COUNT = 8;
/** About what one line of a field holds on a small phone, at a font scale of 1. */
const LINE_LENGTH = 26;
// The iOS number pads have no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const);

function estimateLineCount(text: string, fontScale: number): number {
  const lineLength = LINE_LENGTH / fontScale;
  const lines = text.slice(0, MAX_LINE_COUNT * lineLength).split('\n');
  const lineCount = lines.reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / lineLength)), 0);
  return Math.min(lineCount, MAX_LINE_COUNT);
}

function getKeyboardProps({ kind, isArray }: ValueType, text: string, fontScale: number): TextInputProps {
  if (isArray || kind === 'text' || kind === 'json' || kind === 'uuid' || kind === 'other') {
    // A single-line input would drop stored line breaks, and the ASCII keyboard has no emoji or other scripts.
    return {
      multiline: true,
      numberOfLines: estimateLineCount(text, fontScale),
      keyboardType: 'default',
      // Return must not append an invisible line break to a one-line value such as an email address.
      submitBehavior: kind === 'json' || text.includes('\n') ? 'newline' : 'blurAndSubmit',
    };
  }
  return kind === 'integer' || kind === 'decimal' ? { keyboardType: NUMBER_KEYBOARD_TYPE } : {};
}

export interface ValueInputProps extends TextFieldProps {
  type: ValueType;
  value: string;
  onChangeText: (text: string) => void;
}

/** The input that suits `type`. An array is edited as its literal; ValueInput adds the list editor. */
export function ScalarInput({ type, trailing, ...fieldProps }: ValueInputProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const { label, value, onChangeText } = fieldProps;
  const choices = getChoices(type);
  if (choices) return <ChoiceInput {...fieldProps} choices={choices} trailing={trailing} />;

  const kind = type.isArray ? 'other' : type.kind;
  return (
    <>
      <TextField
        isCode
        {...getKeyboardProps(type, value, fontScale)}
        {...fieldProps}
        onChangeText={(text) => onChangeText(Platform.OS === 'ios' ? undoSmartPunctuation(value, text) : text)}
        style={[styles.input, value === '' && styles.placeholder]}
        trailing={
          <>
            {(kind === 'date' || kind === 'time' || kind === 'timestamp') && (
              <IconButton
                isPlain
                icon={kind === 'time' ? 'time-outline' : 'calendar-outline'}
                label={`Pick ${label}`}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            {kind === 'json' && value !== '' && (
              <IconButton
                isPlain
                icon="code-slash-outline"
                label={`Format ${label}`}
                onPress={() => onChangeText(formatJson(value))}
              />
            )}
            {trailing}
          </>
        }
      />
      {isPickerOpen && (
        <DateTimeSheet
          title={label}
          type={type}
          text={value}
          onChangeText={onChangeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.field, paddingRight: 0 },
  placeholder: { fontFamily: fontFamily.monoItalic },
});
