import { isTargetSafe } from '../launch/target-safety';
import type { RecentSearch } from '../model/recent-search';
import type {
  CustomProvider,
  ProviderOverride,
} from '../model/search-provider';
import {
  createShortcutId,
  type CustomShortcut,
  customShortcutSchema,
  type ShortcutOverride,
} from '../model/shortcut';
import { isTitleValid } from '../model/shortcut-title';
import type { CustomTarget } from '../model/target';
import type { Backup, Import } from './format';
import type { Identity } from './identity';
import { getOriginalId } from './references';

/** The rules that other features own, and apply when the user enters these values. */
export interface EntryRules {
  isTargetValid(target: CustomTarget): boolean;
  areKeywordsValid(keywords: string[]): boolean;
  isProviderValid(provider: CustomProvider): boolean;
  isProviderOverrideValid(override: ProviderOverride): boolean;
  isImportValid(entry: Import): boolean;
}

function hasPrefix(id: string, prefix: string): boolean {
  return id.startsWith(prefix) && id.length > prefix.length;
}

function isShortcutValid(
  { id, source, title, keywords, target }: CustomShortcut,
  rules: EntryRules,
): boolean {
  return (
    hasPrefix(id, createShortcutId(source, '')) &&
    isTitleValid(title) &&
    rules.areKeywordsValid(keywords) &&
    isTargetSafe(target) &&
    rules.isTargetValid(target)
  );
}

/** The editor changes a stored shortcut itself, and could not remove its override. */
function isOverrideValid(
  { id, title, keywords = [] }: ShortcutOverride,
  rules: EntryRules,
): boolean {
  return (
    (title === undefined || isTitleValid(title)) &&
    rules.areKeywordsValid(keywords) &&
    !customShortcutSchema.shape.source.options.some(source =>
      id.startsWith(createShortcutId(source, '')),
    )
  );
}

function isRecentSearchValid({ id, providerId, query }: RecentSearch): boolean {
  return (
    hasPrefix(id, createShortcutId('recent_search', `${providerId}:`)) &&
    query.trim() !== ''
  );
}

function isIdentityValid({ id, type }: Identity): boolean {
  return hasPrefix(getOriginalId(id), createShortcutId(type, ''));
}

/** The path of the first entry that repeats an id or fails `isValid`. */
function findInvalidEntry<Entry extends { id: string }>(
  listPath: string,
  entries: readonly Entry[],
  isValid: (entry: Entry) => boolean = () => true,
): string | undefined {
  const seenIds = new Set<string>();
  for (const [index, entry] of entries.entries()) {
    if (seenIds.has(entry.id) || !isValid(entry)) {
      return `${listPath}.${index}`;
    }
    seenIds.add(entry.id);
  }
  return undefined;
}

/** Checks what the schema cannot. Undefined when `backup` is valid. */
export function findInvalidPath(
  backup: Backup,
  rules: EntryRules,
): string | undefined {
  const { providers } = backup;
  return (
    findInvalidEntry('shortcuts', backup.shortcuts, shortcut =>
      isShortcutValid(shortcut, rules),
    ) ??
    findInvalidEntry(
      'recentSearches',
      backup.recentSearches,
      isRecentSearchValid,
    ) ??
    findInvalidEntry('overrides', backup.overrides, override =>
      isOverrideValid(override, rules),
    ) ??
    findInvalidEntry(
      'providers.customProviders',
      providers.customProviders,
      rules.isProviderValid,
    ) ??
    findInvalidEntry(
      'providers.overrides',
      providers.overrides,
      rules.isProviderOverrideValid,
    ) ??
    findInvalidEntry('imports', backup.imports, rules.isImportValid) ??
    findInvalidEntry('identities', backup.identities, isIdentityValid)
  );
}
