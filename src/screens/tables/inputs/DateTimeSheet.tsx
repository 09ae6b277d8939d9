import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../../components/ButtonRow';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services/ServicesContext';
import { space } from '../../../theme';
import { Calendar } from './Calendar';
import { formatCurrentTime, replaceDateTimeParts, splitDateTime, type DateTimeParts } from './dateTimeText';
import type { ValueEditorProps } from './valueType';

function createTwoDigitOptions(count: number): { value: string; label: string }[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(2, '0')).map((value) => ({
    value,
    label: value,
  }));
}

const TIME_FIELDS = [
  { part: 'hour', label: 'Hour', options: createTwoDigitOptions(24) },
  { part: 'minute', label: 'Minute', options: createTwoDigitOptions(60) },
] as const;

export function DateTimeSheet({
  title,
  type,
  text: initialText,
  onChangeText,
  onClose,
}: ValueEditorProps): ReactElement {
  const { clock } = useServices();
  const nowMs = useNow();
  const [text, setText] = useState(initialText);
  const parts = splitDateTime(text);
  const changeParts = (changedParts: Partial<DateTimeParts>): void =>
    setText(replaceDateTimeParts(type, text, changedParts, nowMs));

  function submitText(finalText: string): void {
    onChangeText(finalText);
    onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={text || 'No value'}
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={{
            label: type.kind === 'date' ? 'Today' : 'Now',
            onPress: () => submitText(formatCurrentTime(type, clock.now())),
          }}
          primary={{ label: 'Use this value', isDisabled: text === initialText, onPress: () => submitText(text) }}
        />
      }
    >
      {type.kind !== 'time' && <Calendar date={parts.date} nowMs={nowMs} onChange={(date) => changeParts({ date })} />}
      {type.kind !== 'date' && (
        <View style={styles.timeFields}>
          {TIME_FIELDS.map(({ part, label, options }) => (
            <View key={part} style={styles.timeField}>
              <SelectField
                isMono
                label={label}
                options={options}
                value={parts[part] ? parts[part].padStart(2, '0') : undefined}
                onChange={(value) => changeParts({ [part]: value })}
              />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timeFields: { flexDirection: 'row', gap: space.sm },
  timeField: { flex: 1 },
});
