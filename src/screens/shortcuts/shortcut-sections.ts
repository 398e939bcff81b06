import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Shortcut } from '../../model/shortcut';
import { SOURCE_IDS, type SourceId } from '../../model/source';
import { sortByTitle } from './sort-by-title';

export interface ShortcutSection {
  source: SourceId;
  shortcuts: readonly Shortcut[];
}

/** A source id stands for its heading, so that no row needs an object of its own. */
export type ListEntry = SourceId | Shortcut;

/** The user's own shortcuts first, and files last because they can be very many. */
export const LISTED_SOURCES: readonly SourceId[] = [
  ...new Set<SourceId>([
    'custom',
    'widget',
    'app',
    ...SOURCE_IDS.filter(source => source !== 'file'),
    'file',
  ]),
];

/** These keep their own order, the newest first. */
const UNSORTED_SOURCES: readonly SourceId[] = ['file', 'recent_search'];

const getSortedShortcuts = weakMapMemoize(sortByTitle<Shortcut>);

/** A source's shortcuts in list order; with `matches`, only those. */
export function createSection(
  source: SourceId,
  shortcuts: readonly Shortcut[],
  matches: readonly Shortcut[] | undefined,
): ShortcutSection {
  if (UNSORTED_SOURCES.includes(source)) {
    return { source, shortcuts: matches ?? shortcuts };
  }
  const sorted = getSortedShortcuts(shortcuts);
  const matchedIds = matches && new Set(matches.map(({ id }) => id));
  return {
    source,
    shortcuts: matchedIds
      ? sorted.filter(({ id }) => matchedIds.has(id))
      : sorted,
  };
}

export function toListEntries(
  sections: readonly ShortcutSection[],
): ListEntry[] {
  return sections.reduce<ListEntry[]>(
    (entries, { source, shortcuts }) =>
      shortcuts.length > 0 ? entries.concat(source, shortcuts) : entries,
    [],
  );
}
