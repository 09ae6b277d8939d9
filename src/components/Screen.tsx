import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_COMPACT_FONT_SCALE, size, space } from '../theme';
import { BrandMark } from './BrandMark';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  /** A string is set in the mono face. */
  subtitle?: string | ReactElement;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Shows the brand mark in place of the back button. */
  isRoot?: boolean;
  onBack?: () => void;
  /** Removes the content width limit, for grids and diagrams. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A screen opened by a deep link may have no screen behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of every screen: safe areas, header and connection banner. */
export function Screen({
  title,
  subtitle,
  actions,
  isRoot,
  onBack = goBack,
  isFullWidth,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, !isFullWidth && styles.limitedColumn]}>
        <View style={styles.header}>
          {isRoot ? (
            <View style={styles.mark}>
              <BrandMark width={space.xxl} />
            </View>
          ) : (
            <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={isRoot ? 'rootTitle' : 'header'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text
                variant="monoSmall"
                color="onSurfaceMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </View>
          {actions}
        </View>
        <ConnectionBanner />
        <View style={styles.column}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  limitedColumn: { maxWidth: size.maxContentWidth },
  header: {
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg - space.xxs,
  },
  mark: { paddingHorizontal: space.xs },
  titles: { flex: 1, paddingLeft: space.xs },
}));
