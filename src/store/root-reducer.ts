import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type * as z from 'zod';
import { settingsSchema } from '../model/settings';
import { customizationsSchema } from '../model/shortcut';
import { themeSchema } from '../model/theme';
import { usageTableSchema } from '../model/usage';
import {
  recentSearchesSchema,
  recentSearchesSlice,
} from './app-search/recent-searches-slice';
import { searchActivitiesSlice } from './app-search/search-activities-slice';
import {
  searchProvidersSchema,
  searchProvidersSlice,
} from './app-search/search-providers-slice';
import { themeSlice, wallpaperSlice } from './appearance/appearance-slices';
import {
  backupHistorySchema,
  backupHistorySlice,
} from './backup/backup-history-slice';
import { catalogSlice } from './catalog/catalog-slice';
import {
  mainActivitiesSchema,
  mainActivitiesSlice,
} from './catalog/main-activities-slice';
import {
  customShortcutsSchema,
  customShortcutsSlice,
} from './custom-shortcuts/custom-shortcuts-slice';
import { integrationActivitySlice } from './integrations/integration-activity-slice';
import {
  integrationItemsSchema,
  integrationItemsSlice,
} from './integrations/integration-items-slice';
import {
  integrationsSchema,
  integrationsSlice,
} from './integrations/integrations-slice';
import { licenseSchema, licenseSlice } from './license/license-slice';
import { onboardingSchema, onboardingSlice } from './onboarding-slice';
import { persistSlice } from './persistence/persist-slice';
import type { SliceStorage } from './persistence/slice-storage';
import {
  damagedDataSchema,
  damagedDataSlice,
  storageStatusSlice,
} from './persistence/storage-slices';
import { customizationsSlice } from './search/customizations-slice';
import { indexStatusSlice } from './search/index-status-slice';
import { usageSlice } from './search/usage-slice';
import { settingsSlice } from './settings-slice';

/** The slices that are stored, each with the schema that its stored state must fit. */
const PERSISTED_SLICES = {
  backupHistory: [backupHistorySlice, backupHistorySchema],
  customizations: [customizationsSlice, customizationsSchema],
  customShortcuts: [customShortcutsSlice, customShortcutsSchema],
  damagedData: [damagedDataSlice, damagedDataSchema],
  integrationItems: [integrationItemsSlice, integrationItemsSchema],
  integrations: [integrationsSlice, integrationsSchema],
  license: [licenseSlice, licenseSchema],
  mainActivities: [mainActivitiesSlice, mainActivitiesSchema],
  onboarding: [onboardingSlice, onboardingSchema],
  recentSearches: [recentSearchesSlice, recentSearchesSchema],
  searchProviders: [searchProvidersSlice, searchProvidersSchema],
  settings: [settingsSlice, settingsSchema],
  theme: [themeSlice, themeSchema],
  usage: [usageSlice, usageTableSchema],
} as const;

const MEMORY_REDUCERS = {
  catalog: catalogSlice.reducer,
  indexStatus: indexStatusSlice.reducer,
  integrationActivity: integrationActivitySlice.reducer,
  searchActivities: searchActivitiesSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
  wallpaper: wallpaperSlice.reducer,
};

type PersistedSlices = typeof PERSISTED_SLICES;
type MemoryReducers = typeof MEMORY_REDUCERS;

export type RootState = {
  [Name in keyof PersistedSlices]: ReturnType<
    PersistedSlices[Name][0]['reducer']
  >;
} & { [Name in keyof MemoryReducers]: ReturnType<MemoryReducers[Name]> };

export const PERSISTED_SLICE_NAMES = Object.keys(
  PERSISTED_SLICES,
) as (keyof PersistedSlices)[];

export function createRootReducer(
  sliceStorage: SliceStorage,
): Reducer<RootState> {
  const persistedReducers = PERSISTED_SLICE_NAMES.map(name => {
    const [slice, schema] = PERSISTED_SLICES[name];
    const reducer = slice.reducer as Reducer<object>;
    return [
      name,
      persistSlice(sliceStorage, name, reducer, schema as z.ZodType<object>),
    ];
  });
  return combineReducers({
    ...Object.fromEntries(persistedReducers),
    ...MEMORY_REDUCERS,
  }) as Reducer;
}
