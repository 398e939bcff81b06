import { useFocusEffect, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React, { useCallback } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { PROVIDERS } from '../../integrations/catalog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadConfiguredProviders } from '../../store/integrations/connect-integration';
import { sourceSwitched } from '../../store/settings-slice';
import { IntegrationCard } from './components/IntegrationCard';
import { useIsOnline } from './hooks/useIsOnline';

export function IntegrationsScreen(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSourceOff = useAppSelector(state =>
    state.settings.disabledSources.includes('integration'),
  );

  useFocusEffect(
    useCallback(() => {
      if (isOnline) {
        // The cards work without the answer, and Connect asks again.
        dispatch(loadConfiguredProviders()).catch(() => {});
      }
    }, [dispatch, isOnline]),
  );

  return (
    <Screen isTab title={t('common.tabs.Integrations')}>
      {!isOnline && (
        <Banner
          icon={WifiOff}
          tint="gray"
          title={t('integrations.offline.title')}
          message={t('integrations.offline.message')}
        />
      )}
      {isSourceOff && (
        <Banner
          icon={SearchX}
          tint="amber"
          title={t('integrations.sourceOff.title')}
          message={t('integrations.sourceOff.message')}
          actions={[
            {
              label: t('integrations.sourceOff.turnOn'),
              onPress: () =>
                dispatch(sourceSwitched({ source: 'integration', isOn: true })),
            },
          ]}
        />
      )}
      {PROVIDERS.map(provider => (
        <IntegrationCard
          key={provider.id}
          provider={provider}
          onOpen={() =>
            navigation.navigate('Integration', { integrationId: provider.id })
          }
        />
      ))}
      <AppText variant="caption" color="muted" className="px-3.5">
        {t('integrations.footer')}
      </AppText>
    </Screen>
  );
}
