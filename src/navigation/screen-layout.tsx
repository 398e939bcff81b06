import React, { Suspense } from 'react';
import { View } from 'react-native';

interface ScreenLayoutProps {
  children: React.ReactNode;
}

/** A navigator's `screenLayout`: the background shows while a lazy screen loads. */
export function renderScreenLayout({
  children,
}: ScreenLayoutProps): React.JSX.Element {
  return (
    <Suspense fallback={<View className="flex-1 bg-background" />}>
      {children}
    </Suspense>
  );
}
