import { createAction } from '@reduxjs/toolkit';
import type { RecentSearch } from '../model/recent-search';
import type { CustomShortcut, Customizations } from '../model/shortcut';
import type { UsageTable } from '../model/usage';

/** Shortcuts were deleted or expired. Each slice drops what it holds for these ids. */
export const shortcutsRemoved = createAction<string[]>('shortcuts/removed');

/** Maps earlier ids to current ones. Each slice moves what it holds for them. */
export const shortcutIdsChanged = createAction<ReadonlyMap<string, string>>(
  'shortcuts/idsChanged',
);

/** What the slices held before a removal. */
export interface RemovalSnapshot {
  id: string;
  customShortcuts: CustomShortcut[];
  recentSearches: RecentSearch[];
  customizations: Customizations;
  usage: UsageTable;
}

/** Each slice takes back its own entry for `id`. */
export const removalUndone = createAction<RemovalSnapshot>(
  'shortcuts/removalUndone',
);

/** Another app opened, from a shortcut, a search in an app or an answer. */
export const launchSucceeded = createAction<{
  launchedAt: number;
  shortcutId?: string;
}>('shortcuts/launchSucceeded');
