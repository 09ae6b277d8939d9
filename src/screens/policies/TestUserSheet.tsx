import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Toolbar } from '../../components/Toolbar';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { buildTestUserSearchQuery, testUserSchema, type TestUser } from '../../sql/policies/policyTestQuery';

interface TestUserSheetProps {
  onSelect: (user: TestUser) => void;
  onClose: () => void;
}

export function TestUserSheet({ onSelect, onClose }: TestUserSheetProps): ReactElement {
  return (
    <Sheet isTall title="Test as a user" onClose={onClose}>
      <UserSearch onSelect={onSelect} />
    </Sheet>
  );
}

function UserSearch({ onSelect }: Pick<TestUserSheetProps, 'onSelect'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const usersQuery = useProjectQuery(
    ['users', 'policyTest', debouncedText],
    (client, signal) => client.readSql(buildTestUserSearchQuery(debouncedText), testUserSchema, { signal }),
    { placeholderData: keepPreviousData },
  );

  return (
    <>
      <Toolbar>
        <SearchField label="Search by email, phone or id" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <QueryView query={usersQuery}>
        {(users) => (
          <GroupedList
            sections={[{ key: 'users', items: users }]}
            getKey={(user) => user.id}
            renderItem={(user) => (
              <ListRow title={user.label} metadata={user.id} hasChevron={false} onPress={() => onSelect(user)} />
            )}
            hasIcons={false}
            empty={
              debouncedText === '' ? (
                <EmptyState icon="people-outline" title="No users yet" message="Add one in the Auth tab." />
              ) : (
                <NoMatchState noun="users" onClear={() => setSearchText('')} />
              )
            }
          />
        )}
      </QueryView>
    </>
  );
}
