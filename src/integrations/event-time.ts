import dayjs, { type Dayjs } from 'dayjs';
import { t } from '../i18n';
import { formatTime } from '../i18n/time-format';

export interface TimeContext {
  /** Local midnight of the day on which the text is shown. */
  dayStart: number;
  is12HourClock: boolean;
}

function describeDay(day: Dayjs, today: Dayjs): string {
  if (day.isSame(today, 'day')) {
    return t('integrations.event.today');
  }
  if (day.isSame(today.add(1, 'day'), 'day')) {
    return t('integrations.event.tomorrow');
  }
  return day.format('ddd D MMM');
}

/**
 * Describes an event's time for the local day that begins at `dayStart`. An all-day
 * event has dates, which dayjs reads as local midnights in any time zone.
 */
export function describeEventTime(
  start: number | string,
  end: number | string,
  { dayStart, is12HourClock }: TimeContext,
): string {
  const today = dayjs(dayStart);
  const hasBegunEarlier = dayjs(start).isBefore(today);

  if (typeof start === 'number') {
    const shownTime = dayjs(hasBegunEarlier ? end : start);
    return t(`integrations.event.${hasBegunEarlier ? 'until' : 'at'}`, {
      day: describeDay(shownTime, today),
      time: formatTime(shownTime.valueOf(), is12HourClock),
    });
  }
  const firstDay = hasBegunEarlier ? today : dayjs(start);
  const lastDay = dayjs(end).subtract(1, 'day');
  const day = describeDay(firstDay, today);
  return lastDay.isAfter(firstDay, 'day')
    ? t('integrations.event.range', {
        day,
        lastDay: describeDay(lastDay, today),
      })
    : t('integrations.event.allDay', { day });
}
