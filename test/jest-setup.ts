jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens load lazily, and a cold Jest cache has to compile them first.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 30_000,
});
