import React from 'react';
import { SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { useSuggestionConsent } from './hooks/useSuggestionConsent';

export function SuggestionSettings(): React.JSX.Element {
  const isOn = useAppSelector(state => state.settings.suggestionsOn);
  const { requestConsent, declineConsent } = useSuggestionConsent();
  return (
    <Section
      title={t('appSearch.suggestions.settingsTitle')}
      footer={t('appSearch.suggestions.settingsFooter')}
    >
      <SwitchRow
        title={t('appSearch.suggestions.switchTitle')}
        subtitle={t('appSearch.suggestions.switchHint')}
        isOn={isOn}
        onChange={isOn ? declineConsent : requestConsent}
      />
    </Section>
  );
}
