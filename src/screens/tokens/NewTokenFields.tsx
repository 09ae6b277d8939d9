import type { ReactElement } from 'react';

import { FormTextField } from '../../components/FormTextField';
import { TokenField } from './TokenField';
import { TokenHelpLink } from './TokenHelpLink';
import type { TokenForm } from './useTokenForm';

interface NewTokenFieldsProps {
  form: TokenForm;
  defaultNickname: string;
}

export function NewTokenFields({ form, defaultNickname }: NewTokenFieldsProps): ReactElement {
  return (
    <>
      <TokenField form={form} />
      <FormTextField
        control={form.control}
        name="nickname"
        label="Nickname"
        placeholder={defaultNickname}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <TokenHelpLink />
    </>
  );
}
