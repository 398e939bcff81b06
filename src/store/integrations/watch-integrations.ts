import dayjs from 'dayjs';
import { has12HourClock } from '../../i18n/time-format';
import type { Unsubscribe } from '../../services/subscription';
import { runOnEachOpening } from '../foreground';
import type { AppThunk } from '../types';
import { clockRead } from './integration-activity-slice';
import { syncIntegrations } from './sync-integration';
import { updateSyncSchedule } from './sync-schedule';

const CLOCK_INTERVAL_MS = 60_000;

/** Keeps relative times current, and syncs what is overdue on opening and on reconnecting. */
export function watchIntegrations(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    const { clock, deviceInfo, host, network } = services;
    const is12HourClock = has12HourClock(deviceInfo.languageTag);

    function readClock(): void {
      const now = clock.now();
      const dayStart = dayjs(now).startOf('day').valueOf();
      dispatch(clockRead({ now, dayStart, is12HourClock }));
    }

    function syncOverdue(): void {
      void dispatch(syncIntegrations('overdue'));
    }

    void dispatch(updateSyncSchedule());
    const clockTimer = setInterval(readClock, CLOCK_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(clockTimer),
      runOnEachOpening(host, readClock),
      runOnEachOpening(host, syncOverdue),
      network.subscribe(isOnline => isOnline && syncOverdue()),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };
}
