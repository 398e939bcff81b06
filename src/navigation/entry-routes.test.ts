import { getEntryRoutes } from './entry-routes';

function listRouteNames(request, currentNames, isOnboarded = true) {
  const currentRoutes = currentNames.map(name => ({ name }));
  return getEntryRoutes(request, currentRoutes, isOnboarded).map(
    route => route.name,
  );
}

test('the app icon opens onboarding until it is complete', () => {
  expect(listRouteNames({ type: 'tabs' }, [], false)).toEqual(['Onboarding']);
});

test('a cold start as the overlay mounts no tabs', () => {
  expect(listRouteNames({ type: 'overlay' }, [])).toEqual(['Overlay']);
});

test('the overlay keeps an open editor beneath it', () => {
  expect(
    listRouteNames({ type: 'overlay' }, ['Tabs', 'ShortcutEditor']),
  ).toEqual(['Tabs', 'ShortcutEditor', 'Overlay']);
});

test('the app icon replaces the overlay with the tabs', () => {
  expect(listRouteNames({ type: 'tabs' }, ['Overlay'])).toEqual(['Tabs']);
});

test('a shared link opens the editor above the tabs', () => {
  expect(listRouteNames({ type: 'share', text: 'example.com' }, [])).toEqual([
    'Tabs',
    'ShortcutEditor',
  ]);
});
