import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { fetchTriggerFunctions } from '../../api/databaseObjects';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SelectField } from '../../components/SelectField';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { useTableList } from '../../hooks/useTableList';
import { isManagedSchema } from '../../sql/managedSchemas';
import { objectRoutes } from './objectRoutes';
import { TRIGGER_FUNCTION_TEMPLATE } from './routineTemplates';
import type { TriggerValues } from './triggerForm';

function getPlaceholder(options: unknown[] | undefined): string {
  if (!options) return 'Loading…';
  return options.length > 0 ? 'Choose' : 'None yet';
}

export function TablePicker({ schemaName }: { schemaName: string }): ReactElement {
  const { field, fieldState } = useController({ control: useFormContext<TriggerValues>().control, name: 'tableName' });
  const { data, error, refetch } = useTableList(schemaName);
  // A materialized view cannot have triggers.
  const options = data
    ?.filter(({ kind }) => kind !== 'm')
    .map(({ name, kind }) => ({ value: name, label: name, metadata: kind === 'v' ? 'view' : undefined }));

  return (
    <>
      <SelectField
        isMono
        label="Table"
        options={options ?? []}
        placeholder={getPlaceholder(options)}
        isDisabled={!options?.length}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {error && <ErrorBanner error={error} onRetry={refetch} />}
    </>
  );
}

export function FunctionPicker({ schemaName }: { schemaName: string }): ReactElement {
  const { ref } = useProject();
  const { control } = useFormContext<TriggerValues>();
  const { field, fieldState } = useController({ control, name: 'triggerFunction' });
  const { data, error, refetch } = useProjectQuery(['catalog', 'triggerFunctions'], fetchTriggerFunctions);
  const options = data
    ?.map(({ oid, name, schemaName: functionSchemaName }) => ({
      value: oid,
      label: name,
      metadata: functionSchemaName,
    }))
    .sort((a, b) => Number(isManagedSchema(a.metadata)) - Number(isManagedSchema(b.metadata)));

  function openFunctionForm(): void {
    const functionSchemaName = isManagedSchema(schemaName) ? 'public' : schemaName;
    router.push(objectRoutes.newRoutine(ref, functionSchemaName, TRIGGER_FUNCTION_TEMPLATE.id));
  }

  return (
    <>
      <SelectField
        isMono
        label="Function"
        options={options ?? []}
        placeholder={getPlaceholder(options)}
        isDisabled={!options?.length}
        value={field.value?.oid}
        onChange={(selectedOid) => field.onChange(data?.find(({ oid }) => oid === selectedOid))}
        error={fieldState.error?.message}
      />
      {error && <ErrorBanner error={error} onRetry={refetch} />}
      <Button isCompact variant="secondary" icon="add" label="New trigger function" onPress={openFunctionForm} />
    </>
  );
}
