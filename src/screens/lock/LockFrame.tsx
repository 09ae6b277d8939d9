import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BrandMark } from '../../components/BrandMark';
import { Button, type ButtonProps } from '../../components/Button';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { size, space } from '../../theme';
import { useIsShortWindow } from './useIsShortWindow';

const MAX_WIDTH = 360;

interface LockFrameProps {
  title: string;
  message?: string;
  /** The link at the bottom. */
  action: ButtonProps;
  /** System back does nothing without it. */
  onBack?: () => void;
  children?: ReactNode;
}

/** The frame of the lock screen and the PIN prompts. It keeps system back and the keyboard from the screen behind. */
export function LockFrame({ title, message, action, onBack, children }: LockFrameProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  useBackButton(() => onBack?.());

  useEffect(() => {
    Keyboard.dismiss();
    // A deep link can open a screen that focuses its field.
    const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.body, isShortWindow && styles.shortBody]}>
          <BrandMark width={isShortWindow ? size.tile : size.touchTarget} />
          <View style={styles.titles}>
            <Text role="heading" variant="rootTitle" isCentered>
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="detail" color="onSurfaceMuted" isCentered>
                {message}
              </Text>
            )}
          </View>
          {children}
        </View>
        <Button isCompact variant="link" {...action} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.md },
  body: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
  },
  shortBody: { gap: space.md },
  titles: { gap: space.xs },
});
