import { act, fireEvent, screen } from '@testing-library/react-native';
import { createApp } from '../fakes';
import { listIntents, YOUTUBE } from '../support/app-search';
import {
  answerDialog,
  getSearchField,
  listRowTitles,
  openSettings,
  openTab,
  pressControl,
  pressEnter,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';

const NOTES = createApp('Notes', 'org.example.notes');

function listAppRowNames() {
  return screen
    .getAllByRole('button', { name: /^Search in \w+$/ })
    .map(button => button.props.accessibilityLabel.replace('Search in ', ''));
}

async function returnToSearch() {
  await pressControl('Back');
  await openTab('Search');
}

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('the app row', () => {
  test('stays with no results, and lists the web search and installed apps', async () => {
    await startApp({ apps: [YOUTUBE] });
    await typeQuery('zzzz');
    expect(screen.getByText('No results')).toBeOnTheScreen();
    expect(listAppRowNames()).toEqual(['Google', 'YouTube']);
  });

  test('opens a geo: link with the query encoded once', async () => {
    const phone = await startApp({
      apps: [createApp('Maps', 'com.google.android.apps.maps')],
    });
    await typeQuery(' b&b #1 ');
    await pressControl('Search in Maps');
    expect(listIntents(phone)[0].data).toBe('geo:0,0?q=b%26b%20%231');
  });

  test('shares the text with an app that takes it that way', async () => {
    const phone = await startApp({
      apps: [createApp('Wikipedia', 'org.wikipedia')],
    });
    await typeQuery('50% & more');
    await pressControl('Search in Wikipedia');
    expect(listIntents(phone)).toMatchObject([
      {
        action: 'android.intent.action.SEND',
        extras: [{ value: '50% & more' }],
      },
    ]);
  });

  test('gains an app with a search activity when it is installed', async () => {
    const phone = await startApp();
    await typeQuery('milk');
    await updatePhone(phone, { apps: [NOTES], searchActivities: [NOTES] });
    await pressControl('Search in Notes');
    expect(listIntents(phone)).toMatchObject([
      {
        action: 'android.intent.action.SEARCH',
        className: NOTES.className,
        extras: [{ key: 'query', value: 'milk' }],
      },
    ]);
  });

  test('runs a 10,000-character paste with a lone surrogate', async () => {
    const phone = await startApp();
    await typeQuery(`${'z'.repeat(10_000)}\uD83D`);
    await pressControl('Search in Google');
    expect(listIntents(phone)[0].data).toMatch(/z{10000}%EF%BF%BD$/);
  });
});

describe('Enter', () => {
  test("with no result searches the web for the field's own text", async () => {
    const phone = await startApp({ apps: [YOUTUBE] });
    await typeQuery('you');
    await pressEnter('youzzzz qq');
    expect(listIntents(phone)).toEqual([
      {
        action: 'android.intent.action.VIEW',
        data: 'https://www.google.com/search?q=youzzzz%20qq',
      },
    ]);
  });

  test('in an empty field opens nothing', async () => {
    const phone = await startApp();
    await pressEnter(' ');
    expect(phone.state.launches).toEqual([]);
  });
});

test('the overlay forgets its text when Keyhop leaves the foreground', async () => {
  const phone = await startApp();
  await act(async () => phone.sendEntryRequest({ type: 'overlay', text: 'a' }));
  expect(getSearchField()).toHaveDisplayValue('a');
  await updatePhone(phone, { isForeground: false });
  expect(getSearchField()).toHaveDisplayValue('');
});

describe('a keyword', () => {
  test('puts the scoped search above the local matches', async () => {
    const phone = await startApp({
      apps: [YOUTUBE, createApp('Lofi Radio', 'org.example.radio')],
    });
    await typeQuery('yt lofi');
    expect(listRowTitles().slice(0, 2)).toEqual([
      'Search YouTube for lofi',
      'Lofi Radio',
    ]);
    await pressEnter();
    expect(listIntents(phone)[0].data).toMatch(/search_query=lofi$/);
  });

  test.each([
    ['yt music', 'YT Music'],
    ['g sui', 'G Suite'],
    ['yelp ', 'Yelp'],
  ])('in "%s" leaves Enter to the app named %s', async (text, label) => {
    await startApp({ apps: [YOUTUBE, createApp(label, 'com.yelp.android')] });
    await typeQuery(text);
    expect(listRowTitles().slice(0, 2)).toEqual([
      label,
      expect.stringMatching(/^Search /),
    ]);
  });

  test('is left out when another app runs the query', async () => {
    const phone = await startApp({ apps: [YOUTUBE] });
    await typeQuery('yt lofi');
    await pressControl('Search in Google');
    expect(listIntents(phone)[0].data).toMatch(/q=lofi$/);
  });

  test("is filled in by the button on the app's row", async () => {
    await startApp({ apps: [YOUTUBE] });
    await typeQuery('youtu');
    await pressControl('Search within YouTube');
    expect(getSearchField()).toHaveDisplayValue('yt ', { normalizer: String });
  });
});

describe('Settings > Search in apps', () => {
  test('a switch and a new order reach the app row and survive a restart', async () => {
    const phone = await startApp({
      apps: [YOUTUBE, createApp('Reddit', 'com.reddit.frontpage')],
    });
    await openSettings('Search in apps');
    await pressControl('YouTube', 'switch');
    await pressControl('Move Reddit');
    await pressControl('Move to top');
    await restartApp(phone);
    await typeQuery('zzzz');
    expect(listAppRowNames()).toEqual(['Reddit', 'Google']);
  });

  test('the default cannot be switched off', async () => {
    await startApp();
    await openSettings('Search in apps');
    await pressControl('Google', 'switch');
    expect(screen.getByRole('switch', { name: 'Google' })).toBeChecked();
    expect(screen.getByText(/Choose another default/)).toBeOnTheScreen();
  });

  test('a default that is not installed opens in the browser', async () => {
    const phone = await startApp();
    await openSettings('Search in apps');
    await pressControl(/Enter uses it/);
    await pressControl('DuckDuckGo', 'radio');
    await returnToSearch();
    await pressEnter('zzzz');
    expect(listIntents(phone)[0].data).toBe('https://duckduckgo.com/?q=zzzz');
  });

  test('an added keyword scopes the query', async () => {
    await startApp({ apps: [YOUTUBE] });
    await openSettings('Search in apps');
    await pressControl(/^YouTube/);
    await fillField('Keywords', 'tube');
    await pressControl('Save');
    await screen.findByText('Keywords: yt, tube');
    await returnToSearch();
    await typeQuery('tube cats');
    expect(listRowTitles()[0]).toBe('Search YouTube for cats');
  });

  test('the editor shows each error beside its field', async () => {
    await startApp();
    await openSettings('Search in apps');
    await pressControl('Add a search');
    await fillField('Search link', 'unknownapp://find/{q}');
    await fillField('Keywords', 'g');
    await pressControl('Save');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('No app can open this.')).toBeOnTheScreen();
    expect(screen.getByText('“g” already searches Google.')).toBeOnTheScreen();
  });

  test('an own provider can be tested, saved and deleted', async () => {
    const phone = await startApp();
    await openSettings('Search in apps');
    await pressControl('Add a search');
    await fillField('Search link', 'https://example.com/s/{q}');
    await pressControl('Test');
    expect(listIntents(phone)).toMatchObject([
      { data: 'https://example.com/s/coffee%20%26%20cake' },
    ]);

    await fillField('Name', 'Example');
    await pressControl('Save');
    expect(
      await screen.findByRole('switch', { name: 'Example' }),
    ).toBeChecked();

    await pressControl(/Example.*No keyword/);
    await pressControl('Delete');
    await answerDialog('Delete');
    await screen.findByRole('switch', { name: 'Google' });
    expect(screen.queryByText('Example')).toBeNull();
  });
});
