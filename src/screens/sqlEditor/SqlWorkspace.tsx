import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProject } from '../../hooks/useProject';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { containsSecret } from '../../sql/editor/secretRedaction';
import { size } from '../../theme';
import { EditorPane } from './editor/EditorPane';
import { createContent } from './editor/textEdits';
import { useDraftSaving } from './editor/useDraft';
import { useEditorContent } from './editor/useEditorContent';
import { useFormatting } from './editor/useFormatting';
import { EditorMenu } from './EditorMenu';
import { EditorNotices } from './EditorNotices';
import type { RunMode } from './execution/submission';
import { useSqlRunner } from './execution/useSqlRunner';
import { ExitGuard } from './ExitGuard';
import { HistorySheet } from './library/HistorySheet';
import { SnippetListSheet } from './library/SnippetListSheet';
import { ResultPane } from './results/ResultPane';

type OpenSheet = { type: 'snippets' | 'history' | 'menu' } | { type: 'replace'; sql: string };

export function SqlWorkspace({ initialText }: { initialText: string }): ReactElement {
  const { name, isReadOnly } = useProject();
  const inputRef = useRef<TextInput>(null);
  const editor = useEditorContent(initialText);
  const { text, selection } = editor;
  const { state, write, recordedText } = useSqlRunner();
  const formatting = useFormatting(text, (formattedText) => editor.setContent(createContent(formattedText)));
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  // Text that a snippet or History also has, and that can therefore be replaced without a question.
  const [loadedText, setLoadedText] = useState('');
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  useDraftSaving(text);

  const isEmpty = text.trim() === '';
  const isRecoverable = isEmpty || text === loadedText || text === recordedText;
  const hasSecret = containsSecret(useDebouncedValue(text));
  const hasSelection = selection.start < selection.end;
  const canRun = !isEmpty && !write.isDisabled && state.status !== 'running';
  const isKeyboardOpen = keyboardHeight > 0 && openSheet === null && !write.isPending;
  const errorOffset = state.status === 'failed' && state.text === text ? state.errorOffset : null;
  const runRefusal = state.status === 'failed' && write.error === state.run.error ? null : write.error;
  const unsavedChangesGuard = useUnsavedChangesGuard(hasSecret && !isRecoverable);
  const closeSheet = (): void => setOpenSheet(null);

  function runEditor(mode: RunMode): void {
    Keyboard.dismiss();
    void write.run({ text, selection, mode });
  }

  function replaceText(sql: string): void {
    closeSheet();
    write.clearError();
    setLoadedText(sql);
    editor.setContent(createContent(sql));
  }

  function loadSql(sql: string): void {
    if (isRecoverable || sql === text) replaceText(sql);
    else setOpenSheet({ type: 'replace', sql });
  }

  function showError(offset: number): void {
    inputRef.current?.focus();
    editor.setContent(createContent(text, offset));
  }

  return (
    <Screen
      isFullWidth
      title="SQL editor"
      subtitle={isReadOnly ? `Read-only · ${name}` : name}
      actions={
        <>
          <IconButton icon="bookmark-outline" label="Snippets" onPress={() => setOpenSheet({ type: 'snippets' })} />
          <IconButton icon="time-outline" label="History" onPress={() => setOpenSheet({ type: 'history' })} />
          <IconButton icon="ellipsis-horizontal" label="SQL tools" onPress={() => setOpenSheet({ type: 'menu' })} />
        </>
      }
    >
      <View style={isKeyboardOpen ? [styles.expandedEditor, { marginBottom: keyboardHeight }] : styles.editor}>
        <EditorPane
          editor={editor}
          inputRef={inputRef}
          errorOffset={errorOffset}
          isEdited={!isRecoverable && text !== initialText}
          isKeyboardOpen={isKeyboardOpen}
        >
          {isKeyboardOpen && (
            <IconButton isPlain icon="chevron-down" label="Hide keyboard" onPress={Keyboard.dismiss} />
          )}
          <Button
            isCompact
            icon="play"
            label={hasSelection ? 'Run selection' : 'Run'}
            isDisabled={!canRun}
            isLoading={state.status === 'running'}
            onPress={() => runEditor('run')}
          />
        </EditorPane>
      </View>
      <View style={isKeyboardOpen ? styles.hiddenResults : styles.results}>
        <EditorNotices runRefusal={runRefusal} formatRefusal={formatting.refusal} hasSecret={hasSecret} />
        <ResultPane
          // An earlier result under a refusal would read as the result of the refused SQL.
          state={runRefusal ? { status: 'idle' } : state}
          onLoadSql={loadSql}
          onShowError={errorOffset === null ? undefined : () => showError(errorOffset)}
        />
      </View>

      {openSheet?.type === 'snippets' && <SnippetListSheet editorText={text} onLoad={loadSql} onClose={closeSheet} />}
      {openSheet?.type === 'history' && <HistorySheet onLoad={loadSql} onClose={closeSheet} />}
      {openSheet?.type === 'menu' && (
        <EditorMenu
          isEmpty={isEmpty}
          canRun={canRun}
          onFormat={formatting.formatText}
          onRun={runEditor}
          onClear={() => loadSql('')}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === 'replace' && (
        <Dialog
          title="Discard your SQL?"
          message="Save it as a snippet first if you still need it."
          cancelLabel="Keep editing"
          onCancel={closeSheet}
          action={{ label: 'Discard', variant: 'destructive', onPress: () => replaceText(openSheet.sql) }}
        />
      )}
      <ExitGuard state={state} />
      {unsavedChangesGuard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editor: { height: '32%', minHeight: 3 * size.touchTarget },
  expandedEditor: { flex: 1 },
  results: { flex: 1, overflow: 'hidden' },
  hiddenResults: { display: 'none' },
});
