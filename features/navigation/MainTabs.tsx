import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';

const TABS = [
  { route: 'index', label: 'Grid', icon: 'grid' },
  { route: 'create', label: 'Create', icon: 'images' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

function TabBar({ state, navigation }: TabBarProps) {
  const styles = useStyles();

  function open(route: string) {
    // A list on the open tab scrolls to its top on this event.
    const target = state.routes.find(({ name }) => name === route)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(route);
  }

  return (
    <SafeAreaView role="tablist" edges={['bottom']} style={styles.bar}>
      {TABS.map(({ route, label, icon }) => {
        const isOpen = state.routes[state.index]?.name === route;
        const color = isOpen ? 'ink' : 'secondary';
        return (
          <Tappable
            key={route}
            role="tab"
            aria-selected={isOpen}
            testID={`tab-${label.toLowerCase()}`}
            style={styles.tab}
            onPress={() => open(route)}
          >
            <Icon name={isOpen ? icon : `${icon}-outline`} size={22} color={color} />
            <Typography variant="small" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Typography>
          </Tappable>
        );
      })}
    </SafeAreaView>
  );
}

export function MainTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.rule,
      backgroundColor: colors.neutral,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  }),
);
