import type { Unsubscribe } from '../services/subscription';
import { watchAppSearch } from './app-search/watch-app-search';
import { watchWallpaper } from './appearance/watch-wallpaper';
import { watchUnmatchedItems } from './backup/watch-unmatched-items';
import { watchCatalog } from './catalog/watch-catalog';
import { watchCrashes } from './crash/watch-crashes';
import { runOnEachOpening } from './foreground';
import { watchIntegrations } from './integrations/watch-integrations';
import { watchLicense } from './license/watch-license';
import type { Runtime } from './runtime';
import { watchSources } from './search/watch-sources';

/** Starts the work that runs for as long as the app is on screen. None of it is awaited. */
export function startWatchers({ store, environment }: Runtime): Unsubscribe {
  const stopFunctions = [
    runOnEachOpening(environment.services.host, environment.retryReads),
    watchCrashes(store, environment.services),
    store.dispatch(watchWallpaper()),
    store.dispatch(watchCatalog()),
    store.dispatch(watchAppSearch()),
    watchSources(store, environment.searchIndex),
    store.dispatch(watchIntegrations()),
    store.dispatch(watchLicense()),
    watchUnmatchedItems(store),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
