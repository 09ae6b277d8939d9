import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';

import type { Organization } from '../../api/projects';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ScrollBody } from '../../components/ScrollBody';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { getFieldErrors, newProjectFormSchema, type NewProjectFormValues } from './newProjectForm';
import { PasswordField } from './PasswordField';
import { PlanField } from './PlanField';
import { RegionField } from './RegionField';
import { useProjectCreation } from './useProjectCreation';
import { useRegionSelection } from './useRegionSelection';

export function ProjectForm({ organizations }: { organizations: Organization[] }): ReactElement {
  // The organization decides who pays, so it is preselected only when there is no choice.
  const onlyOrganization = organizations.length === 1 ? organizations[0] : undefined;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(newProjectFormSchema),
    defaultValues: { organizationSlug: onlyOrganization?.slug ?? '', name: '', password: '', regionCode: '' },
  });
  const { isDirty, errors } = useFormState({ control });
  const { field: organizationField, fieldState } = useController({ control, name: 'organizationSlug' });
  const regionSelection = useRegionSelection(organizationField.value, useWatch({ control, name: 'regionCode' }));
  const guard = useUnsavedChangesGuard(isDirty);
  const closeScreen = useCloseScreen();
  const creation = useProjectCreation({
    onSuccess: () => guard.leave(closeScreen),
    onError: (error) => getFieldErrors(error).forEach(({ fieldName, message }) => setError(fieldName, { message })),
  });

  function submitForm({ organizationSlug, name, password }: NewProjectFormValues): void {
    const region = regionSelection.selectedRegion;
    if (region) void creation.run({ organizationSlug, name, password, region });
    else setError('regionCode', { message: 'Choose a region.' });
  }

  return (
    <ScrollBody
      footer={
        <>
          {getFieldErrors(creation.error).length === 0 && (
            <WriteStatus write={creation} failureTitle="Couldn't create the project" />
          )}
          {/* The field in error may be scrolled out of view. */}
          {Object.keys(errors).length > 0 && (
            <Text variant="label" color="error" isCentered>
              Check the fields marked in red.
            </Text>
          )}
          <Button
            label="Create project"
            isLoading={creation.isPending}
            isDisabled={creation.isDisabled}
            onPress={() => handleSubmit(submitForm)()}
          />
        </>
      }
    >
      <SelectField
        label="Organization"
        options={organizations.map(({ slug, name }) => ({ value: slug, label: name }))}
        value={organizationField.value}
        onChange={organizationField.onChange}
        error={fieldState.error?.message}
      />
      <PlanField organizationSlug={organizationField.value} />
      <FormTextField control={control} name="name" label="Name" placeholder="my-project" />
      <PasswordField control={control} />
      <RegionField control={control} selection={regionSelection} />
      {guard.dialog}
    </ScrollBody>
  );
}
