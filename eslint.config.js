const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'features',
  'entities',
  'widgets',
  'components',
  'state',
  'storage',
  'services',
  'theme',
  'domain',
];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const FEATURE_ZONES = readdirSync(`${__dirname}/src/features`)
  .filter((feature) => feature !== 'shell')
  .map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Only the shell puts features together. What they share belongs in src/entities.',
  }));

const LEFT_OUT = [
  'axios',
  'crypto-js',
  'lodash',
  'xstate',
  '@xstate/*',
  '@react-native-async-storage/*',
  '@shopify/react-native-skia',
  'expo-blur',
  'expo-clipboard',
  'expo-constants',
  'expo-glass-effect',
  'expo-print',
  'expo-store-review',
  'expo-web-browser',
  'react-native-image-colors',
  'react-native-modal',
  'react-native-progress',
];

const restrictedImports = (...more) => [
  'error',
  {
    patterns: [
      { group: LEFT_OUT, message: 'The app does without this library.' },
      { group: ['*.standin'], message: 'Stand-ins are for test builds only.' },
      ...more,
    ],
  },
];

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'ios', 'android', '.expo', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...LAYER_ZONES, ...FEATURE_ZONES],
        },
      ],
      'no-console': 'error',
      'no-restricted-imports': restrictedImports(),
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app is offline.' })),
        { name: 'crypto', message: 'Hermes has no crypto.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        { property: 'groupBy', message: 'Hermes has no groupBy.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': restrictedImports({
        group: ['react', 'react-*', 'expo', 'expo-*'],
        message: 'The domain is plain TypeScript.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain is handed the time.',
        },
      ],
    },
  },
  {
    files: ['tests/**', 'bench/**', 'scripts/**', 'plugins/**', '*.js', '*.ts'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
]);
