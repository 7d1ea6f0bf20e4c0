import { networkInterfaces } from 'node:os';
import { appSettings, launch, runUntilStopped } from './programs';
import { printWelcome, startServerHalf } from './serverHalf';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

if (!host) {
  console.error('This computer is on no local network: join the one that the phone is on, or set HOST.');
  process.exit(1);
}

const server = await startServerHalf({ host });
printWelcome(server.url);
const metro = launch('expo', ['start', '--dev-client', '--lan'], {
  settings: appSettings(server.url),
  stdio: 'inherit',
});
await runUntilStopped(server, [metro]);
