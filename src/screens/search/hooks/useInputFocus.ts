import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import type { TextInputHandle } from '../../../components/TextField';
import { runOnEachOpening } from '../../../store/foreground';
import { useServices } from '../../../store/hooks';

/** Focuses the input and shows the keyboard on every opening; `autoFocus` does it once. */
export function useInputFocus(): RefObject<TextInputHandle | null> {
  const { host } = useServices();
  const inputRef = useRef<TextInputHandle>(null);

  useFocusEffect(
    useCallback(
      () =>
        runOnEachOpening(host, () => {
          inputRef.current?.focus();
          host.showKeyboard();
        }),
      [host],
    ),
  );
  return inputRef;
}
