import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { VaultSecretScreen } from '../../../../screens/secrets/VaultSecretScreen';

const paramsSchema = z.object({ secretId: z.string() });

export default function VaultSecretRoute(): ReactElement {
  const { secretId } = useRouteParams(paramsSchema);
  return <VaultSecretScreen key={secretId} secretId={secretId} />;
}
