import { forumEntrySchema } from './forums';
import { placeEntrySchema } from './places';

describe('a pasted place', () => {
  test.each([
    'https://maps.app.goo.gl/Ab12Cd',
    'https://goo.gl/maps/Ab12Cd',
    'https://www.google.co.uk/maps/@51.5,-0.12,15z',
    'https://maps.google.de/?q=K%C3%B6ln',
  ])('accepts %s', link => {
    expect(placeEntrySchema.parse({ link, name: 'Home' })).toEqual([
      expect.objectContaining({ kind: 'place', title: 'Home', webUrl: link }),
    ]);
  });

  test.each([
    '',
    'https://example.com/maps/place/Home',
    'https://www.google.com.example.com/maps/place/Home',
    'https://www.google.com@example.com/maps/',
    'https://www.google.com/url?q=https://example.com',
    'https://www.google.com/maps/../url?q=https://example.com',
    'https://maps.google.com/url?q=https://example.com',
    'intent://www.google.com/maps/#Intent;end',
  ])('refuses "%s"', link => {
    const { error } = placeEntrySchema.safeParse({ link, name: 'Home' });
    expect(error.issues[0].path).toEqual(['link']);
  });

  test('finds the link in shared text', () => {
    const link = 'Old Quay Bakery\nhttps://maps.app.goo.gl/Ab12Cd';
    const [place] = placeEntrySchema.parse({ link, name: 'Bakery' });
    expect(place.webUrl).toBe('https://maps.app.goo.gl/Ab12Cd');
  });

  test('takes a missing name from the link', () => {
    const link = 'google.com/maps/place/Fish+&+Caf%C3%A9/@1,2,3z';
    const [place] = placeEntrySchema.parse({ link, name: '' });
    expect(place.title).toBe('Fish & Café');
  });

  test('asks for a name when the link has none', () => {
    const link = 'https://maps.app.goo.gl/Ab12Cd';
    const { error } = placeEntrySchema.safeParse({ link, name: ' ' });
    expect(error.issues[0].path).toEqual(['name']);
  });

  test('identifies a My Maps link by its map id', () => {
    const link = 'https://www.google.com/maps/d/u/0/edit?mid=1aB_c&usp=sharing';
    const [map] = placeEntrySchema.parse({ link, name: 'Trip' });
    expect(map).toMatchObject({ id: 'map:1aB_c', kind: 'map' });
  });
});

describe('typed forums', () => {
  test('accepts names, prefixed names and links', () => {
    const names =
      'Android, r/cooking /r/de/\nhttps://old.reddit.com/r/golang/top?t=all';
    expect(forumEntrySchema.parse({ names }).map(item => item.id)).toEqual([
      'forum:android',
      'forum:cooking',
      'forum:de',
      'forum:golang',
    ]);
  });

  test('names the word that is not a forum', () => {
    const { error } = forumEntrySchema.safeParse({ names: 'android ../api' });
    expect(error.issues[0].message).toContain('“../api”');
  });

  test('requires a name', () => {
    expect(forumEntrySchema.safeParse({ names: ' , ' }).success).toBe(false);
  });
});
