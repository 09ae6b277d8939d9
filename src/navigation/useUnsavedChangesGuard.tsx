import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { Dialog } from '../components/Dialog';
import { goBack } from '../components/Screen';

interface UnsavedChangesGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactElement | null;
  /** Navigates without asking, after a save or an explicit discard. `navigate` defaults to going back. */
  leave: (navigate?: () => void) => void;
}

/** Asks before the back button, the back gesture or a link discards unsaved input. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leave(navigate = goBack): void {
    isLeavingRef.current = true;
    // A slow save can end after the user has left.
    if (navigation.isFocused()) navigate();
  }

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const dialog = blockedAction && (
    <Dialog
      title="Discard changes?"
      message="What you typed has not been saved."
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
      action={{ label: 'Discard changes', variant: 'destructive', onPress: () => discardChanges(blockedAction) }}
    />
  );
  return { dialog, leave };
}
