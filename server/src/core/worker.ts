import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Area } from './area';
import type { Context } from './context';
import { workerLogger } from './log';

/** Runs jobs as they commit and, given a cron pattern, each sweep on that schedule. */
export function startWorker(
  ctx: Context,
  areas: readonly Area[],
  sweepSchedule: string | null,
): Promise<Runner> {
  const sweeps = areas.flatMap((area) => area.sweeps ?? []);
  const taskList: TaskList = {};
  for (const job of areas.flatMap((area) => area.jobs ?? [])) {
    taskList[job.name] = (payload) => job.run(ctx, payload as never);
  }
  for (const sweep of sweeps) {
    // Its next turn is its retry.
    taskList[sweep.name] = () =>
      sweep.run(ctx).catch((err: unknown) => ctx.log.error({ err, sweep: sweep.name }, 'A sweep failed'));
  }
  return run({
    pgPool: ctx.pool,
    logger: workerLogger(ctx.log),
    noHandleSignals: true,
    concurrency: 4,
    taskList,
    parsedCronItems: parseCronItems(
      sweepSchedule === null ? [] : sweeps.map(({ name }) => ({ task: name, match: sweepSchedule })),
    ),
  });
}
