import dayjs from 'dayjs';
import { t } from '../../i18n';
import { formatTime, has12HourClock } from '../../i18n/time-format';
import { useServices } from '../../store/hooks';

/** Returns the function that writes a date and a time of day in the phone's hour format. */
export function useDateTimeFormat(): (timestamp: number) => string {
  const { languageTag } = useServices().deviceInfo;
  return timestamp =>
    t('backup.dateTime', {
      date: dayjs(timestamp).format(t('backup.dateFormat')),
      time: formatTime(timestamp, has12HourClock(languageTag)),
    });
}
