import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { SqlPreview } from '../../components/SqlPreview';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useSchemaNames } from '../../hooks/useSchemaNames';
import { useWrite } from '../../hooks/useWrite';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import {
  buildGrantChange,
  getObjectLabel,
  OBJECT_TYPES,
  type GrantChange,
  type ObjectType,
} from '../../sql/roles/grants';
import { PrivilegeFields, type PrivilegeEdits } from './PrivilegeFields';
import { applyGrantChange } from './roleChanges';
import { OBJECT_TYPE_LABELS } from './roleLabels';
import { RoleView } from './RoleView';
import { canEditGrants, useGrantObjects } from './useGrantObjects';

// No object has an empty name.
const ALL_OBJECTS = '';
const NO_EDITS: PrivilegeEdits = { granted: [], revoked: [] };
const TYPE_OPTIONS = OBJECT_TYPES.map((type) => ({ value: type, label: OBJECT_TYPE_LABELS[type].singular }));

interface GrantTarget {
  type: ObjectType;
  schemaName: string;
  objectLabel?: string;
}

type GrantFormProps = GrantTarget & { roleName: string };

export function GrantFormScreen(props: GrantFormProps): ReactElement {
  return (
    <Screen title="Privileges" subtitle={props.roleName}>
      <RoleView roleName={props.roleName}>
        {(role) =>
          canEditGrants(role) ? (
            <GrantForm {...props} />
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title="Managed by the platform"
              message="This role's grants cannot be changed."
            />
          )
        }
      </RoleView>
    </Screen>
  );
}

function GrantForm({ roleName, ...initialTarget }: GrantFormProps): ReactElement {
  const { client } = useProject();
  const [{ type, schemaName, objectLabel }, setTarget] = useState(initialTarget);
  const [edits, setEdits] = useState(NO_EDITS);
  const schemaNames = useSchemaNames().data ?? [schemaName];
  const objectsQuery = useGrantObjects(roleName, schemaName);

  const objects = objectsQuery.data?.filter((object) => object.type === type) ?? [];
  const selectedLabel = type === 'schema' ? schemaName : objectLabel;
  const object = objects.find((candidate) => getObjectLabel(candidate) === selectedLabel) ?? null;
  const targetObjects = selectedLabel === ALL_OBJECTS ? objects : objects.filter((candidate) => candidate === object);
  const change = targetObjects.length > 0 && { roleName, type, schemaName, object, ...edits };
  const previewSql = change ? buildGrantChange(change).query : '';
  const { dialog, leave } = useUnsavedChangesGuard(previewSql !== '');

  const save = useWrite({
    execute: (grantChange: GrantChange) => applyGrantChange(client, grantChange),
    invalidates: [['catalog'], ['advisors']],
    onSuccess: () => leave(),
    onError: () => void objectsQuery.refetch(),
    requiresPro: true,
  });

  function selectTarget(target: GrantTarget): void {
    setTarget(target);
    setEdits(NO_EDITS);
  }

  const { singular, plural } = OBJECT_TYPE_LABELS[type];
  const objectOptions = [
    { value: ALL_OBJECTS, label: `All ${plural.toLowerCase()}` },
    ...objects.map(getObjectLabel).map((label) => ({ value: label, label })),
  ];

  return (
    <ScrollBody
      footer={
        <>
          <WriteStatus write={save} failureTitle="Couldn't change the privileges" />
          <Button
            label="Apply"
            isLoading={save.isPending}
            isDisabled={save.isDisabled || previewSql === ''}
            onPress={() => change && save.run(change)}
          />
        </>
      }
    >
      <SegmentedControl
        options={TYPE_OPTIONS}
        value={type}
        onChange={(newType) => selectTarget({ type: newType, schemaName })}
      />
      <SelectField
        isMono
        label="Schema"
        options={schemaNames.map((name) => ({ value: name, label: name }))}
        value={schemaName}
        onChange={(name) => selectTarget({ type, schemaName: name })}
      />
      {objectsQuery.error && <ErrorBanner error={objectsQuery.error} onRetry={objectsQuery.refetch} />}
      {type !== 'schema' && (
        <SelectField
          isMono
          label={singular}
          placeholder={
            objectsQuery.data && objects.length === 0 ? `No ${plural.toLowerCase()} in this schema` : 'Choose'
          }
          help={selectedLabel === ALL_OBJECTS ? 'Those that exist now, and not those created later.' : undefined}
          isDisabled={objects.length === 0}
          options={objectOptions}
          value={objectLabel}
          onChange={(label) => selectTarget({ type, schemaName, objectLabel: label })}
        />
      )}
      {targetObjects.length > 0 && (
        <PrivilegeFields type={type} objects={targetObjects} edits={edits} onChange={setEdits} />
      )}
      {previewSql !== '' && <SqlPreview sql={previewSql} />}
      {dialog}
    </ScrollBody>
  );
}
