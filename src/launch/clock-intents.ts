import type { Intent } from '../model/intent';

/** The largest `AlarmClock.EXTRA_LENGTH`. */
export const MAX_TIMER_SECONDS = 24 * 60 * 60;

function createClockIntent(
  action: string,
  extras: Record<string, number>,
): Intent {
  return {
    action: `android.intent.action.${action}`,
    extras: Object.entries(extras).map(([name, value]) => ({
      key: `android.intent.extra.alarm.${name}`,
      type: 'int',
      value,
    })),
  };
}

export function createTimerIntent(seconds: number): Intent {
  return createClockIntent('SET_TIMER', { LENGTH: seconds });
}

/** `hour` is 0 to 23. */
export function createAlarmIntent(hour: number, minute: number): Intent {
  return createClockIntent('SET_ALARM', { HOUR: hour, MINUTES: minute });
}
