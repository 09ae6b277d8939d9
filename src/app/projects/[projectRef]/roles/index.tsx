import type { ReactElement } from 'react';

import { ProGuard } from '../../../../screens/paywall/ProGuard';
import { RolesScreen } from '../../../../screens/roles/RolesScreen';

export default function RolesRoute(): ReactElement {
  return (
    <ProGuard>
      <RolesScreen />
    </ProGuard>
  );
}
