import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { space } from '../../theme';
import { MIN_PASSWORD_LENGTH, type NewProjectFormValues } from './newProjectForm';
import { generatePassword } from './passwordGeneration';
import { PasswordStrengthMeter } from './PasswordStrengthMeter';

export function PasswordField({ control }: { control: Control<NewProjectFormValues> }): ReactElement {
  const { hashing } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { value: password, onChange },
  } = useController({ control, name: 'password' });

  return (
    <View>
      <FormTextField
        isCode
        control={control}
        name="password"
        label="Database password"
        placeholder={`${MIN_PASSWORD_LENGTH} or more characters`}
        help="Keep a copy. Rowdeck does not save it."
        secureTextEntry={!isRevealed}
        trailing={
          password !== '' && (
            <>
              <IconButton
                isPlain
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={isRevealed ? 'Hide password' : 'Show password'}
                onPress={() => setIsRevealed(!isRevealed)}
              />
              <CopyButton label="Copy password" text={password} />
            </>
          )
        }
      />
      <View style={styles.tools}>
        <PasswordStrengthMeter password={password} />
        <Button
          isCompact
          variant="link"
          icon="dice-outline"
          label="Generate"
          onPress={() => onChange(generatePassword(hashing))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.xxs },
});
