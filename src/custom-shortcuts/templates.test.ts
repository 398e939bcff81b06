import fc from 'fast-check';
import { parseTemplateInput } from './template-inputs';
import { TEMPLATE_IDS, TEMPLATES } from './templates';

const PLAYLIST_ID = '37i9dQZF1DXcBWIGoYBM5M';

function createTarget(id, input) {
  const value = parseTemplateInput(TEMPLATES[id].inputType, input);
  return value === null ? null : TEMPLATES[id].createTarget(value);
}

test('there are at least 12 templates', () => {
  expect(TEMPLATE_IDS.length).toBeGreaterThanOrEqual(12);
});

// prettier-ignore
test.each([
  ['transit', 'A&B #1 100%', 'https://www.google.com/maps/dir/?api=1&travelmode=transit&destination=A%26B%20%231%20100%25'],
  ['text', '+1 (415) 555-0134', 'smsto:%2B14155550134'],
  ['text', '+44 (0)20 7946 0958', 'smsto:%2B442079460958'],
  ['call', '\u2066030/123 456\u2069', 'tel:030123456'],
  ['call', '*135#', 'tel:*135%23'],
  ['email', 'a+b@example.com', 'mailto:a%2Bb@example.com'],
  ['whatsapp', '+44 (0)20 7946 0958', 'https://wa.me/442079460958'],
  ['signal', '0044 20 7946 0958', 'https://signal.me/#p/+442079460958'],
  ['telegram', '@durov', 'https://t.me/durov'],
  ['spotifyPlaylist', `https://open.spotify.com/playlist/${PLAYLIST_ID}?si=1`, `https://open.spotify.com/playlist/${PLAYLIST_ID}`],
  ['youtubePlaylist', 'https://youtube.com/watch?v=a&list=PL-a_1&si=2', 'https://www.youtube.com/playlist?list=PL-a_1'],
  ['youtubeChannel', 'café', 'https://www.youtube.com/@caf%C3%A9'],
  ['youtubeChannel', 'https://youtube.com/@caf%C3%A9?si=1', 'https://www.youtube.com/@caf%C3%A9'],
  ['youtubeChannel', 'youtube.com/@nasa/videos', 'https://www.youtube.com/@nasa'],
  ['reddit', 'https://www.reddit.com/r/android/', 'https://www.reddit.com/r/android'],
  ['instagram', 'instagram.com/nasa/', 'https://www.instagram.com/nasa'],
  ['x', 'a?b', 'https://x.com/a%3Fb'],
  ['github', 'octocat', 'https://github.com/octocat'],
])('%s opens %j', (id, input, expected) => {
  const target = createTarget(id, input);
  expect(target.url ?? target.intent.data).toBe(expected);
});

test.each([
  ['timer', '25', [1500]],
  ['alarm', '7:30 pm', [19, 30]],
  ['alarm', '7 p.m.', [19, 0]],
  ['alarm', '12 AM', [0, 0]],
  ['alarm', '06.05', [6, 5]],
])('%s passes %j as extras', (id, input, expected) => {
  const { extras } = createTarget(id, input).intent;
  expect(extras.map(extra => extra.value)).toEqual(expected);
});

test.each([
  ['navigate', ' '],
  ['navigate', 'Main \ud800 Street'],
  ['text', 'Bella'],
  ['whatsapp', '415 555 0134'],
  ['email', 'nobody'],
  ['instagram', 'two words'],
  ['instagram', 'https://instagram.com/p/abc'],
  ['instagram', 'https://instagram.com'],
  ['github', 'github.com/100%'],
  ['spotifyPlaylist', 'Liked songs'],
  ['youtubeChannel', 'https://youtu.be/dQw4w9WgXcQ'],
  ['youtubeChannel', 'https://www.youtube.com/watch?v=dQw4w9WgXcQ'],
  ['timer', '0'],
  ['timer', '1441'],
  ['alarm', '24:00'],
])('%s refuses %j', (id, input) => {
  expect(createTarget(id, input)).toBeNull();
});

test('an address is one query parameter, encoded once', () => {
  const address = fc
    .string({ unit: 'grapheme', minLength: 1 })
    .map(text => `1${text.replace(/\s/g, '%20')}&a=#`);
  fc.assert(
    fc.property(address, text => {
      const { searchParams } = new URL(createTarget('navigate', text).url);
      expect(searchParams.get('destination')).toBe(text);
    }),
    { seed: 7 },
  );
});
