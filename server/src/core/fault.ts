import type { Logger } from 'pino';
import { Refusal } from './refusal';

// Socket errors, PostgreSQL's classes 08 and 57, and pg's own sentences. Other services' errors are caught
// by their adapters.
const DATABASE_DOWN =
  /^(ECONN|EPIPE|ETIMEDOUT|08|57P|53300)|Connection terminated|trying to connect|not queryable/;

/** What the caller is told of anything thrown. Whatever is not a refusal is ours, and is logged. */
export function refusalFor(error: unknown, log: Logger, where: string): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error, where }, 'A call failed');
  const { code = '', message = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  return new Refusal(DATABASE_DOWN.test(`${code} ${message}`) ? 'database_unavailable' : 'server_fault');
}
