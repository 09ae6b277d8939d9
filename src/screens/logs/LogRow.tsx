import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import type { LogEntry } from '../../api/logs';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, getTint, MAX_COMPACT_FONT_SCALE, size, space } from '../../theme';
import { formatClockTime, getRowText, LEVEL_COLORS, LEVEL_LABELS, splitByMatches } from './logText';

/** Padding to these lengths aligns the columns at any font scale, since the face is monospaced. */
const METHOD_LENGTH = 'PATCH'.length;
const SEVERITY_LENGTH = 'ERROR'.length;

interface LogRowProps {
  entry: LogEntry;
  searchText: string;
  onPress: (entry: LogEntry) => void;
}

export const LogRow = memo(function LogRow({ entry, searchText, onPress }: LogRowProps): ReactElement {
  const styles = useStyles();
  const { level, status, method } = entry;
  const isRequest = status !== '';
  const time = formatClockTime(entry.timestampMs);
  const severity = entry.severity.replace('WARNING', 'WARN') || LEVEL_LABELS[level].toUpperCase();
  const text = getRowText(entry, searchText);
  const textProps = { variant: 'monoSmall', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

  const highlightMatches = (value: string): (string | ReactElement)[] =>
    splitByMatches(value, searchText).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <NativeText key={index} style={styles.match}>
          {part}
        </NativeText>
      ),
    );

  return (
    <Touchable
      aria-label={`${time} ${isRequest ? `${status} ${method}` : severity} ${text}`}
      onPress={() => onPress(entry)}
      style={[styles.row, level === 'error' && styles.errorRow]}
    >
      <Text {...textProps} color="onSurfaceMuted">
        {time}
      </Text>
      <Text {...textProps} color={isRequest && level === 'info' ? 'success' : LEVEL_COLORS[level]}>
        {highlightMatches(isRequest ? status : severity.padEnd(SEVERITY_LENGTH, '\u00A0'))}
      </Text>
      {isRequest && (
        <Text {...textProps} color="onSurfaceVariant">
          {highlightMatches(method.padEnd(METHOD_LENGTH, '\u00A0'))}
        </Text>
      )}
      <Text {...textProps} numberOfLines={isRequest ? 1 : 2} style={styles.text}>
        {highlightMatches(text)}
      </Text>
    </Touchable>
  );
});

export function GapRow(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.gapRow]}>
      <Icon name="ellipsis-vertical" size="inline" color="warning" />
      <Text variant="label" color="warning" style={styles.text}>
        Some entries are missing here. Look back with a search or a level to find them.
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + space.xxs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
  },
  errorRow: { backgroundColor: getTint(colors.error) },
  gapRow: { backgroundColor: colors.surface },
  text: { flex: 1 },
  match: { color: colors.onPrimary, backgroundColor: colors.accent },
}));
