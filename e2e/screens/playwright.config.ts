import { defineConfig } from '@playwright/test';
import journeys from '../playwright.config';

export default defineConfig(journeys, {
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/build.ts',
  timeout: 600_000,
  use: { sample: true },
});
