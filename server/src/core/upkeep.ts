import { DAY_MS } from '@eight-bells/contract/core/time';
import { healthRoutes } from '@eight-bells/contract/health/routes';
import { type Area, serve } from './area';

const KEY_LIFE_MS = 30 * DAY_MS;

export const upkeepArea: Area = {
  routes: [
    serve(healthRoutes.check, async ({ pool }) => {
      await pool.query('select 1');
      return { status: 'ok' as const };
    }),
  ],
  sweeps: [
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
