import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { memo, useDeferredValue, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { INVISIBLE_CLASS } from '../../../components/invisible-class';
import { RESULT_LIMIT_RANGE } from '../../../model/settings';
import { type ListGesture, useListGesture } from '../hooks/useListGesture';
import type { ResultRow } from '../result-row';
import { ResultCell, ResultRowsContext } from './ResultCell';

/** The whole rows that fit above a keyboard. The rest follow their paint. */
const URGENT_ROW_COUNT = 5;
/** Rows outside the viewport are drawn only once the user scrolls, up to this many dp. */
const SCROLL_DRAW_DISTANCE = 250;
/** More than any screen shows. The list mounts only the cells in its viewport. */
const TYPING_CELL_COUNT = RESULT_LIMIT_RANGE.max;
/** The first layout takes one pass, instead of one for each two rows. */
const LIST_OVERRIDES = { initialDrawBatchSize: URGENT_ROW_COUNT };

interface CellListProps {
  ref: React.Ref<FlashListRef<number>>;
  cellCount: number;
  isReversed: boolean;
  isScrolled: boolean;
  onGesture: (gesture: ListGesture) => void;
}

/** Its items are ranks, so a keystroke changes what the cells show and not the list. */
const CellList = memo(function CellListContent({
  ref,
  cellCount,
  isReversed,
  isScrolled,
  onGesture,
}: CellListProps): React.JSX.Element {
  return (
    <FlashList
      ref={ref}
      data={Array.from({ length: cellCount }, (_value, rank) => rank)}
      inverted={isReversed}
      keyExtractor={String}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={isScrolled ? SCROLL_DRAW_DISTANCE : 0}
      // A pooled cell would go on rendering its row on each keystroke.
      maxItemsInRecyclePool={0}
      onTouchStart={() => onGesture('touch')}
      onScroll={({ nativeEvent }) => {
        // Offset 0 is also reported when a new query resets the list.
        if (nativeEvent.contentOffset.y > 0) {
          onGesture('scroll');
        }
      }}
      overrideProps={LIST_OVERRIDES}
      keyboardShouldPersistTaps="always"
      showsVerticalScrollIndicator={false}
      renderItem={({ item }) => (
        <ResultCell rank={item} isReversed={isReversed} />
      )}
    />
  );
});

interface ResultListProps {
  query: string;
  rows: readonly ResultRow[];
  /** Puts the best result at the bottom, next to an input there. */
  isReversed: boolean;
}

export function ResultList({
  query,
  rows,
  isReversed,
}: ResultListProps): React.JSX.Element {
  const listRef = useRef<FlashListRef<number>>(null);
  const { gesture, recordGesture } = useListGesture(query);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query]);

  const deferredRows = useDeferredValue(rows);
  const currentRows = rows.map((row, rank) =>
    rank < URGENT_ROW_COUNT ? row : deferredRows[rank],
  );
  // A changed count makes FlashList render and measure, so typing keeps it constant.
  // A gesture removes the blank cells, which would let a short list scroll.
  const cellCount = gesture ? rows.length : TYPING_CELL_COUNT;
  const isEmpty = rows.length === 0;

  return (
    <View
      testID="result-list"
      aria-hidden={isEmpty}
      className={`absolute inset-x-3 inset-y-0 overflow-hidden rounded-card ${isEmpty ? INVISIBLE_CLASS : ''}`}
    >
      <ResultRowsContext value={currentRows}>
        <CellList
          ref={listRef}
          cellCount={cellCount}
          isReversed={isReversed}
          isScrolled={gesture === 'scroll'}
          onGesture={recordGesture}
        />
      </ResultRowsContext>
    </View>
  );
}
