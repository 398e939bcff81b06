import { createAction } from '@reduxjs/toolkit';
import type { IntegrationItem } from '../../model/integration';

interface ItemsPayload {
  id: string;
  /** The provider's whole list, frozen so that Immer does not walk it. */
  items: readonly IntegrationItem[];
  now: number;
}

export const syncSucceeded = createAction<
  ItemsPayload & { isTruncated: boolean }
>('integrations/syncSucceeded');

/** The user imported, typed or removed items. */
export const addedItemsChanged = createAction<ItemsPayload>(
  'integrations/addedItemsChanged',
);

export const integrationDisconnected = createAction<string>(
  'integrations/disconnected',
);
