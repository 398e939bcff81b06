import type { Services } from '../../services';
import { loadRuntime } from '../runtime';
import { syncIntegrations } from './sync-integration';

/** The headless task that WorkManager starts every 12 hours. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const { store, environment } = await loadRuntime(services);
  await store.dispatch(syncIntegrations('all'));
  // Android may end the process as soon as the task resolves.
  await environment.saveState();
}
