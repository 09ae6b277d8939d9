import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { getSettingsPage } from '../../../../screens/providers/settingsPages';
import { ProviderSettingsScreen } from '../../../../screens/providers/ProviderSettingsScreen';

const paramsSchema = z.object({ pageId: z.string() });

export default function ProviderSettingsRoute(): ReactElement {
  return <ProviderSettingsScreen page={getSettingsPage(useRouteParams(paramsSchema).pageId)} />;
}
