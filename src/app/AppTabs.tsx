import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Files from 'lucide-react-native/icons/files';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, Icon, typography, useTheme } from '@/components';

const tabs = [
  { name: 'index', title: 'Library', icon: Files },
  { name: 'compare', title: 'Compare', icon: Columns2 },
  { name: 'reference', title: 'Reference', icon: BookOpen },
  { name: 'settings', title: 'Settings', icon: Settings },
];

const barHeight = 56;

/** The tab bar already keeps clear of the home bar, so the screens above it must not do so again. */
function AboveTabBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export function AppTabs() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: typography.title,
        headerTitleAllowFontScaling: false,
        headerShadowVisible: false,
        headerStyle: { borderBottomWidth: 1, borderBottomColor: colors.rule },
        // The bar's height is fixed, so large text would be cut off.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.inkMuted,
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: barHeight + bottom, borderTopWidth: 1, elevation: 0 },
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} color={focused ? 'accent' : 'inkMuted'} size={22} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
