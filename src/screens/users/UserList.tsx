import type { ReactElement } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { QueryView } from '../../components/QueryView';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatCount } from '../../format/counts';
import { useNow } from '../../hooks/useNow';
import type { UserFilter, UserSort } from '../../sql/users/userListQuery';
import { UserRow } from './UserRow';
import { useUserList } from './useUserList';

interface UserListProps {
  filter: UserFilter;
  sort: UserSort;
  empty: ReactElement;
}

export function UserList({ filter, sort, empty }: UserListProps): ReactElement {
  const listQuery = useUserList(filter, sort);
  const { totalCount, isOutdated, hasNextPage, error } = listQuery;
  const nowMs = useNow();
  const countedTitle = totalCount === undefined ? 'Users' : `Users · ${formatCount(totalCount)}`;

  return (
    <QueryView query={listQuery}>
      {(users) =>
        isOutdated && users.length === 0 ? (
          <ListSkeleton />
        ) : (
          <GroupedList
            // A new filter or sort starts at the top of the list.
            key={JSON.stringify([filter, sort])}
            sections={[{ key: 'users', title: isOutdated ? 'Updating…' : countedTitle, items: users }]}
            getKey={(user) => user.id}
            renderItem={(user) => <UserRow user={user} nowMs={nowMs} />}
            onRefresh={listQuery.refresh}
            onEndReached={listQuery.loadNextPage}
            empty={empty}
            footer={
              hasNextPage &&
              !error && (
                <Text variant="label" color="onSurfaceMuted" isCentered>
                  Loading more…
                </Text>
              )
            }
          />
        )
      }
    </QueryView>
  );
}
