import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { canSendQuery } from '../../../app-search/suggestion-privacy';
import { ChipRow } from '../../../components/Chip';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { useSuggestionConsent } from '../../search-apps/hooks/useSuggestionConsent';
import { useIsOnline } from '../hooks/useIsOnline';
import { SplitChip } from './SplitChip';
import { SuggestionChips, type SuggestionChipsProps } from './SuggestionChips';
import { TapBarrier } from './TapBarrier';

interface SuggestionRowProps extends SuggestionChipsProps {
  hasText: boolean;
  /** False for text that another app handed in. */
  isEdited: boolean;
  /** Omits the offer and its row. The chips are unaffected. */
  isCompact: boolean;
}

/** The chips, or the one-time offer of them. Its height is fixed, so results never shift. */
export function SuggestionRow({
  hasText,
  isEdited,
  isCompact,
  ...chipProps
}: SuggestionRowProps): React.JSX.Element | null {
  const isOn = useAppSelector(state => state.settings.suggestionsOn);
  const isAsked = useAppSelector(state => state.settings.suggestionsAsked);
  const isOnline = useIsOnline();
  const { requestConsent, declineConsent } = useSuggestionConsent();
  if (!isOn && (isAsked || isCompact)) {
    return null;
  }

  return (
    <TapBarrier testID="suggestion-row" className="-my-1.5 h-12">
      {isOnline && isOn && isEdited && canSendQuery(chipProps.query) && (
        <SuggestionChips {...chipProps} />
      )}
      {isOnline && !isOn && hasText && (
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
      )}
    </TapBarrier>
  );
}
