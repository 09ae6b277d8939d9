import type { ReactElement } from 'react';

import type { KeyRole } from '../../api/projectKeys';
import type { Option } from '../OptionSheet';
import { SelectField } from '../SelectField';

export const KEY_LABELS: Record<KeyRole, string> = { public: 'Public key', privileged: 'Secret key' };

const OPTIONS: Option<KeyRole>[] = [
  {
    value: 'public',
    label: KEY_LABELS.public,
    description: 'Acts as a signed-out visitor. Row level security applies.',
  },
  { value: 'privileged', label: KEY_LABELS.privileged, description: 'Acts as your server. Skips row level security.' },
];

export function KeyRoleField({
  value,
  onChange,
}: {
  value: KeyRole;
  onChange: (value: KeyRole) => void;
}): ReactElement {
  return (
    <SelectField
      label="Key"
      options={OPTIONS}
      value={value}
      onChange={onChange}
      borderColor={value === 'privileged' ? 'warning' : undefined}
    />
  );
}
