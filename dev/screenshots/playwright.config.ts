import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: ['../../e2e/support/globalSetup.ts', './support/demoSetup.ts'],
  outputDir: '../../test-results/screenshots',
  timeout: 300_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
