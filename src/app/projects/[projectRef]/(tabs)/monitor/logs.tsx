import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../../navigation/useRouteParams';
import { LogsScreen } from '../../../../../screens/logs/LogsScreen';
import { LOG_SOURCES } from '../../../../../sql/logs/logSources';

const paramsSchema = z.object({ source: z.enum(LOG_SOURCES).optional() });

export default function LogsRoute(): ReactElement {
  return <LogsScreen linkedSource={useRouteParams(paramsSchema).source} />;
}
