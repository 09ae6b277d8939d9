import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import type { RunState } from './execution/useSqlRunner';

/** Asks before leaving while a query runs, because Cancel is on this screen only. */
export function ExitGuard({ state }: { state: RunState }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState<{ action: NavigationAction; state: RunState } | null>(null);
  usePreventRemove(state.status === 'running' && !state.isCancelling, ({ data }) =>
    setBlockedExit({ action: data.action, state }),
  );
  if (state.status !== 'running' || blockedExit?.state !== state) return null;

  const cancelAndExit = (): void => {
    state.cancel();
    navigation.dispatch(blockedExit.action);
  };
  return (
    <Dialog
      title="Cancel the running query?"
      message="Leaving cancels it. History will show whether it stopped in time."
      cancelLabel="Keep running"
      onCancel={() => setBlockedExit(null)}
      action={{ label: 'Cancel and leave', variant: 'destructive', onPress: cancelAndExit }}
    />
  );
}
