import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '../format/counts';
import type { JsonLine } from '../format/jsonOutline';
import { iconSize, size, space, typography, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PREVIEW_LENGTH = 400;
// Native text layout blocks the UI thread for a time that grows with the character count.
const MAX_EXPANDED_LENGTH = 50_000;
// Deeper indentation would leave no width for the text on a small phone.
const MAX_INDENT_DEPTH = 10;
const VERTICAL_HIT_SLOP = (size.touchTarget - size.chip) / 2;

function getValueColor(value: string): ColorName {
  if (value.startsWith('"')) return 'syntaxString';
  if (/^-?\d/.test(value)) return 'warning';
  return /^[tfn]/.test(value) ? 'accent' : 'onSurfaceMuted';
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

interface JsonViewerLineProps {
  line: JsonLine;
  isCollapsed: boolean;
  onToggle: (index: number) => void;
}

export function JsonViewerLine({ line, isCollapsed, onToggle }: JsonViewerLineProps): ReactElement {
  const { index, depth, key, value, hasComma, childCount } = line;
  const [isValueExpanded, setIsValueExpanded] = useState(false);
  const maxValueLength = isValueExpanded ? MAX_EXPANDED_LENGTH : PREVIEW_LENGTH;
  const isLongValue = value.length > PREVIEW_LENGTH;
  const isToggle = childCount !== null || isLongValue;
  const indentStyle = { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * space.md };

  let summary = '';
  if (childCount !== null && isCollapsed) summary = formatQuantity(childCount, value.startsWith('[') ? 'item' : 'key');
  if (value.length > maxValueLength) summary = formatQuantity(value.length - maxValueLength, 'more character');

  const text = (
    <Text variant="monoCode" color="onSurfaceMuted" selectable={!isToggle} style={styles.text}>
      {key !== null && <Text variant="monoCode">{truncateText(key, PREVIEW_LENGTH)}: </Text>}
      <Text variant="monoCode" color={getValueColor(value)}>
        {truncateText(value, maxValueLength)}
      </Text>
      {hasComma && ','}
      {summary !== '' && ` ${summary}`}
    </Text>
  );
  if (!isToggle) return <View style={[styles.leaf, indentStyle]}>{text}</View>;

  const isExpanded = isLongValue ? isValueExpanded : !isCollapsed;
  return (
    <Touchable
      aria-expanded={isExpanded}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => (isLongValue ? setIsValueExpanded(!isValueExpanded) : onToggle(index))}
      style={[styles.toggle, indentStyle]}
    >
      <View style={styles.chevron}>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size="small" color="onSurfaceMuted" />
      </View>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leaf: { flexDirection: 'row', marginLeft: iconSize.inline },
  toggle: { flexDirection: 'row', paddingVertical: (size.chip - typography.monoCode.lineHeight) / 2 },
  chevron: { width: iconSize.inline, height: typography.monoCode.lineHeight, justifyContent: 'center' },
  text: { flex: 1 },
});
