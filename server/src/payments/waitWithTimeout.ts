import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../core/context';

/**
 * Waits at most `timeoutMs` for `task`, which then continues in the background. An error is logged and not
 * rethrown: the payment stays open, and the next sweep settles it.
 */
export async function waitWithTimeout(ctx: Context, task: Promise<void>, timeoutMs: number): Promise<void> {
  const loggedTask = task.catch((err: unknown) => ctx.log.error({ err }, 'Failed to apply a charge result'));
  ctx.backgroundTasks.add(loggedTask);
  void loggedTask.then(() => ctx.backgroundTasks.delete(loggedTask));
  await Promise.race([loggedTask, sleep(timeoutMs, undefined, { ref: false })]);
}
