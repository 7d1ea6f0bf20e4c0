import type { Services } from '@eight-bells/server/core/context';
import { createRealServices } from '@eight-bells/server/realServices';
import { type RunningServer, type ServerOptions, startServer } from '@eight-bells/server/server';
import { readSettings } from '@eight-bells/server/settings';
import { addDevRoutes } from './devRoutes';
import type { StandIns } from './standIns';

/** Benchmarks run their bulk loaders on this server's pool. */
const DATABASE_TIMEOUT_MS = '600000';

interface DevServerOptions extends Pick<ServerOptions, 'host' | 'port' | 'sweepSchedule'> {
  standIns: StandIns;
  /** Production settings, laid over those of the stand-ins. */
  settings: Record<string, string | undefined>;
  services?: Partial<Services>;
}

/** The production server and its real adapters, talking to the stand-ins. */
export async function startDevServer({ standIns, ...options }: DevServerOptions): Promise<RunningServer> {
  const settings = readSettings({ DATABASE_TIMEOUT_MS, ...standIns.settings, ...options.settings });
  const services = { ...(await createRealServices(settings, options.services?.log)), ...options.services };
  return startServer(services, {
    ...options,
    trustedProxies: settings.TRUSTED_PROXIES,
    extend: (http) => addDevRoutes(http, standIns, services.clock),
  });
}
