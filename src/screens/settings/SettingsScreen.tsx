import React from 'react';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useServices } from '../../store/hooks';
import { AppearanceRow } from '../appearance/AppearanceRow';
import { BackupRow } from '../backup/BackupRow';
import { DebugDataRow } from '../debug-data/DebugDataRow';
import { LauncherSetupRow } from '../onboarding/LauncherSetupRow';
import { RecentSearchesRow } from '../search-apps/RecentSearchesRow';
import { SearchAppsRow } from '../search-apps/SearchAppsRow';
import { SearchBehaviourRow } from '../search-behaviour/SearchBehaviourRow';
import { SourcesRow } from '../sources/SourcesRow';
import { UnlockRow } from '../unlock/UnlockRow';
import { StorageBanners } from './StorageBanners';

export function SettingsScreen(): React.JSX.Element {
  const { appVersion, isBeta } = useServices().deviceInfo;
  return (
    <Screen isTab title={t('common.tabs.Settings')}>
      <StorageBanners />
      <Section>
        <UnlockRow />
      </Section>
      <Section title={t('settings.searchSection')}>
        <SourcesRow />
        <SearchAppsRow />
        <SearchBehaviourRow />
        <RecentSearchesRow />
      </Section>
      <Section title={t('settings.generalSection')}>
        <AppearanceRow />
        <LauncherSetupRow />
        <BackupRow />
        {isBeta && <DebugDataRow />}
      </Section>
      <AppText variant="caption" color="muted" className="text-center">
        {t(isBeta ? 'settings.betaVersion' : 'settings.version', {
          version: appVersion,
        })}
      </AppText>
    </Screen>
  );
}
