import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../format/counts';
import { highlightSql } from '../sql/highlighting';
import { createStyles, radius, space } from '../theme';
import { CopyButton } from './CopyButton';
import { HighlightedSpans } from './HighlightedSpans';
import { Text } from './Text';

// Native text layout blocks the UI thread for a time that grows with the character and span counts.
const MAX_HIGHLIGHTED_LENGTH = 20_000;
const MAX_DISPLAYED_LENGTH = 100_000;

interface CodeBoxProps {
  code: string;
  language?: 'sql' | 'text';
  /** Adds a copy button with this accessibility label. It copies all of `code`. */
  copyLabel?: string;
}

export function CodeBox({ code, language = 'sql', copyLabel }: CodeBoxProps): ReactElement {
  const styles = useStyles();
  const isHighlighted = language === 'sql' && code.length <= MAX_HIGHLIGHTED_LENGTH;

  return (
    <View style={styles.box}>
      <View style={styles.code}>
        <Text variant="monoCode" selectable>
          {isHighlighted ? <HighlightedSpans spans={highlightSql(code)} /> : code.slice(0, MAX_DISPLAYED_LENGTH)}
        </Text>
        {code.length > MAX_DISPLAYED_LENGTH && (
          <Text variant="label" color="warning">
            Showing the first {formatCount(MAX_DISPLAYED_LENGTH)} of {formatCount(code.length)} characters.
          </Text>
        )}
      </View>
      {copyLabel !== undefined && <CopyButton label={copyLabel} text={code} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    borderRadius: radius.code,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.codeSurface,
  },
  code: { flex: 1, gap: space.sm, padding: space.md },
}));
