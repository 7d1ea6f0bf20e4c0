import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { AREAS } from './areas';
import type { Context, Services } from './core/context';
import { queryBuilderOn } from './core/database';
import { migrate } from './core/migrate';
import { startWorker } from './core/worker';
import { createHttp } from './http/createHttp';
import { mountRoute } from './http/mountRoute';
import { createSockets, mountEvents } from './http/sockets';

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
  /** Finishes the calls and jobs under way, then closes everything, the pool included. */
  stop: () => Promise<void>;
}

export async function startServer(services: Services, options: ServerOptions): Promise<RunningServer> {
  const { host, port, trustedProxies = [], sweepSchedule = '* * * * *' } = options;
  await migrate(services.pool, services.log);

  const http = await createHttp(services.log, trustedProxies);
  const ctx: Context = {
    ...services,
    db: queryBuilderOn(services.pool),
    io: createSockets(http.server, services),
    afterCommit: (effect) => effect(),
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
  const worker = await startWorker(ctx, AREAS, sweepSchedule);

  const stop = async () => {
    // Dropping the transport, unlike a disconnect, has each app reconnect to another server.
    ctx.io.engine.close();
    await Promise.all([http.close(), worker.stop()]);
    await ctx.io.close();
    await services.pool.end();
  };
  return { ctx, port: (http.server.address() as AddressInfo).port, stop };
}
