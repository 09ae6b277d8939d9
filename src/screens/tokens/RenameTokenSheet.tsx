import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import type { Credential } from '../../persistence/credentials';
import { useServices } from '../../services/ServicesContext';
import { renameCredential } from '../../state/credentials';
import { renameFormSchema } from './tokenForm';

interface RenameTokenSheetProps {
  credential: Credential;
  onClose: () => void;
}

export function RenameTokenSheet({ credential, onClose }: RenameTokenSheetProps): ReactElement {
  const services = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { nickname: credential.nickname },
  });
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (nickname: string) => renameCredential(services, credential.id, nickname),
    onSuccess: onClose,
  });
  const submitForm = (): void => void handleSubmit(({ nickname }) => mutate(nickname))();

  return (
    <Sheet
      title="Rename token"
      icon="pencil-outline"
      onClose={onClose}
      footer={
        <ButtonRow
          secondary={{ label: 'Cancel', onPress: onClose }}
          primary={{ label: 'Save', isLoading: isPending, onPress: submitForm }}
        />
      }
    >
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname"
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      {error && <ErrorBanner error={error} />}
    </Sheet>
  );
}
