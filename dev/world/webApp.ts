import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { fastify } from 'fastify';
import { appSettings, finished, launch, PROJECT_ROOT } from '../run/programs';
import { LOOPBACK } from '../standIns/loopback';

const FOLDER = join(PROJECT_ROOT, '.local', 'web');

export const SCREEN_SIZES = {
  smallPhone: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  tabletWide: { width: 1180, height: 820 },
};

/** Each page is told its own server's address when it opens. */
export const exportWebApp = (): Promise<void> =>
  finished(
    launch('expo', ['export', '-p', 'web', '--no-minify', '--output-dir', FOLDER, 'dev'], {
      settings: appSettings(''),
    }),
  );

export async function serveWebApp() {
  const http = fastify({ forceCloseConnections: true });
  await http.register(fastifyStatic, { root: FOLDER });
  http.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await http.listen({ host: LOOPBACK, port: 0 }), stop: () => http.close() };
}

export interface DeviceOptions {
  as?: { token: string };
  size?: keyof typeof SCREEN_SIZES;
  /** Runs in the page, and gives what to hand to the stand-ins. */
  controls?: () => object;
  context?: BrowserContextOptions;
}

/** A blank page that stands for one person's device. */
export async function newDevice(
  browser: Browser,
  apiUrl: string,
  options: DeviceOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: SCREEN_SIZES[options.size ?? 'phone'],
    locale: 'en-US',
    // No harbor is in this zone, so a time shown in the device's zone is a visible mistake.
    timezoneId: 'America/Denver',
    reducedMotion: 'reduce',
    ...options.context,
  });
  await context.grantPermissions(['local-network-access', 'clipboard-read', 'clipboard-write']);
  await context.addInitScript(`if (location.protocol === 'http:') {
    const { apiUrl, token } = ${JSON.stringify({ apiUrl, token: options.as?.token })};
    window.eightBells = { ...window.eightBells, apiUrl, ...(${String(options.controls ?? '() => ({})')})() };
    if (token && !sessionStorage.getItem('installed')) sessionStorage.setItem('token', token);
    sessionStorage.setItem('installed', 'yes');
  }`);
  return context.newPage();
}
