import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LaunchShortcutScreen } from '../screens/entry/LaunchShortcutScreen';
import { OverlayScreen } from '../screens/search/OverlayScreen';
import { TrialReminder } from '../screens/unlock/TrialReminder';
import { TRANSIENT_ROUTE_NAMES } from './entry-routes';
import { LAZY_STACK_SCREENS } from './lazy-screens';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useEntryRequests } from './useEntryRequests';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Each screen paints its own background, so that the overlay can be translucent. */
const TRANSPARENT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export function RootNavigator(): React.JSX.Element | null {
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const initialRoutes = useEntryRequests(navigationRef);
  const isMotionReduced = useReducedMotion();

  if (!initialRoutes) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={TRANSPARENT_THEME}
      initialState={{ index: initialRoutes.length - 1, routes: initialRoutes }}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          // A slide stays opaque; a fade would show the wallpaper through the window.
          animation:
            isMotionReduced || TRANSIENT_ROUTE_NAMES.includes(route.name)
              ? 'none'
              : 'slide_from_right',
        })}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Overlay" component={OverlayScreen} />
        <Stack.Screen name="LaunchShortcut" component={LaunchShortcutScreen} />
        {Object.entries(LAZY_STACK_SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootRoutes}
            component={screen}
          />
        ))}
      </Stack.Navigator>
      <TrialReminder />
    </NavigationContainer>
  );
}
