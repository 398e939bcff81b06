import { useMemo } from 'react';
import {
  findProviderApp,
  getProviderIcon,
  type Provider,
} from '../../../integrations/catalog';
import type { Icon } from '../../../model/icon';
import type { Connection, IntegrationStatus } from '../../../model/integration';
import type { Shortcut } from '../../../model/shortcut';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';
import {
  selectCanSync,
  selectConnection,
  selectIntegrationStatus,
} from '../../../store/integrations/integration-selectors';
import { selectSourceShortcuts } from '../../../store/search/source-selectors';

export interface IntegrationState {
  provider: Provider;
  icon: Icon;
  status: IntegrationStatus;
  connection: Connection | undefined;
  canSync: boolean;
  /** Whether the server has credentials for the provider; null until it answers. */
  isConfigured: boolean | null;
  isAppMissing: boolean;
  /** Without events that have ended. */
  shortcuts: readonly Shortcut[];
  now: number;
}

export function useIntegration(provider: Provider): IntegrationState {
  const { id, route, packageNames } = provider;
  const apps = useAppSelector(selectInstalledApps);
  const now = useAppSelector(state => state.integrationActivity.now);
  const status = useAppSelector(state =>
    selectIntegrationStatus(state, provider),
  );
  const sourceShortcuts = useAppSelector(state =>
    selectSourceShortcuts(state, route === 'chat' ? 'chat' : 'integration'),
  );
  const shortcuts = useMemo(
    () =>
      sourceShortcuts.filter(({ providerId, expiresAt = Infinity }) =>
        route === 'chat'
          ? status === 'connected'
          : providerId === id && expiresAt > now,
      ),
    [sourceShortcuts, route, status, id, now],
  );
  const app = findProviderApp(provider, apps);

  return {
    provider,
    icon: getProviderIcon(provider, app?.iconUri),
    status,
    connection: useAppSelector(state => selectConnection(state, id)),
    canSync: useAppSelector(state => selectCanSync(state, provider)),
    isConfigured: useAppSelector(
      state => state.integrationActivity.configuredIds?.includes(id) ?? null,
    ),
    // The list of apps is empty only while it loads.
    isAppMissing: packageNames.length > 0 && apps.length > 0 && !app,
    shortcuts,
    now,
  };
}
