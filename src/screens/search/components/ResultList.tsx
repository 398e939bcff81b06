import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { INVISIBLE_CLASS } from '../../../components/invisible-class';
import { useValueAfterPaint } from '../../../components/useValueAfterPaint';
import type { ResultRow } from '../result-row';
import { ResultCell, ResultRowsContext } from './ResultCell';

/** The whole rows that fit above a keyboard. The rest follow their paint. */
const URGENT_ROW_COUNT = 5;
/** Rows outside the viewport are drawn only once the user scrolls, up to this many dp. */
const SCROLL_DRAW_DISTANCE = 250;
/** The first layout takes one pass, instead of one for each two rows. */
const LIST_OVERRIDES = { initialDrawBatchSize: URGENT_ROW_COUNT };

interface CellListProps {
  ref: React.Ref<FlashListRef<number>>;
  cellCount: number;
  isReversed: boolean;
  isDraggedSinceQuery: boolean;
  onDragStart: () => void;
}

/** Its items are ranks, so a keystroke changes what the cells show and not the list. */
const CellList = memo(function CellListContent({
  ref,
  cellCount,
  isReversed,
  isDraggedSinceQuery,
  onDragStart,
}: CellListProps): React.JSX.Element {
  return (
    <FlashList
      ref={ref}
      data={Array.from({ length: cellCount }, (_value, rank) => rank)}
      inverted={isReversed}
      keyExtractor={String}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={isDraggedSinceQuery ? SCROLL_DRAW_DISTANCE : 0}
      onScrollBeginDrag={onDragStart}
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
  const [isDraggedSinceQuery, setIsDraggedSinceQuery] = useState(false);
  const handleDragStart = useCallback(() => setIsDraggedSinceQuery(true), []);
  useEffect(() => {
    setIsDraggedSinceQuery(false);
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query]);

  const deferredRows = useDeferredValue(rows);
  const currentRows = rows.map((row, rank) =>
    rank < URGENT_ROW_COUNT ? row : deferredRows[rank],
  );
  // Mounting a cell costs more than filling it, so the urgent ones stay while they are blank.
  const deferredCellCount = useValueAfterPaint(
    Math.max(rows.length, URGENT_ROW_COUNT),
    0,
  );
  const urgentRowCount = Math.min(rows.length, URGENT_ROW_COUNT);
  // Blank cells must not lengthen a list that the user scrolls.
  const cellCount = isDraggedSinceQuery
    ? rows.length
    : Math.max(deferredCellCount, urgentRowCount);
  const isEmpty = rows.length === 0;

  return (
    <View
      aria-hidden={isEmpty}
      className={`absolute inset-x-3 inset-y-0 overflow-hidden rounded-card ${isEmpty ? INVISIBLE_CLASS : ''}`}
    >
      <ResultRowsContext value={currentRows}>
        <CellList
          ref={listRef}
          cellCount={cellCount}
          isReversed={isReversed}
          isDraggedSinceQuery={isDraggedSinceQuery}
          onDragStart={handleDragStart}
        />
      </ResultRowsContext>
    </View>
  );
}
