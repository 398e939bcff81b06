import React, { createContext, memo, useContext } from 'react';
import { CardSegment, type CardSegmentProps } from '../../../components/Card';
import { ShortcutRow } from '../../../components/ShortcutRow';
import type { ResultRow } from '../result-row';

/** The results by rank. A row is undefined until its deferred render. */
export const RowsContext = createContext<readonly (ResultRow | undefined)[]>(
  [],
);

/** Has the views that most results need. */
const BLANK_ROW: ResultRow = {
  shortcut: {
    source: 'contact',
    title: ' ',
    subtitle: ' ',
    tag: ' ',
    icon: { type: 'avatar', name: 'A' },
  },
  onPress() {},
  onLongPress() {},
};

const MemoizedRow = memo(ShortcutRow);

interface RankedRowProps {
  rank: number;
}

function RankedRow({ rank }: RankedRowProps): React.JSX.Element {
  const row = useContext(RowsContext)[rank] ?? BLANK_ROW;
  return <MemoizedRow {...row} isEnterTarget={rank === 0} />;
}

const RankedSegment = memo(function RankedSegmentContent({
  rank,
  ...segmentProps
}: RankedRowProps & Omit<CardSegmentProps, 'children'>): React.JSX.Element {
  return (
    <CardSegment {...segmentProps}>
      <RankedRow rank={rank} />
    </CardSegment>
  );
});

interface ResultCellProps extends RankedRowProps {
  isReversed: boolean;
}

/** Shows the result at `rank`, or nothing if there are fewer. */
export function ResultCell({
  rank,
  isReversed,
}: ResultCellProps): React.JSX.Element {
  const rows = useContext(RowsContext);
  const isBest = rank === 0;
  const isWorst = rank === rows.length - 1;
  return (
    <RankedSegment
      rank={rank}
      isBlank={rows[rank] === undefined}
      isFirst={isReversed ? isWorst : isBest}
      isLast={isReversed ? isBest : isWorst}
    />
  );
}
