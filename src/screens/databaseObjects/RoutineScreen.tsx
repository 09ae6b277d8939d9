import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Routine } from '../../api/databaseObjects';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { CodeBox } from '../../components/CodeBox';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { buildDropRoutineStatement } from '../../sql/databaseObjects/routineStatements';
import { objectRoutes } from './objectRoutes';
import { formatSearchPath, formatSignature, getReadOnlyReason } from './routineLabels';
import { RoutineQueryView, useRoutine } from './RoutineQueryView';
import { useDropWrite } from './useDdlWrite';

export function RoutineScreen({ oid }: { oid: number }): ReactElement {
  const project = useProject();
  const routineQuery = useRoutine(oid);
  const { name = 'Function', schemaName } = routineQuery.data ?? {};

  return (
    <Screen title={name} subtitle={[project.name, schemaName].filter(Boolean).join(' · ')}>
      <RoutineQueryView query={routineQuery}>
        {(routine) => (
          <ScrollBody onRefresh={routineQuery.refetch} footer={<RoutineActions routine={routine} />}>
            <RoutineDetails routine={routine} />
          </ScrollBody>
        )}
      </RoutineQueryView>
    </Screen>
  );
}

function RoutineDetails({ routine }: { routine: Routine }): ReactElement {
  const { kind, language, volatility, security, searchPath, comment, definition, body } = routine;
  return (
    <>
      <Group footer={comment ?? undefined}>
        <DetailRow label="Signature" value={formatSignature(routine.arguments, routine.returnType)} />
        <DetailRow label="Language" value={`${language} · ${kind === 'function' ? volatility : kind}`} />
        <DetailRow label="Security" value={`${security} · search path: ${formatSearchPath(searchPath)}`} />
      </Group>
      <Section title="Body">
        <CodeBox code={body.replace(/^\s*\n/, '').trimEnd()} />
      </Section>
      <Section title="Full definition">
        <CodeBox code={definition.trimEnd()} copyLabel="Copy definition" />
      </Section>
    </>
  );
}

function RoutineActions({ routine }: { routine: Routine }): ReactElement {
  const { oid, kind, schemaName, name } = routine;
  const { ref } = useProject();
  const drop = useDropWrite(useCloseScreen());
  const readOnlyReason = getReadOnlyReason(routine);
  if (readOnlyReason !== null) {
    return <Banner icon="lock-closed-outline" tone="neutral" title="Read-only" message={readOnlyReason} />;
  }

  function dropRoutine(): void {
    void drop.run({
      title: `Drop this ${kind}?`,
      subject: `${schemaName}.${name}`,
      message: 'Apps and other functions that call it will fail. Overloads with other arguments stay.',
      objectName: name,
      actionLabel: `Drop ${kind}`,
      statement: buildDropRoutineStatement(routine),
    });
  }

  return (
    <>
      <WriteStatus write={drop} failureTitle="Couldn't drop" />
      <ButtonRow
        secondary={{
          label: 'Drop',
          variant: 'destructive',
          isLoading: drop.isPending,
          isDisabled: drop.isDisabled,
          onPress: dropRoutine,
        }}
        primary={{
          label: 'Edit',
          isDisabled: drop.isDisabled || drop.isPending,
          onPress: () => router.push(objectRoutes.editRoutine(ref, oid)),
        }}
      />
    </>
  );
}
