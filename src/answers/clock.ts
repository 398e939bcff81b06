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
const TIME_PATTERN = /^(\d{1,2})(?::([0-5]\d))?\s?(?:([ap])\.?m\.?)?$/;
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
  const isValid = meridiem
    ? typedHour >= 1 && typedHour <= 12
    : minuteText !== undefined && typedHour <= 23;
  if (!isValid) {
    return undefined;
  }
  const hour = meridiem
    ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0)
    : typedHour;
  const minute = Number(minuteText ?? 0);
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
  return parseTimer(argument) ?? parseAlarm(argument);
}
