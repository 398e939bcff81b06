import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { ShortcutRow } from '../../../components/ShortcutRow';
import type { ResultRow } from '../result-row';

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
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  const [topIndex, bottomIndex] = isReversed
    ? [rows.length - 1, 0]
    : [0, rows.length - 1];

  return (
    <View className="mx-3 flex-1 overflow-hidden rounded-card">
      <FlashList
        ref={listRef}
        data={rows}
        inverted={isReversed}
        // Rows are keyed by rank, so a keystroke updates views and mounts none.
        keyExtractor={(_row, index) => String(index)}
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={64}
        keyboardShouldPersistTaps="always"
        showsVerticalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === topIndex}
            isLast={index === bottomIndex}
          >
            <ShortcutRow {...item} isEnterTarget={index === 0} />
          </CardSegment>
        )}
      />
    </View>
  );
}
