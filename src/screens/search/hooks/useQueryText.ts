import { useCallback, useRef, useState } from 'react';

interface QueryText {
  text: string;
  /** False while the field still holds what another app handed in. */
  isEdited: boolean;
  setText: (text: string) => void;
  /** Reads the text at the time of the call, so that memoized handlers stay stable. */
  getText: () => string;
}

export function useQueryText(initialText: string): QueryText {
  const [editedText, setEditedText] = useState<string>();
  const textRef = useRef(initialText);
  return {
    text: editedText ?? initialText,
    isEdited: editedText !== undefined,
    setText: useCallback((text: string) => {
      textRef.current = text;
      setEditedText(text);
    }, []),
    getText: useCallback(() => textRef.current, []),
  };
}
