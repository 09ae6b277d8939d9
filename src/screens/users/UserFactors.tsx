import type { ReactElement } from 'react';

import { deleteMfaFactor } from '../../api/authAdmin';
import type { MfaFactor, User } from '../../api/users';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { WriteStatus } from '../../components/WriteStatus';
import { useProject } from '../../hooks/useProject';
import { useWrite } from '../../hooks/useWrite';
import { throwAuthRefusal } from './authRefusals';
import { getUserLabel } from './userLabels';

export function UserFactors({ user }: { user: User }): ReactElement {
  return (
    <Group title="Multi-factor authentication" hasIcons>
      {user.factors.length === 0 && <ListRow description="This user has not set up a second factor." title="Off" />}
      {user.factors.map((factor) => (
        <FactorRow key={factor.id} user={user} factor={factor} />
      ))}
    </Group>
  );
}

function FactorRow({ user, factor }: { user: User; factor: MfaFactor }): ReactElement {
  const { client } = useProject();
  const factorName = factor.name ?? factor.type;
  const removal = useWrite({
    execute: () => deleteMfaFactor(client, user.id, factor.id).catch(throwAuthRefusal),
    getConfirmation: () => ({
      title: 'Remove this factor?',
      subject: getUserLabel(user),
      message: `${factorName} will no longer be asked for at sign-in. Make sure that the request really comes from this user.`,
      objectName: factorName,
      actionLabel: 'Remove factor',
      level: 'if_enabled',
    }),
    invalidates: [['users'], ['rows']],
  });

  return (
    <>
      <ListRow
        icon="keypad-outline"
        title={factorName}
        metadata={`${factor.type} · ${factor.isVerified ? 'verified' : 'unverified'}`}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label="Remove"
            accessibilityLabel={`Remove ${factorName}`}
            isLoading={removal.isPending}
            isDisabled={removal.isDisabled}
            onPress={() => removal.run()}
          />
        }
      />
      {removal.error && <WriteStatus write={removal} failureTitle="Couldn't remove" />}
    </>
  );
}
