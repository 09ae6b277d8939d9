import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '../format/counts';
import { buildJsonOutline, listVisibleLines, type JsonOutline } from '../format/jsonOutline';
import { createStyles, radius, space } from '../theme';
import { Button } from './Button';
import { CodeBox } from './CodeBox';
import { CopyButton } from './CopyButton';
import { JsonViewerLine } from './JsonViewerLine';
import { Text } from './Text';

// The viewer sits inside its screen's scroll view, so it cannot be a virtualized list.
const PAGE_LINE_COUNT = 150;
const MAX_LINE_COUNT = 10 * PAGE_LINE_COUNT;

/** Shows JSON as a collapsible tree, and any other `text` as it is. The copy button copies all of `text`. */
export function JsonViewer({ text }: { text: string }): ReactElement {
  const outline = buildJsonOutline(text);
  if (!outline) return <CodeBox code={text} language="text" copyLabel="Copy text" />;
  return <JsonTree key={text} text={text} outline={outline} />;
}

function JsonTree({ text, outline }: { text: string; outline: JsonOutline }): ReactElement {
  const styles = useStyles();
  const [collapsedIndexes, setCollapsedIndexes] = useState<ReadonlySet<number>>(new Set());
  const [lineLimit, setLineLimit] = useState(PAGE_LINE_COUNT);
  const { visibleLines, hasMore } = listVisibleLines(outline, collapsedIndexes, lineLimit);
  const hasCollapsedLines = collapsedIndexes.size > 0;

  function toggleLine(index: number): void {
    const nextIndexes = new Set(collapsedIndexes);
    if (!nextIndexes.delete(index)) nextIndexes.add(index);
    setCollapsedIndexes(nextIndexes);
  }

  function toggleAllLines(): void {
    const nestedIndexes = [...outline.containers.keys()].slice(1);
    setCollapsedIndexes(new Set(hasCollapsedLines ? [] : nestedIndexes));
  }

  return (
    <View style={styles.box}>
      <View style={styles.toolbar}>
        <Text variant="label" color="onSurfaceMuted" style={styles.summary}>
          {formatQuantity(outline.lines.length, 'line')}
        </Text>
        {outline.containers.size > 1 && (
          <Button
            isCompact
            variant="link"
            label={hasCollapsedLines ? 'Expand all' : 'Collapse all'}
            onPress={toggleAllLines}
          />
        )}
        <CopyButton label="Copy JSON" text={text} />
      </View>
      <View style={styles.lines}>
        {visibleLines.map((line) => (
          <JsonViewerLine
            key={line.index}
            line={line}
            isCollapsed={collapsedIndexes.has(line.index)}
            onToggle={toggleLine}
          />
        ))}
        {hasMore && lineLimit < MAX_LINE_COUNT && (
          <Button
            isCompact
            variant="link"
            label="Show more"
            onPress={() => setLineLimit(lineLimit + PAGE_LINE_COUNT)}
          />
        )}
        {hasMore && lineLimit >= MAX_LINE_COUNT && (
          <Text variant="label" color="warning">
            Collapse some lines or copy the JSON to see the rest.
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    borderRadius: radius.code,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.codeSurface,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outlineVariant,
  },
  summary: { flex: 1 },
  lines: { padding: space.sm },
}));
