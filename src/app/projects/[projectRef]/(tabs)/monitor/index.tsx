import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useProject } from '../../../../../hooks/useProject';
import { routes } from '../../../../../navigation/routes';

export default function MonitorRoute(): ReactElement {
  return <Redirect href={routes.logs(useProject().ref)} />;
}
