import type { Completion } from '../../../sql/editor/completion';
import type { TextRange } from '../../../sql/editor/statementSplitting';

export interface EditorContent {
  text: string;
  selection: TextRange;
}

export interface EditorKey {
  label: string;
  accessibilityLabel: string;
  opening: string;
  /** A key with a closing text encloses the selection. */
  closing?: string;
}

export const EDITOR_KEYS: EditorKey[] = [
  { label: '*', accessibilityLabel: 'Asterisk', opening: '*' },
  { label: ',', accessibilityLabel: 'Comma', opening: ',' },
  { label: '( )', accessibilityLabel: 'Parentheses', opening: '(', closing: ')' },
  { label: "' '", accessibilityLabel: 'Single quotes', opening: "'", closing: "'" },
  { label: '=', accessibilityLabel: 'Equals', opening: '=' },
  { label: 'limit', accessibilityLabel: 'limit', opening: 'limit ' },
  { label: '_', accessibilityLabel: 'Underscore', opening: '_' },
  { label: '.', accessibilityLabel: 'Dot', opening: '.' },
  { label: ';', accessibilityLabel: 'Semicolon', opening: ';' },
  { label: '>', accessibilityLabel: 'Greater than', opening: '>' },
  { label: '<', accessibilityLabel: 'Less than', opening: '<' },
  { label: '" "', accessibilityLabel: 'Double quotes', opening: '"', closing: '"' },
  { label: '%', accessibilityLabel: 'Percent', opening: '%' },
  { label: '::', accessibilityLabel: 'Cast', opening: '::' },
  { label: '->>', accessibilityLabel: 'JSON field', opening: '->>' },
  { label: '--', accessibilityLabel: 'Comment', opening: '-- ' },
];

export function createContent(text: string, cursorOffset = text.length): EditorContent {
  return { text, selection: { start: cursorOffset, end: cursorOffset } };
}

/** Leaves the cursor between `opening` and `closing`. */
function replaceRange(text: string, { start, end }: TextRange, opening: string, closing = ''): EditorContent {
  return createContent(text.slice(0, start) + opening + closing + text.slice(end), start + opening.length);
}

export function applyKey({ text, selection }: EditorContent, { opening, closing }: EditorKey): EditorContent {
  const selectedText = text.slice(selection.start, selection.end);
  if (closing !== undefined && selectedText !== '')
    return replaceRange(text, selection, opening + selectedText + closing);

  const needsSpace = /^\w\w/.test(opening) && /\S/.test(text.charAt(selection.start - 1));
  return replaceRange(text, selection, needsSpace ? ` ${opening}` : opening, closing);
}

export function applyCompletion(text: string, completion: Completion): EditorContent {
  const needsSpace = completion.kind === 'keyword' && text.charAt(completion.end) !== ' ';
  return replaceRange(text, completion, needsSpace ? `${completion.text} ` : completion.text);
}
