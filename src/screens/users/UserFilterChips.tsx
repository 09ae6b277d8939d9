import { useState, type ReactElement } from 'react';

import { fetchProviderUsage } from '../../api/users';
import { Chip, ChipRow } from '../../components/Chip';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { formatQuantity } from '../../format/counts';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import type { UserFilter, UserStatus } from '../../sql/users/userListQuery';

export type ChipFilter = Pick<UserFilter, 'status' | 'provider'>;

const STATUS_CHIPS: { status?: UserStatus; label: string }[] = [
  { label: 'All' },
  { status: 'unconfirmed', label: 'Unconfirmed' },
  { status: 'banned', label: 'Banned' },
  { status: 'anonymous', label: 'Anonymous' },
];

interface UserFilterChipsProps {
  value: ChipFilter;
  onChange: (value: ChipFilter) => void;
}

export function UserFilterChips({ value, onChange }: UserFilterChipsProps): ReactElement {
  const [isProviderSheetOpen, setIsProviderSheetOpen] = useState(false);

  function selectProvider(provider: string | undefined): void {
    setIsProviderSheetOpen(false);
    onChange({ ...value, provider });
  }

  return (
    <>
      <ChipRow>
        {STATUS_CHIPS.map(({ status, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={status === value.status}
            onPress={() => onChange({ ...value, status })}
          />
        ))}
        <Chip
          label={value.provider ?? 'Provider'}
          accessibilityLabel={`Provider: ${value.provider ?? 'any'}`}
          trailingIcon="chevron-down"
          isSelected={value.provider !== undefined}
          onPress={() => setIsProviderSheetOpen(true)}
        />
      </ChipRow>
      {isProviderSheetOpen && (
        <Sheet title="Signed up with" onClose={() => setIsProviderSheetOpen(false)}>
          <ProviderOptions value={value.provider} onChange={selectProvider} />
        </Sheet>
      )}
    </>
  );
}

interface ProviderOptionsProps {
  value: string | undefined;
  onChange: (provider: string | undefined) => void;
}

function ProviderOptions({ value, onChange }: ProviderOptionsProps): ReactElement {
  const usageQuery = useProjectQuery(['users', 'providers'], fetchProviderUsage);
  return (
    <QueryView query={usageQuery}>
      {(usage) => (
        <Group>
          <ListRow title="Any provider" isChecked={value === undefined} onPress={() => onChange(undefined)} />
          {usage.map(({ provider, userCount }) => (
            <ListRow
              key={provider}
              isTitleMono
              title={provider}
              metadata={formatQuantity(userCount, 'user')}
              isChecked={provider === value}
              onPress={() => onChange(provider)}
            />
          ))}
        </Group>
      )}
    </QueryView>
  );
}
