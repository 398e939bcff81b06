import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Plug from 'lucide-react-native/icons/plug';
import React from 'react';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import type { IntegrationState } from '../hooks/useIntegration';

interface NoItemsProps {
  state: IntegrationState;
}

/** Says why a provider has no items, and what brings them. */
export function NoItems({ state }: NoItemsProps): React.JSX.Element | null {
  const navigation = useNavigation();
  const { provider, status, isConfigured } = state;
  const { name, route } = provider;
  if (status === 'syncing') {
    return <LoadingState message={t('integrations.items.loading')} />;
  }
  // The forms above, or the card's own notice, already say what to do.
  if (route === 'import' || provider.importType) {
    return null;
  }
  if (status === 'error' || status === 'reauth') {
    return null;
  }
  if (status === 'connected') {
    return (
      <EmptyState
        icon={Inbox}
        title={t('integrations.items.emptyTitle')}
        message={t(`integrations.items.empty.${route}`, { name })}
      />
    );
  }
  return route === 'server' && isConfigured === false ? (
    <EmptyState
      icon={Plug}
      tint="gray"
      title={t('integrations.items.notConfiguredTitle')}
      message={t('integrations.items.notConfiguredMessage', { name })}
      action={{
        label: t('integrations.items.newShortcut'),
        onPress: () => navigation.navigate('ShortcutEditor', {}),
      }}
    />
  ) : (
    <EmptyState
      icon={Plug}
      title={t('integrations.items.introTitle')}
      message={t(`integrations.items.intro.${route}`, { name })}
    />
  );
}
