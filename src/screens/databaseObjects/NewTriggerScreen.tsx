import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import {
  buildCreateTriggerStatement,
  TRIGGER_EVENTS,
  TRIGGER_LEVELS,
  TRIGGER_TIMINGS,
} from '../../sql/databaseObjects/triggerStatements';
import { DdlForm } from './DdlForm';
import { FormChoices } from './FormChoices';
import { getTriggerValues, newTriggerSchema } from './triggerForm';
import { FunctionPicker, TablePicker } from './TriggerPickers';

const TIMING_HELP = { 'instead of': 'Only for views. The function makes the change itself.' };

export function NewTriggerScreen({ schemaName, templateId }: { schemaName: string; templateId: string }): ReactElement {
  const project = useProject();
  const defaultValues = getTriggerValues(templateId, schemaName);
  const form = useForm({ resolver: zodResolver(newTriggerSchema), defaultValues });
  const { control } = form;

  return (
    <Screen title="New trigger" subtitle={`${project.name} · ${defaultValues.schemaName}`}>
      <DdlForm
        form={form}
        schema={newTriggerSchema}
        buildStatement={buildCreateTriggerStatement}
        actionLabel="Create trigger"
        failureTitle="Couldn't create"
      >
        <FormTextField isCode control={control} name="name" label="Name" />
        <TablePicker schemaName={defaultValues.schemaName} />
        <FormChoices name="timing" label="Timing" choices={TRIGGER_TIMINGS} helpByChoice={TIMING_HELP} />
        <FormChoices name="events" label="Events" choices={TRIGGER_EVENTS} />
        <FormChoices name="level" label="For each" choices={TRIGGER_LEVELS} />
        <FunctionPicker schemaName={defaultValues.schemaName} />
        <FormTextField
          isCode
          control={control}
          name="functionArguments"
          label="Function arguments"
          help="Optional. Separate them with commas, without quotes."
        />
        <FormTextField
          isCode
          control={control}
          name="condition"
          label="Only when"
          help="Optional, such as old.price <> new.price."
        />
      </DdlForm>
    </Screen>
  );
}
