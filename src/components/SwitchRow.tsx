import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'isTitleMono' | 'metadata' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          color={colors.success}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.outline, true: colors.success }}
        />
      }
    />
  );
}
