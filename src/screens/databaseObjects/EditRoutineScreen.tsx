import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Routine } from '../../api/databaseObjects';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { buildEditRoutineStatement } from '../../sql/databaseObjects/routineStatements';
import { DdlForm } from './DdlForm';
import { executeRoutineEdit } from './executeDdl';
import { RoutineAttributeFields } from './RoutineAttributeFields';
import { createEditRoutineSchema } from './routineForm';
import { formatSignature } from './routineLabels';
import { RoutineQueryView, useRoutine } from './RoutineQueryView';

export function EditRoutineScreen({ oid }: { oid: number }): ReactElement {
  const project = useProject();
  const routineQuery = useRoutine(oid);
  const [routine, setRoutine] = useState(routineQuery.data);
  // The form keeps the version that the user has seen, so that a background refetch cannot hide a conflict.
  if (!routine && routineQuery.data) setRoutine(routineQuery.data);

  const renderForm = (loadedRoutine: Routine): ReactElement => (
    <EditRoutineForm routine={loadedRoutine} onConflict={setRoutine} />
  );

  return (
    <Screen title={`Edit ${routine?.name ?? 'function'}`} subtitle={project.name}>
      {routine ? renderForm(routine) : <RoutineQueryView query={routineQuery}>{renderForm}</RoutineQueryView>}
    </Screen>
  );
}

interface EditRoutineFormProps {
  routine: Routine;
  onConflict: (currentRoutine: Routine) => void;
}

function EditRoutineForm({ routine, onConflict }: EditRoutineFormProps): ReactElement {
  const { client } = useProject();
  const { body, security, volatility, searchPath } = routine;
  const schema = createEditRoutineSchema(routine);
  const form = useForm({
    resolver: zodResolver(schema),
    // After a conflict, untouched fields take the newer values and edited ones stay.
    values: { body, security, volatility, searchPath },
    resetOptions: { keepDirtyValues: true },
  });

  return (
    <DdlForm
      form={form}
      schema={schema}
      buildStatement={(values) => buildEditRoutineStatement(routine, values)}
      execute={(statement) => executeRoutineEdit(client, routine, statement, onConflict)}
      actionLabel="Save changes"
      failureTitle="Couldn't save"
    >
      <Group footer="Other arguments or another return type need a new function.">
        <DetailRow label="Signature" value={formatSignature(routine.arguments, routine.returnType)} />
      </Group>
      <RoutineAttributeFields kind={routine.kind} storedSearchPath={searchPath} />
    </DdlForm>
  );
}
