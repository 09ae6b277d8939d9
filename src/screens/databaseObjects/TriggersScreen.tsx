import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { fetchTriggers, type Trigger } from '../../api/databaseObjects';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import type { ListSection } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { objectRoutes } from './objectRoutes';
import { SchemaObjectList } from './SchemaObjectList';
import { TemplateSheet } from './TemplateSheet';
import { getTriggerValues, TRIGGER_TEMPLATES } from './triggerForm';
import { TriggerSheet } from './TriggerSheet';

const MODE_PILLS: Record<Trigger['mode'], PillProps> = {
  enabled: { label: 'On', tone: 'success', icon: 'checkmark-circle' },
  always: { label: 'Always', tone: 'success', icon: 'checkmark-circle' },
  replica: { label: 'Replica only', tone: 'warning' },
  disabled: { label: 'Off', icon: 'pause-circle' },
};

/** `triggers` is ordered by table name. */
function groupByTable(triggers: Trigger[]): ListSection<Trigger>[] {
  const sections: { key: string; title: string; items: Trigger[] }[] = [];
  for (const trigger of triggers) {
    const lastSection = sections.at(-1);
    if (lastSection?.key === trigger.tableName) lastSection.items.push(trigger);
    else sections.push({ key: trigger.tableName, title: trigger.tableName, items: [trigger] });
  }
  return sections;
}

export function TriggersScreen({ schemaName: initialSchemaName }: { schemaName: string }): ReactElement {
  const project = useProject();
  const [schemaName, setSchemaName] = useState(initialSchemaName);
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const [openTriggerOid, setOpenTriggerOid] = useState<number | null>(null);
  const triggersQuery = useProjectQuery(['catalog', 'triggers', schemaName], (client, signal) =>
    fetchTriggers(client, schemaName, signal),
  );
  const openTrigger = triggersQuery.data?.find(({ oid }) => oid === openTriggerOid);

  function openTriggerForm(templateId: string): void {
    // A template can fix the table, and the list must show the new trigger afterwards.
    setSchemaName(getTriggerValues(templateId, schemaName).schemaName);
    router.push(objectRoutes.newTrigger(project.ref, schemaName, templateId));
  }

  return (
    <Screen title="Triggers" subtitle={project.name}>
      <SchemaObjectList
        noun="triggers"
        query={triggersQuery}
        schemaName={schemaName}
        onSchemaChange={setSchemaName}
        getSearchValues={(trigger) => [trigger.name, trigger.tableName, trigger.functionName]}
        groupItems={groupByTable}
        renderItem={(trigger) => (
          <ListRow
            isTitleMono
            icon="flash-outline"
            title={trigger.name}
            metadata={`${trigger.timing} ${trigger.events.join(', ')}`}
            trailing={<Pill {...MODE_PILLS[trigger.mode]} />}
            onPress={() => setOpenTriggerOid(trigger.oid)}
          />
        )}
        empty={
          <EmptyState
            icon="flash-outline"
            title="No triggers yet"
            message={`A trigger runs a function when rows change. Those on tables in ${schemaName} show up here.`}
          />
        }
      />
      <FloatingButton icon="add" label="New trigger" onPress={() => setIsTemplateSheetOpen(true)} />
      {isTemplateSheetOpen && (
        <TemplateSheet
          templates={TRIGGER_TEMPLATES}
          onSelect={openTriggerForm}
          onClose={() => setIsTemplateSheetOpen(false)}
        />
      )}
      {openTrigger && <TriggerSheet trigger={openTrigger} onClose={() => setOpenTriggerOid(null)} />}
    </Screen>
  );
}
