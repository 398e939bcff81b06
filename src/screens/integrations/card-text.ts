import dayjs from 'dayjs';
import { t } from '../../i18n';
import type { Provider } from '../../integrations/catalog';
import type { IntegrationState } from './hooks/useIntegration';

interface Notice {
  message: string;
  color: 'muted' | 'warning' | 'danger';
}

/** For example "Albums, artists, playlists". */
export function describeItemKinds({ itemKinds }: Provider): string {
  const text = itemKinds
    .map(kind => t(`integrations.kindPlurals.${kind}`))
    .join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function describeSyncTime(lastSyncAt: number | undefined, now: number): string {
  if (lastSyncAt === undefined) {
    return t('integrations.summary.neverSynced');
  }
  for (const unit of ['days', 'hours', 'minutes'] as const) {
    const count = dayjs(now).diff(lastSyncAt, unit);
    if (count > 0) {
      return t(`integrations.summary.${unit}Ago`, { count });
    }
  }
  return t('integrations.summary.justNow');
}

function describeDisconnected(state: IntegrationState): string {
  const { provider, isConfigured, isAppMissing } = state;
  if (provider.route === 'tasker' && isAppMissing) {
    return t('integrations.summary.appMissing', { name: provider.name });
  }
  if (provider.route !== 'server') {
    return t('integrations.summary.device');
  }
  if (isConfigured === false) {
    return t(
      `integrations.summary.${provider.importType ? 'importOnly' : 'notConfigured'}`,
    );
  }
  return t('integrations.summary.server');
}

/** The text beside a card's buttons, such as "214 items · 2 h ago". */
export function describeSummary(state: IntegrationState): string {
  const { provider, status, connection, shortcuts, now } = state;
  if (status === 'disconnected') {
    return describeDisconnected(state);
  }
  if (status === 'connecting') {
    return t('integrations.summary.connecting');
  }
  const itemCount = t('common.itemCount', { count: shortcuts.length });
  if (status === 'syncing') {
    return `${itemCount} · ${t('integrations.summary.updating')}`;
  }
  return provider.route === 'chat'
    ? `${itemCount} · ${t('integrations.summary.live')}`
    : `${itemCount} · ${describeSyncTime(connection?.lastSyncAt, now)}`;
}

/** The most important thing that a card has to explain, if there is one. */
export function getNotice(state: IntegrationState): Notice | null {
  const { provider, status, connection, isAppMissing } = state;
  const { name } = provider;
  if (status === 'error' && connection?.error) {
    const message = t(`integrations.failures.${connection.error}`, { name });
    return { message, color: 'danger' };
  }
  if (status === 'reauth') {
    const message = t('integrations.notices.reauth', { name });
    return { message, color: 'warning' };
  }
  if (connection?.isTruncated) {
    return { message: t('integrations.notices.truncated'), color: 'warning' };
  }
  if (connection && isAppMissing) {
    const message =
      provider.route === 'tasker'
        ? t('integrations.failures.tasker_missing')
        : t('integrations.notices.opensInBrowser', { name });
    return { message, color: 'muted' };
  }
  return null;
}
