import { setTimeout as pause } from 'node:timers/promises';
import { freePort, LOOPBACK } from '../standIns/loopback';
import { appSettings, buildConsole, launch, runUntilStopped } from './programs';
import { printWelcome, startServerHalf } from './serverHalf';

console.log('Starting Eight Bells. The first start draws the sample pictures and takes about a minute.');

const appPort = await freePort(Number(process.env.APP_PORT || 8081)).catch(() => freePort());
const appUrl = `http://localhost:${appPort}`;

const [server] = await Promise.all([startServerHalf({ appLinks: `${appUrl}/` }), buildConsole()]);
const metro = launch('expo', ['start', 'dev', '--web', '--localhost', '--port', String(appPort)], {
  settings: appSettings(server.url),
});
const stopped = runUntilStopped(server, [metro]);

const isServing = () =>
  fetch(`http://${LOOPBACK}:${appPort}/status`).then(
    ({ ok }) => ok,
    () => false,
  );
while (!(await isServing())) await pause(250);
printWelcome(server.url, { App: appUrl, Console: `${server.url}/console` });
await stopped;
