import { join } from 'node:path';
import { SettingsError } from '@eight-bells/server/settings';
import logins from '../logins.json' with { type: 'json' };
import { loadSample } from '../sample/loadSample';
import { createDevDatabaseIfMissing, databaseName, DEV_DATABASE_URL } from '../server/databases';
import { startStandIns } from '../server/standIns';
import { startDevServer } from '../server/startDevServer';
import { LOOPBACK } from '../standIns/loopback';
import { finishJobs } from '../world/jobQueue';
import { PROJECT_ROOT } from './programs';

interface Reach {
  /** The address to listen on and to put in links. */
  host?: string;
  /** What the app's links start with. */
  appLinks?: string;
}

function explain(error: NodeJS.ErrnoException): never {
  if (error.code === 'EADDRINUSE') console.error(`${error.message}. Stop what is using it, or set PORT.`);
  else console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}

async function start({ host = LOOPBACK, appLinks = 'eightbells://' }: Reach) {
  const port = Number(process.env.PORT || 8080);
  const url = `http://${host}:${port}`;
  await createDevDatabaseIfMissing();
  const standIns = await startStandIns(join(PROJECT_ROOT, '.local', databaseName(DEV_DATABASE_URL)));
  const server = await startDevServer({
    host,
    port,
    standIns,
    settings: { DATABASE_URL: DEV_DATABASE_URL, PUBLIC_URL: url, LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
    services: { addresses: { server: url, app: appLinks } },
  });

  if (await loadSample(server.ctx, standIns.gateway)) {
    await finishJobs(server.ctx);
    standIns.mailbox.deliveries.length = 0;
  }
  return { url, stop: () => server.stop().then(standIns.stop) };
}

export const startServerHalf = (reach: Reach = {}) => start(reach).catch(explain);

export function printWelcome(serverUrl: string, addresses: Record<string, string> = {}): void {
  const rows = (entries: [string, string][]) =>
    entries.map(([name, value]) => `  ${name.padEnd(16)}${value}`);
  const lines = [
    '\nEight Bells is running. Ctrl-C ends it.\n',
    ...rows(Object.entries({ ...addresses, API: serverUrl, 'Mail and texts': `${serverUrl}/dev/mailbox` })),
    '\nTest logins\n',
    ...rows(
      Object.entries(logins).map(([who, { email, password }]) => [who, `${email.padEnd(24)}${password}`]),
    ),
    '\nTest cards, with any future date\n',
    ...rows([
      ['pays', '4242 4242 4242 4242'],
      ['is declined', '4000 0000 0000 0002'],
    ]),
  ];
  console.log(`${lines.join('\n')}\n`);
}
