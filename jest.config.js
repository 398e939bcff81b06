const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@material',
  '@reduxjs',
  'convert',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  moduleNameMapper: {
    // The entry that Metro uses; the CommonJS build's worklets fail under Jest.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    // Its package exports have only the `import` condition, which Jest ignores.
    '^convert$': '<rootDir>/node_modules/convert/dist/index.js',
    '\\.css$': '<rootDir>/test/empty-module.js',
  },
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
};
