import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipField } from '../../components/ChipField';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { space } from '../../theme';
import type { InvocationValues } from './invocationForm';

export function HeaderFields({ control }: { control: Control<InvocationValues> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });

  return (
    <View style={styles.headers}>
      <ChipField label="Headers">
        <Chip icon="add" label="Add header" onPress={() => append({ name: '', value: '' })} />
        <Chip
          icon="add"
          label="User token"
          accessibilityLabel="Add user token"
          onPress={() =>
            append({ name: 'Authorization', value: 'Bearer ' }, { focusName: `headers.${fields.length}.value` })
          }
        />
      </ChipField>
      {fields.map(({ id }, index) => (
        <Card key={id} isPadded>
          <FormTextField
            isCode
            control={control}
            name={`headers.${index}.name`}
            label={`Header ${index + 1} name`}
            trailing={
              <IconButton
                isPlain
                icon="trash-outline"
                label={`Remove header ${index + 1}`}
                onPress={() => remove(index)}
              />
            }
          />
          <FormTextField isCode control={control} name={`headers.${index}.value`} label={`Header ${index + 1} value`} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ headers: { gap: space.sm } });
