import { createSlice, original } from '@reduxjs/toolkit';
import * as z from 'zod';
import { areItemListsEqual } from '../../integrations/item-list';
import {
  type IntegrationItem,
  integrationItemListSchema,
} from '../../model/integration';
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

const initialState: z.infer<typeof integrationItemsSchema> = {
  synced: {},
  added: {},
};

export const integrationItemsSlice = createSlice({
  name: 'integrationItems',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(syncSucceeded, (state, { payload: { id, items } }) => {
        const storedItems = original(state).synced[id] ?? [];
        // The same state is neither written nor indexed again.
        if (!areItemListsEqual(storedItems, items)) {
          state.synced[id] = items as IntegrationItem[];
        }
      })
      .addCase(addedItemsChanged, (state, { payload: { id, items } }) => {
        state.added[id] = items as IntegrationItem[];
      })
      .addCase(integrationDisconnected, (state, { payload: id }) => {
        delete state.synced[id];
        delete state.added[id];
      }),
});
