import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Pill';
import { Text } from './Text';

const MAX_DETAIL_LINE_COUNT = 8;

export interface BannerProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  message?: string;
  /** The platform's own message and code. */
  detail?: string;
  action?: ButtonProps;
}

/** A notice at the location that it concerns, with at most one action. */
export function Banner({ icon, title, tone = 'warning', message, detail, action }: BannerProps): ReactElement {
  return (
    <Card role="alert" style={styles.banner}>
      <Icon name={icon} color={tone === 'neutral' ? 'onSurfaceMuted' : tone} />
      <View style={styles.text}>
        <Text variant="labelStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="label" color="onSurfaceMuted">
            {message}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="monoSmall" color="onSurfaceMuted" selectable numberOfLines={MAX_DETAIL_LINE_COUNT}>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  text: { flex: 1, paddingVertical: space.xs + space.xxs },
});
