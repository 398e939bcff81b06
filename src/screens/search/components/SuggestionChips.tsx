import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import Search from 'lucide-react-native/icons/search';
import React, { memo, useEffect, useRef } from 'react';
import type { SearchProvider } from '../../../app-search/provider';
import { formatScope } from '../../../app-search/query-scope';
import { ChipRow, type ChipRowHandle } from '../../../components/Chip';
import { t } from '../../../i18n';
import { selectDefaultProvider } from '../../../store/app-search/provider-selectors';
import { searchInApp } from '../../../store/app-search/recent-search-thunks';
import { useAppSelector } from '../../../store/hooks';
import type { RunLaunch } from '../hooks/useLaunch';
import { useSuggestions } from '../hooks/useSuggestions';
import { SplitChip } from './SplitChip';

export interface ChipOptions {
  isInputBelow: boolean;
  runLaunch: RunLaunch;
  onFill: (text: string) => void;
}

interface SuggestionChipsProps extends ChipOptions {
  /** The typed text without a scope's keyword. */
  query: string;
  scopedProvider: SearchProvider | undefined;
}

interface SuggestionChipProps extends SuggestionChipsProps {
  provider: SearchProvider;
}

/** The chip that runs `query`. It does not render again on a keystroke. */
const SuggestionChip = memo(function SuggestionChipContent({
  query,
  provider,
  scopedProvider,
  isInputBelow,
  runLaunch,
  onFill,
}: SuggestionChipProps): React.JSX.Element {
  return (
    <SplitChip
      icon={Search}
      label={query}
      accessibilityLabel={t('appSearch.suggestions.search', { query })}
      onPress={() => runLaunch(searchInApp(provider, query))}
      secondaryAction={{
        icon: isInputBelow ? ArrowDownLeft : ArrowUpLeft,
        label: t('appSearch.suggestions.fill', { query }),
        onPress: () =>
          onFill(scopedProvider ? formatScope({ provider, query }) : query),
      }}
    />
  );
});

/** Sends `query` to the suggestion service for as long as it is mounted. */
export function SuggestionChips({
  query,
  ...chipProps
}: SuggestionChipsProps): React.JSX.Element | null {
  const defaultProvider = useAppSelector(selectDefaultProvider);
  const provider = chipProps.scopedProvider ?? defaultProvider;
  const response = useSuggestions(query, provider.category ?? 'web');
  const rowRef = useRef<ChipRowHandle>(null);
  useEffect(() => {
    rowRef.current?.scrollTo({ x: 0, animated: false });
  }, [response?.query]);
  if (!response) {
    return null;
  }

  return (
    <ChipRow ref={rowRef}>
      {response.suggestions.map(suggestion => (
        <SuggestionChip
          key={suggestion}
          query={suggestion}
          provider={provider}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}
