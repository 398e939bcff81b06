import dayjs from 'dayjs';
import { t } from '../i18n';
import {
  createAlarmIntent,
  createTimerIntent,
  MAX_TIMER_SECONDS,
} from '../launch/clock-intents';
import type { Answer } from './answer';

const AMOUNT = '(\\d{1,5}(?:[.,]\\d{1,2})?)\\s?';
/** Minutes need no unit after hours, as in "1h30". */
const DURATION_PATTERN = new RegExp(
  `^(?:${AMOUNT}(?:h|hrs?|hours?)\\s?(?:([0-5]\\d)$)?)?` +
    `(?:${AMOUNT}(?:m|mins?|minutes?)\\s?)?` +
    `(?:${AMOUNT}(?:s|secs?|seconds?))?$`,
);
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]([0-5]\d))?\s?(?:([ap])\.?m\.?)?$/;
/** Without the word "alarm", "7" and "7.30" are numbers, and "7h30" is a duration. */
const UNAMBIGUOUS_TIME_PATTERN = /:|m\.?$/;
/** After the word "timer", "5" and "7:30" count minutes. */
const MINUTES_PATTERN = /^(\d+)(?::([0-5]\d))?$/;
const DECADE_PATTERN = /^(?:19|20)\d0s$/;
const COMMAND_PATTERN =
  /^(?:set (?:an? )?)?(?:timer|alarm) (?:for |at )?| (?:timer|alarm)$/;

function formatDuration(totalSeconds: number): string {
  const counts = [
    ['hours', Math.floor(totalSeconds / 3600)],
    ['minutes', Math.floor(totalSeconds / 60) % 60],
    ['seconds', totalSeconds % 60],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`answers.duration.${unit}`, { count }))
    .join(' ');
}

function parseTimer(text: string): Answer | undefined {
  const match = DURATION_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [hours, bareMinutes, minutes, seconds] = match
    .slice(1)
    .map((amount = '0') => Number(amount.replace(',', '.')));
  const totalSeconds = Math.round(
    hours * 3600 + (bareMinutes + minutes) * 60 + seconds,
  );
  return totalSeconds >= 1 && totalSeconds <= MAX_TIMER_SECONDS
    ? {
        type: 'target',
        target: { type: 'intent', intent: createTimerIntent(totalSeconds) },
        title: t('answers.timer', { duration: formatDuration(totalSeconds) }),
        icon: { type: 'glyph', glyph: 'timer', tint: 'amber' },
      }
    : undefined;
}

function parseAlarm(text: string): Answer | undefined {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  const typedHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const isValid = meridiem
    ? typedHour >= 1 && typedHour <= 12
    : typedHour * 60 + minute <= 24 * 60;
  if (!isValid) {
    return undefined;
  }
  const hour = meridiem
    ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0)
    : typedHour % 24;
  // A morning time always shows AM, since "7:30" may have meant the evening.
  const time = dayjs(new Date(2000, 0, 1, hour, minute)).format(
    meridiem || hour <= 12 ? 'h:mm A' : 'H:mm',
  );
  return {
    type: 'target',
    target: { type: 'intent', intent: createAlarmIntent(hour, minute) },
    title: t('answers.alarm', { time }),
    icon: { type: 'glyph', glyph: 'alarm-clock', tint: 'amber' },
  };
}

export function parseTimerOrAlarm(text: string): Answer | undefined {
  const argument = text.toLowerCase().replace(COMMAND_PATTERN, '');
  if (/timer/i.test(text)) {
    const [, minutes, seconds = '0'] = MINUTES_PATTERN.exec(argument) ?? [];
    return parseTimer(minutes ? `${minutes}m ${seconds}s` : argument);
  }
  if (/alarm/i.test(text) || UNAMBIGUOUS_TIME_PATTERN.test(argument)) {
    return parseAlarm(argument) ?? parseTimer(argument);
  }
  return DECADE_PATTERN.test(argument) ? undefined : parseTimer(argument);
}
