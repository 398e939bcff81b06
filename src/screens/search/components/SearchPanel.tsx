import React, { useCallback, useRef, useState } from 'react';
import { HasQueryContext, type Query, QueryContext } from '../query-context';
import { PanelLayout } from './PanelLayout';

interface SearchPanelProps {
  isOverlay: boolean;
  /** Text that another app handed in. */
  initialText?: string;
}

/** Holds the typed text. */
export function SearchPanel({
  isOverlay,
  initialText = '',
}: SearchPanelProps): React.JSX.Element {
  const [editedText, setEditedText] = useState<string>();
  const textRef = useRef(initialText);
  const setText = useCallback((text: string) => {
    textRef.current = text;
    setEditedText(text);
  }, []);
  const getText = useCallback(() => textRef.current, []);
  const query: Query = {
    text: editedText ?? initialText,
    isEdited: editedText !== undefined,
  };

  return (
    <QueryContext value={query}>
      <HasQueryContext value={query.text.trim() !== ''}>
        <PanelLayout
          isOverlay={isOverlay}
          setText={setText}
          getText={getText}
        />
      </HasQueryContext>
    </QueryContext>
  );
}
