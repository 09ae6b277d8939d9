import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  /** Sets the title in the mono face, for database and file names. */
  isTitleMono?: boolean;
  /** One line of machine facts, in the mono face. */
  metadata?: string;
  /** A sentence, in the UI face. It wraps. */
  description?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row a radio option with a check mark. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  isTitleMono,
  metadata,
  description,
  icon,
  leading,
  trailing,
  onPress,
  onLongPress,
  hasChevron,
  isDestructive,
  isDisabled,
  isChecked,
}: ListRowProps): ReactElement {
  const isOption = isChecked !== undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'neutral'} />)}
      <View style={styles.text}>
        <Text
          variant={isTitleMono ? 'monoName' : 'body'}
          color={isDestructive ? 'error' : 'onSurface'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {metadata !== undefined && (
          <Text variant="monoSmall" color="onSurfaceMuted" numberOfLines={1}>
            {metadata}
          </Text>
        )}
        {description !== undefined && (
          <Text variant="label" color="onSurfaceMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {isChecked && <Icon name="checkmark" color="accent" />}
      {(hasChevron ?? (onPress !== undefined && !isOption)) && (
        <Icon name="chevron-forward" size="inline" color="onSurfaceMuted" />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
