import { createSelector } from '@reduxjs/toolkit';
import { resolveProviders } from '../../app-search/resolve-providers';
import { selectInstalledApps } from '../catalog/catalog-selectors';
import type { RootState } from '../types';

export const selectProviders = createSelector(
  [
    (state: RootState) => state.searchProviders,
    selectInstalledApps,
    (state: RootState) => state.searchActivities,
  ],
  resolveProviders,
);

export const selectEnabledProviders = createSelector(
  [selectProviders],
  providers => providers.filter(provider => provider.isEnabled),
);

export const selectDefaultProvider = createSelector(
  [selectProviders],
  providers => providers.filter(provider => provider.isDefault)[0],
);
