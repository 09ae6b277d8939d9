import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSchemaNames } from '../hooks/useSchemaNames';
import { isManagedSchema } from '../sql/managedSchemas';
import { space } from '../theme';
import { FieldBox } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SchemaPickerProps {
  value: string;
  onChange: (schemaName: string) => void;
}

/** Sized to be the accessory of a SearchField. */
export function SchemaPicker({ value, onChange }: SchemaPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const schemaNames = useSchemaNames().data ?? [value];
  const options = schemaNames.map((schemaName) => ({
    value: schemaName,
    label: schemaName,
    trailing: isManagedSchema(schemaName) && <Pill label="Managed" />,
  }));

  return (
    <>
      <Touchable aria-label={`Schema: ${value}`} onPress={() => setIsOpen(true)} style={styles.touchArea}>
        <FieldBox style={styles.box}>
          <Text variant="monoCode" color="onSurfaceVariant" numberOfLines={1} style={styles.name}>
            {value}
          </Text>
          <Icon name="chevron-down" size="small" />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <OptionSheet
          isMono
          title="Schema"
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { maxWidth: '40%' },
  box: { flexGrow: 1, gap: space.xs, paddingRight: space.md },
  name: { flexShrink: 1 },
});
