import React from 'react';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { EntryPoints } from './components/EntryPoints';
import { LauncherGuide } from './components/LauncherGuide';

export function LauncherSetupScreen(): React.JSX.Element {
  return (
    <Screen title={t('onboarding.launcher.title')}>
      <LauncherGuide />
      <EntryPoints />
    </Screen>
  );
}
