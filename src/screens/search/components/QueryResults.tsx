import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { ToastSlot } from '../../../components/ToastProvider';
import { useHasQuery, useQuery } from '../query-store';
import type { ResultRow } from '../result-row';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';
import { StackedCards } from './StackedCards';

interface QueryResultsProps {
  isCompact: boolean;
  isReversed: boolean;
  listRows: (text: string) => ResultRow[];
}

export function QueryResults({
  isCompact,
  isReversed,
  listRows,
}: QueryResultsProps): React.JSX.Element {
  const { text } = useQuery();
  const hasQuery = useHasQuery();
  const isFocused = useIsFocused();
  const rows = hasQuery ? listRows(text) : [];
  return (
    <>
      <ResultList query={text} rows={rows} isReversed={isReversed} />
      {hasQuery && rows.length === 0 && (
        <StackedCards isReversed={isReversed}>
          <NoResults isCompact={isCompact} />
        </StackedCards>
      )}
      {hasQuery && isFocused && (
        <ToastSlot edge={isReversed ? 'top' : 'bottom'} />
      )}
    </>
  );
}
