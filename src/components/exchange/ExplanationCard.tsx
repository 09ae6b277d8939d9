import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { CodeBox } from '../CodeBox';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** What a response means, and what to do about it. */
export interface Explanation {
  title: string;
  message: string;
  /** A statement that would remove the cause. */
  sql?: string;
  action?: { label: string; onPress: () => void };
}

export function ExplanationCard({ title, message, sql, action }: Explanation): ReactElement {
  return (
    <Card isPadded role="alert" style={action && styles.cardWithAction}>
      <View style={styles.title}>
        <Icon name="information-circle-outline" color="warning" />
        <Text variant="detailStrong" style={styles.titleText}>
          {title}
        </Text>
      </View>
      <Text variant="detail" color="onSurfaceMuted">
        {message}
      </Text>
      {sql !== undefined && <CodeBox code={sql} copyLabel="Copy SQL" />}
      {action && <Button isCompact variant="secondary" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithAction: { paddingBottom: space.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titleText: { flex: 1 },
  action: { alignSelf: 'flex-start' },
});
