import { act, fireEvent, screen } from '@testing-library/react-native';
import { listIntents, SUGGESTIONS_ON, YOUTUBE } from '../support/app-search';
import {
  answerDialog,
  getSearchField,
  openSettings,
  pressControl,
  restartApp,
  startApp,
  typeQuery,
} from '../support/render-app';

const OFFER_LABEL = 'Turn on suggestions';

async function startWithSuggestions(slices = SUGGESTIONS_ON) {
  const phone = await startApp({ apps: [YOUTUBE] }, slices);
  phone.backend.handlers.getSuggestions = async ({ query }) => [`${query} mix`];
  jest.useFakeTimers();
  return phone;
}

function advanceTimers(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function typeAndPause(text) {
  await typeQuery(text);
  await advanceTimers();
}

function listRequests(phone) {
  return phone.backend.calls.getSuggestions.map(([request]) => request);
}

afterEach(() => jest.useRealTimers());

describe('a compact panel', () => {
  function setPanelHeight(height) {
    return fireEvent(screen.getByTestId('search-panel'), 'layout', {
      nativeEvent: { layout: { height } },
    });
  }

  test('omits the offer until the panel is taller', async () => {
    await startApp();
    await typeQuery('lofi');
    await setPanelHeight(300);
    expect(screen.queryByTestId('suggestion-row')).toBeNull();
    await setPanelHeight(600);
    expect(screen.getByText(OFFER_LABEL)).toBeOnTheScreen();
  });

  test('keeps the chips', async () => {
    await startWithSuggestions();
    await setPanelHeight(300);
    await typeAndPause('lofi');
    expect(screen.getByText('lofi mix')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  test('nothing is sent until the user agrees to what is sent', async () => {
    const phone = await startWithSuggestions({});
    await typeAndPause('lofi');
    await pressControl(OFFER_LABEL);
    expect(screen.getByText(/sent to a suggestion service/)).toBeOnTheScreen();
    expect(listRequests(phone)).toEqual([]);

    await answerDialog('Turn on');
    await advanceTimers();
    expect(screen.getByText('lofi mix')).toBeOnTheScreen();
  });

  test('a declined offer does not return', async () => {
    const phone = await startApp();
    await typeQuery('lofi');
    await pressControl('No suggestions');
    await restartApp(phone);
    await typeQuery('lofi');
    expect(screen.queryByTestId('suggestion-row')).toBeNull();
  });

  test('Settings asks before it turns suggestions on', async () => {
    await startApp();
    await openSettings('Search behaviour');
    await pressControl(/^Web suggestions/, 'switch');
    await answerDialog('Turn on');
    expect(
      screen.getByRole('switch', { name: /^Web suggestions/ }),
    ).toBeChecked();
  });
});

describe('privacy', () => {
  test('numbers, addresses and calculations are not sent, even when scoped', async () => {
    const phone = await startWithSuggestions();
    for (const text of ['415 5', 'ann@', 'example.c', '2+2', 'yt 415', 'yt ']) {
      await typeAndPause(text);
    }
    expect(listRequests(phone)).toEqual([]);
  });

  test("another app's text is sent only after an edit", async () => {
    const phone = await startWithSuggestions();
    await act(async () =>
      phone.sendEntryRequest({ type: 'overlay', text: 'private note' }),
    );
    await advanceTimers();
    expect(getSearchField()).toHaveDisplayValue('private note');
    expect(listRequests(phone)).toEqual([]);

    await typeAndPause('private');
    expect(listRequests(phone)).toMatchObject([{ query: 'private' }]);
  });
});

describe('requests', () => {
  test('fast typing sends one request', async () => {
    const phone = await startWithSuggestions();
    for (const text of ['l', 'lo', 'lof']) {
      await typeQuery(text);
      await advanceTimers(50);
    }
    await advanceTimers();
    expect(listRequests(phone)).toEqual([
      { query: 'lof', kind: 'web', language: 'en-US' },
    ]);
  });

  test('a superseded request is cancelled and its late answer dropped', async () => {
    const phone = await startWithSuggestions();
    const resolvers = [];
    phone.backend.handlers.getSuggestions = () =>
      new Promise(resolve => resolvers.push(resolve));
    await typeAndPause('lo');
    await typeAndPause('lof');
    await act(async () => resolvers[1](['lofi current']));
    await act(async () => resolvers[0](['lofi late']));

    expect(phone.backend.calls.getSuggestions[0][1].aborted).toBe(true);
    expect(screen.getByText('lofi current')).toBeOnTheScreen();
    expect(screen.queryByText('lofi late')).toBeNull();
  });

  test('going offline cancels the request and shows no chips', async () => {
    const phone = await startWithSuggestions();
    await typeAndPause('lofi');
    phone.backend.handlers.getSuggestions = () => new Promise(() => {});
    await typeAndPause('lofi m');
    await act(async () => phone.update({ isOnline: false }));

    expect(phone.backend.calls.getSuggestions[1][1].aborted).toBe(true);
    expect(screen.queryByText('lofi mix')).toBeNull();
  });

  test('a failure removes the chips and is not retried', async () => {
    const phone = await startWithSuggestions();
    await typeAndPause('lofi');
    phone.backend.handlers.getSuggestions = () => Promise.reject(new Error());
    await typeQuery('lofi m');
    await advanceTimers(20_000);
    expect(screen.queryByText('lofi mix')).toBeNull();
    expect(listRequests(phone)).toHaveLength(2);
  });
});

describe('a chip', () => {
  test('searches the default provider', async () => {
    const phone = await startWithSuggestions();
    await typeAndPause('lofi');
    await pressControl('Search for lofi mix');
    expect(listIntents(phone)[0].data).toBe(
      'https://www.google.com/search?q=lofi%20mix',
    );
  });

  test('of a scoped video query is a video suggestion and searches that app', async () => {
    const phone = await startWithSuggestions();
    await typeAndPause('yt lofi');
    await pressControl('Search for lofi mix');
    expect(listRequests(phone)).toMatchObject([
      { query: 'lofi', kind: 'video' },
    ]);
    expect(listIntents(phone)[0].packageName).toBe(YOUTUBE.packageName);
  });

  test('fills the field and keeps the keyword', async () => {
    const phone = await startWithSuggestions();
    await typeAndPause('yt lofi');
    await pressControl('Put lofi mix in the search field');
    expect(getSearchField()).toHaveDisplayValue('yt lofi mix');
    expect(phone.state.launches).toEqual([]);
  });
});
