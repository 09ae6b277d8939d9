import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { radius, space } from '../../theme';

const ROW_WIDTHS = ['45%', '90%', '70%', '80%'] as const;

export function DiagramSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.page}>
      {(['flex-start', 'flex-end', 'flex-start'] as const).map((alignSelf, index) => (
        <Card key={index} style={[styles.card, { alignSelf }]}>
          <SkeletonBlock width="60%" height={space.lg} />
          {ROW_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} height={space.sm} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', gap: space.lg, padding: space.lg },
  card: { width: '45%', gap: space.lg, padding: space.md, borderRadius: radius.code },
});
