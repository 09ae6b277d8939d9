import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { UserSummary } from '../../api/users';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { formatAge } from '../../format/dates';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import { formatProviders, getUserInitials, getUserLabel } from './userLabels';

export function UserAvatar({ user }: { user: UserSummary }): ReactElement {
  const initials = getUserInitials(user);
  return <IconTile initials={initials} icon={initials === undefined ? 'person-outline' : undefined} />;
}

export function UserStatusPill({ user }: { user: UserSummary }): ReactElement | null {
  if (user.isSoftDeleted) return <Pill label="Deleted" />;
  if (user.isBanned) return <Pill label="Banned" tone="error" icon="ban-outline" />;
  return user.isUnconfirmed ? <Pill label="Unconfirmed" tone="warning" /> : null;
}

export function UserRow({ user, nowMs }: { user: UserSummary; nowMs: number }): ReactElement {
  const { ref } = useProject();
  const lastSignIn = user.lastSignInAt === null ? 'never' : formatAge(user.lastSignInAt, nowMs);
  return (
    <ListRow
      leading={<UserAvatar user={user} />}
      title={getUserLabel(user)}
      metadata={`${formatProviders(user)} · ${lastSignIn}`}
      trailing={<UserStatusPill user={user} />}
      onPress={() => router.push(routes.user(ref, user.id))}
    />
  );
}
