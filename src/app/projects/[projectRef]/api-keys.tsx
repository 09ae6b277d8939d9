import type { ReactElement } from 'react';

import { ProGuard } from '../../../screens/paywall/ProGuard';
import { ApiKeysScreen } from '../../../screens/secrets/ApiKeysScreen';

export default function ApiKeysRoute(): ReactElement {
  return (
    <ProGuard>
      <ApiKeysScreen />
    </ProGuard>
  );
}
