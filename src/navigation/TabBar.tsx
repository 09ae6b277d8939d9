import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, radius, size, space } from '../theme';
import { WORKSPACE_TABS } from './workspaceTabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(route: (typeof state.routes)[number]): void {
    // A stack inside the selected tab listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, space.lg) }]}>
      <View role="tablist" style={styles.bar}>
        {WORKSPACE_TABS.map(({ routeName, label, icon, selectedIcon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? 'onSurface' : 'onSurfaceMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? selectedIcon : icon} size="large" color={color} />
              <Text variant="pill" color={color} allowFontScaling={false} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: size.maxContentWidth,
    height: size.tabBar,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.capsule,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
    boxShadow: `0 ${space.sm}px ${space.xxl}px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs, borderRadius: radius.capsule },
  selectedTab: { backgroundColor: colors.outline },
}));
