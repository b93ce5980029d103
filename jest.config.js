const preset = require('@react-native/jest-preset');

/** Libraries that publish Flow, JSX or ES modules. */
const UNCOMPILED = [
  '@react-native',
  '@react-navigation/',
  '@gorhom/',
  '@bam.tech/',
  'react-native',
  'jose/',
  'nanoid/',
  'standard-navigation/',
  'uuid/',
];

const project = platform => ({
  ...preset,
  displayName: platform,
  // With test/native/support/transformer.js, one id lets both platforms share compiled files.
  id: 'heemfolio',
  haste: {...preset.haste, defaultPlatform: platform},
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx', '**/{src/device,test}/native/**/*.test.ts'],
  resolver: '<rootDir>/test/native/support/resolver.js',
  transform: {
    ...preset.transform,
    '^.+\\.(js|ts|tsx)$': '<rootDir>/test/native/support/transformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: [...preset.setupFiles, '<rootDir>/test/native/support/nativeModules.ts'],
  clearMocks: true,
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
