import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Region } from '../../api/projectCreation';
import { Banner } from '../../components/Banner';
import type { Option } from '../../components/OptionSheet';
import { Pill } from '../../components/Pill';
import { SelectField } from '../../components/SelectField';
import type { NewProjectFormValues } from './newProjectForm';
import type { RegionSelection } from './useRegionSelection';

function createOption({ type, code, name, status }: Region): Option<string> {
  return {
    value: code,
    label: name,
    ...(type === 'smartGroup' ? { description: 'Supabase picks a region in this area' } : { metadata: code }),
    ...(status && { isDisabled: true, trailing: <Pill label="Unavailable" /> }),
  };
}

interface RegionFieldProps {
  control: Control<NewProjectFormValues>;
  selection: RegionSelection;
}

export function RegionField({ control, selection }: RegionFieldProps): ReactElement {
  const { regions, selectedRegion, isLoading, isFallback, refetch } = selection;
  const { field, fieldState } = useController({ control, name: 'regionCode' });
  const idlePlaceholder = regions.length === 0 ? 'Choose an organization first' : 'Choose';

  return (
    <>
      <SelectField
        label="Region"
        placeholder={isLoading ? 'Loading regions…' : idlePlaceholder}
        help="Pick one near your users. It cannot be changed."
        options={regions.map(createOption)}
        value={selectedRegion?.code}
        onChange={field.onChange}
        error={fieldState.error?.message}
        isDisabled={regions.length === 0}
      />
      {isFallback && (
        <Banner
          icon="globe-outline"
          title="Couldn't load the regions"
          message="You can still choose an area."
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      )}
    </>
  );
}
