import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { updateAuthConfig, type AuthConfig } from '../../api/authConfig';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { FormSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { formatQuantity } from '../../format/counts';
import { useProject } from '../../hooks/useProject';
import { useWrite, type WriteState } from '../../hooks/useWrite';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { SettingFields } from './SettingFields';
import {
  buildConfigPatch,
  createSettingsSchema,
  getEditedSettings,
  getInitialValues,
  type SettingValues,
} from './settingsForm';
import type { SettingsPage } from './settingsPage';
import { AUTH_CONFIG_KEY, useAuthConfig } from './useAuthConfig';

export function ProviderSettingsScreen({ page }: { page: SettingsPage }): ReactElement {
  const project = useProject();
  return (
    <Screen title={page.title} subtitle={project.name}>
      <QueryView query={useAuthConfig()} skeleton={<FormSkeleton />}>
        {(config) => <SettingsEditor page={page} config={config} />}
      </QueryView>
    </Screen>
  );
}

interface SettingsEditorProps {
  page: SettingsPage;
  config: AuthConfig;
}

function SettingsEditor({ page, config }: SettingsEditorProps): ReactElement {
  const { client, getQueryKey } = useProject();
  const queryClient = useQueryClient();
  const { control, handleSubmit, formState } = useForm<SettingValues>({
    resolver: zodResolver(createSettingsSchema(page, config)),
    // Untouched inputs follow a refetch, so that a change made elsewhere never counts as an edit and is never reverted.
    values: getInitialValues(page, config),
    resetOptions: { keepDirtyValues: true },
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const write = useWrite({
    execute: (values: SettingValues) => updateAuthConfig(client, buildConfigPatch(page, config, values)),
    invalidates: [AUTH_CONFIG_KEY],
    onSuccess(savedConfig) {
      guard.leave();
      queryClient.setQueryData(getQueryKey(AUTH_CONFIG_KEY), savedConfig);
    },
  });

  return (
    <>
      <ScrollBody
        footer={
          <SaveFooter page={page} config={config} control={control} write={write} onSave={handleSubmit(write.run)} />
        }
      >
        {page.sections.map((section, index) => (
          <SettingFields key={index} control={control} section={section} config={config} />
        ))}
        {page.hasCallbackUrl && (
          <Group footer={`Add this as the redirect URL of your ${page.title} app.`}>
            <DetailRow isCopyable label="Callback URL" value={`${client.host.url}/auth/v1/callback`} />
          </Group>
        )}
      </ScrollBody>
      {guard.dialog}
    </>
  );
}

interface SaveFooterProps extends SettingsEditorProps {
  control: Control<SettingValues>;
  write: WriteState;
  onSave: () => void;
}

function SaveFooter({ page, config, control, write, onSave }: SaveFooterProps): ReactElement {
  const project = useProject();
  const editedSettings = getEditedSettings(page, config, useWatch({ control }));
  const hasEdits = editedSettings.length > 0;

  return (
    <>
      <WriteStatus write={write} failureTitle="Couldn't save" />
      {hasEdits && (
        <Text variant="label" color="onSurfaceMuted" isCentered numberOfLines={2}>
          Changes in {project.name}: {editedSettings.map((setting) => setting.label).join(', ')}
        </Text>
      )}
      <Button
        label={hasEdits ? `Save ${formatQuantity(editedSettings.length, 'change')}` : 'Save'}
        isLoading={write.isPending}
        isDisabled={write.isDisabled || !hasEdits}
        onPress={() => onSave()}
      />
    </>
  );
}
