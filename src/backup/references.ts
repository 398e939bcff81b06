import { listReferencedIds } from '../model/referenced-ids';
import { mapUsageIds } from '../search';
import { fillFields, mergeById, uniteLists } from './collections';
import type { Backup, UserData } from './format';
import type { Identity, IdentityIndex } from './identity';

/**
 * Starts the id of a restored contact or app until it is found on this phone.
 * No shortcut has such an id, so whatever refers to it has no effect yet.
 */
const UNMATCHED_PREFIX_PATTERN = /^unmatched:\d+:/;

/** The id that an item had on the phone that exported it. */
export function getOriginalId(id: string): string {
  return id.replace(UNMATCHED_PREFIX_PATTERN, '');
}

function replaceIds(
  data: UserData,
  replacements: ReadonlyMap<string, string>,
): UserData {
  const mapId = (id: string): string => replacements.get(id) ?? id;
  return {
    ...data,
    pinnedIds: uniteLists(data.pinnedIds.map(mapId)),
    hiddenIds: uniteLists(data.hiddenIds.map(mapId)),
    overrides: mergeById(
      data.overrides.map(entry => ({ ...entry, id: mapId(entry.id) })),
      fillFields,
    ),
    usage: mapUsageIds(data.usage, mapId),
  };
}

/**
 * Gives each contact and app that `index` has its id on this phone, and the
 * others their `getUnmatchedId`. Only those others stay in `identities`.
 */
export function attachReferences(
  data: UserData,
  index: IdentityIndex,
  getUnmatchedId: (id: string) => string = id => id,
): UserData {
  const referencedIds = new Set(listReferencedIds(data, data.usage));
  const replacements = new Map<string, string>();
  const identities: Identity[] = [];
  for (const identity of data.identities) {
    const { id } = identity;
    const localId = index.findLocalId({ ...identity, id: getOriginalId(id) });
    replacements.set(id, localId ?? getUnmatchedId(id));
    if (localId === undefined && referencedIds.has(id)) {
      identities.push({ ...identity, id: getUnmatchedId(id) });
    }
  }
  return replaceIds({ ...data, identities }, replacements);
}

/** Translates every reference of `backup` from the phone that exported it to this one. */
export function localizeBackup(backup: Backup, index: IdentityIndex): UserData {
  const shortcuts = backup.shortcuts.map(shortcut =>
    shortcut.target.type === 'app'
      ? { ...shortcut, target: index.localizeTarget(shortcut.target) }
      : shortcut,
  );
  // The time keeps apart two phones' backups that use one id for different contacts.
  return attachReferences({ ...backup, shortcuts }, index, id =>
    UNMATCHED_PREFIX_PATTERN.test(id)
      ? id
      : `unmatched:${backup.exportedAt}:${id}`,
  );
}
