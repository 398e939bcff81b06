import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { ShortcutRow } from '../../../components/ShortcutRow';
import type { ResultRow } from '../result-row';
import { Layer } from './Layer';

const SCREENFUL_ROW_COUNT = 12;
/** The whole rows that fit above a keyboard. The rest follow in a render that typing interrupts. */
const URGENT_ROW_COUNT = 5;
/** Rows outside the viewport are drawn only once the user scrolls, up to this many dp. */
const SCROLL_DRAW_DISTANCE = 250;

/** The first layout takes one pass, instead of one for each two rows. */
const LIST_OVERRIDES = { initialDrawBatchSize: SCREENFUL_ROW_COUNT };

const BLANK_ROW: ResultRow = {
  shortcut: {
    source: 'contact',
    title: ' ',
    subtitle: ' ',
    tag: ' ',
    icon: { type: 'avatar', name: 'A' },
  },
  buttons: [
    { label: '', glyph: 'phone', onPress() {} },
    { label: '', glyph: 'message-square', onPress() {} },
  ],
  onPress() {},
};

/** Mounting a screenful of rows takes twice as long as filling them, so hidden ones wait. */
const BLANK_ROWS = Array<ResultRow>(SCREENFUL_ROW_COUNT).fill(BLANK_ROW);

interface ResultCellProps {
  row: ResultRow;
  isEnterTarget: boolean;
  isFirst: boolean;
  isLast: boolean;
}

const ResultCell = memo(function ResultCellContent({
  row,
  isEnterTarget,
  ...position
}: ResultCellProps): React.JSX.Element {
  return (
    <CardSegment {...position} isBlank={row === BLANK_ROW}>
      <ShortcutRow {...row} isEnterTarget={isEnterTarget} />
    </CardSegment>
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
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query]);
  // Deferred, so that the screen's first paint does not wait for them.
  const blankRows = useDeferredValue(BLANK_ROWS, []);
  const deferredRows = useDeferredValue(rows);
  const currentRows = rows.map((row, index) =>
    index < URGENT_ROW_COUNT ? row : (deferredRows[index] ?? BLANK_ROW),
  );
  const [scrolledQuery, setScrolledQuery] = useState<string>();
  const hasRows = rows.length > 0;
  const [topIndex, bottomIndex] = isReversed
    ? [rows.length - 1, 0]
    : [0, rows.length - 1];

  return (
    <Layer isShown={hasRows}>
      <View className="mx-3 flex-1 overflow-hidden rounded-card">
        <FlashList
          ref={listRef}
          data={hasRows ? currentRows : blankRows}
          inverted={isReversed}
          // Rows are keyed by rank, so a keystroke updates views and mounts none.
          keyExtractor={(_row, index) => String(index)}
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={scrolledQuery === query ? SCROLL_DRAW_DISTANCE : 0}
          onScrollBeginDrag={() => setScrolledQuery(query)}
          overrideProps={LIST_OVERRIDES}
          keyboardShouldPersistTaps="always"
          showsVerticalScrollIndicator={false}
          renderItem={({ item, index }) => (
            <ResultCell
              row={item}
              isEnterTarget={hasRows && index === 0}
              isFirst={index === topIndex}
              isLast={index === bottomIndex}
            />
          )}
        />
      </View>
    </Layer>
  );
}
