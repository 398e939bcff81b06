import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { SyncFailure } from '../../integrations/sync-failure';
import { connectionSchema, syncErrorSchema } from '../../model/integration';
import {
  addedItemsChanged,
  integrationDisconnected,
  syncSucceeded,
} from './integration-events';

export const integrationsSchema = z.object({
  /** By provider id. A provider without an entry is not connected. */
  connections: z.record(z.string(), connectionSchema.optional()),
});

const initialState: z.infer<typeof integrationsSchema> = { connections: {} };

export const integrationsSlice = createSlice({
  name: 'integrations',
  initialState,
  reducers: {
    accountAuthorized(
      { connections },
      { payload }: PayloadAction<{ id: string; tokenRef: string }>,
    ) {
      const { id, tokenRef } = payload;
      const { isStale } = connections[id] ?? {};
      // Without `lastSyncAt` the account is overdue until a sync succeeds.
      connections[id] = { status: 'connected', tokenRef, isStale };
    },
    /** A transient failure, such as a timeout, keeps the earlier status. */
    syncFailed(
      { connections },
      { payload }: PayloadAction<{ id: string; failure: SyncFailure }>,
    ) {
      const connection = connections[payload.id];
      const error = syncErrorSchema.safeParse(payload.failure).data;
      if (connection && payload.failure === 'reauth') {
        Object.assign(connection, { status: 'reauth', error, isStale: true });
      } else if (connection && error) {
        Object.assign(connection, { status: 'error', error });
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(syncSucceeded, ({ connections }, { payload }) => {
        connections[payload.id] = {
          status: 'connected',
          tokenRef: connections[payload.id]?.tokenRef,
          lastSyncAt: payload.now,
          isTruncated: payload.isTruncated,
        };
      })
      .addCase(addedItemsChanged, ({ connections }, { payload }) => {
        const { id, items, now } = payload;
        // A signed-in account's status and time describe its syncs.
        if (connections[id]?.tokenRef !== undefined) {
          return;
        }
        if (items.length === 0) {
          delete connections[id];
        } else {
          connections[id] = { status: 'connected', lastSyncAt: now };
        }
      })
      .addCase(integrationDisconnected, ({ connections }, { payload: id }) => {
        delete connections[id];
      }),
});

export const { accountAuthorized, syncFailed } = integrationsSlice.actions;
