import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** A layer imports only from its own row and the rows below it. */
const LAYERS = [
  ['routes'],
  ['screens'],
  ['components', 'hooks', 'theme'],
  ['services'],
  ['networking', 'database'],
  ['device', 'utils'],
].map(row => row.map(name => `./src/${name}`));

const LAYER_ZONES = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const NATIVE_LIBRARY_PATTERN = {
  message:
    'Only src/device/native/ imports this library, and only index.js imports that directory.',
  group: [
    '**/device/native/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'expo',
    'expo-*',
    'react-native-app-auth',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
};

export default defineConfig(
  { ignores: ['server', 'android', 'ios', '**/generated', '**/build', '**/dist', '.dev-data'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/device/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_LIBRARY_PATTERN] }] },
  },
  {
    files: ['src/{services,networking,database,utils}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['react', 'react-native'], patterns: [NATIVE_LIBRARY_PATTERN] },
      ],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [...LAYER_ZONES, { target: ['./src', './index.js'], from: ['./dev', './server'] }],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,mjs}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
