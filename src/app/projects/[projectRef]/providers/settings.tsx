import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { getSettingsPage } from '../../../../screens/providers/settingsPages';
import { SettingsScreen } from '../../../../screens/providers/SettingsScreen';

const paramsSchema = z.object({ pageId: z.string() });

export default function ProviderSettingsRoute(): ReactElement {
  return <SettingsScreen page={getSettingsPage(useRouteParams(paramsSchema).pageId)} />;
}
