import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { VaultFormScreen } from '../../../../screens/secrets/VaultFormScreen';

const paramsSchema = z.object({ secretId: z.string().optional() });

export default function VaultFormRoute(): ReactElement {
  const { secretId } = useRouteParams(paramsSchema);
  return <VaultFormScreen key={secretId} secretId={secretId} />;
}
