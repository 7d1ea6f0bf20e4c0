import { afterAll } from 'vitest';
import { startFaultProxy } from '../../../dev/world/faultProxy';
import { openPool, createQueryBuilder } from '../../src/core/database';

export const OUTAGE_MODES = ['refused', 'silent'];
export const WAIT_OPTIONS = { timeout: 40_000, interval: 50 };

const DEFAULT_POSTGRES_PORT = '5432';

/** Starts a fault proxy for the rest of the test file. Its `url` is `serviceUrl` with the proxy's host and port. */
export async function startServiceProxy(serviceUrl) {
  const url = new URL(serviceUrl);
  url.port ||= DEFAULT_POSTGRES_PORT;
  const proxy = await startFaultProxy(url.href);
  afterAll(proxy.stop);
  url.host = new URL(proxy.url).host;
  return { ...proxy, url: url.href };
}

/** Stops the in-process server, so that only server processes run jobs, and returns a context for seeding. */
export async function openSeedContext(world) {
  await world.stopServer();
  const pool = openPool(world.databaseUrl, world.ctx.log);
  afterAll(() => pool.end());
  return { ...world.ctx, pool, db: createQueryBuilder(pool), io: { to: () => ({ emit: () => true }) } };
}

export async function listJobs({ pool }, taskName) {
  const { rows } = await pool.query('select * from graphile_worker.jobs where task_identifier = $1', [
    taskName,
  ]);
  return rows;
}
