import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Trigger } from '../../api/databaseObjects';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { CodeBox } from '../../components/CodeBox';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SqlPreview } from '../../components/SqlPreview';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { buildDropTriggerStatement, buildToggleTriggerStatement } from '../../sql/databaseObjects/triggerStatements';
import { isManagedSchema } from '../../sql/managedSchemas';
import { objectRoutes } from './objectRoutes';
import { useDdlWrite, useDropWrite } from './useDdlWrite';

/** A trigger that the platform created calls a function in its table's own managed schema. */
function isPlatformTrigger({ schemaName, functionSchemaName }: Trigger): boolean {
  return isManagedSchema(schemaName) && functionSchemaName === schemaName;
}

function getToggleRestriction(trigger: Trigger): string | null {
  if (isPlatformTrigger(trigger)) return 'Supabase manages this trigger.';
  if (isManagedSchema(trigger.schemaName)) return 'Supabase owns this table, so its triggers can only be dropped.';
  return trigger.isOnView ? "PostgreSQL can't switch off a trigger on a view." : null;
}

export function TriggerSheet({ trigger, onClose }: { trigger: Trigger; onClose: () => void }): ReactElement {
  const { name, schemaName, tableName, mode } = trigger;
  const { ref } = useProject();
  const toggle = useDdlWrite(onClose);
  const drop = useDropWrite(onClose);
  const toggleAction = mode === 'disabled' ? 'enable' : 'disable';
  const toggleStatement = buildToggleTriggerStatement(trigger, toggleAction);
  const toggleRestriction = getToggleRestriction(trigger);
  const isPending = toggle.isPending || drop.isPending;

  function toggleTrigger(): void {
    drop.clearError();
    void toggle.run(toggleStatement);
  }

  function dropTrigger(): void {
    toggle.clearError();
    void drop.run({
      title: 'Drop this trigger?',
      subject: `${schemaName}.${tableName}`,
      message: `Changes to ${tableName} will no longer run ${trigger.functionName}. The function itself stays.`,
      objectName: name,
      actionLabel: 'Drop trigger',
      statement: buildDropTriggerStatement(trigger),
    });
  }

  function openFunction(): void {
    onClose();
    router.push(objectRoutes.routine(ref, trigger.functionOid));
  }

  return (
    <Sheet
      title={name}
      subtitle={`${schemaName}.${tableName}`}
      icon="flash-outline"
      onClose={() => isPending || onClose()}
      footer={
        <>
          <WriteStatus
            write={drop.error ? drop : toggle}
            failureTitle={`Couldn't ${drop.error ? 'drop' : toggleAction}`}
          />
          <ButtonRow
            secondary={{
              label: 'Drop',
              variant: 'destructive',
              isLoading: drop.isPending,
              isDisabled: drop.isDisabled || isPending || isPlatformTrigger(trigger),
              onPress: dropTrigger,
            }}
            primary={{
              label: toggleAction === 'enable' ? 'Enable' : 'Disable',
              isLoading: toggle.isPending,
              isDisabled: toggle.isDisabled || isPending || toggleRestriction !== null,
              onPress: toggleTrigger,
            }}
          />
        </>
      }
    >
      <CodeBox code={trigger.definition} copyLabel="Copy definition" />
      <Group hasIcons>
        <ListRow
          isTitleMono
          icon="code-working-outline"
          title={trigger.functionName}
          metadata={`function in ${trigger.functionSchemaName}`}
          isDisabled={isPending}
          onPress={openFunction}
        />
      </Group>
      {toggleRestriction === null ? (
        <SqlPreview sql={toggleStatement.query} />
      ) : (
        <Banner icon="lock-closed-outline" tone="neutral" title={toggleRestriction} />
      )}
    </Sheet>
  );
}
