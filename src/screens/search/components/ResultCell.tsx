import React, { createContext, memo, useContext } from 'react';
import { CardSegment } from '../../../components/Card';
import { ShortcutRow } from '../../../components/ShortcutRow';
import type { ResultRow } from '../result-row';

/** The results by rank. A row is undefined until its deferred render. */
export const ResultRowsContext = createContext<
  readonly (ResultRow | undefined)[]
>([]);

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

interface RowSegmentProps {
  row: ResultRow | undefined;
  isEnterTarget: boolean;
  isFirst: boolean;
  isLast: boolean;
}

const RowSegment = memo(function RowSegmentContent({
  row,
  isEnterTarget,
  ...position
}: RowSegmentProps): React.JSX.Element {
  return (
    <CardSegment {...position} isBlank={row === undefined}>
      <ShortcutRow {...(row ?? BLANK_ROW)} isEnterTarget={isEnterTarget} />
    </CardSegment>
  );
});

interface ResultCellProps {
  rank: number;
  isReversed: boolean;
}

/** Shows the result at `rank`, or nothing if there are fewer. */
export function ResultCell({
  rank,
  isReversed,
}: ResultCellProps): React.JSX.Element {
  const rows = useContext(ResultRowsContext);
  const isBest = rank === 0;
  const isWorst = rank === rows.length - 1;
  return (
    <RowSegment
      row={rows[rank]}
      isEnterTarget={isBest}
      isFirst={isReversed ? isWorst : isBest}
      isLast={isReversed ? isBest : isWorst}
    />
  );
}
