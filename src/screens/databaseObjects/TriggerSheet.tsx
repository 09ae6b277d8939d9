import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Trigger } from '../../api/databaseObjects';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { CodeBox } from '../../components/CodeBox';
import { Field } from '../../components/Field';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SqlPreview } from '../../components/SqlPreview';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import {
  buildDropTriggerStatement,
  buildSetTriggerModeStatement,
  type TriggerMode,
} from '../../sql/databaseObjects/triggerStatements';
import { isManagedSchema } from '../../sql/managedSchemas';
import type { Confirmation } from '../../state/confirmation';
import { objectRoutes } from './objectRoutes';
import { useDdlWrite, useDropWrite } from './useDdlWrite';

type FiringMode = Exclude<TriggerMode, 'disabled'>;

const FIRING_MODE_OPTIONS = [
  { value: 'enabled', label: 'Normal' },
  { value: 'always', label: 'Always' },
  { value: 'replica', label: 'Replica' },
] as const;

const FIRING_MODE_HELP: Record<FiringMode, string> = {
  enabled: 'Runs for every change except those that replication applies.',
  always: 'Runs for every change, also those that replication applies.',
  replica: 'Runs only for changes that replication applies.',
};

/** PostgreSQL stores the mode and the disabled state in one column, so disabling loses the mode. */
function getDisableConfirmation({
  name,
  schemaName,
  tableName,
  functionName,
  mode,
}: Trigger): Omit<Confirmation, 'sql'> {
  const modeLabel = FIRING_MODE_OPTIONS.find(({ value }) => value === mode)?.label;
  const modeWarning =
    mode === 'enabled' ? '' : ` PostgreSQL forgets its mode, so choose ${modeLabel} when you enable it.`;
  return {
    title: 'Disable this trigger?',
    subject: `${schemaName}.${tableName}`,
    message: `Changes to ${tableName} will not run ${functionName} until you enable it again.${modeWarning}`,
    objectName: name,
    actionLabel: 'Disable trigger',
    level: 'if_enabled',
  };
}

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
  const isEnabled = mode !== 'disabled';
  const [firingMode, setFiringMode] = useState<FiringMode>('enabled');
  const toggle = useDdlWrite(onClose, isEnabled ? getDisableConfirmation(trigger) : undefined);
  const drop = useDropWrite(onClose);
  const toggleAction = isEnabled ? 'disable' : 'enable';
  const toggleStatement = buildSetTriggerModeStatement(trigger, isEnabled ? 'disabled' : firingMode);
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
              label: isEnabled ? 'Disable' : 'Enable',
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
      {!isEnabled && toggleRestriction === null && (
        <Field label="Mode" help={FIRING_MODE_HELP[firingMode]}>
          <SegmentedControl options={FIRING_MODE_OPTIONS} value={firingMode} onChange={setFiringMode} />
        </Field>
      )}
      {toggleRestriction === null ? (
        <SqlPreview sql={toggleStatement.query} />
      ) : (
        <Banner icon="lock-closed-outline" tone="neutral" title={toggleRestriction} />
      )}
    </Sheet>
  );
}
