import { act, screen } from '@testing-library/react-native';
import { createContactRows } from '../fakes';
import {
  DAY_MS,
  listIntents,
  SUGGESTIONS_ON,
  YOUTUBE,
} from '../support/app-search';
import {
  listRowTitles,
  pressControl,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';

test('acceptance 3: a query run in the video app is a recent shortcut, and is gone after 22 days', async () => {
  let phone = await startApp({ apps: [YOUTUBE] });
  await typeQuery('lofi');
  await pressControl('Search in YouTube');
  expect(listIntents(phone)).toMatchObject([
    {
      packageName: YOUTUBE.packageName,
      data: 'https://www.youtube.com/results?search_query=lofi',
    },
  ]);

  phone = await restartApp(phone);
  await typeQuery('lofi');
  expect(listRowTitles()).toContain('lofi');
  expect(screen.getByText('Recent search')).toBeOnTheScreen();

  phone = await restartApp(phone, { now: phone.state.now + 22 * DAY_MS });
  await typeQuery('lofi');
  expect(listRowTitles()).not.toContain('lofi');
  expect(JSON.stringify(phone.state.storage)).not.toContain('lofi');
});

test('acceptance 7: in airplane mode typing shows local results, no chips and no error', async () => {
  const phone = await startApp(
    {
      contactRows: createContactRows({ name: 'Bella Ortiz' }),
      isOnline: false,
    },
    SUGGESTIONS_ON,
  );
  phone.backend.handlers.getSuggestions = async () => ['boston'];
  await typeQuery('bo');
  await act(() => new Promise(resolve => setTimeout(resolve, 400)));

  expect(listRowTitles()[0]).toBe('Bella Ortiz');
  expect(screen.getByTestId('suggestion-row')).toBeEmptyElement();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(phone.backend.calls.getSuggestions).toEqual([]);

  await updatePhone(phone, { isOnline: true });
  expect(await screen.findByText('boston')).toBeOnTheScreen();
});
