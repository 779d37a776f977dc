const DEV = {group: ['**/dev/**'], message: 'Only tests and dev/ import dev/.'};
const NATIVE_ADAPTERS = {
  group: ['**/device/native/**'],
  message: 'Only entries import native adapters. Use DeviceServices.',
};
const SERVER = {
  group: [
    '**/functions/src/**',
    '**/tools/**',
    'firebase-admin',
    'firebase-functions',
  ],
  message: 'This directory must not import server code.',
};
const APP = {
  group: ['react', 'react-native', '../**/src/**'],
  message: 'This directory must not import the app.',
};

// Each layer of src/ imports only the layers after it.
const APP_LAYERS = [
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'device',
];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function restrictAppLayer(layer) {
  const higherLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer));
  const layerPatterns = higherLayers.map(higherLayer => ({
    group: [`../**/${higherLayer}/**`],
    message: `src/${layer} must not import src/${higherLayer}.`,
  }));
  return restrictImports(
    [`src/${layer}/**`],
    [DEV, NATIVE_ADAPTERS, SERVER, ...layerPatterns],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist/',
    'android/',
    'ios/',
    'vendor/',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  rules: {
    'no-console': 'error',
    'no-nested-ternary': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint/eslint-plugin'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['*.test.*', 'e2e/**', 'dev/testing/**'],
      rules: {'@typescript-eslint/explicit-function-return-type': 'off'},
    },
    {files: ['tools/**', 'dev/**'], rules: {'no-console': 'off'}},
    restrictImports(['src/**'], [DEV, NATIVE_ADAPTERS, SERVER]),
    ...APP_LAYERS.map(restrictAppLayer),
    restrictImports(['domain/**', 'content/**'], [DEV, APP, SERVER]),
    restrictImports(['functions/**'], [DEV, APP]),
    restrictImports(['index.js'], [DEV]),
  ],
};
