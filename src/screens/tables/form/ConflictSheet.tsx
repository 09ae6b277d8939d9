import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowConflictError } from '../../../api/rowWrites';
import { ButtonRow } from '../../../components/ButtonRow';
import { Group } from '../../../components/Group';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { isPreview } from '../../../sql/rows/cells';
import { size, space } from '../../../theme';
import { formatValue } from './fieldText';

const MAX_VALUE_LENGTH = 2000;

interface ConflictSheetProps {
  subject: string;
  conflict: RowConflictError;
  onResolve: (acceptedNames: string[]) => void;
  onClose: () => void;
}

export function ConflictSheet({ subject, conflict, onResolve, onClose }: ConflictSheetProps): ReactElement {
  const { conflictingChanges, changes, currentRow } = conflict;
  // The other person's values are preselected, so that overwriting one is a deliberate choice.
  const [acceptedNames, setAcceptedNames] = useState(conflictingChanges.map(({ column }) => column.name));
  const hasChangesToSave = acceptedNames.length < changes.length;

  return (
    <Sheet
      title="Changed by someone else"
      subtitle={subject}
      icon="git-compare-outline"
      tone="warning"
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={{ label: 'Cancel', onPress: onClose }}
          primary={{
            label: hasChangesToSave ? 'Save my choice' : 'Keep theirs',
            onPress: () => onResolve(acceptedNames),
          }}
        />
      }
    >
      <Text variant="detail" color="onSurfaceVariant">
        Nothing was saved. Choose the value to keep.
      </Text>
      {conflictingChanges.map(({ column: { name, index }, value }) => {
        const otherNames = acceptedNames.filter((other) => other !== name);
        return (
          <Group key={name} title={name}>
            <ValueOption
              label="Theirs, in the database now"
              value={formatValue(currentRow[index] ?? null, MAX_VALUE_LENGTH)}
              isChecked={acceptedNames.includes(name)}
              onPress={() => setAcceptedNames([...otherNames, name])}
            />
            <ValueOption
              label={isPreview(currentRow[index]) ? 'Yours, which cannot replace a value over 1 MB' : 'Yours'}
              value={formatValue(value, MAX_VALUE_LENGTH)}
              isChecked={!acceptedNames.includes(name)}
              isDisabled={isPreview(currentRow[index])}
              onPress={() => setAcceptedNames(otherNames)}
            />
          </Group>
        );
      })}
    </Sheet>
  );
}

interface ValueOptionProps {
  label: string;
  value: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function ValueOption({ label, value, isChecked, isDisabled, onPress }: ValueOptionProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isChecked} disabled={isDisabled} onPress={onPress} style={styles.option}>
      <View style={styles.text}>
        <Text variant="label" color="onSurfaceMuted">
          {label}
        </Text>
        <Text variant="monoCode">{value}</Text>
      </View>
      <Icon name={isChecked ? 'radio-button-on' : 'radio-button-off'} color={isChecked ? 'accent' : 'onSurfaceMuted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: size.listRow, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  text: { flex: 1 },
});
