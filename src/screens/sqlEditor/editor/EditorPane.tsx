import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { z } from 'zod';

import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { useServices } from '../../../services/ServicesContext';
import { getCompletions } from '../../../sql/editor/completion';
import { buildCompletionCatalogQuery } from '../../../sql/editor/completionCatalogQuery';
import { tokenizeSql } from '../../../sql/tokenizer';
import { createStyles, radius, size, space } from '../../../theme';
import { KeyButton, KeyRow } from './KeyRow';
import { SqlInput } from './SqlInput';
import { applyCompletion, applyKey, EDITOR_KEYS, type EditorContent } from './textEdits';
import type { Editor } from './useEditorContent';

// Native text layout blocks the UI thread for a time that grows with the character and span counts.
const MAX_HIGHLIGHTED_LENGTH = 20_000;
const COMPLETION_ICONS = {
  keyword: undefined,
  schema: 'folder-outline',
  table: 'grid-outline',
  column: undefined,
} as const;

const catalogTableSchema = z.object({
  schemaName: z.string(),
  tableName: z.string(),
  columnNames: z.array(z.string()),
});

interface EditorPaneProps {
  editor: Editor;
  inputRef: RefObject<TextInput | null>;
  errorOffset: number | null;
  /** False while the text is as it was loaded or run, when completions would only take space. */
  isEdited: boolean;
  isKeyboardOpen: boolean;
  /** The controls at the end of the key row. */
  children: ReactNode;
}

/** The input with its completions, above the key row. */
export function EditorPane({
  editor,
  inputRef,
  errorOffset,
  isEdited,
  isKeyboardOpen,
  children,
}: EditorPaneProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  // Without the catalog, as when offline, keywords are still completed.
  const { data: tables } = useProjectQuery(['catalog', 'completion'], (client, signal) =>
    client.readSql(buildCompletionCatalogQuery(), catalogTableSchema, { signal }),
  );

  const { text, selection } = editor;
  const tokens = text.length <= MAX_HIGHLIGHTED_LENGTH ? tokenizeSql(text) : null;
  const completions =
    tokens && isEdited && selection.start === selection.end ? getCompletions(tokens, selection.end, tables ?? []) : [];

  function applyEdit(content: EditorContent): void {
    haptics.play('selection');
    inputRef.current?.focus();
    editor.setContent(content);
  }

  return (
    <View style={styles.pane}>
      <View style={[styles.box, isFocused && styles.focusedBox]}>
        <SqlInput
          ref={inputRef}
          editor={editor}
          tokens={tokens}
          errorOffset={errorOffset}
          onFocusChange={setIsFocused}
        />
        {/* While typing, the row keeps its space, so that it never appears over the cursor. */}
        {(isKeyboardOpen || completions.length > 0) && (
          <View style={styles.completions}>
            <KeyRow>
              {completions.map((completion) => (
                <KeyButton
                  key={completion.text}
                  label={completion.text}
                  accessibilityLabel={`Insert ${completion.kind} ${completion.text}`}
                  icon={COMPLETION_ICONS[completion.kind]}
                  color={completion.kind === 'keyword' ? 'accent' : 'onSurface'}
                  onPress={() => applyEdit(applyCompletion(text, completion))}
                />
              ))}
            </KeyRow>
          </View>
        )}
      </View>
      <View style={styles.keys}>
        <KeyRow>
          {EDITOR_KEYS.map((key) => (
            <KeyButton
              key={key.label}
              label={key.label}
              accessibilityLabel={`Insert ${key.accessibilityLabel}`}
              onPress={() => applyEdit(applyKey(editor, key))}
            />
          ))}
        </KeyRow>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  box: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.code,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.codeSurface,
  },
  focusedBox: { borderColor: colors.accent },
  completions: { minHeight: size.touchTarget, flexDirection: 'row', paddingLeft: space.sm },
  keys: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
