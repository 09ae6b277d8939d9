import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ButtonRow } from '../../../components/ButtonRow';
import { CodeBox } from '../../../components/CodeBox';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { WriteStatus } from '../../../components/WriteStatus';
import { useProject } from '../../../hooks/useProject';
import { useSaveSnippet, type SnippetInput } from './useSnippets';

const MAX_TITLE_LENGTH = 80;

const formSchema = z.object({
  title: z.string().trim().min(1, 'Enter a name.').max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
});

interface SnippetFormSheetProps {
  snippet: SnippetInput;
  onSaved: () => void;
  onClose: () => void;
}

/** Names a new snippet, or renames one that has an id. */
export function SnippetFormSheet({ snippet, onSaved, onClose }: SnippetFormSheetProps): ReactElement {
  const { name } = useProject();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: snippet.title },
  });
  const saving = useSaveSnippet(onSaved);
  const submitForm = handleSubmit(({ title }) => saving.run({ ...snippet, title }));

  return (
    <Sheet
      title={snippet.id === undefined ? 'New snippet' : 'Rename snippet'}
      subtitle={name}
      icon="bookmark-outline"
      onClose={onClose}
      footer={
        <>
          <FormTextField
            control={control}
            name="title"
            label="Name"
            autoCapitalize="sentences"
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
          <WriteStatus write={saving} failureTitle="Couldn't save" />
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: onClose }}
            primary={{
              label: 'Save',
              isLoading: saving.isPending,
              isDisabled: saving.isDisabled,
              onPress: () => submitForm(),
            }}
          />
        </>
      }
    >
      <CodeBox code={snippet.sql} />
    </Sheet>
  );
}
