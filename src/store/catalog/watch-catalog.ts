import { PERMISSION_IDS } from '../../services/permissions';
import type { Unsubscribe } from '../../services/subscription';
import type { Source } from '../../sources/source';
import { SOURCES } from '../../sources/source-list';
import { runOnEachOpening } from '../foreground';
import type { AppThunk } from '../types';
import { selectSourceState } from './catalog-selectors';
import { sourceChanged } from './catalog-slice';
import { loadSource } from './load-source';
import { refreshPermission } from './permissions';

const DEFAULT_DEBOUNCE_MS = 100;

/** Reloads `source` once after each burst of changes. */
function watchSource(source: Source): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleReload(): void {
      clearTimeout(timer);
      timer = setTimeout(reload, source.debounceMs ?? DEFAULT_DEBOUNCE_MS);
    }

    function reload(): void {
      // Superseding the running load would let steady changes starve a slow source.
      if (selectSourceState(getState(), source.id).loadId === null) {
        void dispatch(loadSource(source));
      } else {
        scheduleReload();
      }
    }

    const unsubscribe = source.subscribe?.(services, () => {
      dispatch(sourceChanged(source.id));
      scheduleReload();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  };
}

/** Keeps the catalog in step with the device. */
export function watchCatalog(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) => {
    const loadedSources = new Set<Source>();

    /** Android reports no change to cached icons, labels or a launcher's shortcuts. */
    function isLoadDue(source: Source): boolean {
      return (
        source.id === 'app' ||
        !loadedSources.has(source) ||
        selectSourceState(getState(), source.id).status === 'failed'
      );
    }

    function refreshCatalog(): void {
      for (const source of SOURCES) {
        if (!source.dependsOnApps && isLoadDue(source)) {
          loadedSources.add(source);
          void dispatch(loadSource(source));
        }
      }
      PERMISSION_IDS.forEach(id => dispatch(refreshPermission(id)));
    }

    const stopFunctions = [
      ...SOURCES.map(source => dispatch(watchSource(source))),
      runOnEachOpening(services.host, refreshCatalog),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };
}
