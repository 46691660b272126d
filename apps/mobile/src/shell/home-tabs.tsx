import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../monitoring/crash-boundary';
import { useWorkingSet } from '../sync/use-working-set';
import { Icon } from '../ui/icon';
import { Count } from '../ui/pill';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { radius, space, useTheme } from '../ui/theme';
import { type HomeTab, useFeatures } from './feature';

const Tabs = createBottomTabNavigator();

function TabCount({ useCount }: { useCount: () => number }): ReactNode {
  return <Count value={useCount()} style={styles.count} />;
}

interface TabBarProps {
  tabs: HomeTab[];
  selectedName: string | undefined;
  bottomInset: number;
  navigation: BottomTabBarProps['navigation'];
}

/** Memoized, because the navigator re-renders whenever a screen covers it. */
const TabBar = memo(function TabBar({ tabs, selectedName, bottomInset, navigation }: TabBarProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: bottomInset }]}
    >
      {tabs.map(({ name, label, icon, useCount }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'action' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </Text>
            <View style={[styles.icon, isSelected && { backgroundColor: tones.info.soft }]}>
              <Icon of={icon} color={color} />
              {useCount && <TabCount useCount={useCount} />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
});

function Scene({ children }: PropsWithChildren): ReactNode {
  // The tab bar has already cleared the home bar for the screens above it.
  const { top, left, right } = useSafeAreaInsets();
  const insets = useMemo(() => ({ top, left, right, bottom: 0 }), [top, left, right]);
  return (
    <SafeAreaInsetsContext value={insets}>
      <View style={useIsFocused() ? styles.shown : styles.behind}>
        <CrashBoundary>{children}</CrashBoundary>
      </View>
    </SafeAreaInsetsContext>
  );
}

export function HomeTabs(): ReactNode {
  const { role } = useWorkingSet().me;
  const tabs = useFeatures()
    .flatMap((feature) => feature.homeTabs ?? [])
    .filter((tab) => tab.roles.includes(role));
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={({ state, navigation, insets }) => (
        <TabBar
          tabs={tabs}
          selectedName={state.routes[state.index]?.name}
          bottomInset={insets.bottom}
          navigation={navigation}
        />
      )}
    >
      {tabs.map(({ name, Screen }) => (
        <Tabs.Screen key={name} name={name} component={Screen} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  // Reversed, so that a screen reader says the name before the count.
  tab: {
    flex: 1,
    flexDirection: 'column-reverse',
    maxWidth: 140,
    alignItems: 'center',
    paddingVertical: space.s - 2,
  },
  label: { fontSize: 12 },
  icon: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.pill },
  count: { position: 'absolute', top: -2, right: 2 },
  shown: { flex: 1 },
  // In a browser a tab behind another would stay within the keyboard's reach.
  behind: { flex: 1, display: Platform.OS === 'web' ? 'none' : 'flex' },
});
