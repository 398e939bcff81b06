import React, {
  createContext,
  memo,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { CardSegment } from '../../../components/Card';
import { ShortcutRow } from '../../../components/ShortcutRow';
import type { ResultRow } from '../result-row';

/** The results by rank. A row is undefined until its deferred render. */
export const ResultRowsContext = createContext<
  readonly (ResultRow | undefined)[]
>([]);

/** Has the views that most results need, and no action. */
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

interface RetainedRowProps {
  row: ResultRow | undefined;
  isEnterTarget: boolean;
}

/**
 * While `row` is undefined, keeps the previous icon and text, which saves rendering a hidden row.
 * It drops the handlers, because on Android a keyboard can still focus that row.
 */
const RetainedRow = memo(function RetainedRowContent({
  row,
  isEnterTarget,
}: RetainedRowProps): React.JSX.Element {
  const blankRowRef = useRef(BLANK_ROW);
  useEffect(() => {
    if (row) {
      const { shortcut, highlights } = row;
      blankRowRef.current = { ...BLANK_ROW, shortcut, highlights };
    }
  }, [row]);
  return (
    <ShortcutRow
      {...(row ?? blankRowRef.current)}
      isEnterTarget={isEnterTarget}
    />
  );
});

interface RankProps {
  rank: number;
}

function RankedRow({ rank }: RankProps): React.JSX.Element {
  const row = useContext(ResultRowsContext)[rank];
  return <RetainedRow row={row} isEnterTarget={rank === 0} />;
}

interface RowSegmentProps extends RankProps {
  isFirst: boolean;
  isLast: boolean;
  isBlank: boolean;
}

/** Does not render when only its row changes. */
const RowSegment = memo(function RowSegmentContent({
  rank,
  ...segmentProps
}: RowSegmentProps): React.JSX.Element {
  return (
    <CardSegment {...segmentProps}>
      <RankedRow rank={rank} />
    </CardSegment>
  );
});

interface ResultCellProps extends RankProps {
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
      rank={rank}
      isFirst={isReversed ? isWorst : isBest}
      isLast={isReversed ? isBest : isWorst}
      // `ResultList` hides an empty list as a whole.
      isBlank={rows.length > 0 && rows[rank] === undefined}
    />
  );
}
