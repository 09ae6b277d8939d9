import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { useProject } from '../../hooks/useProject';
import type { RunMode } from './execution/submission';

interface EditorMenuProps {
  isEmpty: boolean;
  canRun: boolean;
  onFormat: () => void;
  onRun: (mode: RunMode) => void;
  onClear: () => void;
  onClose: () => void;
}

export function EditorMenu({ isEmpty, canRun, onFormat, onRun, onClear, onClose }: EditorMenuProps): ReactElement {
  const { name } = useProject();
  return (
    <ActionSheet
      title="SQL tools"
      subtitle={name}
      onClose={onClose}
      actions={[
        { icon: 'color-wand-outline', title: 'Format', isDisabled: isEmpty, onPress: onFormat },
        {
          icon: 'git-branch-outline',
          title: 'Explain',
          description: 'Shows the plan without running the statement.',
          isDisabled: !canRun,
          onPress: () => onRun('explain'),
        },
        {
          icon: 'speedometer-outline',
          title: 'Explain analyze',
          description: 'Runs the statement, changes included, and times each step.',
          isDisabled: !canRun,
          onPress: () => onRun('analyze'),
        },
        { icon: 'backspace-outline', title: 'Clear editor', isDisabled: isEmpty, onPress: onClear },
      ]}
    />
  );
}
