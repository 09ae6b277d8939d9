import { useState } from 'react';

import type { TextRange } from '../../../sql/editor/statementSplitting';
import { createContent, type EditorContent } from './textEdits';

interface EditorState extends EditorContent {
  /** True from an edit made by the app until the input reports a change. Only then is the native cursor controlled. */
  isSelectionRequested: boolean;
}

export interface Editor extends EditorState {
  setContent: (content: EditorContent) => void;
  handleChangeText: (text: string) => void;
  handleSelectionChange: (selection: TextRange) => void;
}

export function useEditorContent(initialText: string): Editor {
  const [state, setState] = useState<EditorState>({ ...createContent(initialText), isSelectionRequested: false });

  return {
    ...state,
    setContent: (content) => setState({ ...content, isSelectionRequested: true }),
    // The selection event comes separately. Until then, the replaced range must not count as a selection to run.
    handleChangeText: (text) =>
      setState(({ selection }) => ({
        ...createContent(text, Math.min(selection.end, text.length)),
        isSelectionRequested: false,
      })),
    // Android reports a selection that was extended backwards with `start` after `end`.
    handleSelectionChange: ({ start, end }) =>
      setState(({ text }) => ({
        text,
        selection: { start: Math.min(start, end), end: Math.max(start, end) },
        isSelectionRequested: false,
      })),
  };
}
