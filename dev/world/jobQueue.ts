import { setTimeout as pause } from 'node:timers/promises';
import { AREAS } from '@eight-bells/server/areas';
import type { Context } from '@eight-bells/server/core/context';

/** Gives failed jobs their next try now, and waits until no job is due or running. */
export async function finishJobs({ pool }: Context): Promise<void> {
  await pool.query(`select 1 from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where run_at > now()), run_at := now())`);
  const busy = 'select 1 from graphile_worker.jobs where run_at <= now() and attempts < max_attempts limit 1';
  while ((await pool.query(busy)).rowCount) await pause(10);
}

/** One turn of everything that the server does each minute. */
export async function runSweeps(ctx: Context): Promise<void> {
  await finishJobs(ctx);
  for (const sweep of AREAS.flatMap((area) => area.sweeps ?? [])) await sweep.run(ctx);
  await finishJobs(ctx);
}
