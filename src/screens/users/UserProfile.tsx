import type { ReactElement } from 'react';

import type { User } from '../../api/users';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { formatAge, formatDateTime } from '../../format/dates';
import { useNow } from '../../hooks/useNow';
import { formatPhoneNumber, formatProviders, getUserLabel } from './userLabels';
import { UserAvatar, UserStatusPill } from './UserRow';

export function UserSummaryCard({ user }: { user: User }): ReactElement {
  const { name, email, phone, isBanned, banEndsAt, lastSignInAt } = user;
  return (
    <Group>
      <ListRow
        leading={<UserAvatar user={user} />}
        title={name ?? getUserLabel(user)}
        metadata={formatProviders(user)}
        trailing={<UserStatusPill user={user} />}
      />
      {email !== null && <DetailRow isCopyable label="Email" value={email} />}
      {phone !== null && <DetailRow isCopyable label="Phone" value={formatPhoneNumber(phone)} />}
      <DetailRow label="Last sign-in" value={lastSignInAt === null ? 'Never' : formatDateTime(lastSignInAt)} />
      {isBanned && (
        <DetailRow label="Banned until" value={banEndsAt === null ? 'No end date' : formatDateTime(banEndsAt)} />
      )}
    </Group>
  );
}

export function UserAccountDetails({ user }: { user: User }): ReactElement {
  const { id, createdAt, invitedAt, identities } = user;
  const nowMs = useNow();
  return (
    <>
      <Group title="Account">
        <DetailRow isCopyable label="User ID" value={id} />
        {createdAt !== null && <DetailRow label="Created" value={formatDateTime(createdAt)} />}
        {invitedAt !== null && <DetailRow label="Invited" value={formatDateTime(invitedAt)} />}
      </Group>
      {identities.length > 0 && (
        <Group title="Identities">
          {identities.map(({ id: identityId, provider, subject, lastSignInAt }) => (
            <DetailRow
              key={identityId}
              label={`${provider} · ${lastSignInAt === null ? 'never used' : `used ${formatAge(lastSignInAt, nowMs)}`}`}
              value={subject}
            />
          ))}
        </Group>
      )}
    </>
  );
}
