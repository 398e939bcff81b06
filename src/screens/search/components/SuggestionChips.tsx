import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import Search from 'lucide-react-native/icons/search';
import React from 'react';
import { formatScope, type QueryScope } from '../../../app-search/query-scope';
import { ChipRow } from '../../../components/Chip';
import { t } from '../../../i18n';
import { selectDefaultProvider } from '../../../store/app-search/provider-selectors';
import { searchInApp } from '../../../store/app-search/recent-search-thunks';
import { useAppSelector } from '../../../store/hooks';
import type { RunLaunch } from '../hooks/useLaunch';
import { useSuggestions } from '../hooks/useSuggestions';
import { SplitChip } from './SplitChip';

export interface SuggestionChipsProps {
  /** The typed text without a scope's keyword. */
  query: string;
  scope: QueryScope | undefined;
  isInputBelow: boolean;
  runLaunch: RunLaunch;
  onFill: (text: string) => void;
}

/** Sends `query` to the suggestion service for as long as it is mounted. */
export function SuggestionChips({
  query,
  scope,
  isInputBelow,
  runLaunch,
  onFill,
}: SuggestionChipsProps): React.JSX.Element {
  const defaultProvider = useAppSelector(selectDefaultProvider);
  const provider = scope?.provider ?? defaultProvider;
  const suggestions = useSuggestions(query, provider.category ?? 'web');

  return (
    // The key scrolls new suggestions back to the start.
    <ChipRow key={suggestions[0]}>
      {suggestions.map(suggestion => (
        <SplitChip
          key={suggestion}
          icon={Search}
          label={suggestion}
          accessibilityLabel={t('appSearch.suggestions.search', { suggestion })}
          onPress={() => runLaunch(searchInApp(provider, suggestion))}
          secondaryAction={{
            icon: isInputBelow ? ArrowDownLeft : ArrowUpLeft,
            label: t('appSearch.suggestions.fill', { suggestion }),
            onPress: () =>
              onFill(
                scope
                  ? formatScope({ provider, query: suggestion })
                  : suggestion,
              ),
          }}
        />
      ))}
    </ChipRow>
  );
}
