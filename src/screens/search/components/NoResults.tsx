import SearchX from 'lucide-react-native/icons/search-x';
import React from 'react';
import { Card } from '../../../components/Card';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectIsIndexing } from '../../../store/search/ranking-selectors';

interface NoResultsProps {
  /** Takes one row, where the keyboard leaves no room for the full card. */
  isCompact: boolean;
}

export function NoResults({ isCompact }: NoResultsProps): React.JSX.Element {
  const isIndexing = useAppSelector(selectIsIndexing);
  if (isIndexing) {
    return <LoadingState message={t('search.indexing')} />;
  }
  return isCompact ? (
    <Card>
      <ListRow
        leading={<IconTile icon={SearchX} />}
        title={t('search.noResultsTitle')}
        subtitle={t('search.noResultsHint')}
      />
    </Card>
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    />
  );
}
