import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { findNameError } from './objectKey';

const nameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .superRefine((name, context) => {
      const message = findNameError(name);
      if (message !== null) context.addIssue({ code: 'custom', message });
    }),
});

interface NameSheetProps {
  title: string;
  subtitle: string;
  fieldLabel: string;
  initialName?: string;
  autoFocus?: boolean;
  submitButton: Omit<ButtonProps, 'onPress'>;
  /** Defaults to Cancel. */
  secondaryButton?: ButtonProps;
  onSubmit: (name: string) => unknown;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
  /** Shown above the buttons. */
  footer?: ReactNode;
}

/** Asks for one segment of an object key. */
export function NameSheet(props: NameSheetProps): ReactElement {
  const { title, subtitle, fieldLabel, initialName = '', autoFocus = true, submitButton, onSubmit, onClose } = props;
  const { secondaryButton = { label: 'Cancel', onPress: onClose }, children, footer } = props;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: initialName },
  });
  const submitName = (): Promise<unknown> => handleSubmit(({ name }) => onSubmit(name))();

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          {footer}
          <ButtonRow secondary={secondaryButton} primary={{ ...submitButton, onPress: submitName }} />
        </>
      }
    >
      {children}
      <FormTextField
        isCode
        control={control}
        name="name"
        label={fieldLabel}
        autoFocus={autoFocus}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
