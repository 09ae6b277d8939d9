import type { ReactElement } from 'react';

import { Group } from './Group';
import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends ListRowProps {
  icon: IconName;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Group hasIcons>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            hasChevron={false}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
