import { type RouteProp, useRoute } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useMemo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { t } from '../../i18n';
import { getProvider } from '../../integrations/catalog';
import type { Shortcut } from '../../model/shortcut';
import { useIsKeyboardShown } from '../../navigation/KeyboardInset';
import type { RootRoutes } from '../../navigation/routes';
import { useSearchIndex } from '../../store/search/useSearchIndex';
import { AddItemsSection } from './components/AddItemsSection';
import { IntegrationCard } from './components/IntegrationCard';
import { ItemList } from './components/ItemList';
import { NoItems } from './components/NoItems';
import { useIntegration } from './hooks/useIntegration';

function useFilteredShortcuts(
  shortcuts: readonly Shortcut[],
  query: string,
): readonly Shortcut[] {
  const index = useSearchIndex();
  return useMemo(() => {
    if (query.trim() === '' || shortcuts.length === 0) {
      return shortcuts;
    }
    const ids = new Set(shortcuts.map(({ id }) => id));
    const matches = index.filter(query, [shortcuts[0].source]);
    return matches.filter(({ id }) => ids.has(id));
  }, [index, shortcuts, query]);
}

/** One provider's card and items, and the ways to add items by hand. */
export function IntegrationScreen(): React.JSX.Element {
  const { params } = useRoute<RouteProp<RootRoutes, 'Integration'>>();
  const provider = getProvider(params.integrationId);
  const state = useIntegration(provider);
  const [query, setQuery] = useState('');
  const shortcuts = useFilteredShortcuts(state.shortcuts, query);
  const isKeyboardShown = useIsKeyboardShown();
  const itemCount = state.shortcuts.length;

  const header = (
    <View className="gap-3 pb-3 pt-1">
      {/* The keyboard leaves room only for the form, or for the matches. */}
      {!isKeyboardShown && <IntegrationCard provider={provider} />}
      {provider.importType && (
        <AddItemsSection
          providerId={provider.id}
          importType={provider.importType}
          isCollapsed={isKeyboardShown}
        />
      )}
      {itemCount === 0 ? (
        <NoItems state={state} />
      ) : (
        <SearchField
          variant="filter"
          placeholder={t('integrations.items.filter', { count: itemCount })}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {itemCount > 0 && shortcuts.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('integrations.items.noMatchTitle')}
          message={t('integrations.items.noMatchMessage')}
          action={{
            label: t('integrations.items.clearFilter'),
            onPress: () => setQuery(''),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen title={provider.name} isScrollable={false}>
      <ItemList
        providerId={provider.id}
        shortcuts={shortcuts}
        header={header}
      />
    </Screen>
  );
}
