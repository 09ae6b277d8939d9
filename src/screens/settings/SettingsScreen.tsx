import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { formatQuantity } from '../../format/counts';
import { useServices } from '../../services/ServicesContext';
import { useCredentials } from '../../state/credentials';
import { setPreference, usePreference } from '../../state/preferences';
import { LockSettings } from './LockSettings';
import { OptionRow } from './OptionRow';
import { SubscriptionSettings } from './SubscriptionSettings';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export function SettingsScreen(): ReactElement {
  const services = useServices();
  const credentialCount = useCredentials().length;
  const appearance = usePreference('appearance');
  const confirmDestructive = usePreference('confirmDestructive');

  return (
    <Screen title="Settings">
      <ScrollBody>
        <LockSettings />
        <Group hasIcons title="General">
          <ListRow
            icon="key-outline"
            title="Tokens"
            description={formatQuantity(credentialCount, 'token')}
            onPress={() => router.navigate('/tokens')}
          />
          <OptionRow
            icon="contrast-outline"
            title="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => setPreference(services, 'appearance', value)}
          />
          <SwitchRow
            icon="warning-outline"
            title="Confirm deletes"
            description="Type to confirm anything destructive. DROP and TRUNCATE always ask."
            value={confirmDestructive}
            onChange={(value) => setPreference(services, 'confirmDestructive', value)}
          />
        </Group>
        <SubscriptionSettings />
        <Group
          hasIcons
          title="About"
          footer="Rowdeck is independent of Supabase, and is not affiliated with or endorsed by it."
        >
          <ListRow
            icon="information-circle-outline"
            title="Version"
            trailing={
              <Text variant="monoCode" color="onSurfaceMuted" selectable>
                {Constants.expoConfig?.version}
              </Text>
            }
          />
          <ListRow icon="hand-left-outline" title="Privacy" onPress={() => router.navigate('/settings/privacy')} />
          <ListRow
            icon="document-text-outline"
            title="Licenses"
            onPress={() => router.navigate('/settings/licenses')}
          />
        </Group>
      </ScrollBody>
    </Screen>
  );
}
