import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { MultiSelectField } from '../../components/MultiSelectField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { useRoles } from '../../hooks/useRoles';
import type { Policy } from '../../sql/policies/policyCatalog';
import { allowsCheck, allowsUsing } from '../../sql/policies/policyStatements';
import { isManagedRole } from '../../sql/roles/roleCatalog';
import type { PolicyFormValues } from './policyForm';

const COMMAND_OPTIONS = [
  { value: 'SELECT', label: 'SELECT', description: 'Read rows' },
  { value: 'INSERT', label: 'INSERT', description: 'Add rows' },
  { value: 'UPDATE', label: 'UPDATE', description: 'Change rows' },
  { value: 'DELETE', label: 'DELETE', description: 'Delete rows' },
  { value: 'ALL', label: 'ALL', description: 'All four' },
] as const;

const KIND_OPTIONS = [
  { value: 'permissive', label: 'Permissive' },
  { value: 'restrictive', label: 'Restrictive' },
] as const;

const KIND_HELP = {
  permissive: 'Grants access. One matching permissive policy is enough.',
  restrictive: 'Narrows access. Every restrictive policy must match.',
};

export function PolicyFields({ control }: { control: Control<PolicyFormValues, unknown, Policy> }): ReactElement {
  const { field: command } = useController({ control, name: 'command' });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: roles, formState } = useController({ control, name: 'roles' });
  const customRoleNames = (useRoles().data ?? []).filter((role) => !isManagedRole(role)).map((role) => role.name);
  const originalRoleNames = formState.defaultValues?.roles?.filter((name) => name !== undefined) ?? [];

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Users read their own rows"
        autoCapitalize="sentences"
      />
      <SelectField isMono label="Command" options={COMMAND_OPTIONS} value={command.value} onChange={command.onChange} />
      <MultiSelectField
        label="Roles"
        help={roles.value.length === 0 ? 'With none chosen, it applies to every role (public).' : undefined}
        options={[...new Set(['anon', 'authenticated', ...originalRoleNames, ...customRoleNames])]}
        values={roles.value}
        onChange={roles.onChange}
      />
      <Field label="Kind" help={KIND_HELP[kind.value]}>
        <SegmentedControl options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      </Field>
      {allowsUsing(command.value) && (
        <FormTextField
          isCode
          multiline
          control={control}
          name="using"
          label="USING"
          help="Which existing rows it applies to."
        />
      )}
      {allowsCheck(command.value) && (
        <FormTextField
          isCode
          multiline
          control={control}
          name="check"
          label="WITH CHECK"
          help="What a new or changed row must satisfy."
        />
      )}
    </>
  );
}
