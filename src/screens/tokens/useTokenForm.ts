import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';

import { useServices } from '../../services/ServicesContext';
import { tokenFormSchema, type TokenFormValues } from './tokenForm';

export interface TokenForm {
  control: Control<TokenFormValues>;
  submit: () => void;
  pasteToken: () => void;
  isPending: boolean;
  isSaved: boolean;
  error: Error | null;
}

/** Validates the fields and passes them to `saveToken`, which checks the token with the platform. */
export function useTokenForm(saveToken: (values: TokenFormValues) => Promise<void>): TokenForm {
  const { clipboard, haptics } = useServices();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(tokenFormSchema),
    defaultValues: { token: '', nickname: '' },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: saveToken,
    gcTime: 0,
    networkMode: 'always',
    onSettled: (_, saveError) => haptics.play(saveError ? 'failure' : 'success'),
  });

  return {
    control,
    isPending,
    isSaved: isSuccess,
    error,
    submit: () => void handleSubmit((values) => isPending || mutate(values))(),
    pasteToken: async () => setValue('token', await clipboard.readText(), { shouldValidate: true, shouldDirty: true }),
  };
}
