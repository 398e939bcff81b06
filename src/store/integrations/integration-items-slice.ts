import { createSlice, original } from '@reduxjs/toolkit';
import * as z from 'zod';
import { areItemListsEqual } from '../../integrations/item-list';
import { integrationItemListSchema } from '../../model/integration';
import {
  addedItemsChanged,
  integrationDisconnected,
  syncSucceeded,
} from './integration-events';

const itemsByProviderSchema = z.record(
  z.string(),
  integrationItemListSchema.optional(),
);

export const integrationItemsSchema = z.object({
  /** Replaced by each sync. */
  synced: itemsByProviderSchema,
  /** Imported or typed by the user, and untouched by a sync. */
  added: itemsByProviderSchema,
});
type IntegrationItemsState = z.infer<typeof integrationItemsSchema>;

const initialState: IntegrationItemsState = { synced: {}, added: {} };

export const integrationItemsSlice = createSlice({
  name: 'integrationItems',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(syncSucceeded, (state: IntegrationItemsState, action) => {
        const { id, items } = action.payload;
        const storedItems = original(state)?.synced[id] ?? [];
        // The same state is neither written nor indexed again.
        if (!areItemListsEqual(storedItems, items)) {
          state.synced[id] = items;
        }
      })
      .addCase(addedItemsChanged, (state: IntegrationItemsState, action) => {
        state.added[action.payload.id] = action.payload.items;
      })
      .addCase(integrationDisconnected, (state, { payload: id }) => {
        delete state.synced[id];
        delete state.added[id];
      }),
});
