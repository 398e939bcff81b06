import { listReferencedIds } from '../model/referenced-ids';
import { removeUsage } from '../search';
import {
  type Backup,
  backupSchema,
  FORMAT_MARKER,
  FORMAT_VERSION,
  type UserData,
} from './format';
import type { IdentityIndex } from './identity';

/** The id of a recent search holds its query, so an unpinned one leaves no trace. */
function removeUnpinnedSearches(data: UserData): UserData {
  const pinnedIds = new Set(data.pinnedIds);
  const removedIds = new Set(
    data.recentSearches.map(({ id }) => id).filter(id => !pinnedIds.has(id)),
  );
  const isKept = (id: string): boolean => !removedIds.has(id);
  return {
    ...data,
    recentSearches: data.recentSearches.filter(({ id }) => isKept(id)),
    hiddenIds: data.hiddenIds.filter(isKept),
    overrides: data.overrides.filter(({ id }) => isKept(id)),
    usage: removeUsage(data.usage, removedIds),
  };
}

export function createBackup(
  data: UserData,
  index: IdentityIndex,
  now: number,
): Backup {
  const unmatchedById = new Map(
    data.identities.map(entry => [entry.id, entry]),
  );
  return backupSchema.parse({
    ...removeUnpinnedSearches(data),
    format: FORMAT_MARKER,
    version: FORMAT_VERSION,
    exportedAt: now,
    identities: listReferencedIds(data, data.usage).flatMap(
      id => unmatchedById.get(id) ?? index.findIdentity(id) ?? [],
    ),
  });
}

/** Escapes U+FFFD, which `parseBackup` takes as the sign of another encoding. */
export function serializeBackup(backup: Backup): string {
  return `${JSON.stringify(backup, null, 2).replace(/\uFFFD/g, '\\ufffd')}\n`;
}
