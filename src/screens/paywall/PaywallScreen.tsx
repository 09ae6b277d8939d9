import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, type BannerProps } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useEntitlementRequest } from '../../hooks/useEntitlementRequest';
import { useServices } from '../../services/ServicesContext';
import { useHasGraceEnded } from '../../state/entitlement';
import { size, space } from '../../theme';

const PRO_FEATURES: ListRowProps[] = [
  { icon: 'terminal-outline', title: 'SQL editor', description: 'Run any query, with snippets and history' },
  { icon: 'cloud-upload-outline', title: 'File management', description: 'Upload, move and delete files' },
  { icon: 'flash-outline', title: 'Edge function calls', description: 'Invoke a function and read its reply' },
  { icon: 'compass-outline', title: 'API explorer', description: 'Build and send requests to your API' },
  { icon: 'id-card-outline', title: 'Role management', description: 'Create roles and grant privileges' },
  { icon: 'key-outline', title: 'API keys', description: 'Reveal and copy project keys' },
];

const UNCONFIRMED_NOTICE: BannerProps = {
  icon: 'time-outline',
  title: "Couldn't confirm your subscription",
  message: 'Pro works for 7 days without the store. Connect, then use Restore.',
};

export function PaywallScreen(): ReactElement {
  const { billing } = useServices();
  const { request, pendingMethod, notice: requestNotice } = useEntitlementRequest();
  const hasGraceEnded = useHasGraceEnded();
  const notice = requestNotice ?? (hasGraceEnded ? UNCONFIRMED_NOTICE : null);
  const { data: priceLabel } = useQuery({
    queryKey: ['priceLabel'],
    queryFn: async () => (await billing.getPriceLabel?.()) ?? null,
  });

  return (
    <Screen title="Rowdeck Pro">
      <ScrollBody
        footer={
          <>
            {notice && <Banner {...notice} />}
            {priceLabel && (
              <Text variant="detail" color="onSurfaceVariant" isCentered>
                {priceLabel}
              </Text>
            )}
            <Button label="Subscribe" isLoading={pendingMethod === 'subscribe'} onPress={() => request('subscribe')} />
            <Button
              isCompact
              variant="link"
              label="Restore"
              isLoading={pendingMethod === 'restore'}
              onPress={() => request('restore')}
            />
          </>
        }
      >
        <View style={styles.hero}>
          <BrandMark width={size.touchTarget} />
          <Text variant="hero" isCentered>
            Every tool, in your pocket.
          </Text>
          <Text color="onSurfaceMuted" isCentered>
            Pro unlocks these for all your projects.
          </Text>
        </View>
        <Group hasIcons>
          {PRO_FEATURES.map((feature) => (
            <ListRow key={feature.title} {...feature} />
          ))}
        </Group>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg } });
