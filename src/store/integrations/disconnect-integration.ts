import type { Provider } from '../../integrations/catalog';
import { createItemShortcutId } from '../../integrations/item-shortcuts';
import { createTokenRef, removeToken } from '../../integrations/token-store';
import { listReferencedIds } from '../../model/referenced-ids';
import { createShortcutId } from '../../model/shortcut';
import { sourceSwitched } from '../settings-slice';
import { shortcutsRemoved } from '../shortcut-events';
import type { AppThunk } from '../types';
import { integrationDisconnected } from './integration-events';
import { runOperation } from './run-operation';

/** Goes by prefix, since items that have left the account still have pins and usage. */
function removeShortcutsByPrefix(idPrefix: string): AppThunk {
  return (dispatch, getState) => {
    const { customizations, usage } = getState();
    const ids = listReferencedIds(customizations, usage);
    dispatch(shortcutsRemoved(ids.filter(id => id.startsWith(idPrefix))));
  };
}

function disconnectMessaging(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { chats } }) => {
    const conversations = await chats.listConversations();
    await Promise.all(
      conversations.map(({ key }) => chats.removeConversation(key)),
    );
    dispatch(sourceSwitched({ source: 'chat', isOn: false }));
    dispatch(removeShortcutsByPrefix(createShortcutId('chat', '')));
  };
}

/**
 * Cancels a running sync, then deletes the token and the items with their pins
 * and usage. Rejects, and stays connected, if the token cannot be deleted.
 */
export function disconnectIntegration({
  id,
  route,
}: Provider): AppThunk<Promise<void>> {
  if (route === 'chat') {
    return disconnectMessaging();
  }
  return (dispatch, _getState, { services }) =>
    dispatch(
      runOperation(id, 'disconnecting', async () => {
        if (route === 'server') {
          await removeToken(services.secretStore, createTokenRef(id));
        }
        dispatch(integrationDisconnected(id));
        dispatch(removeShortcutsByPrefix(createItemShortcutId(id, '')));
      }),
    );
}
