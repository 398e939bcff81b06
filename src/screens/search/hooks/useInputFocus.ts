import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import type { TextInputHandle } from '../../../components/TextField';
import { runOnEachOpening } from '../../../store/foreground';
import { useServices } from '../../../store/hooks';

interface InputFocus {
  inputRef: RefObject<TextInputHandle | null>;
  /** Focuses the input and shows the keyboard. */
  focusInput: () => void;
}

/** Calls `focusInput` on every opening; `autoFocus` acts only once. */
export function useInputFocus(): InputFocus {
  const { host } = useServices();
  const inputRef = useRef<TextInputHandle>(null);
  const focusInput = useCallback(() => {
    inputRef.current?.focus();
    host.showKeyboard();
  }, [host]);

  useFocusEffect(
    useCallback(() => runOnEachOpening(host, focusInput), [host, focusInput]),
  );
  return { inputRef, focusInput };
}
