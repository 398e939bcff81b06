import { removalUndone, shortcutsRemoved } from '../shortcut-events';
import type { AppThunk } from '../types';

/** Deletes a stored shortcut with its pin and usage. Returns the function that undoes it. */
export function deleteShortcut(id: string): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { customShortcuts, recentSearches, customizations, usage } =
      getState();
    dispatch(shortcutsRemoved([id]));
    return () => {
      dispatch(
        removalUndone({
          id,
          customShortcuts: customShortcuts.shortcuts,
          recentSearches: recentSearches.searches,
          customizations,
          usage,
        }),
      );
    };
  };
}
