import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  describeTarget,
  getPackageName,
} from '../../custom-shortcuts/target-description';
import type {
  CustomShortcut,
  Shortcut,
  ShortcutOverride,
} from '../../model/shortcut';
import type { InstalledApp } from '../../services/apps';
import { resolveCustomIcon } from '../../sources/custom-icon';
import { selectInstalledApps } from '../catalog/catalog-selectors';
import type { RootState } from '../types';

function toShortcut(
  stored: CustomShortcut,
  apps: readonly InstalledApp[],
): Shortcut {
  const { id, source, title, keywords, target } = stored;
  return {
    id,
    source,
    title,
    keywords,
    target,
    subtitle: describeTarget(stored, apps),
    icon: resolveCustomIcon(stored.icon, apps),
    packageName: getPackageName(target),
  };
}

function createSourceSelector(
  source: CustomShortcut['source'],
): (state: RootState) => readonly Shortcut[] {
  // Keeps its result while only the other source's shortcuts change.
  const selectStored = createSelector(
    [(state: RootState) => state.customShortcuts.shortcuts],
    shortcuts => shortcuts.filter(shortcut => shortcut.source === source),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector([selectStored, selectInstalledApps], (stored, apps) =>
    stored.map(shortcut => toShortcut(shortcut, apps)),
  );
}

export const selectCustomShortcuts = createSourceSelector('custom');
export const selectWidgetShortcuts = createSourceSelector('widget');

export function selectStoredShortcut(
  state: RootState,
  id: string | undefined,
): CustomShortcut | undefined {
  return state.customShortcuts.shortcuts.find(shortcut => shortcut.id === id);
}

export function selectOverride(
  state: RootState,
  id: string,
): ShortcutOverride | undefined {
  return state.customizations.overrides.find(override => override.id === id);
}
