import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useEnvironment } from '../../../store/hooks';
import { selectSourceShortcuts } from '../../../store/search/source-selectors';
import {
  createSection,
  LISTED_SOURCES,
  type ShortcutSection,
} from '../shortcut-sections';
import { useFocusedSelector } from './useFocusedSelector';

interface ShortcutSections {
  /** One for each source that has shortcuts, even if none of them matches. */
  sections: ShortcutSection[];
  totalCount: number;
}

export function useShortcutSections(query: string): ShortcutSections {
  const { searchIndex } = useEnvironment();
  const shortcutLists = useFocusedSelector(
    state => LISTED_SOURCES.map(source => selectSourceShortcuts(state, source)),
    shallowEqual,
  );
  const isFiltered = query.trim() !== '';
  // Only a filter reads the index, and reads it again after each build.
  const filterRevision = useFocusedSelector(state =>
    isFiltered ? state.indexStatus.revision : null,
  );

  return useMemo(() => {
    const sections = LISTED_SOURCES.flatMap((source, index) => {
      const shortcuts = shortcutLists[index];
      if (shortcuts.length === 0) {
        return [];
      }
      const matches =
        filterRevision === null
          ? undefined
          : searchIndex.filter(query, [source]);
      return createSection(source, shortcuts, matches);
    });
    const totalCount = shortcutLists.reduce(
      (sum, list) => sum + list.length,
      0,
    );
    return { sections, totalCount };
  }, [filterRevision, query, searchIndex, shortcutLists]);
}
