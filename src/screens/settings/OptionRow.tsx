import { useState, type ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type Option } from '../../components/OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Not called when the current option is chosen again. */
  onChange: (value: Value) => void;
}

/** A setting that shows its current option and opens the list of options. */
export function OptionRow<Value extends string | number>({
  icon,
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(nextValue) => nextValue === value || onChange(nextValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
