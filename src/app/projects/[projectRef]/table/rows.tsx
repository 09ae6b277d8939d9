import type { ReactElement } from 'react';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { RowsScreen } from '../../../../screens/tables/browser/RowsScreen';
import { rowsParamsSchema } from '../../../../screens/tables/tableRoutes';

export default function RowsRoute(): ReactElement {
  return <RowsScreen {...useRouteParams(rowsParamsSchema)} />;
}
