import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedSpans } from '../../components/HighlightedSpans';
import { Icon } from '../../components/Icon';
import { Pill, type PillProps } from '../../components/Pill';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { highlightSql } from '../../sql/highlighting';
import { size, space } from '../../theme';

const MAX_PREVIEW_LENGTH = 300;

interface StatementRowProps {
  sql: string;
  metadata: string;
  pill: PillProps;
  onPress: () => void;
}

export function StatementRow({ sql, metadata, pill, onPress }: StatementRowProps): ReactElement {
  // Lines are joined after highlighting, because a line break ends a `--` comment.
  const spans = highlightSql(sql.trim().slice(0, MAX_PREVIEW_LENGTH)).map((span) => ({
    ...span,
    text: span.text.replace(/\s+/g, ' '),
  }));

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <Text variant="monoSmall" numberOfLines={2}>
          <HighlightedSpans spans={spans} />
        </Text>
        <View style={styles.facts}>
          <Pill {...pill} />
          <Text variant="monoSmall" color="onSurfaceMuted" numberOfLines={1} style={styles.content}>
            {metadata}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size="inline" color="onSurfaceMuted" />
    </Touchable>
  );
}

export function StatementRowSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.row}>
      <View style={styles.content}>
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="40%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.listRow, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  content: { flex: 1, gap: space.xs + space.xxs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
