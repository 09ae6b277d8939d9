import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { size, space, typography, useTheme } from '../theme';

export interface InputProps extends TextInputProps {
  /** Mono face without smart punctuation: for SQL, JSON, identifiers, values and tokens. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
}

// The iOS ASCII keyboard does not substitute curly quotes or dashes; React Native has no prop for those traits.
const CODE_KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', default: 'default' } as const);

/** A bare, themed text input. It never corrects or capitalizes what is typed. */
export function Input({ isCode, multiline, editable, style, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...fontStyle } = isCode ? typography.monoInput : typography.body;

  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      keyboardType={isCode ? CODE_KEYBOARD_TYPE : 'default'}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.onSurfaceMuted}
      selectionColor={colors.accent}
      {...props}
      multiline={multiline}
      editable={editable}
      style={[
        styles.input,
        fontStyle,
        { color: editable === false ? colors.onSurfaceMuted : colors.onSurface },
        // A line height shifts single-line text off center on iOS.
        multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field,
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.field, paddingVertical: space.md, textAlignVertical: 'top' },
});
