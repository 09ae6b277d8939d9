import type { ReactElement } from 'react';

import { ProGuard } from '../../../screens/paywall/ProGuard';
import { SqlEditorScreen } from '../../../screens/sqlEditor/SqlEditorScreen';

export default function SqlEditorRoute(): ReactElement {
  return (
    <ProGuard>
      <SqlEditorScreen />
    </ProGuard>
  );
}
