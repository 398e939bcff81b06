import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useSearchIndex } from '../../store/search/useSearchIndex';
import { AnswerSettings } from '../search-apps/AnswerSettings';
import { SuggestionSettings } from '../search-apps/SuggestionSettings';
import { SettingSwitch } from '../settings/SettingSwitch';
import { RankingSection } from './sections/RankingSection';
import { ResultsSection } from './sections/ResultsSection';

const MATCH_KINDS = ['initials', 'substrings', 'typos'] as const;

export function SearchBehaviourScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const pinnedCount = useSearchIndex().listPinned().length;

  return (
    <Screen title={t('settings.behaviour.title')}>
      <RankingSection />
      <Section title={t('settings.behaviour.matching')}>
        {MATCH_KINDS.map(kind => (
          <SettingSwitch
            key={kind}
            name={`${kind}On`}
            title={t(`settings.behaviour.${kind}`)}
            subtitle={t(`settings.behaviour.${kind}Hint`)}
          />
        ))}
      </Section>
      <ResultsSection />
      <Section title={t('settings.behaviour.emptyQuery')}>
        <SettingSwitch
          name="pinnedSectionOn"
          title={t('settings.behaviour.showPinned')}
        />
        <SettingSwitch
          name="recentSectionOn"
          title={t('settings.behaviour.showRecent')}
        />
        <NavigationRow
          title={t('settings.pinned.title')}
          subtitle={t('common.itemCount', { count: pinnedCount })}
          onPress={() => navigation.navigate('PinnedItems')}
        />
      </Section>
      <SuggestionSettings />
      <AnswerSettings />
    </Screen>
  );
}
