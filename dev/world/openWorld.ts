import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Context } from '@eight-bells/server/core/context';
import { createLog } from '@eight-bells/server/core/log';
import { createThrowawayDatabase, dropDatabase } from '../server/databases';
import { startStandIns } from '../server/standIns';
import { startDevServer } from '../server/startDevServer';
import { freePort, LOOPBACK } from '../standIns/loopback';
import { apiCaller } from './apiCaller';
import { finishJobs, runSweeps } from './jobQueue';
import { movableClock } from './movableClock';
import { type ServerProcess, startServerProcess } from './serverProcess';

export interface WorldOptions {
  /** Where the clock starts. */
  now?: string;
  /** Production settings to change; `undefined` unsets one. */
  settings?: Record<string, string | undefined>;
  /** What the links in alerts lead to. */
  appUrl?: string;
  /** Starts from the records and files of a world whose server is stopped. */
  copyOf?: { databaseUrl: string; folder: string };
}

/** A real server on a throwaway database, with its own stand-ins and a clock that the caller moves. */
export async function openWorld({ now, appUrl, copyOf, ...options }: WorldOptions = {}) {
  const databaseUrl = await createThrowawayDatabase(copyOf?.databaseUrl);
  const folder = await mkdtemp(join(tmpdir(), 'eight-bells-'));
  if (copyOf) await cp(copyOf.folder, folder, { recursive: true });

  const standIns = await startStandIns(folder);
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  const settings = { ...standIns.settings, DATABASE_URL: databaseUrl, PUBLIC_URL: url, ...options.settings };
  const clock = movableClock(now);
  const logLines: string[] = [];
  const log = createLog('info', {
    write: (line) => {
      logLines.push(line);
      if (line.startsWith('{"level":50')) process.stderr.write(line);
    },
  });
  const services = { clock, log, addresses: { server: url, app: appUrl ? `${appUrl}/` : 'eightbells://' } };
  const start = () =>
    startDevServer({ host: LOOPBACK, port, sweepSchedule: null, standIns, settings, services });

  let server = await start();
  let isRunning = true;
  const processes: ServerProcess[] = [];
  const stopServer = async () => {
    if (isRunning) await server.stop();
    isRunning = false;
  };

  const { stop: stopStandIns, ...outside } = standIns;
  return {
    ...outside,
    ...apiCaller(url),
    ...{ url, databaseUrl, folder, settings, clock, logLines, stopServer },
    get ctx(): Context {
      return server.ctx;
    },
    finishJobs: () => finishJobs(server.ctx),
    runSweeps: () => runSweeps(server.ctx),
    startServer: async () => {
      server = await start();
      isRunning = true;
    },
    /** Another server on the same database and stand-ins. */
    startProcess: async (changes: WorldOptions['settings'] = {}, nodeArguments?: string[]) => {
      const started = await startServerProcess({ ...settings, ...changes }, nodeArguments);
      processes.push(started);
      return started;
    },
    close: async () => {
      await Promise.all([stopServer(), ...processes.map(({ kill }) => kill())]);
      await stopStandIns();
      await Promise.all([dropDatabase(databaseUrl), rm(folder, { recursive: true })]);
    },
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
