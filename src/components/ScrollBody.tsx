import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyles, space } from '../theme';

interface ScrollBodyProps {
  /** Buttons and their error, pinned to the bottom and lifted above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The scrolling body of a form or detail screen. It keeps the focused field above the keyboard and the footer. */
export function ScrollBody({ footer, onRefresh, children }: ScrollBodyProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.lg}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? space.lg : bottomInset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - space.sm }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: colors.background },
}));
