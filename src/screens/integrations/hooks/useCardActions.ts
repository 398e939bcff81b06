import { useConfirm } from '../../../components/ConfirmProvider';
import { t } from '../../../i18n';
import { syncErrorSchema } from '../../../model/integration';
import { useAppDispatch } from '../../../store/hooks';
import {
  connectAccount,
  connectTasker,
} from '../../../store/integrations/connect-integration';
import { disconnectIntegration } from '../../../store/integrations/disconnect-integration';
import { operationEnded } from '../../../store/integrations/integration-activity-slice';
import { syncIntegration } from '../../../store/integrations/sync-integration';
import { sourceSwitched } from '../../../store/settings-slice';
import { usePermission } from '../../sources/usePermission';
import { useFailureReport } from './useFailureReport';
import type { IntegrationState } from './useIntegration';

interface CardAction {
  type: 'connect' | 'reconnect' | 'disconnect' | 'sync' | 'add' | 'cancel';
  onPress: () => void;
}

/** The buttons of a card. `onOpen` leads to the import forms; their own screen has none. */
export function useCardActions(
  { provider, status, connection, canSync, isConfigured }: IntegrationState,
  onOpen?: () => void,
): CardAction[] {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportFailure = useFailureReport(provider);
  const notificationAccess = usePermission('notifications');

  async function handleConnect(): Promise<void> {
    if (provider.route === 'chat') {
      dispatch(sourceSwitched({ source: 'chat', isOn: true }));
      if (!notificationAccess.isGranted) {
        await notificationAccess.grant();
      }
    } else if (provider.route === 'server') {
      await reportFailure(await dispatch(connectAccount(provider)));
    } else {
      await reportFailure(await dispatch(connectTasker(provider)));
    }
  }

  async function handleSync(): Promise<void> {
    const failure = await dispatch(syncIntegration(provider));
    const isShownOnCard =
      failure === 'reauth' || syncErrorSchema.safeParse(failure).success;
    await reportFailure(isShownOnCard ? null : failure);
  }

  async function handleDisconnect(): Promise<void> {
    const { name, route } = provider;
    const isImportOnly = route === 'server' && !connection?.tokenRef;
    const isConfirmed = await confirm({
      title: t('integrations.disconnect.title', { name }),
      message: t(`integrations.disconnect.${isImportOnly ? 'import' : route}`, {
        name,
      }),
      confirmLabel: t('integrations.actions.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(disconnectIntegration(provider)).catch(() =>
        reportFailure('device_error'),
      );
    }
  }

  function getConnectActions(): CardAction[] {
    if (provider.importType && !isConfigured) {
      return onOpen ? [{ type: 'connect', onPress: onOpen }] : [];
    }
    return provider.route === 'server' && isConfigured === false
      ? []
      : [{ type: 'connect', onPress: handleConnect }];
  }

  function getConnectedActions(): CardAction[] {
    if (status === 'reauth' || connection?.error === 'access_denied') {
      return [{ type: 'reconnect', onPress: handleConnect }];
    }
    if (canSync) {
      const onPress = provider.route === 'tasker' ? handleConnect : handleSync;
      return [{ type: 'sync', onPress }];
    }
    if (!provider.importType) {
      return [];
    }
    return onOpen ? [{ type: 'add', onPress: onOpen }] : getConnectActions();
  }

  const disconnect: CardAction = {
    type: 'disconnect',
    onPress: handleDisconnect,
  };
  switch (status) {
    case 'disconnected':
      return getConnectActions();
    case 'connecting':
      return [
        {
          type: 'cancel',
          onPress: () => dispatch(operationEnded(provider.id)),
        },
      ];
    case 'syncing':
      return [disconnect];
    default:
      return [disconnect, ...getConnectedActions()];
  }
}
