import { sql } from 'kysely';
import { type Context, transact } from './context';

export const MESSAGING_SERVICES = ['mail', 'sms'] as const;

/** Work that follows a change. It is retried until it passes, so it must be safe to run twice. */
export interface Job<Payload> {
  name: string;
  /** The service that `run` calls. Each has its own workers, so an unresponsive one delays no other job. */
  service?: (typeof MESSAGING_SERVICES)[number];
  run: (ctx: Context, payload: Payload) => Promise<void>;
}

/**
 * Work that falls due with time. It runs every minute on some server and finds what is due by the clock,
 * so it catches up after downtime. Two may run at once.
 */
export interface Sweep {
  name: string;
  run: (ctx: Context) => Promise<void>;
}

/** Inside a transaction, the job commits with the change that caused it. */
export async function enqueue<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payload: Payload,
  delayMs = 0,
): Promise<void> {
  await sql`select 1 from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json, run_at := now() + ${delayMs} * interval '1 millisecond'
  )`.execute(ctx.db);
}

/** Handles every due row, so that one that fails holds up no other, then reports the failures. */
export async function eachDue<Row>(
  rows: readonly Row[],
  handle: (row: Row) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const row of rows) await handle(row).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${rows.length} due rows failed`, { cause: failures[0] });
  }
}

/** Like `eachDue`, with one transaction per row. `handler` must lock its row and recheck that it is due. */
export function transactEach<Row>(
  ctx: Context,
  rows: readonly Row[],
  handler: (tx: Context, row: Row) => Promise<unknown>,
): Promise<void> {
  return eachDue(rows, (row) => transact(ctx, (tx) => handler(tx, row)));
}
