import type { ReactElement } from 'react';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { StructureScreen } from '../../../../screens/tables/StructureScreen';
import { tableParamsSchema } from '../../../../screens/tables/tableRoutes';

export default function StructureRoute(): ReactElement {
  return <StructureScreen {...useRouteParams(tableParamsSchema)} />;
}
