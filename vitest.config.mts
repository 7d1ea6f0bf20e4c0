import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Files share a worker's loaded modules; each test world has its own database.
    isolate: false,
  },
});
