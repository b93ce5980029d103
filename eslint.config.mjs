import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const standIns = {
  regex: '^(\\.\\./)*(\\./)?(dev|test|bench)/',
  message: 'Nothing that ships imports dev/, test/ or bench/.',
};
const server = {
  regex: '(\\.\\./server/|^@heemfolio/server)',
  message: 'The app and the server share only the contract.',
};
const nativeLibraries = {
  regex:
    '^(@bam\\.tech/|@notifee/|@react-native-(async-storage|community|documents|firebase)/|react-native-(background-fetch|blob-util|calendar-events|config|document-scanner-plugin|get-random-values|image-picker|keychain|localize|nitro|passkey|pdf|sensors|ssl-public-key-pinning|vision-camera))|(^|/)device/native',
  message: 'Only src/device/native/ imports native-only libraries.',
};

function layers(...names) {
  return {
    regex: `^\\.\\.?/(.*/)?(${names.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports flow navigation → screens → hooks and stores → services → api.',
  };
}

function restrict(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', {patterns: [standIns, ...patterns]}],
    },
  };
}

function restrictApp(folder, ...above) {
  return restrict([`src/${folder}/**`], server, nativeLibraries, layers(...above));
}

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      '**/build',
      '**/dist',
      '.dev-data',
      'screenshots',
      'test-results',
      'playwright-report',
    ],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {globals: globals.node},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    plugins: {'react-hooks': reactHooks},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports', disallowTypeAnnotations: false},
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {files: ['**/*.js', '**/*.cjs'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: TESTS,
    languageOptions: {globals: globals.jest},
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },

  restrict(['index.js'], server),
  restrict(['App.tsx', 'src/**'], server, nativeLibraries),
  restrictApp('screens', 'navigation'),
  restrictApp('components', 'navigation', 'screens', 'stores', 'services', 'api'),
  restrictApp('hooks', 'navigation', 'screens'),
  restrictApp('stores', 'navigation', 'screens', 'components', 'hooks'),
  restrictApp('services', 'navigation', 'screens', 'components', 'hooks', 'stores'),
  restrictApp('{api,utils}', 'navigation', 'screens', 'components', 'hooks', 'stores', 'services'),
  restrict(['src/device/native/**'], server, layers('navigation', 'screens', 'stores', 'services')),
  restrict(['server/src/**'], {regex: '^(\\.\\./)+src/', message: server.message}),
  restrict(['contract/src/**'], {
    regex: '^(node:|react|(\\.\\./)+(src|server)/)',
    message: 'The contract runs everywhere: no React, no Node.',
  }),

  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TESTS],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b|^#[0-9a-fA-F]{3}$|rgba?\\(/]',
          message: 'Colours come from src/theme/tokens.ts.',
        },
      ],
    },
  },
);
