import type { Store } from '@reduxjs/toolkit';
import type { Shortcut } from '../../model/shortcut';
import { SOURCE_IDS, type SourceId } from '../../model/source';
import type { SearchIndex } from '../../search';
import type { Unsubscribe } from '../../services/subscription';
import { yieldToEventLoop } from '../../sources/yield-to-event-loop';
import type { RootState } from '../types';
import { buildFinished, buildStarted } from './index-status-slice';
import { selectSourceShortcuts } from './source-selectors';

/** Re-indexes a source whenever its shortcuts change, and no other source. */
export function watchSources(
  store: Store<RootState>,
  searchIndex: SearchIndex<Shortcut>,
): Unsubscribe {
  const indexedShortcuts = new Map<SourceId, readonly Shortcut[]>();

  async function indexSource(source: SourceId): Promise<void> {
    const shortcuts = selectSourceShortcuts(store.getState(), source);
    if (shortcuts === indexedShortcuts.get(source)) {
      return;
    }
    indexedShortcuts.set(source, shortcuts);
    store.dispatch(buildStarted());
    try {
      await searchIndex.setSource(source, shortcuts, yieldToEventLoop);
    } finally {
      store.dispatch(buildFinished());
    }
  }

  function indexChangedSources(): void {
    SOURCE_IDS.forEach(indexSource);
  }

  indexChangedSources();
  return store.subscribe(indexChangedSources);
}
