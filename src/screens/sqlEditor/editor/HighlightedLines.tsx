import { memo, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { HighlightedSpans } from '../../../components/HighlightedSpans';
import { highlightLines, type HighlightedLine } from '../../../sql/editor/lineHighlighting';
import type { Token } from '../../../sql/tokenizer';
import { createStyles, getTint } from '../../../theme';

function areLinesEqual(previous: HighlightedLine, next: HighlightedLine): boolean {
  return (
    previous.errorSpanIndex === next.errorSpanIndex &&
    previous.spans.length === next.spans.length &&
    previous.spans.every(({ kind, text }, index) => kind === next.spans[index]?.kind && text === next.spans[index].text)
  );
}

// Each keystroke produces new span objects, so React Compiler's comparison by identity would re-render every line.
const Line = memo(function Line({ spans, errorSpanIndex }: HighlightedLine): ReactElement {
  const styles = useStyles();
  if (errorSpanIndex === -1) return <HighlightedSpans spans={spans} />;
  return (
    <>
      <HighlightedSpans spans={spans.slice(0, errorSpanIndex)} />
      <NativeText testID="sql-error-mark" style={styles.error}>
        {spans[errorSpanIndex]?.text}
      </NativeText>
      <HighlightedSpans spans={spans.slice(errorSpanIndex + 1)} />
    </>
  );
}, areLinesEqual);

/** The colored text of the editor, for use inside a Text. The token at `errorOffset` is underlined. */
export function HighlightedLines({
  tokens,
  errorOffset,
}: {
  tokens: Token[];
  errorOffset: number | null;
}): ReactElement {
  return (
    <>
      {highlightLines(tokens, errorOffset).map((line, index) => (
        <Line key={index} {...line} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  error: {
    color: colors.onSurface,
    textDecorationColor: colors.error,
    backgroundColor: getTint(colors.error),
    textDecorationLine: 'underline',
  },
}));
