import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../navigation/useRouteParams';
import { ProjectLayout } from '../../../screens/workspace/ProjectLayout';

export { RouteErrorScreen as ErrorBoundary } from '../../../screens/shell/RouteErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

const paramsSchema = z.object({ projectRef: z.string() });

export default function ProjectRoute(): ReactElement {
  return <ProjectLayout {...useRouteParams(paramsSchema)} />;
}
