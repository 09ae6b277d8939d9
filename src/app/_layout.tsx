import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { DetachedFailureSheet } from '../components/DetachedFailureSheet';
import { SheetHost } from '../components/SheetHost';
import { LockGate } from '../screens/lock/LockGate';
import { AppShell } from '../screens/shell/AppShell';
import { RootStack } from '../screens/shell/RootStack';
import { RejectedTokenPrompt } from '../screens/tokens/ReplaceTokenSheet';

export { AppErrorScreen as ErrorBoundary } from '../screens/shell/RouteErrorScreen';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <LockGate>
        <SheetHost>
          <RootStack />
          <ConfirmationSheet />
          <DetachedFailureSheet />
          <RejectedTokenPrompt />
        </SheetHost>
      </LockGate>
    </AppShell>
  );
}
