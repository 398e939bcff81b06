import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import React, { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { ScreenFrame } from '../../components/Screen';
import { formatStackTrace } from '../../crash/stack-trace';
import { t } from '../../i18n';
import { useServices } from '../../store/hooks';

function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): React.JSX.Element {
  const { host } = useServices();
  // A request left waiting would run whenever the button is pressed.
  useEffect(
    () => host.subscribeToEntryRequests(() => resetErrorBoundary()),
    [host, resetErrorBoundary],
  );

  return (
    <ScreenFrame>
      <ScrollView contentContainerClassName="grow justify-center px-3">
        <Hero
          icon={LifeBuoy}
          tint="orange"
          title={t('crash.recovery.title')}
          message={t('crash.recovery.message')}
        />
      </ScrollView>
      <View className="px-4 py-3">
        <Button
          label={t('crash.recovery.action')}
          onPress={() => resetErrorBoundary()}
        />
      </View>
    </ScreenFrame>
  );
}

interface RecoveryBoundaryProps {
  children: React.ReactNode;
}

/** Replaces the app with a way back after a render error, and logs that as a crash. */
export function RecoveryBoundary({
  children,
}: RecoveryBoundaryProps): React.JSX.Element {
  const { crashLog } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={error => crashLog.saveCrash(formatStackTrace(error))}
    >
      {children}
    </ErrorBoundary>
  );
}
