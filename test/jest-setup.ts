jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens load lazily, and a cold Jest cache has to compile them first.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 30_000,
});

/** Warnings that libraries give about their own code. */
const LIBRARY_WARNINGS = [
  '[Reanimated] Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id!",
];
const { warn } = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(text => String(message).includes(text))) {
    warn(message, ...details);
  }
};

// The preset's mock of View lacks the commands that a ripple sends.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  ...jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ViewNativeComponent',
  ),
  __esModule: true,
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));

// The preset ends each native animation on a timer. The tab navigator then
// updates its state at a moment that no test awaits, outside `act`.
require('react-native').NativeModules.NativeAnimatedModule.startAnimatingNode =
  () => {};
