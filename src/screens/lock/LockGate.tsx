import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { SheetHost } from '../../components/SheetHost';
import { useServices } from '../../services/ServicesContext';
import { startAutoLock, useAutoLockState } from '../../state/autoLock';
import { useIdentityPrompt } from '../../state/identityCheck';
import { useLockConfig } from '../../state/lockConfig';
import { IsBehindLockContext, useLockStatus } from '../../state/lockStatus';
import { createStyles } from '../../theme';
import { IdentityPromptScreen } from './IdentityPromptScreen';
import { LockScreen } from './LockScreen';

/** Covers `children` with the lock screen, a PIN prompt or the app switcher's cover. They stay mounted underneath. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const hasLock = useLockConfig().mode !== 'none';
  const isLocked = useLockStatus((state) => state.isLocked);
  const hasUnlocked = useAutoLockState((state) => state.hasUnlocked);
  const lockCount = useAutoLockState((state) => state.lockCount);
  const isAbsent = useAutoLockState((state) => state.absence !== null);
  const prompt = useIdentityPrompt();

  useEffect(() => startAutoLock(services), [services]);
  useEffect(() => void services.screenCapture.setAppSwitcherProtection(hasLock), [services, hasLock]);

  function renderCover(): ReactElement | null {
    if (isLocked) return <LockScreen key={lockCount} />;
    if (prompt) return <IdentityPromptScreen prompt={prompt} />;
    if (!hasLock || !isAbsent) return null;
    return (
      <View style={styles.privacyCover}>
        <BrandMark />
      </View>
    );
  }

  const cover = renderCover();
  const isCovered = cover !== null;

  return (
    <View style={styles.root}>
      {/* `display: none` would destroy the native views, and with them scroll offsets and text selection. */}
      <View aria-hidden={isCovered} collapsable={false} style={[styles.root, isCovered && styles.hidden]}>
        <IsBehindLockContext value={isCovered}>{hasUnlocked && children}</IsBehindLockContext>
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.root]}>
          <SheetHost>{cover}</SheetHost>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
  privacyCover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
