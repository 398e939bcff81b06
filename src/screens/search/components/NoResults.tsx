import SearchX from 'lucide-react-native/icons/search-x';
import React from 'react';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectIsIndexing } from '../../../store/search/ranking-selectors';
import { StackedCards } from './StackedCards';

interface NoResultsProps {
  isReversed: boolean;
}

export function NoResults({ isReversed }: NoResultsProps): React.JSX.Element {
  const isIndexing = useAppSelector(selectIsIndexing);
  return (
    <StackedCards isReversed={isReversed}>
      {isIndexing ? (
        <LoadingState message={t('search.indexing')} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        />
      )}
    </StackedCards>
  );
}
