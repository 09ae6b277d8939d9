import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipField } from '../../components/ChipField';
import { BAN_DURATIONS, createBanCommand, type BanDuration } from './userCommands';
import { UserCommandSheet, type UserCommandSheetProps } from './UserCommandSheet';

export function BanSheet(props: Omit<UserCommandSheetProps, 'command'>): ReactElement {
  const [selectedDuration, setSelectedDuration] = useState<BanDuration>(BAN_DURATIONS[1]);
  return (
    <UserCommandSheet {...props} command={createBanCommand(props.user.id, selectedDuration)}>
      <ChipField label="How long">
        {BAN_DURATIONS.map((duration) => (
          <Chip
            key={duration.label}
            label={duration.label}
            isSelected={duration === selectedDuration}
            onPress={() => setSelectedDuration(duration)}
          />
        ))}
      </ChipField>
    </UserCommandSheet>
  );
}
