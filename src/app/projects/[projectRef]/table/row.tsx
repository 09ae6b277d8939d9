import type { ReactElement } from 'react';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { RowScreen } from '../../../../screens/tables/form/RowScreen';
import { rowParamsSchema } from '../../../../screens/tables/tableRoutes';

export default function RowRoute(): ReactElement {
  return <RowScreen {...useRouteParams(rowParamsSchema)} />;
}
