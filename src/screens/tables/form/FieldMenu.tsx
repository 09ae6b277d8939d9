import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { useServices } from '../../../services/ServicesContext';
import type { Column } from '../../../sql/rows/tableDefinition';
import { createFieldDraft, isEdited, type FieldDraft } from './rowDraft';

interface FieldMenuProps {
  column: Column;
  draft: FieldDraft;
  isNewRow: boolean;
  onChange: (draft: FieldDraft) => void;
  onClose: () => void;
}

export function FieldMenu({ column, draft, isNewRow, onChange, onClose }: FieldMenuProps): ReactElement {
  const { clipboard, hashing } = useServices();
  const { kind, isArray, isNullable, defaultExpression } = column;
  const setText = (text: string): void => onChange({ ...draft, mode: 'text', text });
  const hasText = draft.mode === 'text' && draft.text !== '';
  const isText = kind === 'text' && !isArray;

  const actions: (SheetAction | false)[] = [
    isNullable &&
      draft.mode !== 'null' && {
        icon: 'ban-outline',
        title: 'Set to NULL',
        onPress: () => onChange({ ...draft, mode: 'null' }),
      },
    (isNewRow || defaultExpression !== null) && {
      icon: 'sparkles-outline',
      title: 'Set to DEFAULT',
      metadata: defaultExpression ?? undefined,
      onPress: () => onChange({ ...draft, mode: 'default' }),
    },
    isText && { icon: 'remove-outline', title: 'Set to empty text', onPress: () => setText('') },
    isArray && { icon: 'remove-outline', title: 'Set to an empty list', onPress: () => setText('{}') },
    isText &&
      hasText && { icon: 'return-down-back-outline', title: 'Add a line', onPress: () => setText(`${draft.text}\n`) },
    kind === 'uuid' &&
      !isArray && { icon: 'shuffle-outline', title: 'Generate a UUID', onPress: () => setText(hashing.createUuid()) },
    hasText && { icon: 'copy-outline', title: 'Copy value', onPress: () => void clipboard.writeText(draft.text) },
    !isNewRow &&
      isEdited(draft) && {
        icon: 'arrow-undo-outline',
        title: 'Revert this field',
        onPress: () => onChange(createFieldDraft(draft.cell)),
      },
  ];

  return (
    <ActionSheet
      title={column.name}
      subtitle={column.typeLabel}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
