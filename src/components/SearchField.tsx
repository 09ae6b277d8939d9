import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { FieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Placeholder and accessibility label, such as "Search tables". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  /** A control beside the field, such as a schema picker. */
  accessory?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
  accessory,
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <FieldBox style={styles.box}>
        <Icon name="search" size="inline" color="onSurfaceMuted" />
        <Input
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          autoFocus={autoFocus}
          returnKeyType="search"
        />
        {value !== '' && (
          <IconButton isPlain icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
        )}
      </FieldBox>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, gap: space.sm },
});
