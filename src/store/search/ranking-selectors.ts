import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_USAGE } from '../../model/usage';
import type { RankingContext, SystemUsage } from '../../search';
import {
  selectIsCatalogLoading,
  selectSystemUsage,
} from '../catalog/catalog-selectors';
import type { RootState } from '../types';

const NO_SYSTEM_USAGE: ReadonlyMap<string, SystemUsage> = new Map();

export const selectPinnedIds = createSelector(
  [(state: RootState) => state.customizations.pinnedIds],
  (ids): ReadonlySet<string> => new Set(ids),
);

export const selectHiddenIds = createSelector(
  [(state: RootState) => state.customizations.hiddenIds],
  (ids): ReadonlySet<string> => new Set(ids),
);

const selectEnabledSources = createSelector(
  [
    (state: RootState) => state.settings.sourceOrder,
    (state: RootState) => state.settings.disabledSources,
  ],
  (order, disabled) => order.filter(source => !disabled.includes(source)),
);

/** With learning off, what was learned stays stored but has no effect. */
export const selectRankingOptions = createSelector(
  [
    (state: RootState) => state.settings,
    (state: RootState) => state.usage,
    selectSystemUsage,
    selectPinnedIds,
    selectHiddenIds,
    selectEnabledSources,
  ],
  (
    settings,
    usage,
    systemUsage,
    pinnedIds,
    hiddenIds,
    sources,
  ): Omit<RankingContext, 'now'> => ({
    mode: settings.rankingMode,
    usage: settings.learningOn ? usage : EMPTY_USAGE,
    systemUsage: settings.learningOn ? systemUsage : NO_SYSTEM_USAGE,
    pinnedIds,
    hiddenIds,
    sources,
    matching: {
      initials: settings.initialsOn,
      substring: settings.substringsOn,
      typos: settings.typosOn,
    },
    limit: settings.resultLimit,
  }),
);

/** Whether a source is still being read or indexed, so that results may be missing. */
export function selectIsIndexing(state: RootState): boolean {
  return (
    selectIsCatalogLoading(state) || state.indexStatus.pendingBuildCount > 0
  );
}
