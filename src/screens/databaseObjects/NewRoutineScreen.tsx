import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { buildCreateRoutineStatement } from '../../sql/databaseObjects/routineStatements';
import { DdlForm } from './DdlForm';
import { FormChoices } from './FormChoices';
import { RoutineAttributeFields } from './RoutineAttributeFields';
import { newRoutineSchema, ROUTINE_LANGUAGES } from './routineForm';
import { ROUTINE_TEMPLATES, SQL_FUNCTION_TEMPLATE } from './routineTemplates';

export function NewRoutineScreen({ schemaName, templateId }: { schemaName: string; templateId: string }): ReactElement {
  const project = useProject();
  const { values } = ROUTINE_TEMPLATES.find(({ id }) => id === templateId) ?? SQL_FUNCTION_TEMPLATE;
  const form = useForm({ resolver: zodResolver(newRoutineSchema), defaultValues: { ...values, schemaName } });
  const { control } = form;

  return (
    <Screen title={`New ${values.kind}`} subtitle={`${project.name} · ${schemaName}`}>
      <DdlForm
        form={form}
        schema={newRoutineSchema}
        buildStatement={buildCreateRoutineStatement}
        actionLabel={`Create ${values.kind}`}
        failureTitle="Couldn't create"
      >
        <FormTextField isCode control={control} name="name" label="Name" />
        <FormTextField isCode control={control} name="arguments" label="Arguments" placeholder="none" />
        {values.kind === 'function' && <FormTextField isCode control={control} name="returnType" label="Returns" />}
        <FormChoices name="language" label="Language" choices={ROUTINE_LANGUAGES} />
        <RoutineAttributeFields kind={values.kind} />
      </DdlForm>
    </Screen>
  );
}
