import type { Services } from '../../services';
import { loadRuntime } from '../runtime';

/** The headless task that WorkManager starts every 12 hours. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const { environment } = await loadRuntime(services);
  await environment.saveState();
}
