import type { ProviderPreferences } from '../model/search-provider';
import type { Settings } from '../model/settings';
import { SOURCE_IDS } from '../model/source';
import { mergeUsage } from '../search';
import { fillFields, mergeById, uniteLists } from './collections';
import type { Backup, Import, UserData } from './format';
import type { IdentityIndex } from './identity';
import { localizeBackup } from './references';

/** A file can withdraw consent to sending data, but never give it. */
function mergeSettings(current: Settings, restored: Settings): Settings {
  const wereSuggestionsDeclined =
    restored.suggestionsAsked && !restored.suggestionsOn;
  return {
    ...restored,
    // A source that is newer than the backup goes last.
    sourceOrder: uniteLists(restored.sourceOrder, SOURCE_IDS),
    disabledSources: uniteLists(restored.disabledSources),
    suggestionsOn: current.suggestionsOn && restored.suggestionsOn,
    suggestionsAsked: current.suggestionsAsked || wereSuggestionsDeclined,
    crashReports: current.crashReports && restored.crashReports,
  };
}

function mergeProviders(
  current: ProviderPreferences,
  restored: ProviderPreferences,
): ProviderPreferences {
  return {
    customProviders: mergeById([
      ...current.customProviders,
      ...restored.customProviders,
    ]),
    overrides: mergeById(
      [...current.overrides, ...restored.overrides],
      fillFields,
    ),
    orderedIds: uniteLists(restored.orderedIds, current.orderedIds),
    defaultProviderId: restored.defaultProviderId ?? current.defaultProviderId,
  };
}

function mergeImports(current: Import[], restored: Import[]): Import[] {
  return mergeById([...current, ...restored], (first, later) => ({
    id: first.id,
    items: [...first.items, ...later.items],
  })).map(({ id, items }) => ({ id, items: mergeById(items) }));
}

/**
 * Adds `backup` to `current`. The backup's settings and theme replace the
 * phone's; where both have an entry with one id, the phone's stays, unless
 * the backup's shortcut was edited later. A second merge changes nothing.
 */
export function mergeBackup(
  current: UserData,
  backup: Backup,
  index: IdentityIndex,
): UserData {
  const restored = localizeBackup(backup, index);
  const pinnedIds = new Set(current.pinnedIds);
  return {
    shortcuts: mergeById(
      [...current.shortcuts, ...restored.shortcuts],
      (first, later) => (later.updatedAt > first.updatedAt ? later : first),
    ),
    recentSearches: mergeById([
      ...current.recentSearches,
      ...restored.recentSearches,
    ]).sort((first, second) => second.expiresAt - first.expiresAt),
    pinnedIds: uniteLists(current.pinnedIds, restored.pinnedIds),
    // A hidden flag of the file would conceal a pin made since.
    hiddenIds: uniteLists(
      current.hiddenIds,
      restored.hiddenIds.filter(id => !pinnedIds.has(id)),
    ),
    overrides: mergeById(
      [...current.overrides, ...restored.overrides],
      fillFields,
    ),
    settings: mergeSettings(current.settings, restored.settings),
    theme: restored.theme,
    providers: mergeProviders(current.providers, restored.providers),
    imports: mergeImports(current.imports, restored.imports),
    usage: mergeUsage(current.usage, restored.usage),
    identities: mergeById([...current.identities, ...restored.identities]),
  };
}
