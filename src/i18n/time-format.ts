import dayjs from 'dayjs';

/** Whether the locale of `languageTag` writes 2:00 PM for 14:00. */
export function has12HourClock(languageTag: string): boolean {
  const format = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return format.resolvedOptions().hour12 === true;
}

/** Day.js formats, because on Hermes each `Intl` call crosses into Java. */
export function formatTime(timestamp: number, is12HourClock: boolean): string {
  return dayjs(timestamp).format(is12HourClock ? 'h:mm\u00A0A' : 'HH:mm');
}
