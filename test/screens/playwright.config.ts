import {defineConfig} from '@playwright/test';
import {resolve} from 'node:path';
import e2eConfig from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  projects: [{testMatch: 'capture.ts'}],
  outputDir: resolve(e2eConfig.outputDir!),
  globalSetup: resolve(e2eConfig.globalSetup as string),
  timeout: 0,
});
