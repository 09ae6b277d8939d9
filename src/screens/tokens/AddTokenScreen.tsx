import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { useServices } from '../../services/ServicesContext';
import { addCredential, useCredentials } from '../../state/credentials';
import { NewTokenFields } from './NewTokenFields';
import { getDefaultNickname } from './tokenForm';
import { useTokenForm } from './useTokenForm';

export function AddTokenScreen(): ReactElement {
  const services = useServices();
  const defaultNickname = getDefaultNickname(useCredentials().map(({ nickname }) => nickname));
  const form = useTokenForm(({ nickname, token }) => addCredential(services, nickname || defaultNickname, token));
  const { isDirty } = useFormState({ control: form.control });
  const guard = useUnsavedChangesGuard(isDirty && !form.isSaved);

  // The guard must be off before the screen leaves, which takes a render.
  useEffect(() => {
    if (form.isSaved) router.dismissTo('/');
  }, [form.isSaved]);

  return (
    <Screen title="Add token">
      <ScrollBody
        footer={
          <>
            {form.error && <ErrorBanner error={form.error} />}
            <Button label="Connect" isLoading={form.isPending} onPress={form.submit} />
          </>
        }
      >
        <Text variant="detail" color="onSurfaceVariant">
          Add a token for another Supabase account, or one with other permissions. Rowdeck switches to it.
        </Text>
        <NewTokenFields form={form} defaultNickname={defaultNickname} />
      </ScrollBody>
      {guard.dialog}
    </Screen>
  );
}
