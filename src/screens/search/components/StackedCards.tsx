import React from 'react';
import { ScrollView } from 'react-native';

interface StackedCardsProps {
  /** Stacks the cards upwards from an input at the bottom. */
  isReversed: boolean;
  children: React.ReactNode;
}

export function StackedCards({
  isReversed,
  children,
}: StackedCardsProps): React.JSX.Element {
  const scrollRef = React.useRef<React.ComponentRef<typeof ScrollView>>(null);

  function handleResize(): void {
    if (isReversed) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      showsVerticalScrollIndicator={false}
      onLayout={handleResize}
      onContentSizeChange={handleResize}
      contentContainerClassName={`grow gap-3 px-3 ${isReversed ? 'flex-col-reverse' : 'flex-col'}`}
    >
      {children}
    </ScrollView>
  );
}
