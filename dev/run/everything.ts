import { freePort, LOOPBACK } from '../standIns/loopback';
import { appSettings, buildConsole, launch, runUntilStopped } from './programs';
import { printWelcome, startServerHalf } from './serverHalf';
import { waitForBundle } from './waitForBundle';

console.log('Starting Eight Bells. The first start draws the sample pictures and takes a minute or two.');

const appPort = await freePort(Number(process.env.APP_PORT || 8081)).catch(() => freePort());
const appUrl = `http://localhost:${appPort}`;

const [server] = await Promise.all([startServerHalf({ appLinks: `${appUrl}/` }), buildConsole()]);
const metro = launch('expo', ['start', 'dev', '--web', '--localhost', '--port', String(appPort)], {
  settings: appSettings(server.url),
});
const stopped = runUntilStopped(server, [metro]);

console.log('Bundling the app.');
await waitForBundle(`http://${LOOPBACK}:${appPort}`);
printWelcome(server.url, { App: appUrl, Console: `${server.url}/console` });
await stopped;
