import { DAY_MS } from '@eight-bells/contract/core/time';
import { healthRoutes } from '@eight-bells/contract/health/routes';
import { type Area, serve } from './area';
import type { Sweep } from './jobs';

const KEY_LIFE_MS = 30 * DAY_MS;

/**
 * A crash or database outage leaves running jobs locked, and graphile-worker would wait 4 hours to retry them.
 * The timeouts of the adapters keep a live job well under the interval used here.
 */
export const unlockAbandonedJobs: Sweep = {
  name: 'unlock-abandoned-jobs',
  run: async ({ pool }) => {
    await pool.query(`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '3 minutes'
    ))`);
  },
};

/** graphile-worker keeps a job forever after its last attempt, and a payload can hold personal data. */
export const deleteFailedJobs: Sweep = {
  name: 'delete-failed-jobs',
  run: async ({ pool }) => {
    await pool.query(`select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and created_at < now() - interval '14 days'
    ))`);
  },
};

export const upkeepArea: Area = {
  routes: [
    serve(healthRoutes.check, async ({ pool }) => {
      await pool.query('select 1');
      return { status: 'ok' as const };
    }),
  ],
  sweeps: [
    unlockAbandonedJobs,
    deleteFailedJobs,
    {
      name: 'forget-spent-keys',
      run: async ({ db, clock }) => {
        const oldest = new Date(clock.now().getTime() - KEY_LIFE_MS);
        await db.deleteFrom('idempotencyKeys').where('createdAt', '<', oldest).execute();
        // The limiter writes the system's time.
        await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
      },
    },
  ],
};
