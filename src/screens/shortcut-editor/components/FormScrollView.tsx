import React, { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { TextInputHandle } from '../../../components/TextField';

/** Keeps a field's label in view above its input, in dp. */
const LABEL_OFFSET = 44;

export type ScrollViewHandle = React.ComponentRef<typeof ScrollView>;
type ScrollToInput = (input: TextInputHandle) => void;

const ScrollToInputContext = createContext<ScrollToInput>(() => {});

/** Focus alone shows an input, and can leave the error below it behind the keyboard. */
export function useScrollToInput(): ScrollToInput {
  return useContext(ScrollToInputContext);
}

interface FormScrollViewProps {
  scrollRef: React.RefObject<ScrollViewHandle | null>;
  children: React.ReactNode;
}

export function FormScrollView({
  scrollRef,
  children,
}: FormScrollViewProps): React.JSX.Element {
  const contentRef = useRef<React.ComponentRef<typeof View>>(null);
  const scrollToInput = useCallback<ScrollToInput>(
    input => {
      if (contentRef.current) {
        input.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - LABEL_OFFSET) }),
        );
      }
    },
    [scrollRef],
  );

  return (
    <ScrollToInputContext value={scrollToInput}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} className="gap-3 px-3 pb-6 pt-1.5">
          {children}
        </View>
      </ScrollView>
    </ScrollToInputContext>
  );
}
