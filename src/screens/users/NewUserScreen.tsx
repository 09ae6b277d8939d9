import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { createUser, inviteUser } from '../../api/authAdmin';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { routes } from '../../navigation/routes';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { throwAuthRefusal } from './authRefusals';
import { newUserSchema, type NewUserValues } from './newUserForm';

const METHODS = [
  { value: 'invite', label: 'Invite' },
  { value: 'create', label: 'Create' },
] as const;

export function NewUserScreen(): ReactElement {
  const { client, ref, name: projectName } = useProject();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, formState } = useForm<NewUserValues>({
    resolver: zodResolver(newUserSchema),
    defaultValues: { method: 'invite', email: '', password: '', isConfirmed: true },
  });
  const { field: method } = useController({ control, name: 'method' });
  const { field: isConfirmed } = useController({ control, name: 'isConfirmed' });
  const guard = useUnsavedChangesGuard(Boolean(formState.dirtyFields.email || formState.dirtyFields.password));
  const isInvitation = method.value === 'invite';

  const write = useWrite({
    execute: (values: NewUserValues) =>
      (isInvitation ? inviteUser(client, values.email) : createUser(client, values)).catch(throwAuthRefusal),
    invalidates: [['users'], ['rows']],
    onSuccess: (userId) => guard.leave(() => router.replace(routes.user(ref, userId))),
  });

  return (
    <Screen title="Add user" subtitle={projectName}>
      <ScrollBody
        footer={
          <>
            <WriteStatus write={write} failureTitle={isInvitation ? "Couldn't invite" : "Couldn't create"} />
            <Button
              label={isInvitation ? 'Send invitation' : 'Create user'}
              isLoading={write.isPending}
              isDisabled={write.isDisabled}
              onPress={() => handleSubmit(write.run)()}
            />
          </>
        }
      >
        <SegmentedControl options={METHODS} value={method.value} onChange={method.onChange} />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          keyboardType="email-address"
          help={isInvitation ? 'They get an email with a link that signs them in.' : 'No email is sent.'}
        />
        {!isInvitation && (
          <>
            <FormTextField
              control={control}
              name="password"
              label="Password"
              help="Leave it empty, and they can sign in with a magic link or a recovery link."
              secureTextEntry={!isPasswordVisible}
              trailing={
                <IconButton
                  isPlain
                  icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                  label={isPasswordVisible ? 'Hide password' : 'Show password'}
                  onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                />
              }
            />
            <Group>
              <SwitchRow
                title="Email is confirmed"
                description="They can sign in without a confirmation link."
                value={isConfirmed.value}
                onChange={isConfirmed.onChange}
              />
            </Group>
          </>
        )}
      </ScrollBody>
      {guard.dialog}
    </Screen>
  );
}
