import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { AREAS } from './areas';
import type { Context, Services } from './core/context';
import { closePool, createQueryBuilder } from './core/database';
import { migrate } from './core/migrate';
import { startWorkers } from './core/worker';
import { createHttp } from './http/createHttp';
import { drainConnections } from './http/drainConnections';
import { mountRoute } from './http/mountRoute';
import { mountEvents } from './http/sockets';
import { createSocketServer } from './http/socketServer';

export interface ServerOptions {
  host: string;
  port: number;
  trustedProxies?: string[];
  /** A cron pattern, or null where the caller runs the sweeps. */
  sweepSchedule?: string | null;
  /** Lets an entry point add plugins and routes of its own. */
  extend?: (http: FastifyInstance) => Promise<void>;
}

export interface RunningServer {
  ctx: Context;
  port: number;
  /** Waits for in-flight requests, background tasks and jobs, then closes the sockets and pools. */
  stop: () => Promise<void>;
}

export async function startServer(services: Services, options: ServerOptions): Promise<RunningServer> {
  const { host, port, trustedProxies = [], sweepSchedule = '* * * * *' } = options;
  await migrate(services.migrationPool, services.log).finally(() => services.migrationPool.end());

  const http = await createHttp(services.log, trustedProxies);
  const ctx: Context = {
    ...services,
    db: createQueryBuilder(services.pool),
    io: createSocketServer(http.server, services.relayPool, services.log),
    afterCommit: (effect) => effect(),
    backgroundTasks: new Set(),
  };

  await options.extend?.(http);
  for (const area of AREAS) {
    await area.initialize?.(ctx);
    await area.mount?.(http);
    for (const handler of area.routes) mountRoute(http, ctx, handler);
  }
  mountEvents(
    ctx,
    AREAS.flatMap((area) => area.events ?? []),
  );

  await http.listen({ host, port });
  const workers = await startWorkers(ctx, AREAS, sweepSchedule);

  const stop = async () => {
    await Promise.all([drainConnections(http, ctx.io), ...workers.map((worker) => worker.stop())]);
    await Promise.all(ctx.backgroundTasks);
    await ctx.io.close();
    await Promise.all([closePool(services.pool), closePool(services.relayPool)]);
  };
  return { ctx, port: (http.server.address() as AddressInfo).port, stop };
}
