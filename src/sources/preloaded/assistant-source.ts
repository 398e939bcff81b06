import { createTimerIntent } from '../../launch/clock-intents';
import type { Intent } from '../../model/intent';
import type { Target } from '../../model/target';
import { createPreloadedSource } from './preloaded-source';

function openUrl(url: string): Target {
  return { type: 'url', url };
}

function searchWeb(query: string): Target {
  return openUrl(
    `https://www.google.com/search?q=${encodeURIComponent(query)}`,
  );
}

function showDirections(destination: 'Home' | 'Work'): Target {
  return openUrl(
    `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  );
}

function startAction(name: string, fields?: Intent): Target {
  const action = `android.intent.action.${name}`;
  return { type: 'intent', intent: { action, ...fields } };
}

function startTimer(minuteCount: number): Target {
  return { type: 'intent', intent: createTimerIntent(minuteCount * 60) };
}

/** Not every calendar app opens the calendar provider's link to the current day. */
const AGENDA: Target = {
  type: 'fallback',
  targets: [
    openUrl('content://com.android.calendar/time'),
    startAction('MAIN', {
      categories: ['android.intent.category.APP_CALENDAR'],
    }),
  ],
};

function insertItem(type: 'event' | 'contact'): Target {
  return startAction('INSERT', { mimeType: `vnd.android.cursor.dir/${type}` });
}

function composeMessage(data: string): Target {
  return startAction('SENDTO', { data });
}

function openCamera(name: string): Target {
  return { type: 'intent', intent: { action: `android.media.action.${name}` } };
}

// prettier-ignore
export const assistantSource = createPreloadedSource('assistant', {
  flights: ['plane', 'blue', openUrl('https://www.google.com/travel/flights')],
  flightStatus: ['plane', 'teal', searchWeb('flight status')],
  hotelBooking: ['bed', 'violet', openUrl('https://www.google.com/travel/hotels')],
  weather: ['cloud-sun', 'blue', searchWeb('weather')],
  weatherTomorrow: ['cloud-sun', 'teal', searchWeb('weather tomorrow')],
  weatherWeekend: ['cloud-sun', 'violet', searchWeb('weather this weekend')],
  airQuality: ['trees', 'green', searchWeb('air quality')],
  sunrise: ['sun', 'amber', searchWeb('sunrise time')],
  sunset: ['moon', 'orange', searchWeb('sunset time')],
  timer: ['timer', 'orange', startAction('SET_TIMER')],
  timer5: ['timer', 'orange', startTimer(5)],
  timer10: ['timer', 'orange', startTimer(10)],
  timer25: ['timer', 'red', startTimer(25)],
  alarm: ['alarm-clock', 'violet', startAction('SET_ALARM')],
  alarms: ['alarm-clock', 'blue', startAction('SHOW_ALARMS')],
  worldTime: ['clock', 'teal', searchWeb('world clock')],
  newEvent: ['calendar', 'blue', insertItem('event')],
  agenda: ['calendar', 'green', AGENDA],
  newContact: ['user', 'blue', insertItem('contact')],
  dial: ['phone', 'green', startAction('DIAL')],
  newText: ['message-square', 'teal', composeMessage('smsto:')],
  newEmail: ['mail', 'red', composeMessage('mailto:')],
  photo: ['camera', 'pink', openCamera('STILL_IMAGE_CAMERA')],
  video: ['video', 'red', openCamera('VIDEO_CAMERA')],
  voice: ['mic', 'blue', startAction('VOICE_COMMAND')],
  downloads: ['folder', 'amber', startAction('VIEW_DOWNLOADS')],
  wallpaper: ['image', 'violet', startAction('SET_WALLPAPER')],
  directionsHome: ['house', 'green', showDirections('Home')],
  directionsWork: ['briefcase', 'blue', showDirections('Work')],
  traffic: ['car', 'red', openUrl('https://www.google.com/maps/@?api=1&map_action=map&layer=traffic')],
  translate: ['languages', 'blue', openUrl('https://translate.google.com/')],
  dictionary: ['book-open', 'amber', searchWeb('dictionary')],
  currency: ['banknote', 'green', searchWeb('currency converter')],
  units: ['ruler', 'teal', searchWeb('unit converter')],
  tip: ['calculator', 'orange', searchWeb('tip calculator')],
  news: ['newspaper', 'gray', openUrl('https://news.google.com/')],
  stocks: ['trending-up', 'green', openUrl('https://www.google.com/finance/')],
  sports: ['trophy', 'amber', searchWeb('sports scores')],
  showtimes: ['film', 'red', searchWeb('movie showtimes')],
  parcel: ['package', 'amber', searchWeb('track a package')],
  speedTest: ['zap', 'violet', searchWeb('internet speed test')],
  coin: ['dices', 'amber', searchWeb('flip a coin')],
  dice: ['dices', 'pink', searchWeb('roll a die')],
});
