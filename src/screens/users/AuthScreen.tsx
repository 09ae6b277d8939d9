import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { ToolTile, ToolTileRow } from '../../components/ToolTile';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProject } from '../../hooks/useProject';
import { buildProjectRoute, routes } from '../../navigation/routes';
import { WorkspaceScreen } from '../../navigation/WorkspaceScreen';
import type { UserSort } from '../../sql/users/userListQuery';
import { UserFilterChips, type ChipFilter } from './UserFilterChips';
import { UserList } from './UserList';

const SORT_OPTIONS: Option<UserSort>[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'lastSignIn', label: 'Last signed in' },
  { value: 'email', label: 'Email, A to Z' },
];

export function AuthScreen(): ReactElement {
  const { ref } = useProject();
  const [searchText, setSearchText] = useState('');
  const [chipFilter, setChipFilter] = useState<ChipFilter>({});
  const [sort, setSort] = useState<UserSort>('newest');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const filter = { ...chipFilter, searchText: useDebouncedValue(searchText.trim()) };

  const openNewUserForm = (): void => router.push(buildProjectRoute(ref, 'new-user'));

  function clearFilter(): void {
    setSearchText('');
    setChipFilter({});
  }

  const empty = Object.values(filter).some(Boolean) ? (
    <NoMatchState noun="users" onClear={clearFilter} />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No users yet"
      message="People who sign up to your app show up here."
      action={{ label: 'Invite someone', onPress: openNewUserForm }}
    />
  );

  return (
    <WorkspaceScreen
      title="Auth"
      actions={
        <>
          <IconButton icon="swap-vertical-outline" label="Sort users" onPress={() => setIsSortSheetOpen(true)} />
          <IconButton icon="person-add-outline" label="Add user" onPress={openNewUserForm} />
        </>
      }
    >
      <Toolbar>
        <ToolTileRow>
          <ToolTile
            label="Policies"
            icon="shield-checkmark-outline"
            onPress={() => router.push(routes.policies(ref))}
          />
          <ToolTile label="Providers" icon="log-in-outline" onPress={() => router.push(routes.providers(ref))} />
          <ToolTile label="Roles" icon="id-card-outline" requiresPro onPress={() => router.push(routes.roles(ref))} />
        </ToolTileRow>
      </Toolbar>
      <Toolbar>
        <SearchField label="Search users" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <UserFilterChips value={chipFilter} onChange={setChipFilter} />
      {/* The key keeps one project's users from standing in while another project's users load. */}
      <UserList key={ref} filter={filter} sort={sort} empty={empty} />
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort users"
          options={SORT_OPTIONS}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </WorkspaceScreen>
  );
}
