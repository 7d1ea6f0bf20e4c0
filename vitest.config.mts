import { configDefaults, defineConfig } from 'vitest/config';

// A server opens up to 24 connections and PostgreSQL allows 100 by default, so these files run one at a time.
const MULTI_SERVER_TESTS = [
  'server/test/conversations/delivery.test.ts',
  'server/test/production/{databaseOutage,serviceOutage,twoServers}.test.ts',
];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Files share a worker's loaded modules; each test world has its own database.
    isolate: false,
    // Test databases are temporary, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    projects: [
      {
        extends: true,
        test: {
          name: 'single-server',
          include: ['{contract,server,dev}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...MULTI_SERVER_TESTS],
          maxWorkers: 3,
          sequence: { groupOrder: 1 },
        },
      },
      {
        extends: true,
        test: {
          name: 'multi-server',
          include: MULTI_SERVER_TESTS,
          maxWorkers: 1,
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
});
