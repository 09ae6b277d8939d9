import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '../../components/Chip';
import { ChipField } from '../../components/ChipField';

interface FormChoicesProps<Value extends string> {
  name: string;
  label: string;
  choices: readonly Value[];
  helpByChoice?: Partial<Record<Value, string>>;
}

/** Chips for a field of the surrounding FormProvider. An array field takes several choices, in the order of `choices`. */
export function FormChoices<Value extends string>({
  name,
  label,
  choices,
  helpByChoice,
}: FormChoicesProps<Value>): ReactElement {
  const { field, fieldState } = useController({ name });
  const value: Value | Value[] = field.value;
  const isSelected = (choice: Value): boolean => (Array.isArray(value) ? value.includes(choice) : value === choice);

  function selectChoice(pressedChoice: Value): void {
    if (Array.isArray(value))
      field.onChange(choices.filter((choice) => isSelected(choice) !== (choice === pressedChoice)));
    else field.onChange(pressedChoice);
  }

  return (
    <ChipField
      label={label}
      error={fieldState.error?.message}
      help={Array.isArray(value) ? undefined : helpByChoice?.[value]}
    >
      {choices.map((choice) => (
        <Chip key={choice} label={choice} isSelected={isSelected(choice)} onPress={() => selectChoice(choice)} />
      ))}
    </ChipField>
  );
}
