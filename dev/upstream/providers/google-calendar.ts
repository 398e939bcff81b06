import { Hono } from 'hono';

import { listTitles } from '../logins';
import {
  deriveId,
  sliceCursorPage,
  type ApiEnvironment,
  type StandInProvider,
} from '../provider';
import { googleOAuth } from './google';

/** Google may return fewer events than `maxResults`; a short page exercises paging. */
const SHORT_PAGE_SIZE = 4;
const HOUR_MS = 3_600_000;

interface Occurrence {
  dayOffset: number;
  /** Undefined for an all-day event. */
  hour?: number;
  fields?: object;
}

function listOccurrences(title: string): Occurrence[] {
  switch (title) {
    case 'Design review':
      // The next full hour that is still today, so that the event has never ended.
      return [
        {
          dayOffset: 0,
          hour: Math.min(new Date().getHours() + 1, 23),
          fields: { location: 'Studio 2' },
        },
      ];
    case 'Weekly planning':
      return [1, 8, 15].map(dayOffset => ({
        dayOffset,
        hour: 10,
        fields: { recurringEventId: deriveId(title, 26) },
      }));
    case 'Home':
      return [{ dayOffset: 1, fields: { eventType: 'workingLocation' } }];
    case 'Dentist':
      return [
        { dayOffset: 2, hour: 15, fields: { location: '48 Harbour Street' } },
      ];
    case 'Team offsite':
      return [{ dayOffset: 4 }];
    default:
      return [{ dayOffset: 6, hour: 18 }];
  }
}

const TITLES = [
  'Design review',
  'Weekly planning',
  'Home',
  'Dentist',
  'Team offsite',
  'Climbing',
];

function getLocalTime(dayOffset: number, hour: number): Date {
  const now = new Date();
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + dayOffset,
    hour,
  );
}

/** The Swedish locale formats dates as YYYY-MM-DD. */
function formatLocalDate(date: Date): string {
  return date.toLocaleDateString('sv');
}

function createEvent(
  title: string,
  { dayOffset, hour, fields }: Occurrence,
): { start: Date; end: Date; resource: object } {
  const start = getLocalTime(dayOffset, hour ?? 0);
  const end =
    hour === undefined
      ? getLocalTime(dayOffset + 1, 0)
      : new Date(start.getTime() + HOUR_MS);
  const formatTime = (time: Date): object =>
    hour === undefined
      ? { date: formatLocalDate(time) }
      : { dateTime: time.toISOString() };
  const id = deriveId(`${title}${dayOffset}`, 26);
  const resource = {
    kind: 'calendar#event',
    id,
    status: 'confirmed',
    eventType: 'default',
    summary: title,
    htmlLink: `https://www.google.com/calendar/event?eid=${id}`,
    start: formatTime(start),
    end: formatTime(end),
    ...fields,
  };
  return { start, end, resource };
}

const api = new Hono<ApiEnvironment>().get('/calendars/primary/events', c => {
  const { timeMin, timeMax, maxResults = '250', pageToken } = c.req.query();
  const events = listTitles(c.var.login, TITLES, 'Interview ')
    .flatMap(title =>
      listOccurrences(title).map(occurrence => createEvent(title, occurrence)),
    )
    .filter(({ end }) => timeMin === undefined || end > new Date(timeMin))
    .filter(({ start }) => timeMax === undefined || start < new Date(timeMax))
    .sort((first, second) => first.start.getTime() - second.start.getTime());
  const page = sliceCursorPage(
    events,
    pageToken,
    pageToken ? Number(maxResults) : SHORT_PAGE_SIZE,
  );
  return c.json({
    kind: 'calendar#events',
    nextPageToken: page.nextCursor,
    items: page.entries.map(({ resource }) => resource),
  });
});

export const googleCalendar: StandInProvider = {
  ...googleOAuth,
  id: 'google_calendar',
  name: 'Google Calendar',
  brandColor: '#1a63d0',
  permissions: ['The events on your calendar'],
  api,
};
