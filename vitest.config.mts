import {defineConfig} from 'vitest/config';

// Jest runs what needs React Native: `*.test.tsx` and the native adapters' tests.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default is one on two cores, and many more would exhaust PostgreSQL's 100 connections.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'logic',
          include: ['{contract,src,dev}/**/*.test.ts', 'test/{app,projects}/**/*.test.ts'],
          exclude: ['src/device/native/**', '**/node_modules/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/src/**/*.test.ts', 'test/{server,backend}/**/*.test.ts'],
          globalSetup: 'test/server/support/globalSetup.ts',
        },
      },
    ],
  },
});
