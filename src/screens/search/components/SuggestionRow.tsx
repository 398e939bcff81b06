import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import React, { useDeferredValue } from 'react';
import { parseScope } from '../../../app-search/query-scope';
import { canSendQuery } from '../../../app-search/suggestion-privacy';
import { ChipRow } from '../../../components/Chip';
import { t } from '../../../i18n';
import { selectEnabledProviders } from '../../../store/app-search/provider-selectors';
import { useAppSelector } from '../../../store/hooks';
import { useSuggestionConsent } from '../../search-apps/hooks/useSuggestionConsent';
import { useIsOnline } from '../hooks/useIsOnline';
import { useHasQuery, useQuery } from '../query-store';
import { SplitChip } from './SplitChip';
import { type ChipOptions, SuggestionChips } from './SuggestionChips';
import { TapBarrier } from './TapBarrier';

/** The chips for the typed text, if it may be sent. They follow the results' paint. */
function QueryChips(options: ChipOptions): React.ReactNode {
  const { text, isEdited } = useQuery();
  const scope = parseScope(text, useAppSelector(selectEnabledProviders));
  const query = scope?.query ?? text.trim();
  const isSendable = isEdited && canSendQuery(query);
  const chips = useDeferredValue(
    isSendable && (
      <SuggestionChips
        query={query}
        scopedProvider={scope?.provider}
        {...options}
      />
    ),
  );
  return isSendable && chips;
}

/** Follows the first letter's paint. */
function SuggestionOffer(): React.ReactNode {
  const hasQuery = useHasQuery();
  const { requestConsent, declineConsent } = useSuggestionConsent();
  return (
    useDeferredValue(hasQuery) && (
      <ChipRow>
        <SplitChip
          icon={Sparkles}
          color="primary"
          label={t('appSearch.suggestions.offer')}
          onPress={requestConsent}
          secondaryAction={{
            icon: X,
            label: t('appSearch.suggestions.decline'),
            onPress: declineConsent,
          }}
        />
      </ChipRow>
    )
  );
}

interface SuggestionRowProps extends ChipOptions {
  /** Omits the offer and its row. The chips are unaffected. */
  isCompact: boolean;
}

/** The chips, or the one-time offer of them. Its height is fixed, so results never shift. */
export function SuggestionRow({
  isCompact,
  ...chipOptions
}: SuggestionRowProps): React.JSX.Element | null {
  const isOn = useAppSelector(state => state.settings.suggestionsOn);
  const isAsked = useAppSelector(state => state.settings.suggestionsAsked);
  const isOnline = useIsOnline();
  if (!isOn && (isAsked || isCompact)) {
    return null;
  }

  return (
    <TapBarrier testID="suggestion-row" className="-my-1.5 h-12">
      {isOnline &&
        (isOn ? <QueryChips {...chipOptions} /> : <SuggestionOffer />)}
    </TapBarrier>
  );
}
