import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  createShortcutId,
  type Shortcut,
  type ShortcutOverride,
} from '../../model/shortcut';
import { SOURCE_IDS, type SourceId } from '../../model/source';
import type { InstalledApp } from '../../services/apps';
import { resolveCustomIcon } from '../../sources/custom-icon';
import { selectRecentSearchShortcuts } from '../app-search/recent-search-selectors';
import {
  selectDeviceShortcuts,
  selectInstalledApps,
} from '../catalog/catalog-selectors';
import {
  selectCustomShortcuts,
  selectWidgetShortcuts,
} from '../custom-shortcuts/custom-shortcut-selectors';
import { selectIntegrationShortcuts } from '../integrations/integration-selectors';
import type { RootState } from '../types';

type ShortcutsSelector = (state: RootState) => readonly Shortcut[];

/** The sources that Keyhop stores itself. The others are read from the device. */
const STORED_SOURCE_SELECTORS: Partial<Record<SourceId, ShortcutsSelector>> = {
  custom: selectCustomShortcuts,
  widget: selectWidgetShortcuts,
  integration: selectIntegrationShortcuts,
  recent_search: selectRecentSearchShortcuts,
};

/** A source's shortcuts without the user's names, keywords and icons. */
export function selectOriginalShortcuts(
  state: RootState,
  source: SourceId,
): readonly Shortcut[] {
  return (
    STORED_SOURCE_SELECTORS[source]?.(state) ??
    selectDeviceShortcuts(state, source)
  );
}

function applyOverrides(
  shortcuts: readonly Shortcut[],
  overrides: ShortcutOverride[],
  apps: readonly InstalledApp[],
): readonly Shortcut[] {
  if (overrides.length === 0) {
    return shortcuts;
  }
  const overridesById = new Map(overrides.map(entry => [entry.id, entry]));
  return shortcuts.map(shortcut => {
    const override = overridesById.get(shortcut.id);
    return override
      ? {
          ...shortcut,
          title: override.title ?? shortcut.title,
          keywords: override.keywords ?? shortcut.keywords,
          icon: override.icon
            ? resolveCustomIcon(override.icon, apps)
            : shortcut.icon,
        }
      : shortcut;
  });
}

function createSourceSelector(source: SourceId): ShortcutsSelector {
  const idPrefix = createShortcutId(source, '');
  // Keeps its result while only other sources' overrides change.
  const selectOverrides = createSelector(
    [(state: RootState) => state.customizations.overrides],
    overrides => overrides.filter(({ id }) => id.startsWith(idPrefix)),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector(
    [
      (state: RootState) => selectOriginalShortcuts(state, source),
      selectOverrides,
      selectInstalledApps,
    ],
    applyOverrides,
    { devModeChecks: { identityFunctionCheck: 'never' } },
  );
}

const SOURCE_SELECTORS = Object.fromEntries(
  SOURCE_IDS.map(source => [source, createSourceSelector(source)]),
);

/** A source's shortcuts as the user sees them. The array changes only with its content. */
export function selectSourceShortcuts(
  state: RootState,
  source: SourceId,
): readonly Shortcut[] {
  return SOURCE_SELECTORS[source](state);
}
