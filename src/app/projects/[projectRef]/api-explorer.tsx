import type { ReactElement } from 'react';

import { ExplorerScreen } from '../../../screens/apiExplorer/ExplorerScreen';
import { ProGuard } from '../../../screens/paywall/ProGuard';

export default function ExplorerRoute(): ReactElement {
  return (
    <ProGuard>
      <ExplorerScreen />
    </ProGuard>
  );
}
