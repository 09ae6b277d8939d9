import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { space } from '../../theme';
import type { TokenForm } from './useTokenForm';

export function TokenField({ form }: { form: TokenForm }): ReactElement {
  return (
    <FormTextField
      isCode
      secureTextEntry
      control={form.control}
      name="token"
      label="Personal access token"
      placeholder="sbp_…"
      onSubmitEditing={form.submit}
      trailing={
        <Button
          isCompact
          variant="link"
          icon="clipboard-outline"
          label="Paste"
          onPress={form.pasteToken}
          style={styles.pasteButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ pasteButton: { paddingRight: space.md } });
