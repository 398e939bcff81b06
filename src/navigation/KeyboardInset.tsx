import React, { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../store/hooks';

const KeyboardShownContext = createContext(false);

export function useIsKeyboardShown(): boolean {
  return useContext(KeyboardShownContext);
}

interface KeyboardInsetProps {
  children: React.ReactNode;
}

/** Keeps every screen above the keyboard. An edge-to-edge window does not resize for it. */
export function KeyboardInset({
  children,
}: KeyboardInsetProps): React.JSX.Element {
  const { host } = useServices();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => host.subscribeToKeyboardHeight(setKeyboardHeight), [host]);

  return (
    <KeyboardShownContext value={keyboardHeight > 0}>
      <View className="flex-1" style={{ paddingBottom: keyboardHeight }}>
        {children}
      </View>
    </KeyboardShownContext>
  );
}
