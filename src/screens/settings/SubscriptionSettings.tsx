import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Banner } from '../../components/Banner';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { formatDate } from '../../format/dates';
import { useEntitlementRequest } from '../../hooks/useEntitlementRequest';
import { useNow } from '../../hooks/useNow';
import { useProAction } from '../../navigation/proAction';
import { useEntitlement, useIsPro } from '../../state/entitlement';
import { iconSize } from '../../theme';

export function SubscriptionSettings(): ReactElement {
  const isPro = useIsPro();
  const entitlement = useEntitlement();
  const nowMs = useNow();
  const runProAction = useProAction();
  const { request, pendingMethod, notice } = useEntitlementRequest();

  function describeStatus(): string {
    if (!entitlement?.isPro) return 'See what it unlocks';
    if (!isPro) return "Couldn't confirm your subscription. Connect and restore it.";
    if (entitlement.expiresAt === null) return 'Every tool is unlocked';
    return `Paid until ${formatDate(Date.parse(entitlement.expiresAt), nowMs)}`;
  }

  return (
    <>
      <Group hasIcons title="Subscription">
        <ListRow
          icon="sparkles-outline"
          title="Rowdeck Pro"
          description={describeStatus()}
          trailing={
            isPro ? <Pill label="Active" tone="success" icon="checkmark-circle" /> : <Pill label="Not active" />
          }
          // The empty action replaces one that an earlier, dismissed Paywall left pending.
          onPress={isPro ? undefined : () => runProAction(() => undefined)}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore purchases"
          hasChevron={false}
          trailing={pendingMethod && <ActivityIndicator aria-label="Restoring" size={iconSize.inline} />}
          onPress={() => request('restore')}
        />
      </Group>
      {notice && <Banner {...notice} />}
    </>
  );
}
