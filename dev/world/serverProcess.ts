import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { shippedPath } from '@eight-bells/server/paths';
import { freePort, LOOPBACK } from '../standIns/loopback';
import { apiCaller } from './apiCaller';

const FROM_SOURCE = ['--import', 'tsx', shippedPath('src', 'main.ts')];

/** The production entry as a process of its own, on the system's clock. `PORT` restarts one where it was. */
export async function startServerProcess(
  settings: Record<string, string | undefined>,
  nodeArguments = FROM_SOURCE,
) {
  const port = settings.PORT ?? String(await freePort());
  const url = `http://${LOOPBACK}:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...settings, HOST: LOOPBACK, PORT: port, PUBLIC_URL: url, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  for await (const line of createInterface(child.stdout)) {
    if (!line.includes('"Listening"')) continue;
    const end = (signal: NodeJS.Signals) => async () => {
      child.kill(signal);
      await exited;
    };
    // Leaving the loop pauses the pipe, and a full pipe would stall the server.
    setImmediate(() => child.stdout.resume());
    return { url, port, child, ...apiCaller(url), stop: end('SIGTERM'), kill: end('SIGKILL') };
  }
  throw new Error('The server ended before it listened');
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
