import { test as base, expect } from '@playwright/test';
import { loadSample } from '../../dev/sample/loadSample';
import { openWorld } from '../../dev/world/openWorld';
import { newDevice, serveWebApp } from '../../dev/world/webApp';

export { expect };

export const test = base.extend({
  sample: [false, { option: true }],
  worldOptions: [{}, { option: true }],

  appUrl: [
    async ({}, use) => {
      const { url, stop } = await serveWebApp();
      await use(url);
      await stop();
    },
    { scope: 'worker' },
  ],

  // Loaded when a test first asks for it; each test then gets a copy.
  sampleWorld: [
    async ({}, use) => {
      let original;
      await use(async () => {
        if (original) return original;
        original = await openWorld();
        await loadSample(original.ctx, original.gateway);
        await original.finishJobs();
        await original.stopServer();
        return original;
      });
      await original?.close();
    },
    { scope: 'worker' },
  ],

  world: [
    async ({ sample, worldOptions, sampleWorld, appUrl }, use) => {
      const world = await openWorld({
        appUrl,
        copyOf: sample ? await sampleWorld() : undefined,
        ...worldOptions,
      });
      await use(world);
      await world.close();
    },
    { timeout: 240_000 },
  ],

  openApp: async ({ browser, world, appUrl }, use, testInfo) => {
    const pages = [];
    const crashes = [];
    await use(async ({ path = '/', apiUrl = world.url, ...options } = {}) => {
      const page = await newDevice(browser, apiUrl, options);
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await page.goto(appUrl + path);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (!page.isClosed()) {
        if (testInfo.status !== 'passed')
          await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
        crashes.push(...(await page.evaluate(() => window.eightBells?.crashes?.map(String) ?? [])));
      }
      await page.context().close();
    }
    expect(crashes, 'uncaught errors and crash reports').toEqual([]);
  },
});
