import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../navigation/useRouteParams';
import { UserScreen } from '../../../screens/users/UserScreen';

const paramsSchema = z.object({ userId: z.guid() });

export default function UserRoute(): ReactElement {
  return <UserScreen {...useRouteParams(paramsSchema)} />;
}
