import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './Pill';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile isLarge icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="header" isCentered>
          {title}
        </Text>
        <Text variant="detail" color="onSurfaceMuted" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" isCompact {...action} />}
      {children}
    </View>
  );
}

/** `noun` is plural and lower case, such as "tables". */
export function NoMatchState({ noun, onClear }: { noun: string; onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title={`No ${noun} match`}
      message="Try other words, or clear the search."
      action={{ label: 'Clear', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xxl,
    paddingVertical: space.xxxl,
  },
  text: { gap: space.xs },
});
