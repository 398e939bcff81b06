import './global.css';
import React, { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './src/components/ConfirmProvider';
import { ToastProvider } from './src/components/ToastProvider';
import { AppTheme } from './src/navigation/AppTheme';
import { KeyboardInset } from './src/navigation/KeyboardInset';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryBoundary } from './src/screens/recovery/RecoveryBoundary';
import type { Services } from './src/services';
import { EnvironmentContext } from './src/store/hooks';
import { loadRuntime, type Runtime } from './src/store/runtime';
import { startWatchers } from './src/store/start-watchers';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): React.JSX.Element | null {
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);
  useEffect(() => runtime && startWatchers(runtime), [runtime]);

  if (!runtime) {
    return null;
  }
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <Provider store={runtime.store}>
          <EnvironmentContext value={runtime.environment}>
            <AppTheme>
              <RecoveryBoundary>
                <KeyboardInset>
                  <ConfirmProvider>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </ConfirmProvider>
                </KeyboardInset>
              </RecoveryBoundary>
            </AppTheme>
          </EnvironmentContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
