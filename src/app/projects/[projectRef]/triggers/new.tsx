import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { NewTriggerScreen } from '../../../../screens/databaseObjects/NewTriggerScreen';

const paramsSchema = z.object({ schemaName: z.string(), templateId: z.string() });

export default function NewTriggerRoute(): ReactElement {
  return <NewTriggerScreen {...useRouteParams(paramsSchema)} />;
}
