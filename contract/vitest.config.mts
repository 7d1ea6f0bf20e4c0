import { defineConfig } from 'vitest/config';

// Used by Stryker, which copies only this workspace into its sandbox.
export default defineConfig({ test: { include: ['test/moneyRules.test.ts'] } });
