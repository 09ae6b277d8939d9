import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatJson } from '../../format/json';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface JsonBodyFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  help?: string;
  /** Shown while the field is empty, with a button that inserts it. */
  template?: string;
}

export function JsonBodyField<Values extends FieldValues>({
  control,
  name,
  template,
  ...fieldProps
}: JsonBodyFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      isCode
      multiline
      ref={ref}
      value={value}
      placeholder={template ?? '{}'}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      trailing={
        <View style={styles.action}>
          {value === '' && template !== undefined ? (
            <IconButton isPlain icon="add" label="Insert template" onPress={() => onChange(formatJson(template))} />
          ) : (
            <IconButton isPlain icon="code-slash" label="Format JSON" onPress={() => onChange(formatJson(value))} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
