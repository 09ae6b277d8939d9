import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NoMatchState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { matchesSearch } from '../../format/text';
import { useIsWriteDisabled } from '../../hooks/useIsWriteDisabled';
import { useProject } from '../../hooks/useProject';
import { useRoles } from '../../hooks/useRoles';
import { buildProjectRoute } from '../../navigation/routes';
import { isManagedRole, type Role } from '../../sql/roles/roleCatalog';

export function RolesScreen(): ReactElement {
  const project = useProject();
  const rolesQuery = useRoles();
  const isWriteDisabled = useIsWriteDisabled();
  const [searchText, setSearchText] = useState('');

  function renderRole(role: Role): ReactElement {
    const facts = [
      role.isSuperuser && 'superuser',
      role.canLogin ? 'login' : 'no login',
      role.bypassesRowSecurity && 'bypasses RLS',
    ];
    return (
      <ListRow
        isTitleMono
        icon={role.canLogin ? 'person-outline' : 'people-outline'}
        title={role.name}
        metadata={facts.filter(Boolean).join(' · ')}
        trailing={isManagedRole(role) && <Pill label="Managed" />}
        onPress={() => router.push(buildProjectRoute(project.ref, 'roles/detail', { roleName: role.name }))}
      />
    );
  }

  function renderRoles(roles: Role[]): ReactElement {
    // PostgreSQL's predefined roles appear only as memberships.
    const matches = roles.filter(({ name }) => !name.startsWith('pg_') && matchesSearch(searchText, name));
    const customRoles = matches.filter((role) => !isManagedRole(role));
    const managedRoles = matches.filter(isManagedRole);
    return (
      <GroupedList
        sections={[
          { key: 'custom', title: `Your roles · ${customRoles.length}`, items: customRoles },
          { key: 'managed', title: `Managed by the platform · ${managedRoles.length}`, items: managedRoles },
        ]}
        getKey={(role) => role.name}
        renderItem={renderRole}
        onRefresh={rolesQuery.refetch}
        extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
        empty={<NoMatchState noun="roles" onClear={() => setSearchText('')} />}
      />
    );
  }

  return (
    <Screen title="Roles" subtitle={project.name}>
      <Toolbar>
        <SearchField label="Search roles" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <QueryView query={rolesQuery}>{renderRoles}</QueryView>
      <FloatingButton
        icon="add"
        label="New role"
        isDisabled={isWriteDisabled}
        onPress={() => router.push(buildProjectRoute(project.ref, 'roles/edit'))}
      />
    </Screen>
  );
}
