import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/layout/Icon';
import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import { SIZES, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import type { TabParamList } from '@/types/screens';

import { PlanScreen } from '../screens/PlanScreen';
import { RoutesScreen } from '../screens/RoutesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Plan: { active: 'chatbubble-ellipses', inactive: 'chatbubble-ellipses-outline' },
  Routes: { active: 'trail-sign', inactive: 'trail-sign-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: SIZES.tabBar + insets.bottom },
        tabBarLabelStyle: styles.label,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={23}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...TYPOGRAPHY.caption, fontWeight: '600' },
});
