import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '../hooks/useBackButton';
import { createStyles, durationMs, radius, size, space } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import type { Tone } from './Pill';
import { SheetPortal } from './SheetHost';
import { Text } from './Text';

const ENTRANCE_DISTANCE = 80;
const DISMISS_DISTANCE = 100;

interface SheetProps {
  title: string;
  /** Machine facts under the title, such as the project and object names. */
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen height and leaves scrolling and margins to `children`, for a virtualized list. */
  isTall?: boolean;
  children?: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. Its content renders in a portal one commit after its owner, which moves the
 * cursor of a controlled input: keep typed text in a component inside the sheet, or use FormTextField.
 */
export function Sheet(props: SheetProps): ReactElement {
  useBackButton(props.onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

function SheetPanel({ title, subtitle, icon, tone, onClose, footer, isTall, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRANCE_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, { duration: durationMs.stateChange })), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      'worklet';
      offsetY.set(withTiming(0, { duration: durationMs.stateChange }));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top + space.xxl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isTall && styles.tallPanel,
          (!isTall || footer !== undefined) && { paddingBottom: Math.max(insets.bottom, space.lg) },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {icon && <IconTile icon={icon} tone={tone} />}
              <View style={styles.titles}>
                <Text role="heading" variant="header" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="monoSmall" color="onSurfaceMuted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton isPlain icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isTall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.sheetSurface,
  },
  tallPanel: { flexGrow: 1 },
  handle: {
    width: size.chip,
    height: space.xs,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.capsule,
    backgroundColor: colors.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, paddingLeft: space.lg },
  titles: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
