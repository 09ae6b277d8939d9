import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import type { Token } from '../../../sql/tokenizer';
import { createStyles, space, typography, useTheme } from '../../../theme';
import { HighlightedLines } from './HighlightedLines';
import type { Editor } from './useEditorContent';

const SELECTION_ALPHA = '55';

interface SqlInputProps {
  ref: Ref<TextInput>;
  editor: Editor;
  /** Null turns highlighting off, and the input then draws and scrolls its own text. */
  tokens: Token[] | null;
  errorOffset: number | null;
  onFocusChange: (isFocused: boolean) => void;
}

/**
 * A native input with invisible text, under highlighted text of the same metrics. The highlighted text sets the height
 * and one scroll view moves both. Typing never restyles the input's own text, which would disturb the keyboard's state.
 */
export function SqlInput({ ref, editor, tokens, errorOffset, onFocusChange }: SqlInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      scrollEnabled={tokens !== null}
      contentContainerStyle={styles.content}
    >
      <Input
        ref={ref}
        isCode
        multiline
        aria-label="SQL"
        placeholder="select * from …"
        value={editor.text}
        selection={editor.isSelectionRequested ? editor.selection : undefined}
        onChangeText={editor.handleChangeText}
        onSelectionChange={({ nativeEvent }) => editor.handleSelectionChange(nativeEvent.selection)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        scrollEnabled={tokens === null}
        textBreakStrategy="simple"
        disableFullscreenUI
        // Android fills the selection with this exact color, where iOS derives a translucent one.
        selectionColor={Platform.select({ android: `${colors.accent}${SELECTION_ALPHA}`, default: colors.accent })}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        style={[StyleSheet.absoluteFill, styles.metrics, tokens !== null && styles.invisibleText]}
      />
      {tokens !== null && (
        <View aria-hidden style={styles.highlighting}>
          <Text testID="sql-highlighting" variant="monoCode" textBreakStrategy="simple" style={styles.metrics}>
            <HighlightedLines tokens={tokens} errorOffset={errorOffset} />
            {/* A spare line keeps the input taller than its text, so that it never scrolls by itself. */}
            {'\n '}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  metrics: {
    ...typography.monoCode,
    minHeight: 0,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: space.md,
  },
  // Android takes `transparent` for an unset color. Where the caret follows the text color, caretColor restores it.
  invisibleText: { color: `${colors.onSurface}00`, caretColor: colors.accent },
  highlighting: { pointerEvents: 'none' },
}));
