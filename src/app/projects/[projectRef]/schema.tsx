import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../navigation/useRouteParams';
import { SchemaScreen } from '../../../screens/schema/SchemaScreen';

const paramsSchema = z.object({ schemaName: z.string().default('public') });

export default function SchemaRoute(): ReactElement {
  return <SchemaScreen initialSchemaName={useRouteParams(paramsSchema).schemaName} />;
}
