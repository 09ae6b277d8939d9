import { useState, type ReactElement } from 'react';

import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useRoles } from '../../hooks/useRoles';
import { useWrite } from '../../hooks/useWrite';
import { isManagedRole, type Role } from '../../sql/roles/roleCatalog';
import { buildSetMembership } from '../../sql/roles/roleStatements';
import { setMembership } from './roleChanges';

export function RoleMemberships({ role }: { role: Role }): ReactElement {
  const { client } = useProject();
  const roles = useRoles().data ?? [];
  const [isPicking, setIsPicking] = useState(false);
  const isEditable = !isManagedRole(role);
  const members = roles.filter(({ memberOf }) => memberOf.includes(role.name));
  const candidates = roles.filter(
    ({ name, isSuperuser }) => name !== role.name && !isSuperuser && !role.memberOf.includes(name),
  );

  const change = useWrite({
    execute: ({ groupName, isMember }: { groupName: string; isMember: boolean }) =>
      setMembership(client, role.name, groupName, isMember),
    getConfirmation: ({ groupName, isMember }) => ({
      title: isMember ? 'Add this membership?' : 'Remove this membership?',
      subject: role.name,
      message: `${role.name} ${isMember ? 'gains' : 'loses'} the privileges of ${groupName} at once.`,
      sql: buildSetMembership(role.name, groupName, isMember).query,
      objectName: groupName,
      actionLabel: isMember ? 'Add membership' : 'Remove membership',
      level: 'if_enabled',
    }),
    invalidates: [['catalog', 'roles']],
    requiresPro: true,
  });
  const isDisabled = change.isDisabled || change.isPending;

  return (
    <>
      {(isEditable || role.memberOf.length > 0) && (
        <Group hasIcons title="Member of">
          {role.memberOf.map((groupName) => (
            <ListRow
              key={groupName}
              isTitleMono
              icon="people-outline"
              title={groupName}
              trailing={
                isEditable && (
                  <IconButton
                    isPlain
                    icon="remove-circle-outline"
                    label={`Leave ${groupName}`}
                    isDisabled={isDisabled}
                    onPress={() => change.run({ groupName, isMember: false })}
                  />
                )
              }
            />
          ))}
          {isEditable && (
            <ListRow icon="add" title="Add to a role" isDisabled={isDisabled} onPress={() => setIsPicking(true)} />
          )}
        </Group>
      )}
      <WriteStatus write={change} failureTitle="Couldn't change the membership" />
      {members.length > 0 && (
        <Group hasIcons title="Members">
          {members.map(({ name }) => (
            <ListRow key={name} isTitleMono icon="person-outline" title={name} />
          ))}
        </Group>
      )}
      {isPicking && (
        <OptionSheet
          isMono
          title="Add to a role"
          options={candidates.map(({ name }) => ({ value: name, label: name }))}
          onChange={(groupName) => change.run({ groupName, isMember: true })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
