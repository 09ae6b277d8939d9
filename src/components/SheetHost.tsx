import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OpenCountContext = createContext<(update: (openCount: number) => number) => void>(() => undefined);

/**
 * Draws the sheets opened by `children` above them, and hides `children` from screen readers meanwhile.
 * Sheet content sees the React contexts above its host, so a provider that sheets need has a host of its own.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <Portal.Host>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OpenCountContext>
  );
}

/** Renders `children` in the nearest SheetHost. */
export function SheetPortal({ children }: { children: ReactNode }): ReactElement {
  const setOpenCount = use(OpenCountContext);
  useEffect(() => {
    setOpenCount((openCount) => openCount + 1);
    return () => setOpenCount((openCount) => openCount - 1);
  }, [setOpenCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
