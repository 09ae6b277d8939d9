import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import type { HighlightSpan } from '../sql/highlighting';
import { createStyles } from '../theme';

/** Colored runs of text, for use inside a Text or a TextInput. */
export function HighlightedSpans({ spans }: { spans: HighlightSpan[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {spans.map(({ kind, text }, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <NativeText key={index} style={styles[kind]}>
            {text}
          </NativeText>
        ),
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keyword: { color: colors.accent },
  function: { color: colors.syntaxFunction },
  string: { color: colors.syntaxString },
  number: { color: colors.warning },
  comment: { color: colors.onSurfaceMuted },
}));
