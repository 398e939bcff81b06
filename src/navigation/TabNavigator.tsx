import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import { SearchScreen } from '../screens/search/SearchScreen';
import { LAZY_TAB_SCREENS } from './lazy-screens';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return <TabBar {...props} />;
}

export function TabNavigator(): React.JSX.Element {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Search" component={SearchScreen} />
      {Object.entries(LAZY_TAB_SCREENS).map(([name, screen]) => (
        <Tab.Screen
          key={name}
          name={name as keyof TabRoutes}
          component={screen}
        />
      ))}
    </Tab.Navigator>
  );
}
