import type { ReactElement } from 'react';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { NewRowScreen } from '../../../../screens/tables/form/NewRowScreen';
import { rowsParamsSchema } from '../../../../screens/tables/tableRoutes';

export default function NewRowRoute(): ReactElement {
  return <NewRowScreen {...useRouteParams(rowsParamsSchema)} />;
}
