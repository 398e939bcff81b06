import React, { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { TapBarrier } from './TapBarrier';

interface StackedCardsProps {
  /** Stacks the cards upwards from an input at the bottom. */
  isReversed: boolean;
  children: React.ReactNode;
}

export function StackedCards({
  isReversed,
  children,
}: StackedCardsProps): React.JSX.Element {
  const scrollRef = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const directionClass = isReversed ? 'flex-col-reverse' : 'flex-col';

  function handleResize(): void {
    if (isReversed) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View className="mx-3 flex-1 overflow-hidden rounded-control">
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        showsVerticalScrollIndicator={false}
        onLayout={handleResize}
        onContentSizeChange={handleResize}
        contentContainerClassName={`grow ${directionClass}`}
      >
        <TapBarrier className={`gap-3 ${directionClass}`}>
          {children}
        </TapBarrier>
      </ScrollView>
    </View>
  );
}
