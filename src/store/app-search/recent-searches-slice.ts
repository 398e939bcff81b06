import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { RETENTION_MS } from '../../app-search/recent-searches';
import {
  type RecentSearch,
  recentSearchSchema,
} from '../../model/recent-search';
import {
  launchSucceeded,
  removalUndone,
  shortcutsRemoved,
} from '../shortcut-events';

export const recentSearchesSchema = z.object({
  /** The most recently run first. */
  searches: z.array(recentSearchSchema),
});
type RecentSearchesState = z.infer<typeof recentSearchesSchema>;

function findSearch(
  searches: readonly RecentSearch[],
  id: string | undefined,
): RecentSearch | undefined {
  return searches.find(search => search.id === id);
}

function upsertSearch(state: RecentSearchesState, search: RecentSearch): void {
  state.searches = [
    search,
    ...state.searches.filter(({ id }) => id !== search.id),
  ].sort((first, second) => second.expiresAt - first.expiresAt);
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { searches: [] } as RecentSearchesState,
  reducers: {
    searchRecorded(state, { payload }: PayloadAction<RecentSearch>) {
      const { createdAt } = findSearch(state.searches, payload.id) ?? payload;
      upsertSearch(state, { ...payload, createdAt });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(launchSucceeded, (state, { payload }) => {
        const search = findSearch(state.searches, payload.shortcutId);
        if (search) {
          const expiresAt = payload.launchedAt + RETENTION_MS;
          upsertSearch(state, { ...search, expiresAt });
        }
      })
      .addCase(shortcutsRemoved, (state, { payload }) => {
        const removedIds = new Set(payload);
        if (state.searches.some(({ id }) => removedIds.has(id))) {
          state.searches = state.searches.filter(
            ({ id }) => !removedIds.has(id),
          );
        }
      })
      .addCase(removalUndone, (state, { payload }) => {
        const search = findSearch(payload.recentSearches, payload.id);
        if (search && !findSearch(state.searches, search.id)) {
          upsertSearch(state, search);
        }
      }),
});

export const { searchRecorded } = recentSearchesSlice.actions;
