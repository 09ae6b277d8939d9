import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../components/Dialog';
import { useBackButton } from '../hooks/useBackButton';
import { useServices } from '../services/ServicesContext';

/** Makes system back ask before it exits. Rendered by the screens at the root of the stack. */
export function ExitPrompt(): ReactElement | null {
  const { backButton } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  useBackButton(() => setIsOpen(true), useIsFocused());
  if (!isOpen) return null;

  function exitApp(): void {
    setIsOpen(false);
    backButton.exitApp();
  }

  return (
    <Dialog
      title="Exit the app?"
      message="Your projects keep running."
      onCancel={() => setIsOpen(false)}
      action={{ label: 'Exit', onPress: exitApp }}
    />
  );
}
