const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const FEATURE_LAYERS = [
  'answers',
  'app-search',
  'backup',
  'crash',
  'custom-shortcuts',
  'integrations',
  'sources',
];
const LOGIC_IMPORTS = ['launch', 'search', 'services', 'i18n', 'model'];
const INTERFACE_IMPORTS = ['components', 'theme', 'navigation', 'screens'];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  model: [],
  i18n: ['model'],
  search: ['model'],
  services: ['model'],
  theme: ['model'],
  launch: ['services', 'i18n', 'model'],
  components: ['theme', 'i18n', 'model'],
  ...Object.fromEntries(FEATURE_LAYERS.map(layer => [layer, LOGIC_IMPORTS])),
  store: [...FEATURE_LAYERS, ...LOGIC_IMPORTS],
  screens: [...INTERFACE_IMPORTS, 'store', ...FEATURE_LAYERS, ...LOGIC_IMPORTS],
  navigation: [...INTERFACE_IMPORTS, 'store', ...LOGIC_IMPORTS],
  api: ['services', 'model'],
  native: ['services', 'model'],
};

/** Forbids, for files `depth` directories below src/, the other layers. */
function restrictImports(layer, depth) {
  const allowedLayers = [layer, ...ALLOWED_IMPORTS[layer]].join('|');
  const pathToSource = '\\.\\./'.repeat(depth);
  return {
    files: [`src/${layer}/${'*/'.repeat(depth - 1)}*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>.',
              allowTypeImports: true,
            },
          ],
          patterns: [
            {
              regex: `^${pathToSource}(?!(${allowedLayers})(/|$)|api/schema\\.gen$)`,
              message: `src/${layer} may import only: ${allowedLayers}.`,
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'build/', 'server/', '**/*.gen.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  ...Object.keys(ALLOWED_IMPORTS).flatMap(layer =>
    [1, 2, 3].map(depth => restrictImports(layer, depth)),
  ),
];
