import React, {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useServices } from '../store/hooks';

const KeyboardShownContext = createContext(false);

export function useIsKeyboardShown(): boolean {
  return useContext(KeyboardShownContext);
}

interface KeyboardInsetProps {
  children: React.ReactNode;
}

/**
 * Adds the keyboard to the bottom inset, because an edge-to-edge window does not
 * resize for it. Screens thus paint behind it while it slides in.
 */
export function KeyboardInset({
  children,
}: KeyboardInsetProps): React.JSX.Element {
  const { host } = useServices();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => host.subscribeToKeyboardHeight(setKeyboardHeight), [host]);
  const systemInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => ({ ...systemInsets, bottom: systemInsets.bottom + keyboardHeight }),
    [systemInsets, keyboardHeight],
  );

  return (
    <KeyboardShownContext value={keyboardHeight > 0}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </KeyboardShownContext>
  );
}
