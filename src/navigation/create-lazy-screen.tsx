import React, { type ComponentType, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Evaluates a screen's module when the screen first shows. `React.lazy` would
 * keep its fallback on screen for 300 ms, however quick the module is.
 */
export function createLazyScreen(
  load: () => Promise<ComponentType>,
): ComponentType {
  let LoadedScreen: ComponentType | undefined;

  return function LazyScreen(): React.JSX.Element {
    const { showBoundary } = useErrorBoundary();
    const [Screen, setScreen] = useState(() => LoadedScreen);
    useEffect(() => {
      load().then(screen => {
        LoadedScreen = screen;
        setScreen(() => screen);
      }, showBoundary);
    }, [showBoundary]);

    return Screen ? <Screen /> : <View className="flex-1 bg-background" />;
  };
}
