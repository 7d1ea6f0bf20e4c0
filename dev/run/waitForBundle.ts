import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

const isListening = (metroUrl: string) =>
  fetch(`${metroUrl}/status`).then(
    (response) => response.ok,
    () => false,
  );

/** Metro bundles on the first request, and a browser shows a blank page until that finishes. */
export async function waitForBundle(metroUrl: string): Promise<void> {
  while (!(await isListening(metroUrl))) await delay(POLL_INTERVAL_MS);

  const indexHtml = await (await fetch(metroUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(indexHtml)?.[1];
  if (!bundlePath) throw new Error(`The page at ${metroUrl} has no script element`);
  await (await fetch(metroUrl + bundlePath)).arrayBuffer();
}
