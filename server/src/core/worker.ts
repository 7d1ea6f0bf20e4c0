import { type CronItem, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Area } from './area';
import type { Context } from './context';
import { type Job, MESSAGING_SERVICES, type Sweep } from './jobs';
import { workerLogger } from './log';
import { unlockAbandonedJobs } from './upkeep';

const CONCURRENCY = 4;
/** Jobs have priority 0, and lower values run first. */
const SWEEP_PRIORITY = -1;

function buildCronItem(sweep: Sweep, schedule: string): CronItem {
  // A crash leaves a named queue locked, so the sweep that unlocks queues cannot have one.
  const queueName = sweep === unlockAbandonedJobs ? undefined : sweep.name;
  // `queueName` prevents overlapping runs, and `jobKey` keeps at most one run waiting.
  const options = { queueName, jobKey: sweep.name, priority: SWEEP_PRIORITY, backfillPeriod: 0 };
  return { task: sweep.name, match: schedule, options };
}

function buildTaskList(ctx: Context, jobs: Job<never>[], sweeps: Sweep[] = []): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) taskList[job.name] = (payload) => job.run(ctx, payload as never);
  for (const sweep of sweeps) {
    // The error is not rethrown, because the next scheduled run is the retry.
    taskList[sweep.name] = () =>
      sweep.run(ctx).catch((err: unknown) => ctx.log.error({ err, sweep: sweep.name }, 'A sweep failed'));
  }
  return taskList;
}

function startRunner(ctx: Context, taskList: TaskList, cronItems: CronItem[] = []): Promise<Runner> {
  return run({
    pgPool: ctx.pool,
    logger: workerLogger(ctx.log),
    noHandleSignals: true,
    concurrency: CONCURRENCY,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/**
 * Starts one runner for each messaging service, and one for all other jobs and the sweeps.
 * `sweepSchedule` is a cron pattern, or null to schedule no sweeps.
 */
export function startWorkers(
  ctx: Context,
  areas: readonly Area[],
  sweepSchedule: string | null,
): Promise<Runner[]> {
  const sweeps = areas.flatMap((area) => area.sweeps ?? []);
  const cronItems = sweepSchedule === null ? [] : sweeps.map((sweep) => buildCronItem(sweep, sweepSchedule));
  const listJobs = (service: Job<never>['service']) =>
    areas.flatMap((area) => area.jobs ?? []).filter((job) => job.service === service);

  return Promise.all([
    startRunner(ctx, buildTaskList(ctx, listJobs(undefined), sweeps), cronItems),
    ...MESSAGING_SERVICES.map((service) => startRunner(ctx, buildTaskList(ctx, listJobs(service)))),
  ]);
}
