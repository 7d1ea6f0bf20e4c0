import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunch } from '../dev/world/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker is a server and a browser, and takes its share of PostgreSQL's connections.
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: chromiumLaunch(), actionTimeout: 15_000 },
});
