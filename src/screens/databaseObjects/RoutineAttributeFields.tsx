import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Routine } from '../../api/databaseObjects';
import { FormTextField } from '../../components/FormTextField';
import { SelectField } from '../../components/SelectField';
import {
  SEARCH_PATHS,
  SECURITY_MODES,
  VOLATILITIES,
  type RoutineAttributes,
} from '../../sql/databaseObjects/routineStatements';
import { size } from '../../theme';
import { FormChoices } from './FormChoices';
import { formatSearchPath } from './routineLabels';

const SECURITY_HELP = {
  invoker: "Runs with the caller's rights, so row level security applies.",
  definer: "Runs with the owner's rights and bypasses row level security for whoever may call it.",
};

const VOLATILITY_HELP = {
  volatile: 'May change data.',
  stable: 'Only reads data.',
  immutable: 'The result depends on the arguments alone.',
};

interface RoutineAttributeFieldsProps {
  kind: Routine['kind'];
  /** Offered in addition to SEARCH_PATHS, so that an edit can keep it. */
  storedSearchPath?: string;
}

export function RoutineAttributeFields({ kind, storedSearchPath }: RoutineAttributeFieldsProps): ReactElement {
  const { control } = useFormContext<RoutineAttributes>();
  const { value: searchPath, onChange: setSearchPath } = useController({ control, name: 'searchPath' }).field;
  const searchPaths = new Set(storedSearchPath === undefined ? SEARCH_PATHS : [...SEARCH_PATHS, storedSearchPath]);

  return (
    <>
      <FormTextField isCode multiline control={control} name="body" label="Body" style={styles.body} />
      <FormChoices name="security" label="Security" choices={SECURITY_MODES} helpByChoice={SECURITY_HELP} />
      {kind === 'function' && (
        <FormChoices name="volatility" label="Volatility" choices={VOLATILITIES} helpByChoice={VOLATILITY_HELP} />
      )}
      <SelectField
        isMono
        label="Search path"
        help="Empty is safest. The body then names each table with its schema, as in public.orders."
        options={[...searchPaths].map((value) => ({ value, label: formatSearchPath(value) }))}
        value={searchPath}
        onChange={setSearchPath}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 4 * size.field } });
