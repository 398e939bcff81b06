import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useState } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { ShortcutRow } from '../../components/ShortcutRow';
import { useToast } from '../../components/ToastProvider';
import { t } from '../../i18n';
import { toHomeScreenShortcut } from '../../launch/home-screen-shortcut';
import { useCloseOnBack } from '../../navigation/useCloseOnBack';
import { MAX_QUERY_LENGTH } from '../../search';
import type { HomeScreenShortcut } from '../../services/host';
import { useAppSelector, useServices } from '../../store/hooks';
import { selectIsIndexing } from '../../store/search/ranking-selectors';
import { useSearchIndex } from '../../store/search/useSearchIndex';
import { createSearchShortcut } from './search-shortcut';

const LIKELY_ITEM_COUNT = 8;

/** Answers a launcher that asks for a shortcut to put on a gesture or an icon. */
export function PickShortcutScreen(): React.JSX.Element {
  const { homeScreen } = useServices();
  const showToast = useToast();
  const index = useSearchIndex();
  const isIndexing = useAppSelector(selectIsIndexing);
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const searchShortcut = createSearchShortcut();
  const results = hasQuery
    ? index.search(query)
    : [...index.listPinned(), ...index.listLikely(LIKELY_ITEM_COUNT)].map(
        item => ({ item, highlights: [] }),
      );

  function handlePick(shortcut: HomeScreenShortcut | null): void {
    homeScreen
      .finishPick(shortcut)
      .catch(() => showToast({ message: t('sources.pick.failed') }));
  }

  useCloseOnBack(() => handlePick(null));

  function renderEmptyResults(): React.JSX.Element {
    return isIndexing ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('sources.pick.emptyTitle')}
        message={t('sources.pick.emptyMessage')}
      />
    );
  }

  return (
    <Screen title={t('sources.pick.title')} onBack={() => handlePick(null)}>
      <SearchField
        variant="filter"
        placeholder={t('sources.pick.placeholder')}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {!hasQuery && (
        <Section footer={t('sources.pick.hint')}>
          <ListRow
            title={searchShortcut.label}
            subtitle={t('sources.pick.searchSubtitle')}
            leading={<IconTile icon={Search} />}
            onPress={() => handlePick(searchShortcut)}
          />
        </Section>
      )}
      {results.length > 0 && (
        <Section
          title={t(`sources.pick.${hasQuery ? 'results' : 'suggested'}`)}
        >
          {results.map(({ item, highlights }) => (
            <ShortcutRow
              key={item.id}
              shortcut={item}
              highlights={highlights}
              onPress={() => handlePick(toHomeScreenShortcut(item))}
            />
          ))}
        </Section>
      )}
      {hasQuery && results.length === 0 && renderEmptyResults()}
    </Screen>
  );
}
