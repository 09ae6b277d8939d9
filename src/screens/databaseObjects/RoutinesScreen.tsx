import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { fetchRoutines, type RoutineSummary } from '../../api/databaseObjects';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import type { ListSection } from '../../components/GroupedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { isManagedSchema } from '../../sql/managedSchemas';
import { objectRoutes } from './objectRoutes';
import { formatSignature } from './routineLabels';
import { ROUTINE_TEMPLATES } from './routineTemplates';
import { SchemaObjectList } from './SchemaObjectList';
import { TemplateSheet } from './TemplateSheet';

function groupByKind(routines: RoutineSummary[]): ListSection<RoutineSummary>[] {
  const functions = routines.filter(({ kind }) => kind === 'function');
  const procedures = routines.filter(({ kind }) => kind === 'procedure');
  return [
    { key: 'functions', title: `Functions · ${functions.length}`, items: functions },
    { key: 'procedures', title: `Procedures · ${procedures.length}`, items: procedures },
  ];
}

function RoutineRow({ routine }: { routine: RoutineSummary }): ReactElement {
  const { ref } = useProject();
  const { oid, name, identityArguments, returnType, language, security } = routine;
  return (
    <ListRow
      isTitleMono
      icon={returnType === 'trigger' ? 'flash-outline' : 'code-working-outline'}
      leading={security === 'definer' ? <IconTile icon="shield-half-outline" tone="warning" /> : undefined}
      title={name}
      metadata={formatSignature(identityArguments, returnType)}
      description={`${language} · security ${security}`}
      onPress={() => router.push(objectRoutes.routine(ref, oid))}
    />
  );
}

export function RoutinesScreen({ schemaName: initialSchemaName }: { schemaName: string }): ReactElement {
  const project = useProject();
  const [schemaName, setSchemaName] = useState(initialSchemaName);
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const routinesQuery = useProjectQuery(['catalog', 'routines', schemaName], (client, signal) =>
    fetchRoutines(client, schemaName, signal),
  );

  return (
    <Screen title="Functions" subtitle={project.name}>
      <SchemaObjectList
        noun="functions"
        query={routinesQuery}
        schemaName={schemaName}
        onSchemaChange={setSchemaName}
        getSearchValues={(routine) => [routine.name, routine.identityArguments]}
        groupItems={groupByKind}
        renderItem={(routine) => <RoutineRow routine={routine} />}
        empty={
          <EmptyState
            icon="code-working-outline"
            title="No functions yet"
            message={`Functions and procedures in ${schemaName} show up here, except those of extensions.`}
          />
        }
      />
      {!isManagedSchema(schemaName) && (
        <FloatingButton icon="add" label="New function" onPress={() => setIsTemplateSheetOpen(true)} />
      )}
      {isTemplateSheetOpen && (
        <TemplateSheet
          templates={ROUTINE_TEMPLATES}
          onSelect={(templateId) => router.push(objectRoutes.newRoutine(project.ref, schemaName, templateId))}
          onClose={() => setIsTemplateSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
