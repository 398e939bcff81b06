import { PROVIDERS } from '../../integrations/catalog';
import type { AppThunk } from '../types';
import { selectCanSync } from './integration-selectors';

/** Keeps the 12-hour job for as long as any provider can sync. */
export function updateSyncSchedule(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const isScheduled = PROVIDERS.some(provider =>
      selectCanSync(getState(), provider),
    );
    // The next start tries again, and opening Keyhop syncs in the meantime.
    await services.backgroundSync.setScheduled(isScheduled).catch(() => {});
  };
}
