import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { deleteFailedJobs, unlockAbandonedJobs } from '../../src/core/upkeep';
import { startWorkers } from '../../src/core/worker';
import { worldForFile } from '../worldForFile';
import { listJobs, openSeedContext, WAIT_OPTIONS } from './support';

const TICK_COUNT = 10;

const ctx = await openSeedContext(await worldForFile());

/** Starts a sweep that blocks until the test ends, and returns its `run` mock after `TICK_COUNT` more cron ticks. */
async function startBlockedSweep(name) {
  let unblock;
  const blocked = new Promise((resolve) => (unblock = resolve));
  const run = vi.fn(() => blocked);
  // Cron starts just before a past minute, and replays the missed ticks once the real time is restored.
  const firstTickMs = (Math.floor(Date.now() / MINUTE_MS) - TICK_COUNT) * MINUTE_MS;
  vi.setSystemTime(firstTickMs - 1);
  const runners = await startWorkers(ctx, [{ routes: [], sweeps: [{ name, run }] }], '* * * * *').finally(
    vi.useRealTimers,
  );
  onTestFinished(async () => {
    unblock();
    await Promise.all(runners.map((runner) => runner.stop()));
  });
  let tickCount = 0;
  runners[0].events.on('cron:scheduled', () => tickCount++);
  await vi.waitUntil(() => tickCount > TICK_COUNT && run.mock.calls.length > 0, WAIT_OPTIONS);
  return run;
}

async function seedJob(taskName, assignments) {
  const { rows } = await ctx.pool.query('select id from graphile_worker.add_job($1)', [taskName]);
  await ctx.pool.query(`update graphile_worker._private_jobs set ${assignments} where id = $1`, [rows[0].id]);
}

test('a slow sweep does not overlap with itself', async () => {
  expect(await startBlockedSweep('overlapping-sweep')).toHaveBeenCalledTimes(1);
});

test('at most one run waits behind a slow sweep', async () => {
  await startBlockedSweep('accumulating-sweep');
  const waitingJobs = (await listJobs(ctx, 'accumulating-sweep')).filter((job) => !job.locked_at);
  expect(waitingJobs.length).toBeLessThanOrEqual(1);
});

test.each([
  [2, 'worker-2'],
  [4, null],
])('a job locked %i minutes ago has locked_by %s after the unlock sweep', async (minutes, expectedWorker) => {
  const taskName = `locked-${minutes}`;
  await seedJob(
    taskName,
    `locked_by = 'worker-${minutes}', locked_at = now() - interval '${minutes} minutes'`,
  );
  await unlockAbandonedJobs.run(ctx);
  expect(await listJobs(ctx, taskName)).toMatchObject([{ locked_by: expectedWorker }]);
});

test.each([
  [15, 25, 0],
  [15, 24, 1],
  [13, 25, 1],
])(
  'a job %i days old with %i of 25 attempts leaves %i rows after cleanup',
  async (days, attempts, expectedCount) => {
    const taskName = `failed-${days}-${attempts}`;
    await seedJob(taskName, `attempts = ${attempts}, created_at = now() - interval '${days} days'`);
    await deleteFailedJobs.run(ctx);
    expect(await listJobs(ctx, taskName)).toHaveLength(expectedCount);
  },
);
