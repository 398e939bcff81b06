import React, { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useHasQuery } from '../query-store';
import { TapBarrier } from './TapBarrier';

interface EmptyQueryListenerProps {
  onEmptyQuery: () => void;
}

/** A component rather than a hook, so that the first letter does not render its parent. */
function EmptyQueryListener({ onEmptyQuery }: EmptyQueryListenerProps): null {
  const hasQuery = useHasQuery();
  useEffect(() => {
    if (!hasQuery) {
      onEmptyQuery();
    }
  }, [hasQuery, onEmptyQuery]);
  return null;
}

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

  const scrollToFirstCard = useCallback(() => {
    if (isReversed) {
      scrollRef.current?.scrollToEnd({ animated: false });
    } else {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isReversed]);
  const handleResize = isReversed ? scrollToFirstCard : undefined;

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
      <EmptyQueryListener onEmptyQuery={scrollToFirstCard} />
    </View>
  );
}
